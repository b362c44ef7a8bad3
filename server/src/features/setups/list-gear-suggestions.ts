import { eq, sql } from 'drizzle-orm';
import { isSetupVisible } from '../../core/visibility/predicates.ts';
import {
  gearItems,
  setups,
  toGearKey,
  toProductKey,
} from '../../platform/database/schema/setups.ts';
import { users } from '../../platform/database/schema/users.ts';
import type { Dependencies } from '../../platform/dependencies.ts';
import type { GearSuggestionQuery } from './schemas.ts';

const MAX_SUGGESTION_COUNT = 8;
// These four bound the work, however many gear items match a short prefix.
const POPULARITY_SAMPLE_SIZE = 1500;
const MAX_ALPHABETICAL_COUNT = 40;
const VISIBILITY_SAMPLE_SIZE = 50;
const SPELLING_SAMPLE_SIZE = 5;

const MAX_CODE_POINT = '\u{10FFFF}';

/** The most used brands that start with `prefix`, or models when `brand` is given. */
export async function listGearSuggestions(
  { database }: Dependencies,
  viewerId: string | undefined,
  { prefix, brand }: GearSuggestionQuery
): Promise<string[]> {
  const [name, key, keyPrefix] = brand
    ? [gearItems.model, gearItems.productKey, toProductKey(brand, prefix)]
    : [gearItems.brand, gearItems.brandKey, toGearKey(prefix)];
  const isInScope = brand ? eq(gearItems.brandKey, toGearKey(brand)) : sql`true`;
  // The ~<~ operators compare bytes, as the text_pattern_ops indexes do.
  const keyLimit = sql`(${keyPrefix} || ${MAX_CODE_POINT})`;
  const firstInRange = sql`${key} ~<~ ${keyLimit} order by ${key} using ~<~ limit 1`;

  // Setup ids are random, so the first rows by id are a uniform sample. `alphabetical` adds the
  // rare keys that the sample misses, by a loose index scan: one descent per distinct key.
  const { rows } = await database.execute<{ name: string }>(sql`
    with recursive alphabetical (key) as (
      (select ${key} from ${gearItems} where ${key} ~>=~ ${keyPrefix} and ${firstInRange})
      union all
      select (select ${key} from ${gearItems} where ${key} ~>~ alphabetical.key and ${firstInRange})
      from alphabetical where alphabetical.key is not null
    ), ranked as (
      select key, sum(weight) as use_count from (
        (select ${key} as key, 1 as weight from ${gearItems} where ${isInScope} order by ${gearItems.setupId} limit ${POPULARITY_SAMPLE_SIZE})
        union all
        (select key, 0 from alphabetical limit ${MAX_ALPHABETICAL_COUNT})
      ) candidates
      where key ~>=~ ${keyPrefix} and key ~<~ ${keyLimit}
      group by key order by use_count desc, key
    )
    select spelling.name from ranked, lateral (
      select mode() within group (order by name) as name from (
        select item.name from (
          select ${name} as name, ${gearItems.setupId} from ${gearItems} where ${key} = ranked.key
          order by ${gearItems.setupId} limit ${VISIBILITY_SAMPLE_SIZE}
        ) item
        join ${setups} on ${setups.id} = item.setup_id
        join ${users} on ${users.id} = ${setups.userId}
        where ${isSetupVisible(viewerId)} limit ${SPELLING_SAMPLE_SIZE}
      ) sample
    ) spelling
    where spelling.name <> ''
    order by ranked.use_count desc, ranked.key limit ${MAX_SUGGESTION_COUNT}
  `);
  return rows.map(row => row.name);
}
