import { normalizeText } from './cellText.js';

/** The headers that name one column, most specific first. */
export type HeaderAliases = readonly string[];

export function normalizeHeader(header: string): string {
  return normalizeText(header)
    .toLowerCase()
    .replace(/[_\-・、,.#*]/g, '');
}

/** Removes a unit, remark or serial number: `緯度（10進法）` gives `緯度`, `備考2` gives `備考`. */
export function getHeaderStem(header: string): string {
  return normalizeHeader(header).replace(/[\d:([【※].*/, '');
}

function findIndexes(keys: string[], isMatch: (key: string) => boolean): number[] {
  return keys.flatMap((key, index) => (isMatch(key) ? [index] : []));
}

/** The indexes of all columns whose header, or its stem, is one of `aliases`. */
export function findAllColumns(headers: string[], aliases: HeaderAliases): number[] {
  const aliasKeys = new Set(aliases.map(normalizeHeader));
  return findIndexes(
    headers,
    (header) => aliasKeys.has(normalizeHeader(header)) || aliasKeys.has(getHeaderStem(header)),
  );
}

/**
 * The indexes of the columns that match `aliases` best: a whole header ranks above a stem, and an
 * earlier alias above a later one. Several indexes mean a tie.
 */
export function findBestColumns(headers: string[], aliases: HeaderAliases): number[] {
  for (const keys of [headers.map(normalizeHeader), headers.map(getHeaderStem)]) {
    const bestKey = aliases.map(normalizeHeader).find((aliasKey) => keys.includes(aliasKey));
    if (bestKey !== undefined) return findIndexes(keys, (key) => key === bestKey);
  }
  return [];
}

const MAX_LISTED_HEADER_COUNT = 60;
const MAX_LISTED_HEADER_LENGTH = 40;

/** Lists headers for an error message, which stays short when the file is not a table at all. */
export function formatHeaders(headers: string[]): string {
  const listedHeaders = headers
    .filter((header) => header !== '')
    .slice(0, MAX_LISTED_HEADER_COUNT)
    .map((header) => JSON.stringify(header.slice(0, MAX_LISTED_HEADER_LENGTH)));
  return listedHeaders.join(', ') || 'none';
}
