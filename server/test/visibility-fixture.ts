import { createContest, createEntry } from '../dev/factories/contests.ts';
import { createPost } from '../dev/factories/feed.ts';
import { createGiveaway, createTicket } from '../dev/factories/giveaways.ts';
import { createPhoto } from '../dev/factories/photos.ts';
import { createFinishedQuiz } from '../dev/factories/quizzes.ts';
import { createHeart, createSetup } from '../dev/factories/setups.ts';
import { createMember, createStaff } from '../dev/factories/users.ts';
import { publishResults } from '../src/features/contests/publish-results.ts';
import { drawDueGiveaways } from '../src/features/giveaways/draw-due-giveaways.ts';
import { setAvatar } from '../src/features/profiles/set-avatar.ts';

const GEAR_ITEM = { brand: 'Markerbrand', model: 'Markermodel', notes: 'Marker notes' };

/** `markers` are the strings besides `id` whose presence in a response reveals the resource. */
function describeResource(id, texts, photoUrl) {
  const fileName = photoUrl.split('/').at(-1);
  const [mediaId] = fileName.split('.');
  return { id, fileName, markers: [mediaId, ...texts] };
}

/** An author who appears wherever a member can, a viewer who exchanged hearts with them, and a post. */
export async function createVisibilityFixture(dependencies) {
  const staffId = (await createStaff(dependencies)).id;
  const viewer = await createMember(dependencies);
  const author = await createMember(dependencies, { handle: 'marker_author' });
  const userId = author.id;
  const avatar = await createPhoto(dependencies, { ownerId: userId });
  await setAvatar(dependencies, userId, avatar.id);

  const setup = await createSetup(dependencies, {
    userId,
    title: 'Marker setup',
    gearItems: [GEAR_ITEM],
  });
  const viewerSetup = await createSetup(dependencies, { userId: viewer.id });
  await createHeart(dependencies, { userId: viewer.id, setupId: setup.id });
  await createHeart(dependencies, { userId, setupId: viewerSetup.id });

  const contest = await createContest(dependencies, { staffId });
  const entry = await createEntry(dependencies, {
    contestId: contest.id,
    userId,
    staffId,
    title: 'Marker entry',
    status: 'approved',
  });
  const giveaway = await createGiveaway(dependencies, { staffId, endsAt: contest.endsAt });
  await createTicket(dependencies, { giveawayId: giveaway.id, userId });
  dependencies.clock.set(contest.endsAt);
  await publishResults(dependencies, staffId, contest.id, [entry.id]);
  await drawDueGiveaways(dependencies);
  const quiz = await createFinishedQuiz(dependencies, { staffId, playerIds: [userId, viewer.id] });
  const post = await createPost(dependencies, {
    staffId,
    excerpt: 'Marker post',
    demoPhoto: 'gift-mouse',
  });

  const resources = {
    member: describeResource(userId, [author.handle], avatar.url),
    setup: describeResource(setup.id, [setup.title, ...Object.values(GEAR_ITEM)], setup.cover.url),
    entry: describeResource(entry.id, [entry.title], entry.photo.url),
    post: describeResource(post.id, [post.excerpt], post.image.url),
  };
  const resourceIds = Object.values(resources).map(resource => resource.id);

  return {
    viewer,
    author,
    resources,
    viewerPhotoUrl: viewerSetup.cover.url,
    /** The values to try for each parameter that is not an enum. */
    parameterValues: {
      id: [...resourceIds, contest.id, giveaway.id, quiz.id],
      sourceId: [contest.id, giveaway.id],
      userId: [userId],
      fileName: Object.values(resources).map(resource => resource.fileName),
      search: ['marker'],
      prefix: ['marker'],
      brand: [GEAR_ITEM.brand],
      model: [GEAR_ITEM.model],
      since: [new Date(0).toISOString()],
      province: ['Hà Nội'],
      cursor: [],
    },
  };
}
