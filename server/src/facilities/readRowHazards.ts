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

function readFlagColumns(row: TableRow, columns: FacilityColumns): HazardMark[] {
  return [...columns.hazardFlags].flatMap(([hazard, columnIndexes]) =>
    columnIndexes.map((columnIndex) => {
      const text = getCell(row, columnIndex);
      return { hazard, flag: parseFlag(text), text, columnIndex };
    }),
  );
}

/** Reads a cell that names the hazards in words, such as `地震、洪水（2階以上）`. */
function readHazardList(row: TableRow, columnIndex: number | undefined): HazardMark[] {
  if (columnIndex === undefined) return [];
  const listText = getCell(row, columnIndex).normalize('NFKC');
  return [...listText.matchAll(/([^\s、,・/;(※:\d]+)(?:\s*(\([^)]*\)?|[※:\d][^\s、,]*))?/g)]
    .filter(([text]) => !isBlankCell(text))
    .map(([text, name = '', remark]) => ({
      hazard: findHazardByHeader(name),
      flag: remark === undefined ? { value: 'yes' } : parseFlag(remark.replace(/^:/, '')),
      text,
      columnIndex,
    }));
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
