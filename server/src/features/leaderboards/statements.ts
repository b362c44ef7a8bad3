import { type SQL, sql } from 'drizzle-orm';
import { isUnblocked } from '../../core/visibility/predicates.ts';
import { definePreparedQuery } from '../../platform/database/prepared-query.ts';
import type { Database } from '../../platform/database/client.ts';
import { type Board, scoreCounts } from '../../platform/database/schema/points.ts';
import { users } from '../../platform/database/schema/users.ts';
import { PAGE_QUERY_LIMIT } from '../../platform/http/pagination.ts';

export interface RankedMember {
  sequenceNumber: number;
  rank: number;
  score: number;
  id: string;
  handle: string;
  avatarId: string | null;
  points: number;
  isVisible: boolean;
  /** False for the viewer's own row, which follows the page. */
  isPageRow: boolean;
}

interface BoardStatement {
  execute(values: {
    viewerId: string | null;
    cursorScore: number;
    cursorSequenceNumber: number;
  }): Promise<RankedMember[]>;
}

const scoreColumns = { points: users.points, hearts: users.receivedHeartCount };

/** One statement, so that the page, the own row and the histogram come from one snapshot. */
function prepareBoardStatement(database: Database, board: Board): BoardStatement {
  const score = scoreColumns[board];
  const viewerId = sql.placeholder('viewerId');
  const selectMembers = sql`
    select ${users.sequenceNumber}, ${score} as score, ${users.id}, ${users.handle}, ${users.avatarId}, ${users.points}
    from ${users} where ${users.isRanked}`;
  const countMembers = (scoreCondition: SQL): SQL => sql`(
    select coalesce(sum(${scoreCounts.memberCount}), 0) from ${scoreCounts}
    where ${scoreCounts.board} = ${board} and ${scoreCounts.score} ${scoreCondition})`;

  // The histogram above the page is summed once. Each row adds only the part within the page.
  const rankedMembers = sql`(
    with page as materialized (
      ${selectMembers}
      and (-${score}, ${users.sequenceNumber}) > (-${sql.placeholder('cursorScore')}::integer, ${sql.placeholder('cursorSequenceNumber')})
      order by -${score}, ${users.sequenceNumber} limit ${sql.raw(String(PAGE_QUERY_LIMIT))}
    )
    select page.*, true as is_page_row,
      ${countMembers(sql`> (select max(score) from page)`)}
      + ${countMembers(sql`between page.score + 1 and (select max(score) from page)`)} as higher_count
    from page
    union all
    select own.*, false, ${countMembers(sql`> own.score`)}
    from (${selectMembers} and ${users.id} = ${viewerId}) own
  ) ranked`;

  return database
    .select({
      sequenceNumber: sql`sequence_number`.mapWith(Number),
      rank: sql`higher_count + 1`.mapWith(Number),
      score: sql<number>`score`,
      id: sql<string>`id`,
      handle: sql<string>`handle`,
      avatarId: sql<string | null>`avatar_id`,
      points: sql<number>`points`,
      isVisible: isUnblocked(viewerId, sql`ranked.id`),
      isPageRow: sql<boolean>`is_page_row`,
    })
    .from(rankedMembers)
    .orderBy(sql`score desc, sequence_number`)
    .prepare(`leaderboard_${board}`);
}

export const getBoardStatements = definePreparedQuery(database => ({
  points: prepareBoardStatement(database, 'points'),
  hearts: prepareBoardStatement(database, 'hearts'),
}));
