import { isBlankCell, normalizeText } from '../tables/cellText.js';
import { getCell, type TableRow } from '../tables/readTable.js';
import type { FacilityColumns } from './facilityColumns.js';
import { formatAedHours } from './formatAedHours.js';
import { parseCapacity } from './parseCapacity.js';
import { parseFlag } from './parseFlag.js';

const NOT_STATED_PATTERN = /^(0|(特に|指定)?(なし|無し?))?$/;
const EVERYONE_PATTERN =
  /^((制限|限定)(なし|無し?)|全員|全住民|どなたでも|誰でも|一般(住民|市民|避難者)?|すべて|全て)$/;
const WELFARE_CATEGORY_PATTERN = /福祉避難|^福祉$/;
const GENERAL_CATEGORY_PATTERN = /一般|兼|併設|指定避難所(?!\()|緊急避難場所/;
const WELFARE_RESTRICTION = '福祉避難所（高齢者や障害のある方など、配慮が必要な方が対象）';

/** Returns the cell as one line, or an empty string for a dash. */
export function readLine(row: TableRow, columnIndex: number | undefined): string {
  const text = getCell(row, columnIndex);
  return isBlankCell(text) ? '' : text.replace(/\n+/g, ' ');
}

export function readAddress(row: TableRow, { single, repeated }: FacilityColumns): string {
  const address =
    readLine(row, single.address) ||
    repeated.addressParts.map((columnIndex) => readLine(row, columnIndex)).join('');
  const building = readLine(row, single.building);
  return address.includes(building) ? address : `${address} ${building}`.trim();
}

/** A site whose category also names a general shelter, as `指定避難所・福祉避難所` does, accepts everyone. */
function isWelfareOnlyCategory(category: string): boolean {
  return WELFARE_CATEGORY_PATTERN.test(category) && !GENERAL_CATEGORY_PATTERN.test(category);
}

/** Returns who may use a shelter that does not accept everyone. */
export function readRestriction(row: TableRow, { single }: FacilityColumns): string | undefined {
  const acceptedPeople = readLine(row, single.acceptedPeople);
  if (EVERYONE_PATTERN.test(normalizeText(acceptedPeople))) return undefined;
  if (!NOT_STATED_PATTERN.test(normalizeText(acceptedPeople)))
    return `受入対象者：${acceptedPeople}`;

  const isWelfareShelter =
    isWelfareOnlyCategory(normalizeText(getCell(row, single.category))) ||
    parseFlag(getCell(row, single.welfareFlag)).value === 'yes' ||
    getCell(row, single.name).includes('福祉避難所');
  return isWelfareShelter ? WELFARE_RESTRICTION : undefined;
}

/** Prefixes the cell with its header, which says what it applies to: `洪水避難時：２階以上`. */
function readLabelledLine(row: TableRow, headers: string[], columnIndex: number): string {
  return `${headers[columnIndex]?.replaceAll('\n', '')}：${readLine(row, columnIndex)}`;
}

export function readConditions(row: TableRow, { headers, repeated }: FacilityColumns): string[] {
  return repeated.conditions
    .filter((columnIndex) => readLine(row, columnIndex) !== '')
    .map((columnIndex) => readLabelledLine(row, headers, columnIndex));
}

export interface RowCapacity {
  capacity: number | null;
  notes: string[];
  warnings: string[];
}

/** Takes the first stated capacity, and keeps the text of any other. Lists use 0 for "none". */
export function readCapacity(row: TableRow, { headers, repeated }: FacilityColumns): RowCapacity {
  const statedIndexes = repeated.capacities.filter((columnIndex) => {
    const text = readLine(row, columnIndex);
    return text !== '' && parseCapacity(text) !== 0;
  });
  const text = readLine(row, statedIndexes[0]);
  const capacity = parseCapacity(text);
  const isUnreadable = text !== '' && capacity === null;
  return {
    capacity,
    notes: statedIndexes
      .slice(isUnreadable ? 0 : 1)
      .map((columnIndex) => readLabelledLine(row, headers, columnIndex)),
    warnings: isUnreadable ? [`capacity "${text}" is not one number; it is kept in notes`] : [],
  };
}

function readRemark(row: TableRow, headers: string[], columnIndex: number): string {
  const cellText = getCell(row, columnIndex);
  if (isBlankCell(cellText)) return '';
  // A line break inside brackets only wrapped the text to the width of the spreadsheet's column.
  const text = cellText.replace(/（[^（）]*）/g, (bracketed) => bracketed.replaceAll('\n', ''));
  // Under 備考（設置台数） the text "2" means nothing without its subject.
  const subject = /[(（]([^(（]+)[)）]/.exec(headers[columnIndex] ?? '')?.[1];
  return subject === undefined ? text : `${subject}：${text}`;
}

export function readNotes(row: TableRow, { headers, single, repeated }: FacilityColumns): string[] {
  const notes = repeated.notes.map((columnIndex) => readRemark(row, headers, columnIndex));
  if (parseFlag(getCell(row, single.aedPediatricFlag)).value === 'yes') {
    notes.push('小児対応設備あり');
  }
  return notes.filter((note) => note !== '');
}

export function readPhone(row: TableRow, { single }: FacilityColumns): string {
  const phone = readLine(row, single.phone).normalize('NFKC');
  return /\d/.test(phone) ? phone : '';
}

export function readAedHours(row: TableRow, { single }: FacilityColumns): string | null {
  return formatAedHours({
    days: readLine(row, single.aedDays),
    startTime: readLine(row, single.aedStartTime),
    endTime: readLine(row, single.aedEndTime),
    timeRange: readLine(row, single.aedTimeRange),
    remark: readLine(row, single.aedHoursRemark),
  });
}
