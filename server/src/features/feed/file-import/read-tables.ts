import { CsvError, parse } from 'csv-parse/sync';
import { AppError } from '../../../platform/errors.ts';
import { getHeaderScore, MAX_HEADER_ROW_NUMBER, type Table } from './find-header.ts';
import { readWorkbook } from './read-workbook.ts';

export const MAX_TABLE_ROW_COUNT = 5_000;

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');
const DELIMITERS = [',', ';', '\t', '|'];

function decodeText(content: Buffer): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(content);
  } catch {
    throw new AppError(415, 'import_unsupported_file', 'The file must be XLSX or UTF-8 CSV.');
  }
}

function parseCsv(text: string, delimiter: string | undefined): Table {
  try {
    return parse(text, {
      delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      ltrim: true,
      to: MAX_TABLE_ROW_COUNT + 1,
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new AppError(
      422,
      'import_unclosed_quote',
      `${error.code} after row ${String(error.records)}.`
    );
  }
}

/** The delimiter is the one that splits an early line into the most known headers. */
function findDelimiter(text: string): string | undefined {
  const lines = text.split(/\r\n|\n|\r/, MAX_HEADER_ROW_NUMBER);
  const getScore = (delimiter: string): number =>
    Math.max(...lines.map(line => getHeaderScore(line.split(delimiter))));
  return DELIMITERS.toSorted((first, second) => getScore(second) - getScore(first))[0];
}

/** Returns one table for a CSV file, and one per sheet for a workbook. */
export async function readTables(content: Buffer): Promise<Table[]> {
  if (content.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE)) {
    const sheets = await readWorkbook(content);
    return sheets.map(({ data }) =>
      data.slice(0, MAX_TABLE_ROW_COUNT + 1).map(row => row.map(cell => String(cell ?? '')))
    );
  }
  const text = decodeText(content);
  return [parseCsv(text, findDelimiter(text))];
}
