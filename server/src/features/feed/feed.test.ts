import { subDays, subHours } from 'date-fns';
import { beforeEach, describe, expect, it } from 'vitest';
import { createPost } from '../../../dev/factories/feed.ts';
import { hideContent } from '../../../dev/factories/moderation.ts';
import { createPhoto } from '../../../dev/factories/photos.ts';
import { createStaff } from '../../../dev/factories/users.ts';
import { createTestApp, HOUR_MS, START_TIME } from '../../../test/test-app.ts';

const { dependencies, clock, guest, actAs } = await createTestApp();

const PERMALINK = 'https://www.facebook.com/groups/deskglow/posts/1234567890/';

let staff;

beforeEach(async () => {
  staff = await createStaff(dependencies);
});

const listFeed = async (tab = 'latest') => (await guest.get(`/feed?tab=${tab}`)).body.items;
const listExcerpts = async tab => (await listFeed(tab)).map(post => post.excerpt);
const addPost = fields =>
  actAs(staff).post('/staff/posts', { permalink: PERMALINK, excerpt: 'Desk', ...fields });
const hidePost = ({ id }) => hideContent(dependencies, { type: 'post', id });

describe('feed', () => {
  it('returns null for the image and counts that a post lacks', async () => {
    const { body } = await addPost({ likes: 0 });

    expect(await listFeed()).toEqual([
      {
        id: body.id,
        excerpt: 'Desk',
        imageUrl: null,
        image: null,
        likes: 0,
        comments: null,
        shares: null,
        permalink: PERMALINK,
        postedAt: START_TIME,
      },
    ]);
  });

  it('orders hot posts by likes + 2 × comments + 3 × shares', async () => {
    await createPost(dependencies, { excerpt: '10', likes: 10, comments: null, shares: null });
    await createPost(dependencies, { excerpt: '12', likes: 0, comments: 0, shares: 4 });
    await createPost(dependencies, { excerpt: '11', likes: 1, comments: 5, shares: 0 });

    expect(await listExcerpts('hot')).toEqual(['12', '11', '10']);
  });

  it('keeps a post older than 7 days out of the hot tab only', async () => {
    const weekAgo = subDays(clock.now(), 7);
    await createPost(dependencies, { excerpt: 'Inside', postedAt: weekAgo });
    await createPost(dependencies, { excerpt: 'Outside', postedAt: new Date(weekAgo - 1) });

    expect(await listExcerpts('hot')).toEqual(['Inside']);
    expect(await listExcerpts('latest')).toEqual(['Inside', 'Outside']);
  });

  it.each(['latest', 'hot'])('pages through %s without a gap or a repeat', async tab => {
    for (let index = 0; index < 25; index++) {
      const postedAt = subHours(clock.now(), index % 3);
      await createPost(dependencies, { staffId: staff.id, likes: index % 4, postedAt });
    }

    const { body: firstPage } = await guest.get(`/feed?tab=${tab}`);
    const { body: lastPage } = await guest.get(`/feed?tab=${tab}&cursor=${firstPage.nextCursor}`);

    const ids = [...firstPage.items, ...lastPage.items].map(post => post.id);
    expect([ids.length, new Set(ids).size, lastPage.nextCursor]).toEqual([25, 25, null]);
  });

  it('shows a hidden post only to staff', async () => {
    await hidePost(await createPost(dependencies));

    expect([await listFeed('latest'), await listFeed('hot')]).toEqual([[], []]);
    expect((await actAs(staff).get('/staff/posts')).body.items).toMatchObject([{ isHidden: true }]);
  });
});

describe('saving a post', () => {
  it.each([
    'https://m.facebook.com/groups/987/permalink/1234567890/?mibextid=Nif5oz',
    'https://web.facebook.com/groups/deskglow/posts/1234567890?comment_id=5&__tn__=R#top',
    'https://www.facebook.com/groups/deskglow/?multi_permalinks=1234567890',
    'https://www.facebook.com/permalink.php?story_fbid=1234567890&id=987',
    'Facebook.com/groups/deskglow/posts/1234567890',
  ])('treats %s as the same post', async permalink => {
    await addPost();

    expect((await addPost({ permalink })).body.code).toBe('post_exists');
  });

  it('tells two posts apart by a parameter that is not for tracking', async () => {
    await addPost({ permalink: 'https://example.com/p?id=1&utm_source=app' });
    await addPost({ permalink: 'https://example.com/p?id=2' });
    await addPost({ permalink: 'https://www.example.com/p/?id=1' });

    expect((await listFeed()).map(post => post.permalink).sort()).toEqual([
      'https://example.com/p?id=1',
      'https://example.com/p?id=2',
    ]);
  });

  it('stores one post when two requests add the same link', async () => {
    const responses = await Promise.all([addPost(), addPost()]);

    expect(responses.map(response => response.status).sort()).toEqual([200, 409]);
  });

  it.each([
    [{ permalink: 'http://example.com/p/1' }, 'invalid_post_link'],
    [{ permalink: 'javascript:alert(1)' }, 'invalid_post_link'],
    [{ permalink: 'https://facebook.com@example.com/p/1' }, 'invalid_post_link'],
    [{ postedAt: new Date(Date.parse(START_TIME) + HOUR_MS) }, 'post_in_future'],
    [{ likes: 2 ** 31 }, 'validation_failed'],
  ])('refuses %j', async (fields, expectedCode) => {
    expect((await addPost(fields)).body.code).toBe(expectedCode);
  });

  it('deletes the image that an edit removes', async () => {
    const { id, permalink, imageUrl } = await createPost(dependencies, { demoPhoto: 'gift-mouse' });

    await actAs(staff).put(`/staff/posts/${id}`, { permalink, excerpt: 'Edited' });

    expect(await listFeed()).toMatchObject([{ excerpt: 'Edited', imageUrl: null }]);
    expect((await guest.get(imageUrl)).status).toBe(404);
  });

  it('hides an image that is added to a hidden post', async () => {
    const { id, permalink, excerpt } = await createPost(dependencies);
    const { url } = await createPhoto(dependencies, { ownerId: staff.id });
    await hidePost({ id });

    await actAs(staff).put(`/staff/posts/${id}`, { permalink, excerpt, imageUrl: url });

    expect([(await guest.get(url)).status, (await actAs(staff).get(url)).status]).toEqual([
      404, 200,
    ]);
  });
});
