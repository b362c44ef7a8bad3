import { useApi } from '@/api/apiClient';
import { type PagedQuery, usePagedQuery } from '@/api/queryHooks';
import type { Page, Schemas } from '@/api/types';

export const BOARDS = ['points', 'hearts'] as const;

export type Board = (typeof BOARDS)[number];

/** The first item of a board that is not empty. */
interface BoardSummary {
  id: 'summary';
  podiumRows: Schemas['LeaderboardRow'][];
  ownRow: Schemas['LeaderboardRow'] | null;
}

type BoardItem = BoardSummary | Schemas['LeaderboardRow'];

const PODIUM_SIZE = 3;

const leaderboardKeys = {
  list: (board: Board) => ['leaderboard', board] as const,
};

function toFirstPage({ items, nextCursor, ownRow }: Schemas['LeaderboardPage']): Page<BoardItem> {
  if (items.length === 0) return { items, nextCursor };
  // A score of 0 is listed, but earns no place on the podium.
  const podiumRows = items.slice(0, PODIUM_SIZE).filter(row => row.score > 0);
  return {
    items: [{ id: 'summary', podiumRows, ownRow }, ...items.slice(podiumRows.length)],
    nextCursor,
  };
}

export function useLeaderboard(board: Board): PagedQuery<BoardItem> {
  const api = useApi();
  return usePagedQuery<BoardItem>(leaderboardKeys.list(board), async cursor => {
    const page = await api.get('/leaderboard', { query: { board, cursor } });
    return cursor ? page : toFirstPage(page);
  });
}
