import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { createMemberWithHistory, PERSONAL_DETAILS } from '../../../test/member-history.ts';
import { createTestApp } from '../../../test/test-app.ts';

const testApp = await createTestApp();
const { database, actAs } = testApp;

/** Deletion removes the row, or sets the column to null. */
const CLEARED_COLUMNS = [
  'addresses.user_id',
  'blocks.blocked_id',
  'blocks.blocker_id',
  'entries.user_id',
  'hearts.user_id',
  'media.owner_id',
  'mission_events.user_id',
  'notification_settings.user_id',
  'notifications.user_id',
  'quiz_answers.user_id',
  'quiz_players.user_id',
  'reports.reporter_id',
  'sessions.user_id',
  'setups.user_id',
  'tickets.user_id',
  'user_badges.user_id',
];

/** The row keeps referring to the tombstone, holds no personal data, and is on the privacy page. */
const RETAINED_COLUMNS = [
  'audit_log.member_id',
  'audit_log.staff_id',
  'ledger_entries.user_id',
  'prizes.user_id',
  'quizzes.champion_id',
  'redemptions.user_id',
  'retained_emails.suspended_user_id',
];

async function listForeignKeysToUsers() {
  const { rows } = await database.execute(sql`
    select conrelid::regclass || '.' || attname as name
    from pg_constraint join pg_attribute on attrelid = conrelid and attnum = any(conkey)
    where contype = 'f' and confrelid = 'users'::regclass
  `);
  return rows.map(row => row.name);
}

async function listReferringColumns(userId) {
  const names = [];
  for (const name of CLEARED_COLUMNS) {
    const [table, column] = name.split('.').map(part => sql.identifier(part));
    const { rowCount } = await database.execute(
      sql`select from ${table} where ${column} = ${userId}`
    );
    if (rowCount > 0) names.push(name);
  }
  return names;
}

/** Searches the text of every row of every table. */
async function listStoredDetails() {
  const { rows: tables } = await database.execute(
    sql`select tablename from pg_tables where schemaname = 'public'`
  );
  const results = await Promise.all(
    tables.map(({ tablename }) => database.execute(sql`select * from ${sql.identifier(tablename)}`))
  );
  const text = JSON.stringify(results.map(result => result.rows));
  return Object.values(PERSONAL_DETAILS).filter(detail => text.includes(detail));
}

it('declares how deletion handles every foreign key to users', async () => {
  expect((await listForeignKeysToUsers()).sort()).toEqual(
    [...CLEARED_COLUMNS, ...RETAINED_COLUMNS].sort()
  );
});

it('leaves no reference to the member in a column that is declared as cleared', async () => {
  const { member } = await createMemberWithHistory(testApp);
  expect(await listReferringColumns(member.id)).toEqual(CLEARED_COLUMNS);

  await actAs(member).delete('/me');

  expect(await listReferringColumns(member.id)).toEqual([]);
});

it('leaves the email, name, phone and address in no table', async () => {
  const { member } = await createMemberWithHistory(testApp);
  expect(await listStoredDetails()).toEqual(Object.values(PERSONAL_DETAILS));

  await actAs(member).delete('/me');

  expect(await listStoredDetails()).toEqual([]);
});
