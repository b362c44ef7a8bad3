import { describe, expect, it } from 'vitest';
import { createActivity, createMemberWithStreak } from '../../../dev/factories/points.ts';
import { createMember } from '../../../dev/factories/users.ts';
import { createTestApp, START_TIME } from '../../../test/test-app.ts';

const { dependencies, actAs } = await createTestApp();

const getPending = async (client, since = START_TIME) =>
  (await client.get(`/me/celebrations?since=${since}`)).body;

describe('celebrations', () => {
  it('lists a new badge until it is recorded', async () => {
    const member = actAs(await createMemberWithStreak(dependencies, { streak: 29 }));
    await member.post('/check-ins');
    expect((await getPending(member)).badgeKeys).toEqual(['dedicated']);

    await member.post('/me/celebrations', { badgeKey: 'dedicated' });

    expect((await getPending(member)).badgeKeys).toEqual([]);
  });

  it('reports the points earned after the last celebration', async () => {
    const user = await createMember(dependencies, { points: 95 });
    const member = actAs(user);
    await member.post('/check-ins');
    expect(await getPending(member)).toMatchObject({ previousPoints: 95, points: 100 });

    await member.post('/me/celebrations', { points: 9999 });
    await createActivity(dependencies, { userId: user.id, type: 'setup_created' });

    expect(await getPending(member)).toMatchObject({ previousPoints: 100, points: 150 });
  });

  it('omits what was earned before `since`', async () => {
    const member = actAs(await createMemberWithStreak(dependencies, { streak: 29 }));
    await member.post('/check-ins');

    expect(await getPending(member, '2027-01-11T03:00:01Z')).toEqual({
      badgeKeys: [],
      previousPoints: 5,
      points: 5,
    });
  });
});
