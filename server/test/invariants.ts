import { sql } from 'drizzle-orm';

/** Each query selects the rows that break its rule. */
function createViolationQueries(initialStock) {
  const sumLedger = filter =>
    sql`(select coalesce(sum(delta), 0) from ledger_entries where user_id = users.id and ${filter})`;
  const countEntries = reason =>
    sql`(select count(*) from ledger_entries where reason = ${reason} and reference_key = redemptions.id::text)`;
  return {
    'the wallet equals the ledger sum': sql`select from users where wallet_balance <> ${sumLedger(sql`true`)}`,
    'the wallet is not negative': sql`select from users where wallet_balance < 0`,
    'points equal the earned entries': sql`select from users where points <> ${sumLedger(sql`reason in ('checkin', 'mission', 'quiz')`)}`,
    'stock is conserved': sql`
      select from gifts
      where stock + (select count(*) from redemptions where gift_id = gifts.id and status <> 'cancelled') <> ${initialStock}`,
    'a redemption is charged once': sql`select from redemptions where ${countEntries('redeem')} <> 1`,
    'every charge has a redemption': sql`
      select from ledger_entries where reason = 'redeem' and reference_key not in (select id::text from redemptions)`,
    'only a cancelled redemption is refunded, once': sql`select from redemptions where ${countEntries('refund')} <> (status = 'cancelled')::int`,
    'a check-in pays once per day': sql`
      select from ledger_entries where reason = 'checkin'
      group by user_id, (created_at at time zone 'Asia/Ho_Chi_Minh')::date having count(*) > 1`,
    'the daily mission pays once per day': sql`
      select from ledger_entries where reference_key like 'daily_hearts:%'
      group by user_id, (created_at at time zone 'Asia/Ho_Chi_Minh')::date having count(*) > 1`,
    'heart counts equal the heart rows': sql`select from setups where heart_count <> (select count(*) from hearts where setup_id = setups.id)`,
  };
}

/** The names of the broken rules. Every gift must have started with `initialStock`. */
export async function listViolatedInvariants(database, initialStock) {
  const violatedNames = [];
  for (const [name, query] of Object.entries(createViolationQueries(initialStock))) {
    if ((await database.execute(query)).rowCount > 0) violatedNames.push(name);
  }
  return violatedNames;
}
