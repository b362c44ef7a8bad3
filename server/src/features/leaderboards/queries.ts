import { toMemberSummary } from '../../core/members/member-summary.ts';
import type { Dependencies } from '../../platform/dependencies.ts';
import { createPage } from '../../platform/http/pagination.ts';
import type { LeaderboardPage, LeaderboardQuery, LeaderboardRow } from './schemas.ts';
import { getBoardStatements, type RankedMember } from './statements.ts';

/** Sorts before every row: the highest score that the integer columns can hold. */
const FIRST_PAGE_CURSOR: [number, number] = [2 ** 31 - 1, 0];

function toRow(dependencies: Dependencies, rankedMember: RankedMember): LeaderboardRow {
  const { sequenceNumber, rank, score, points, isVisible } = rankedMember;
  return {
    id: sequenceNumber,
    rank,
    score,
    member: isVisible ? { ...toMemberSummary(dependencies, rankedMember), points } : null,
  };
}

/** Ranks are the same for every viewer: a blocked member keeps the row, without an identity. */
export async function getLeaderboardPage(
  dependencies: Dependencies,
  viewerId: string | null,
  { board, cursor: [cursorScore, cursorSequenceNumber] = FIRST_PAGE_CURSOR }: LeaderboardQuery
): Promise<LeaderboardPage> {
  const rankedMembers = await getBoardStatements(dependencies.database)[board].execute({
    viewerId,
    cursorScore,
    cursorSequenceNumber,
  });
  const rows = rankedMembers
    .filter(member => member.isPageRow)
    .map(member => toRow(dependencies, member));
  const ownMember = rankedMembers.find(member => !member.isPageRow);
  return {
    ...createPage(rows, row => [row.score, row.id]),
    ownRow: ownMember ? toRow(dependencies, ownMember) : null,
  };
}
