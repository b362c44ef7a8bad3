import { sql } from 'drizzle-orm';
import { entries } from '../../platform/database/schema/contests.ts';
import { groupPosts } from '../../platform/database/schema/feed.ts';
import { reports } from '../../platform/database/schema/reports.ts';
import { setups } from '../../platform/database/schema/setups.ts';
import { users } from '../../platform/database/schema/users.ts';

// `targetId` refers to one of four tables, so no foreign key removes a report with its target.
const hasTarget = sql`case ${reports.targetType}
  when 'setup' then (select true from ${setups} where ${setups.id} = ${reports.targetId})
  when 'entry' then (select true from ${entries} where ${entries.id} = ${reports.targetId})
  when 'post' then (select true from ${groupPosts} where ${groupPosts.id} = ${reports.targetId})
  else (select ${users.deletedAt} is null from ${users} where ${users.id} = ${reports.targetId})
end`;

const hasEarlierOpenReport = sql`exists (
  select from ${reports} earlier
  where earlier.target_id = ${reports.targetId} and earlier.status = 'open'
    and (earlier.created_at, earlier.id) < (${reports.createdAt}, ${reports.id})
)`;

/** The staff queue has one item per existing target, represented by its oldest open report. */
export const isReportQueued = sql<boolean>`(${reports.status} = 'open' and not ${hasEarlierOpenReport} and ${hasTarget})`;
