import { getDistanceM } from '../geo/distance.js';
import { resolveDittoMarks } from '../tables/dittoMarks.js';
import { getCell, readTable, type TableRow } from '../tables/readTable.js';
import { TableError } from '../tables/tableError.js';
import {
  listIgnoredColumns,
  REQUIRED_FACILITY_COLUMNS,
  resolveFacilityColumns,
  type FacilityColumns,
} from './facilityColumns.js';
import type { FacilitySource } from './facilitySource.schemas.js';
import { containsHazardName } from './hazardNames.js';
import { parseFlag } from './parseFlag.js';
import { readFacilityRow, type FacilityRow, type RejectedRow } from './readFacilityRow.js';

export interface FacilityFile {
  rows: FacilityRow[];
  rejectedRows: RejectedRow[];
  warnings: string[];
  ignoredHeaders: string[];
}

const OUTLIER_DISTANCE_KM = 50;

function getMedian(values: number[]): number {
  return values.sort((first, second) => first - second)[Math.floor(values.length / 2)] ?? 0;
}

/** A distant facility can be correct, such as the city's lodge in another prefecture. */
function listOutlierWarnings(rows: FacilityRow[]): string[] {
  const median = {
    lat: getMedian(rows.map((row) => row.lat)),
    lon: getMedian(rows.map((row) => row.lon)),
  };
  return rows.flatMap((row) => {
    const distanceKm = getDistanceM(median, row) / 1000;
    if (distanceKm <= OUTLIER_DISTANCE_KM) return [];
    return `row ${row.rowNumber}: ${row.name}: ${Math.round(distanceKm)} km from the list's median point; check its coordinates`;
  });
}

function listUnreadFlagWarnings(rows: TableRow[], columns: FacilityColumns): string[] {
  return listIgnoredColumns(columns).flatMap((columnIndex) => {
    const header = columns.headers[columnIndex] ?? '';
    const hasHazardFlags =
      containsHazardName(header) &&
      rows.some((row) => parseFlag(getCell(row, columnIndex)).value === 'yes');
    if (!hasHazardFlags) return [];
    return `column "${header}" is not read; if it holds hazard flags, name it in hazardColumns in city.json`;
  });
}

export async function readFacilityFile(source: FacilitySource): Promise<FacilityFile> {
  const table = await readTable(source.file, REQUIRED_FACILITY_COLUMNS);
  const columns = resolveFacilityColumns(table, source);
  const results = resolveDittoMarks(table.rows, table.headers).map((row) =>
    readFacilityRow(row, columns, source),
  );
  const rows = results.filter((result) => 'name' in result);
  return {
    rows,
    rejectedRows: results.filter((result) => 'reason' in result),
    warnings: [
      ...table.warnings,
      // With hazardColumns the officer has already chosen among the flag columns.
      ...(source.hazardColumns ? [] : listUnreadFlagWarnings(table.rows, columns)),
      ...rows.flatMap((row) =>
        row.warnings.map((warning) => `row ${row.rowNumber}: ${row.name}: ${warning}`),
      ),
      ...listOutlierWarnings(rows),
    ],
    ignoredHeaders: listIgnoredColumns(columns).flatMap((index) => table.headers[index] || []),
  };
}

/** A list without one usable row is a failed export, and would remove all of its facilities. */
export function assertHasUsableRow({ rows, rejectedRows: [rejectedRow] }: FacilityFile): void {
  if (rows.length > 0) return;
  const example = rejectedRow ? `; row ${rejectedRow.rowNumber}: ${rejectedRow.reason}` : '';
  throw new TableError(`the file has no usable row${example}`);
}
