import { and, like, type SQL, sql } from 'drizzle-orm';
import { setups } from '../../platform/database/schema/setups.ts';
import { extractWords } from '../../platform/search-words.ts';
import type { SetupInput } from './schemas.ts';

const TRIGRAM_LENGTH = 3;
const MAX_TERM_COUNT = 8;

export function createSearchText({ title, gearItems }: SetupInput): string {
  const names = gearItems.flatMap(({ brand, model }) => [brand, model]);
  return ` ${extractWords([title, ...names].join(' ')).join(' ')}`;
}

/**
 * Every term must match. A term below TRIGRAM_LENGTH matches only the start of a word: pg_trgm
 * pads a word's start, so that pattern has a trigram to look up, while `%lg%` has none.
 */
export function matchesSearch(search: string): SQL {
  const conditions = extractWords(search)
    .slice(0, MAX_TERM_COUNT)
    .map(term =>
      like(setups.searchText, term.length < TRIGRAM_LENGTH ? `% ${term}%` : `%${term}%`)
    );
  return and(...conditions) ?? sql`false`;
}
