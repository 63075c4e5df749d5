import { findBestColumns, type HeaderAliases } from './columns.js';

export type RequiredColumns<Name extends string> = Record<Name, HeaderAliases>;

export interface HeaderMatch<Name extends string> {
  headers: string[];
  groupHeaders: string[];
  firstDataRecordIndex: number;
  missingColumnNames: Name[];
}

const MAX_HEADER_ROW_NUMBER = 30;

function listMissingColumns<Name extends string>(
  headers: string[],
  requiredColumns: RequiredColumns<Name>,
): Name[] {
  return (Object.keys(requiredColumns) as Name[]).filter(
    (name) => findBestColumns(headers, requiredColumns[name]).length === 0,
  );
}

/**
 * Recognises the second row of a header with merged cells, such as 洪水 and 地震 under 災害種別:
 * it is empty below the required headers, and has text below an empty one.
 */
function isSubheader(
  upperRecord: string[],
  lowerRecord: string[],
  requiredColumns: RequiredColumns<string>,
): boolean {
  const requiredIndexes = Object.values(requiredColumns).flatMap((aliases) =>
    findBestColumns(upperRecord, aliases),
  );
  return (
    requiredIndexes.length > 0 &&
    requiredIndexes.every((index) => !lowerRecord[index]) &&
    lowerRecord.some((cell, index) => cell && !upperRecord[index] && lowerRecord[index - 1])
  );
}

/** A merged cell has its text in its first column only. */
function getMergedCell(record: string[], columnIndex: number): string {
  return record.slice(0, columnIndex + 1).findLast((cell) => cell !== '') ?? '';
}

/** Orders matches by fewest missing columns, then by most headers. */
export function compareHeaderMatches(
  first: HeaderMatch<string>,
  second: HeaderMatch<string>,
): number {
  const missingCountDifference = first.missingColumnNames.length - second.missingColumnNames.length;
  if (missingCountDifference !== 0 || first.missingColumnNames.length === 0) {
    return missingCountDifference;
  }
  return second.headers.length - first.headers.length;
}

/** Finds the first row with all required headers or, failing that, the closest one. */
export function findHeader<Name extends string>(
  records: string[][],
  requiredColumns: RequiredColumns<Name>,
): HeaderMatch<Name> {
  const createMatch = (headers: string[], firstDataRecordIndex: number): HeaderMatch<Name> => ({
    headers,
    groupHeaders: [],
    firstDataRecordIndex,
    missingColumnNames: listMissingColumns(headers, requiredColumns),
  });

  const matches = records.slice(0, MAX_HEADER_ROW_NUMBER).flatMap((record, index) => {
    const isTitleOrEmpty = record.filter((cell) => cell !== '').length < 2;
    const nextRecord = records[index + 1] ?? [];
    if (isTitleOrEmpty) return [];
    if (!isSubheader(record, nextRecord, requiredColumns)) return [createMatch(record, index + 1)];

    const combinedHeaders = Array.from(
      { length: Math.max(record.length, nextRecord.length) },
      (_, columnIndex) => nextRecord[columnIndex] || (record[columnIndex] ?? ''),
    );
    const groupHeaders = nextRecord.map((subheader, columnIndex) =>
      subheader ? getMergedCell(record, columnIndex) : '',
    );
    return [{ ...createMatch(combinedHeaders, index + 2), groupHeaders }];
  });
  return matches.sort(compareHeaderMatches)[0] ?? createMatch(records[0] ?? [], 1);
}
