import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createActivity } from '../../../dev/factories/points.ts';
import { createMember } from '../../../dev/factories/users.ts';
import { createTestApp } from '../../../test/test-app.ts';

const { dependencies, clock, guest, actAs } = await createTestApp();

const NEXT_DAY = '2027-01-11T17:00:00.000Z';
const END_OF_WEEK = '2027-01-17T16:59:59.999Z';
const NEXT_WEEK = '2027-01-17T17:00:00.000Z';

function createActivities(member, type, count, subjectId) {
  return Promise.all(
    Array.from({ length: count }, () =>
      createActivity(dependencies, { userId: member.id, type, subjectId })
    )
  );
}

const getMission = async (member, key) =>
  (await actAs(member).get('/missions')).body.items.find(mission => mission.key === key);

const listRewards = async (member, key) =>
  (await actAs(member).get('/me/wallet-entries')).body.items
    .filter(entry => entry.missionKey === key)
    .map(entry => entry.delta);

describe('missions', () => {
  it.each([
    ['daily_hearts', 'heart_sent', 3, 20],
    ['weekly_hearts', 'heart_sent', 20, 30],
    ['enter_contest', 'contest_entered', 1, 50],
    ['answer_quiz', 'quiz_answered', 1, 30],
    ['join_giveaway', 'giveaway_joined', 1, 10],
    ['upload_setup', 'setup_created', 1, 50],
  ])('pays %s once, when %s occurs %i times', async (key, type, target, reward) => {
    const member = await createMember(dependencies);

    await createActivities(member, type, target - 1);
    expect(await listRewards(member, key)).toEqual([]);

    await createActivities(member, type, 4);
    expect(await listRewards(member, key)).toEqual([reward]);
    expect(await getMission(member, key)).toMatchObject({ progress: target, target, reward });
  });

  it('counts a setup once, however often it is hearted', async () => {
    const member = await createMember(dependencies);

    await createActivities(member, 'heart_sent', 10, randomUUID());

    expect((await getMission(member, 'daily_hearts')).progress).toBe(1);
    expect(await listRewards(member, 'daily_hearts')).toEqual([]);
  });

  it('resets the daily mission at midnight in Vietnam, and keeps the weekly progress', async () => {
    const member = await createMember(dependencies);
    await createActivities(member, 'heart_sent', 3);

    clock.set(NEXT_DAY);

    expect((await getMission(member, 'daily_hearts')).progress).toBe(0);
    expect((await getMission(member, 'weekly_hearts')).progress).toBe(3);
  });

  it.each([
    ['answer_quiz', 'quiz_answered', END_OF_WEEK, [30]],
    ['answer_quiz', 'quiz_answered', NEXT_WEEK, [30, 30]],
    ['upload_setup', 'setup_created', NEXT_WEEK, [50]],
  ])('pays %s for a repeated %s at %s as %j', async (key, type, time, expectedRewards) => {
    const member = await createMember(dependencies);
    await createActivities(member, type, 1);

    clock.set(time);
    await createActivities(member, type, 1);

    expect(await listRewards(member, key)).toEqual(expectedRewards);
  });

  it('shows a guest every mission with its reset time', async () => {
    const { items } = (await guest.get('/missions')).body;

    expect(items.map(mission => mission.resetsAt)).toEqual([
      NEXT_DAY,
      ...Array(4).fill(NEXT_WEEK),
      null,
    ]);
  });
});
