import { addDays } from 'date-fns';
import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { createContest, createEntry } from '../../../dev/factories/contests.ts';
import { createMemberWithStreak } from '../../../dev/factories/points.ts';
import { createHeart, createSetup } from '../../../dev/factories/setups.ts';
import { createMember, createStaff } from '../../../dev/factories/users.ts';
import { createTestApp } from '../../../test/test-app.ts';
import { awardBadges } from '../../core/badges/award-badges.ts';
import { quizzes } from '../../platform/database/schema/quizzes.ts';
import { setups } from '../../platform/database/schema/setups.ts';

const { dependencies, database, clock, guest, actAs } = await createTestApp();

/** "earned", or the progress of a badge that is not. */
async function getStatus(member, key) {
  const { items } = (await guest.get(`/badges?userId=${member.id}`)).body;
  const badge = items.find(item => item.key === key);
  return badge.earnedAt ? 'earned' : badge.progress;
}

const addGear = (member, gearItems) => createSetup(dependencies, { userId: member.id, gearItems });

describe('badge rules', () => {
  it('awards founding_member to one of two who race to be the 500th', async () => {
    await database.execute(
      sql`insert into users (locale, created_at, registered_at) select 'vi', now(), now() from generate_series(1, 499)`
    );
    const members = await Promise.all([1, 2].map(() => createMember(dependencies)));
    await database.execute(
      sql`update users set handle = null, registered_at = null where handle is not null`
    );

    await Promise.all(
      members.map(member =>
        actAs(member).post('/me/registration', { handle: member.handle, acceptedTerms: true })
      )
    );

    const statuses = await Promise.all(members.map(member => getStatus(member, 'founding_member')));
    expect(statuses.sort()).toEqual([0, 'earned']);
  });

  it('awards complete_setup only for six categories in one setup', async () => {
    const member = await createMember(dependencies);
    const gearItems = ['keyboard', 'mouse', 'monitor', 'audio', 'desk', 'chair'].map(category => ({
      category,
    }));

    await addGear(member, [...gearItems.slice(1), { category: 'pc' }]);
    await addGear(member, gearItems.slice(0, 1));
    expect(await getStatus(member, 'complete_setup')).toBe(5);

    await addGear(member, gearItems);
    expect(await getStatus(member, 'complete_setup')).toBe('earned');
  });

  it('awards multi_brand for five brands, ignoring case', async () => {
    const member = await createMember(dependencies);

    await addGear(
      member,
      ['LG', 'lg', 'Dell', 'Sony', 'Akko'].map(brand => ({ brand }))
    );
    expect(await getStatus(member, 'multi_brand')).toBe(4);

    await addGear(member, [{ brand: 'Keychron' }]);
    expect(await getStatus(member, 'multi_brand')).toBe('earned');
  });

  it('awards collector for 20 items, and keeps it when they are gone', async () => {
    const member = await createMember(dependencies);
    await addGear(member, Array(19).fill({}));
    expect(await getStatus(member, 'collector')).toBe(19);

    await addGear(member, [{}]);
    await database.update(setups).set({ hiddenAt: clock.now() });

    expect(await getStatus(member, 'collector')).toBe('earned');
  });

  it.each([
    [28, 29],
    [29, 'earned'],
  ])('shows dedicated after a check-in on a streak of %i as %s', async (streak, status) => {
    const member = await createMemberWithStreak(dependencies, { streak });

    await actAs(member).post('/check-ins');

    expect(await getStatus(member, 'dedicated')).toBe(status);
  });

  it('shows no progress toward dedicated once a day is missed', async () => {
    const member = await createMemberWithStreak(dependencies, { streak: 12 });

    clock.set(addDays(clock.now(), 1));

    expect(await getStatus(member, 'dedicated')).toBe(0);
  });

  it('awards arena_champion only to the champion', async () => {
    const [champion, player] = [await createMember(dependencies), await createMember(dependencies)];
    await database.insert(quizzes).values({
      title: 'Switches',
      rulesMd: '',
      startsAt: clock.now(),
      finishedAt: clock.now(),
      championId: champion.id,
    });

    await database.transaction(async transaction => {
      for (const { id } of [champion, player])
        await awardBadges(transaction, id, ['arena_champion'], clock.now());
    });

    expect(await getStatus(champion, 'arena_champion')).toBe('earned');
    expect(await getStatus(player, 'arena_champion')).toBe(0);
  });

  it('awards crowd_favourite at the 100th heart', async () => {
    const member = await createMember(dependencies);
    const { id: setupId } = await addGear(member, []);
    await database.update(setups).set({ heartCount: 98 });

    await createHeart(dependencies, { setupId });
    expect(await getStatus(member, 'crowd_favourite')).toBe(99);

    await createHeart(dependencies, { setupId });
    expect(await getStatus(member, 'crowd_favourite')).toBe('earned');
  });

  it('awards contender for five approved entries', async () => {
    const member = await createMember(dependencies);
    const enterContest = async status =>
      createEntry(dependencies, {
        contestId: (await createContest(dependencies)).id,
        userId: member.id,
        status,
      });

    await Promise.all(['pending', 'rejected', ...Array(4).fill('approved')].map(enterContest));
    expect(await getStatus(member, 'contender')).toBe(4);

    await enterContest('approved');
    expect(await getStatus(member, 'contender')).toBe('earned');
  });

  it('awards podium down to third place', async () => {
    const contest = await createContest(dependencies, { prizes: 'A\nB\nC\nD' });
    const entries = await Promise.all(
      [1, 2, 3, 4].map(() =>
        createEntry(dependencies, { contestId: contest.id, status: 'approved' })
      )
    );
    clock.set(contest.endsAt);

    await actAs(await createStaff(dependencies)).post(`/staff/contests/${contest.id}/results`, {
      entryIds: entries.map(entry => entry.id),
    });

    expect(
      await Promise.all(entries.map(entry => getStatus({ id: entry.userId }, 'podium')))
    ).toEqual(['earned', 'earned', 'earned', 0]);
  });
});

describe('GET /badges', () => {
  it('hides the badges of a blocked member', async () => {
    const [member, blocker] = [await createMember(dependencies), await createMember(dependencies)];
    await actAs(blocker).put(`/blocks/${member.id}`);

    expect((await actAs(member).get(`/badges?userId=${blocker.id}`)).status).toBe(404);
  });

  it('shows a suspended member’s badges only to that member', async () => {
    const member = await createMember(dependencies, { suspendedAt: clock.now() });

    expect((await guest.get(`/badges?userId=${member.id}`)).status).toBe(404);
    expect((await actAs(member).get('/badges')).body.items).toHaveLength(9);
  });
});
