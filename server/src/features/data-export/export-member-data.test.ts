import { expect, it } from 'vitest';
import { createMember } from '../../../dev/factories/users.ts';
import {
  createMemberWithHistory,
  insertQuizAnswer,
  PERSONAL_DETAILS,
} from '../../../test/member-history.ts';
import { createTestApp } from '../../../test/test-app.ts';
import { giveaways } from '../../platform/database/schema/giveaways.ts';
import { users } from '../../platform/database/schema/users.ts';

const testApp = await createTestApp();
const { dependencies, database, clock, actAs } = testApp;

it('exports every kind of record that the member has', async () => {
  const { member } = await createMemberWithHistory(testApp);

  const { body } = await actAs(member).get('/me/export');

  const emptySections = Object.keys(body.records).filter(name => body.records[name].length === 0);
  expect(emptySections).toEqual(['actionsAsStaff']);
  for (const detail of Object.values(PERSONAL_DETAILS)) {
    expect(JSON.stringify(body)).toContain(detail);
  }
});

it('exports no secret, and no other account except those that the member blocked', async () => {
  const { member } = await createMemberWithHistory(testApp);

  const { body } = await actAs(member).get('/me/export');

  const text = JSON.stringify(body);
  const accounts = await database.select().from(users);
  const [{ seed }] = await database.select().from(giveaways);
  expect(text).not.toContain(seed);
  expect(accounts.filter(({ email }) => text.includes(email))).toMatchObject([{ id: member.id }]);
  expect(new Set(accounts.map(({ id }) => id).filter(id => text.includes(id)))).toEqual(
    new Set([member.id, body.records.blocks[0].blockedId])
  );
});

it('withholds the scores of a running quiz', async () => {
  const member = await createMember(dependencies);
  await insertQuizAnswer(dependencies, member.id);

  expect((await actAs(member).get('/me/export')).body.records.quizAnswers).toEqual([]);
});

it('is open to a suspended member', async () => {
  const member = await createMember(dependencies, { suspendedAt: clock.now() });

  expect((await actAs(member).get('/me/export')).body.account.email).toBe(member.email);
});
