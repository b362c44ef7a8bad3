import { AppError } from '../../../platform/errors.ts';
import { foldText } from '../../../platform/search-words.ts';

export const MAX_HEADER_ROW_NUMBER = 20;
const MAX_COLUMN_COUNT = 100;

/** Headers as `normalizeHeader` returns them. Where a file has several, the first listed wins. */
const HEADERS_BY_COLUMN = {
  text: 'posts, post, post text, text, content, message, excerpt, bai viet, bai dang, noi dung, noi dung bai viet',
  link: 'link, links, post link, permalink, url, post url, lien ket, lien ket bai viet, link bai viet, duong dan',
  likes: 'reactions, reaction, likes, like, cam xuc, luot bay to cam xuc, luot thich, thich',
  comments: 'comments, comment, binh luan, luot binh luan',
  shares: 'shares, share, chia se, luot chia se',
};

export type Column = keyof typeof HEADERS_BY_COLUMN;

/** Empty rows are kept, so that an index gives the row number. */
export type Table = string[][];

export interface Header {
  table: Table;
  row: string[];
  rowIndex: number;
  columnIndexes: Partial<Record<Column, number>>;
}

/** Ignores case, diacritics, punctuation and a wording such as "Số bình luận" or "Like count". */
function normalizeHeader(cell: string): string {
  return foldText(cell)
    .replace(/[^a-z]+/g, ' ')
    .trim()
    .replace(/^(so|total) | count$/g, '');
}

function matchColumns(row: string[]): Header['columnIndexes'] {
  const cells = row.slice(0, MAX_COLUMN_COUNT).map(normalizeHeader);
  return Object.fromEntries(
    Object.entries(HEADERS_BY_COLUMN).flatMap(([column, headers]) => {
      const header = headers.split(', ').find(candidate => cells.includes(candidate));
      return header ? [[column, cells.indexOf(header)]] : [];
    })
  );
}

/** The link column outweighs the rest: other sheets of the export also count posts and comments. */
export function getHeaderScore(row: string[]): number {
  const columnIndexes = matchColumns(row);
  return Object.keys(columnIndexes).length + (columnIndexes.link === undefined ? 0 : 2);
}

/** Finds the row that names the most known columns, in any of `tables`. */
export function findHeader(tables: Table[]): Header {
  const [bestMatch] = tables
    .flatMap(table =>
      table
        .slice(0, MAX_HEADER_ROW_NUMBER)
        .map((row, rowIndex) => ({ table, row, rowIndex, score: getHeaderScore(row) }))
    )
    .toSorted((first, second) => second.score - first.score);

  if (!bestMatch?.score) {
    throw new AppError(
      422,
      'import_missing_header',
      `None of the first ${MAX_HEADER_ROW_NUMBER} rows has the headers Posts and Link.`
    );
  }
  const { table, row, rowIndex } = bestMatch;
  const columnIndexes = matchColumns(row);
  for (const column of ['link', 'text'] as const) {
    if (columnIndexes[column] !== undefined) continue;
    throw new AppError(
      422,
      `import_missing_${column}_column`,
      `Row ${rowIndex + 1} has none of the headers: ${HEADERS_BY_COLUMN[column]}.`
    );
  }
  return { table, row, rowIndex, columnIndexes };
}
