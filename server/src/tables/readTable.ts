import { readFile, stat } from 'node:fs/promises';

import { findBestColumns, formatHeaders } from './columns.js';
import { compareHeaderMatches, findHeader, type RequiredColumns } from './findHeader.js';
import { readSheets } from './readSheets.js';
import { TableError } from './tableError.js';

export const MAX_TABLE_FILE_BYTES = 20 * 1024 * 1024;

export interface TableRow {
  /** The 1-based number that a spreadsheet shows, counting title, header and empty rows. */
  rowNumber: number;
  cells: string[];
}

export interface Table<Name extends string> {
  headers: string[];
  /** In a header of two rows, the merged cell above each column's header. */
  groupHeaders: string[];
  /** The index of each required column. */
  columnIndexes: Record<Name, number>;
  /** The non-empty rows below the header. */
  rows: TableRow[];
  warnings: string[];
}

export function getCell(row: TableRow, columnIndex: number | undefined): string {
  return columnIndex === undefined ? '' : (row.cells[columnIndex] ?? '');
}

/** Describes a value to the right of the last column: an unquoted delimiter has shifted the row. */
export function describeRowOverflow(row: TableRow, headers: string[]): string | undefined {
  if (row.cells.slice(headers.length).every((cell) => cell === '')) return undefined;
  return `the row has ${row.cells.length} fields but the header has ${headers.length}; quote any value that contains the delimiter`;
}

function resolveColumnIndexes<Name extends string>(
  headers: string[],
  requiredColumns: RequiredColumns<Name>,
): Record<Name, number> {
  const entries = Object.entries<readonly string[]>(requiredColumns).map(([name, aliases]) => {
    const indexes = findBestColumns(headers, aliases);
    if (indexes.length > 1) {
      const tiedHeaders = formatHeaders(headers.filter((_, index) => indexes.includes(index)));
      throw new TableError(`ambiguous ${name} column: ${tiedHeaders} all match; keep only one`);
    }
    return [name, indexes[0]];
  });
  return Object.fromEntries(entries) as Record<Name, number>;
}

/** A shifted row whose last value is empty has no overflow, and differs only in its field count. */
function listFieldCountWarnings(rows: TableRow[], headers: string[]): string[] {
  const smallestFieldCount = rows.reduce(
    (count, row) => Math.min(count, row.cells.length),
    Infinity,
  );
  const expectedFieldCount = Math.max(headers.length, smallestFieldCount);
  return rows
    .filter((row) => row.cells.length > expectedFieldCount && !describeRowOverflow(row, headers))
    .map(
      (row) =>
        `row ${row.rowNumber}: ${row.cells.length} fields where ${expectedFieldCount} are expected; check for an unquoted delimiter`,
    );
}

/** Parses CSV, TSV or xlsx content. The header is the first row with all `requiredColumns`. */
export async function parseTable<Name extends string>(
  bytes: Buffer,
  requiredColumns: RequiredColumns<Name>,
): Promise<Table<Name>> {
  const [sheet, ...otherSheets] = (await readSheets(bytes, requiredColumns))
    .filter(({ records }) => records.some((record) => record.some((cell) => cell !== '')))
    .map((candidate) => ({ ...candidate, ...findHeader(candidate.records, requiredColumns) }))
    .sort(compareHeaderMatches);
  if (!sheet) throw new TableError('the file is empty');

  const { headers, groupHeaders, missingColumnNames } = sheet;
  if (missingColumnNames.length > 0) {
    const problems = missingColumnNames.map(
      (name) => `missing ${name} column (a header such as "${requiredColumns[name][0]}")`,
    );
    const hasNoKnownHeader = missingColumnNames.length === Object.keys(requiredColumns).length;
    const hint = hasNoKnownHeader
      ? '; expected xlsx, or CSV with a header row and no control characters'
      : '';
    throw new TableError(`${problems.join(', ')}; headers found: ${formatHeaders(headers)}${hint}`);
  }

  const rows = sheet.records
    .map((cells, index) => ({ rowNumber: index + 1, cells }))
    .slice(sheet.firstDataRecordIndex)
    .filter(({ cells }) => cells.some((cell) => cell !== ''));
  const warnings = [
    ...otherSheets.map(({ name }) => `sheet "${name}" is not read; only "${sheet.name}" is`),
    ...listFieldCountWarnings(rows, headers),
  ];
  const columnIndexes = resolveColumnIndexes(headers, requiredColumns);
  return { headers, groupHeaders, columnIndexes, rows, warnings };
}

export async function readTable<Name extends string>(
  filePath: string,
  requiredColumns: RequiredColumns<Name>,
): Promise<Table<Name>> {
  const { size } = await stat(filePath);
  if (size > MAX_TABLE_FILE_BYTES) {
    throw new TableError(`file size ${size} bytes exceeds the limit of ${MAX_TABLE_FILE_BYTES}`);
  }
  return parseTable(await readFile(filePath), requiredColumns);
}
