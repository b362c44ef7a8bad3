import { beforeEach, describe, expect, it } from 'vitest';
import { createBlock, hideContent, suspendMember } from '../dev/factories/moderation.ts';
import { createTestApp } from './test-app.ts';
import { createVisibilityFixture } from './visibility-fixture.ts';
import {
  findReachingWrites,
  findRevealingReads,
  getRouteName,
  reads,
} from './visibility-probes.ts';

const { dependencies, guest, actAs } = await createTestApp();

/** The fixture must appear in each of these, which proves that the probes would find a leak. */
const CONTENT_READS = [
  'GET /badges',
  'GET /contests/{id}',
  'GET /contests/{id}/entries',
  'GET /feed',
  'GET /gear-suggestions',
  'GET /giveaways/{id}',
  'GET /giveaways/{id}/tickets',
  'GET /leaderboard',
  'GET /media/watermarked/{fileName}',
  'GET /media/{fileName}',
  'GET /members/{id}',
  'GET /quizzes/{id}',
  'GET /setups',
  'GET /setups/{id}',
  'GET /share/setups/{id}',
];

/** These show no other member's content. They are probed all the same. */
const OTHER_READS = [
  'GET /contests',
  'GET /gifts',
  'GET /gifts/{id}',
  'GET /giveaways',
  'GET /health',
  'GET /me',
  'GET /me/addresses',
  'GET /me/blocks',
  'GET /me/celebrations',
  'GET /me/counts',
  'GET /me/deliveries',
  'GET /me/entries',
  'GET /me/export',
  'GET /me/notification-settings',
  'GET /me/prizes/{sourceId}',
  'GET /me/wallet-entries',
  'GET /missions',
  'GET /monthly-prize',
  'GET /notifications',
  'GET /notifications/unread',
  'GET /provinces',
  'GET /quiz/next',
  'GET /quizzes',
  'GET /wards',
];

/** Image views and browsers request these without a token, so a block cannot apply to them. */
const ANONYMOUS_READS = [
  'GET /media/watermarked/{fileName}',
  'GET /media/{fileName}',
  'GET /share/setups/{id}',
];

const AUTHOR_RESOURCES = ['member', 'setup', 'entry'];
const HIDEABLE_RESOURCES = ['setup', 'entry', 'post'];

let fixture;

beforeEach(async () => {
  fixture = await createVisibilityFixture(dependencies);
});

function findReads(client, resourceNames) {
  const resources = resourceNames.map(name => fixture.resources[name]);
  return findRevealingReads(client, fixture, {
    markers: resources.flatMap(resource => resource.markers),
    ids: resources.map(resource => resource.id),
    fileNames: resources.map(resource => resource.fileName),
  });
}

function findWrites(user, resourceNames) {
  const ids = resourceNames.map(name => fixture.resources[name].id);
  return findReachingWrites(actAs(user), fixture, ids);
}

it('classifies every public read in the OpenAPI document', () => {
  expect(reads.map(getRouteName).sort()).toEqual([...CONTENT_READS, ...OTHER_READS].sort());
});

describe('unrestricted content', () => {
  it('appears in exactly the content reads', async () => {
    const resourceNames = Object.keys(fixture.resources);

    expect(await findReads(actAs(fixture.viewer), resourceNames)).toEqual(CONTENT_READS);
  });

  it('is reached by hearts, blocks and reports', async () => {
    expect(await findWrites(fixture.viewer, ['setup', 'member'])).toEqual([
      'DELETE /setups/{id}/heart',
      'POST /reports',
      'PUT /blocks/{userId}',
      'PUT /setups/{id}/heart',
    ]);
  });
});

describe('a member whom the viewer blocked', () => {
  beforeEach(() =>
    createBlock(dependencies, { blockerId: fixture.viewer.id, blockedId: fixture.author.id })
  );

  it('appears in no authenticated read except the list of blocks', async () => {
    expect(await findReads(actAs(fixture.viewer), AUTHOR_RESOURCES)).toEqual([
      'GET /me/blocks',
      ...ANONYMOUS_READS,
    ]);
  });

  it('has content that only a report reaches', async () => {
    expect(await findWrites(fixture.viewer, ['setup', 'entry'])).toEqual(['POST /reports']);
  });
});

describe('a member who blocked the viewer', () => {
  beforeEach(() =>
    createBlock(dependencies, { blockerId: fixture.author.id, blockedId: fixture.viewer.id })
  );

  it('appears in no authenticated read', async () => {
    expect(await findReads(actAs(fixture.viewer), AUTHOR_RESOURCES)).toEqual(ANONYMOUS_READS);
  });

  it('is reached only by a report', async () => {
    expect(await findWrites(fixture.viewer, AUTHOR_RESOURCES)).toEqual(['POST /reports']);
  });
});

describe('hidden content', () => {
  beforeEach(async () => {
    for (const type of HIDEABLE_RESOURCES) {
      await hideContent(dependencies, { type, id: fixture.resources[type].id });
    }
  });

  it('appears in no read of a member or a guest', async () => {
    expect(await findReads(actAs(fixture.viewer), HIDEABLE_RESOURCES)).toEqual([]);
    expect(await findReads(guest, HIDEABLE_RESOURCES)).toEqual([]);
  });

  it("appears to a setup's owner only in their notification and data export", async () => {
    expect(await findReads(actAs(fixture.author), ['setup'])).toEqual([
      'GET /me/export',
      'GET /notifications',
    ]);
  });

  it('is reached only by a report, even from its owner', async () => {
    expect(await findWrites(fixture.viewer, HIDEABLE_RESOURCES)).toEqual(['POST /reports']);
    expect(await findWrites(fixture.author, HIDEABLE_RESOURCES)).toEqual(['POST /reports']);
  });
});

describe('a suspended member', () => {
  beforeEach(() => suspendMember(dependencies, { userId: fixture.author.id }));

  it('appears in no read of a member or a guest', async () => {
    expect(await findReads(actAs(fixture.viewer), AUTHOR_RESOURCES)).toEqual([]);
    expect(await findReads(guest, AUTHOR_RESOURCES)).toEqual([]);
  });

  it('is reached only by a report', async () => {
    expect(await findWrites(fixture.viewer, AUTHOR_RESOURCES)).toEqual(['POST /reports']);
  });
});

describe('a deleted member', () => {
  beforeEach(() => actAs(fixture.author).delete('/me'));

  it('appears in no read of a member or a guest', async () => {
    expect(await findReads(actAs(fixture.viewer), AUTHOR_RESOURCES)).toEqual([]);
    expect(await findReads(guest, AUTHOR_RESOURCES)).toEqual([]);
  });

  it('is reached by no write', async () => {
    expect(await findWrites(fixture.viewer, AUTHOR_RESOURCES)).toEqual([]);
  });
});

describe('a deleted setup', () => {
  it('appears in no read', async () => {
    await actAs(fixture.author).delete(`/setups/${fixture.resources.setup.id}`);

    expect(await findReads(actAs(fixture.viewer), ['setup'])).toEqual([]);
  });
});
