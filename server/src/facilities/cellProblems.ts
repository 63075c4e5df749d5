import { isErrorValue } from '../tables/cellText.js';
import { containsDittoMark } from '../tables/dittoMarks.js';
import { getCell, type TableRow } from '../tables/readTable.js';
import { listUsedColumns, type FacilityColumns } from './facilityColumns.js';

const ERROR_VALUE_PROBLEM = 'is a spreadsheet error value';
const DITTO_MARK_PROBLEM = 'has an ambiguous ditto mark; write the value in full';

function formatCellSubject(row: TableRow, headers: string[], columnIndex: number): string {
  return `${JSON.stringify(getCell(row, columnIndex))} in column "${headers[columnIndex]}"`;
}

export function describeInvalidName(name: string): string | undefined {
  if (name === '') return 'name is missing';
  if (isErrorValue(name)) return `name ${JSON.stringify(name)} ${ERROR_VALUE_PROBLEM}`;
  if (containsDittoMark(name)) return `name ${JSON.stringify(name)} ${DITTO_MARK_PROBLEM}`;
  return undefined;
}

/** Read as empty, such a cell would open a restricted or unsuited facility to everyone. */
export function describeUnreadableRestriction(
  row: TableRow,
  columns: FacilityColumns,
): string | undefined {
  const { headers, single, hazardExclusions } = columns;
  const columnIndex = [
    single.acceptedPeople,
    single.welfareFlag,
    single.category,
    ...hazardExclusions.map((exclusion) => exclusion.columnIndex),
  ].find((index) => isErrorValue(getCell(row, index)));
  if (columnIndex === undefined) return undefined;
  return `${formatCellSubject(row, headers, columnIndex)} ${ERROR_VALUE_PROBLEM}`;
}

export function listCellWarnings(row: TableRow, columns: FacilityColumns): string[] {
  return listUsedColumns(columns).flatMap((columnIndex) => {
    const text = getCell(row, columnIndex);
    const subject = formatCellSubject(row, columns.headers, columnIndex);
    if (isErrorValue(text)) return `${subject} ${ERROR_VALUE_PROBLEM}; it is read as empty`;
    return containsDittoMark(text) ? `${subject} ${DITTO_MARK_PROBLEM}` : [];
  });
}
