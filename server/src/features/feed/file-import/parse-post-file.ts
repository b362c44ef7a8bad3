import { AppError } from '../../../platform/errors.ts';
import { createExcerpt } from '../excerpt.ts';
import { parsePostLink } from '../post-link.ts';
import type { ImportPreview, ImportRowError } from '../schemas.ts';
import type { ImportedPost } from '../upsert-posts.ts';
import { type Column, findHeader, type Header } from './find-header.ts';
import { parseCount } from './parse-count.ts';
import { MAX_TABLE_ROW_COUNT, readTables } from './read-tables.ts';

const MAX_POST_COUNT = 500;
const MAX_QUOTED_LENGTH = 60;
const COUNT_COLUMNS = ['likes', 'comments', 'shares'] as const;

interface PostFile extends Omit<ImportPreview, 'posts'> {
  rows: { rowNumber: number; post: ImportedPost }[];
}

type RowError = Omit<ImportRowError, 'rowNumber'>;

function createRowError(code: RowError['code'], cell = ''): RowError {
  return { code, value: [...cell].slice(0, MAX_QUOTED_LENGTH).join('') };
}

function parseRow(cells: string[], header: Header): ImportedPost | RowError {
  const getCell = (column: Column): string => cells[header.columnIndexes[column] ?? -1] ?? '';

  // An unquoted delimiter shifts the later cells, so none of them can be trusted.
  const extraCell = cells.slice(header.row.length).find(cell => cell !== '');
  if (extraCell) return createRowError('extra_cells', extraCell);

  if (getCell('link') === '') return createRowError('missing_link');
  const link = parsePostLink(getCell('link'));
  if (!link) return createRowError('invalid_link', getCell('link'));

  const excerpt = createExcerpt(getCell('text'));
  if (excerpt === '') return createRowError('missing_text');

  const post: ImportedPost = { ...link, excerpt, likes: null, comments: null, shares: null };
  for (const column of COUNT_COLUMNS) {
    const count = parseCount(getCell(column));
    if (count === undefined) return createRowError('invalid_count', getCell(column));
    post[column] = count;
  }
  return post;
}

/** Throws for a problem with the whole file, and lists the problems of single rows. */
export async function parsePostFile(content: Buffer): Promise<PostFile> {
  const header = findHeader(await readTables(content));
  const dataRows = header.table
    .map((row, index) => ({ row, rowNumber: index + 1 }))
    .slice(header.rowIndex + 1)
    .filter(({ row }) => row.some(cell => cell.trim() !== '') && row.join() !== header.row.join());
  if (header.table.length > MAX_TABLE_ROW_COUNT || dataRows.length > MAX_POST_COUNT) {
    throw new AppError(413, 'import_too_large', `The file exceeds ${MAX_POST_COUNT} rows.`);
  }
  if (dataRows.length === 0) throw new AppError(422, 'import_empty', 'No row follows the header.');

  const rows: PostFile['rows'] = [];
  const errors: ImportRowError[] = [];
  for (const { row, rowNumber } of dataRows) {
    const result = parseRow(
      row.map(cell => cell.trim()),
      header
    );
    if ('code' in result) errors.push({ rowNumber, ...result });
    else if (rows.some(({ post }) => post.externalId === result.externalId)) {
      errors.push({ rowNumber, ...createRowError('repeated_link', result.permalink) });
    } else rows.push({ rowNumber, post: result });
  }
  const missingColumns = COUNT_COLUMNS.filter(column => header.columnIndexes[column] === undefined);
  return { rows, errors, missingColumns };
}
