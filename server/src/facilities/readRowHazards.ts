import { isBlankCell, normalizeText } from '../tables/cellText.js';
import { getCell, type TableRow } from '../tables/readTable.js';
import type { FacilityColumns } from './facilityColumns.js';
import { findHazardByHeader, getHazardLabel, type ListedHazard } from './hazardNames.js';
import { parseFlag, type Flag } from './parseFlag.js';

export interface RowHazards {
  hazards: ListedHazard[];
  excludedHazards: ListedHazard[];
  /** Text such as `洪水：２Ｆ以上`. */
  conditions: string[];
  warnings: string[];
}

interface HazardMark {
  hazard: ListedHazard | undefined;
  flag: Flag;
  text: string;
  columnIndex: number;
}

/** Hazard names joined by ・, and a remark that applies to all of them. */
const LIST_ITEM_PATTERN = /([^\s、,/;(※:\d]+)(?:\s*(\([^)]*\)?|[※:\d][^\s、,]*))?/g;
const NEGATION_PATTERN = /除|以外|対象外|不可|不適|ない|ません|[×✕✖✗△]|^(except|not?|x)$/i;

function readFlagColumns(row: TableRow, columns: FacilityColumns): HazardMark[] {
  return [...columns.hazardFlags].flatMap(([hazard, columnIndexes]) =>
    columnIndexes.map((columnIndex) => {
      const text = getCell(row, columnIndex);
      return { hazard, flag: parseFlag(text), text, columnIndex };
    }),
  );
}

/** Reads a cell that names the hazards in words, such as `地震、洪水・津波（2階以上）`. */
function readHazardList(row: TableRow, columnIndex: number | undefined): HazardMark[] {
  if (columnIndex === undefined) return [];
  const listText = getCell(row, columnIndex).normalize('NFKC');
  const marks = [...listText.matchAll(LIST_ITEM_PATTERN)].flatMap(([, names = '', remark]) =>
    names
      .split('・')
      .filter((name) => !isBlankCell(name))
      .map((name): HazardMark => ({
        hazard: findHazardByHeader(name),
        flag: remark === undefined ? { value: 'yes' } : parseFlag(remark.replace(/^:/, '')),
        text: name + (remark ?? ''),
        columnIndex,
      })),
  );
  // The scope of a negation is unknown: `洪水、津波以外` also excludes its first hazard.
  const hasNegation = marks.some(({ hazard, text }) => !hazard && NEGATION_PATTERN.test(text));
  if (!hasNegation) return marks;
  return [{ hazard: undefined, flag: { value: 'unknown' }, text: listText, columnIndex }];
}

function listExcludedHazards(row: TableRow, columns: FacilityColumns): ListedHazard[] {
  return columns.hazardExclusions
    .filter(({ columnIndex, substrings }) => {
      const text = normalizeText(getCell(row, columnIndex));
      return substrings.some((substring) => text.includes(normalizeText(substring)));
    })
    .map(({ hazard }) => hazard);
}

export function readRowHazards(row: TableRow, columns: FacilityColumns): RowHazards {
  const marks = [
    ...readFlagColumns(row, columns),
    ...readHazardList(row, columns.single.hazardList),
  ];
  const result: RowHazards = {
    hazards: [],
    excludedHazards: listExcludedHazards(row, columns),
    conditions: [],
    warnings: [],
  };

  for (const { hazard, flag, text, columnIndex } of marks) {
    if (hazard === undefined || flag.value === 'unknown') {
      result.warnings.push(
        `unrecognised value ${JSON.stringify(text)} in column "${columns.headers[columnIndex]}" is not counted as yes`,
      );
      continue;
    }
    // A site that suits the planned flood but not the largest assumed one is not listed for flood.
    const isContradicted = marks.some(
      (other) => other.hazard === hazard && other.flag.value !== 'yes',
    );
    if (flag.value === 'no' || isContradicted) continue;
    result.hazards.push(hazard);
    if (flag.condition) result.conditions.push(`${getHazardLabel(hazard)}：${flag.condition}`);
  }
  return result;
}
