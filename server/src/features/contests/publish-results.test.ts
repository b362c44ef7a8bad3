import { beforeEach, describe, expect, it } from 'vitest';
import { createContest, createEntry } from '../../../dev/factories/contests.ts';
import { suspendMember } from '../../../dev/factories/moderation.ts';
import { createMember, createStaff } from '../../../dev/factories/users.ts';
import { createTestApp } from '../../../test/test-app.ts';
import { sendWinEmails } from '../../core/notifications/send-win-emails.ts';

const { dependencies, clock, emails, guest, actAs } = await createTestApp();

let contest;
let winner;
let first;
let second;

beforeEach(async () => {
  contest = await createContest(dependencies, { prizes: 'Keyboard\nMouse' });
  winner = await createMember(dependencies);
  first = await createEntry(dependencies, {
    contestId: contest.id,
    userId: winner.id,
    status: 'approved',
  });
  second = await createEntry(dependencies, { contestId: contest.id, status: 'approved' });
});

async function publishResults(entries, time = contest.endsAt) {
  clock.set(time);
  const entryIds = entries.map(entry => entry.id);
  return actAs(await createStaff(dependencies)).post(`/staff/contests/${contest.id}/results`, {
    entryIds,
  });
}

describe('publishing results', () => {
  it('shows the winners in rank order', async () => {
    await publishResults([second, first]);

    expect((await guest.get(`/contests/${contest.id}`)).body.winners).toMatchObject([
      { rank: 1, entry: { id: second.id } },
      { rank: 2, entry: { id: first.id } },
    ]);
  });

  it('awards line n of the prizes to rank n', async () => {
    await publishResults([second, first]);

    expect((await actAs(winner).get('/notifications')).body.items[0]).toMatchObject({
      type: 'contest_won',
      detail: 'Mouse',
    });
  });

  it('keeps the entry count when an entrant later deletes the account', async () => {
    await publishResults([second]);

    await actAs(winner).delete('/me');

    expect((await guest.get(`/contests/${contest.id}`)).body.entryCount).toBe(2);
  });

  it('emails each winner once', async () => {
    await publishResults([first]);

    await Promise.all([sendWinEmails(dependencies), sendWinEmails(dependencies)]);

    expect(emails).toMatchObject([{ to: winner.email, text: expect.stringContaining('Keyboard') }]);
  });

  it('waits for the deadline', async () => {
    expect((await publishResults([first], clock.now())).body.code).toBe('contest_not_ended');
  });

  it('waits until no entry is pending', async () => {
    await createEntry(dependencies, { contestId: contest.id });

    expect((await publishResults([first])).body.code).toBe('entries_pending');
  });

  it('refuses a rejected entry', async () => {
    const rejected = await createEntry(dependencies, { contestId: contest.id, status: 'rejected' });

    expect((await publishResults([rejected])).body.code).toBe('invalid_winners');
  });

  it("refuses a suspended member's entry", async () => {
    await suspendMember(dependencies, { userId: winner.id });

    expect((await publishResults([first])).body.code).toBe('invalid_winners');
  });

  it('refuses more winners than prizes', async () => {
    const third = await createEntry(dependencies, { contestId: contest.id, status: 'approved' });

    expect((await publishResults([first, second, third])).body.code).toBe('invalid_winners');
  });

  it('refuses two ranks for one entry', async () => {
    expect((await publishResults([first, first])).status).toBe(400);
  });

  it('happens once', async () => {
    const responses = await Promise.all([publishResults([first]), publishResults([second])]);

    expect(responses.map(response => response.status).sort()).toEqual([204, 409]);
  });
});
