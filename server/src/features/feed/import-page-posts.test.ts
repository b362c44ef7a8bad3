import { once } from 'node:events';
import { createServer } from 'node:http';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { createPost } from '../../../dev/factories/feed.ts';
import { createImage } from '../../../test/images.ts';
import { createTestApp } from '../../../test/test-app.ts';
import { createLogger } from '../../platform/logger.ts';
import { importPagePosts } from './import-page-posts.ts';

const { dependencies, guest } = await createTestApp();

const ACCESS_TOKEN = 'secret-page-token';
const picture = await createImage(800, 600).jpeg().toBuffer();

/** The Graph API's responses, one per `after` cursor: an array of posts, or an error code. */
let graphPages;

// Written from Meta's reference for Page posts, paginated results and error handling.
function handleGraphRequest(request, response) {
  const url = new URL(request.url, graphUrl);
  if (url.pathname === '/picture.jpg') return response.end(picture);

  const isAuthorized = request.headers.authorization === `Bearer ${ACCESS_TOKEN}`;
  const isPostsEdge = /^\/v[\d.]+\/42\/published_posts$/.test(url.pathname);
  const pageIndex = Number(url.searchParams.get('after'));
  const data = isAuthorized && isPostsEdge ? graphPages[pageIndex] : 100;
  if (!Array.isArray(data)) {
    const error = { message: `Invalid ${ACCESS_TOKEN}`, type: 'OAuthException', code: data };
    return response.writeHead(400).end(JSON.stringify({ error }));
  }
  const after = String(pageIndex + 1);
  const next = graphPages[after] && `${graphUrl}${url.pathname}?after=${after}`;
  response.end(JSON.stringify({ data, paging: { cursors: { before: '0', after }, next } }));
}

async function startMockServer() {
  const server = createServer(handleGraphRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  afterAll(() => server.close());
  return `http://127.0.0.1:${server.address().port}`;
}

const graphUrl = await startMockServer();
const otherOrigin = await startMockServer();

beforeEach(() => {
  graphPages = [[]];
});

const createPagePost = (postId, fields) => ({
  id: `42_${postId}`,
  message: `Post ${postId}`,
  created_time: `2027-01-0${postId}T09:00:00+0000`,
  permalink_url: `https://www.facebook.com/42/posts/${postId}`,
  reactions: { data: [], summary: { total_count: 12 } },
  comments: { data: [], summary: { total_count: 3 } },
  ...fields,
});
const runImport = () =>
  importPagePosts({
    ...dependencies,
    facebookPage: { graphUrl, pageId: '42', accessToken: ACCESS_TOKEN },
  });
const listPosts = async () => (await guest.get('/feed')).body.items;

describe('Page import', () => {
  it('does nothing without a configured Page', async () => {
    graphPages = [[createPagePost(1)]];

    await importPagePosts(dependencies);

    expect(await listPosts()).toEqual([]);
  });

  it('follows paging past an empty page, and stores a repeated post once', async () => {
    graphPages = [[createPagePost(2, { shares: { count: 4 } })], [], [createPagePost(1)]];
    graphPages[2].push(graphPages[0][0]);

    await runImport();

    expect(await listPosts()).toMatchObject([
      { excerpt: 'Post 2', likes: 12, comments: 3, shares: 4 },
      { excerpt: 'Post 1', shares: null, postedAt: '2027-01-01T09:00:00.000Z' },
    ]);
  });

  it('updates a post that staff added by another link', async () => {
    await createPost(dependencies, { permalink: 'https://fb.com/deskglow/posts/1', likes: 1 });
    graphPages = [[createPagePost(1)]];

    await runImport();

    expect(await listPosts()).toMatchObject([{ likes: 12 }]);
  });

  it('copies a picture once and serves it itself', async () => {
    graphPages = [[createPagePost(1, { full_picture: `${graphUrl}/picture.jpg` })]];
    await runImport();
    const [{ imageUrl }] = await listPosts();

    await runImport();

    expect(await listPosts()).toMatchObject([{ imageUrl }]);
    expect((await guest.get(imageUrl)).status).toBe(200);
  });

  it.each([
    ['has expired', `${graphUrl}/expired.jpg`],
    ['is on another origin', `${otherOrigin}/picture.jpg`],
  ])('keeps a post whose picture %s, without the image', async (_name, pictureUrl) => {
    graphPages = [[createPagePost(1, { full_picture: pictureUrl })]];

    await runImport();

    expect(await listPosts()).toMatchObject([{ excerpt: 'Post 1', imageUrl: null }]);
  });

  it.each([
    [190, 'facebook_token_invalid'],
    [4, 'facebook_throttled'],
    [200, 'facebook_error_200'],
  ])(
    'changes nothing after error %i, and logs %s without the token',
    async (code, expectedCode) => {
      const { id } = await createPost(dependencies);
      graphPages = [[createPagePost(1)], code];
      let log = '';
      const logger = createLogger('error', { write: line => (log += line) });

      await runImport().catch(error => logger.error({ err: error }));

      expect(await listPosts()).toMatchObject([{ id }]);
      expect(log).toContain(expectedCode);
      expect(log).not.toContain(ACCESS_TOKEN);
    }
  );
});
