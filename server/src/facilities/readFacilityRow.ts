import type { Coordinate } from '../geo/geo.schemas.js';
import { isErrorValue, parseNumberCell } from '../tables/cellText.js';
import { describeRowOverflow, getCell, type TableRow } from '../tables/readTable.js';
import {
  describeInvalidName,
  describeUnreadableRestriction,
  listCellWarnings,
} from './cellProblems.js';
import type { Facility } from './facilities.schemas.js';
import type { FacilityColumns } from './facilityColumns.js';
import type { FacilitySource } from './facilitySource.schemas.js';
import type { ListedHazard } from './hazardNames.js';
import {
  readAddress,
  readAedHours,
  readCapacity,
  readConditions,
  readLine,
  readNotes,
  readPhone,
  readRestriction,
} from './readRowDetails.js';
import { readRowHazards } from './readRowHazards.js';

/** One accepted row, with the fields that merging unites still held as lists. */
export interface FacilityRow
  extends
    Coordinate,
    Pick<
      Facility,
      'type' | 'name' | 'nameKana' | 'address' | 'capacity' | 'aedHours' | 'isRestricted'
    > {
  rowNumber: number;
  hazards: ListedHazard[];
  excludedHazards: ListedHazard[];
  aedLocation: string;
  phone: string;
  notes: string[];
  conditions: string[];
  warnings: string[];
}

export interface RejectedRow {
  rowNumber: number;
  reason: string;
}

const JAPAN_BOUNDS = { south: 20, north: 46, west: 122, east: 154 };

function isLatitudeInJapan(value: number): boolean {
  return value >= JAPAN_BOUNDS.south && value <= JAPAN_BOUNDS.north;
}

function isLongitudeInJapan(value: number): boolean {
  return value >= JAPAN_BOUNDS.west && value <= JAPAN_BOUNDS.east;
}

function describeInvalidNumber(columnName: string, text: string): string {
  return text === ''
    ? `${columnName} is missing`
    : `${columnName} ${JSON.stringify(text)} is not a number in decimal degrees with a decimal point`;
}

function parseCoordinate(latText: string, lonText: string): Coordinate | { reason: string } {
  const lat = parseNumberCell(latText);
  const lon = parseNumberCell(lonText);
  const { south, north, west, east } = JAPAN_BOUNDS;
  if (lat === undefined) return { reason: describeInvalidNumber('latitude', latText) };
  if (lon === undefined) return { reason: describeInvalidNumber('longitude', lonText) };
  if (isLatitudeInJapan(lon) && isLongitudeInJapan(lat)) {
    return { reason: `latitude ${lat} and longitude ${lon} are swapped` };
  }
  if (!isLatitudeInJapan(lat)) {
    return { reason: `latitude ${lat} is out of range (${south} to ${north})` };
  }
  if (!isLongitudeInJapan(lon)) {
    return { reason: `longitude ${lon} is out of range (${west} to ${east})` };
  }
  return { lat, lon };
}

export function readFacilityRow(
  rawRow: TableRow,
  columns: FacilityColumns,
  source: FacilitySource,
): FacilityRow | RejectedRow {
  const { rowNumber } = rawRow;
  const { single } = columns;
  const name = readLine(rawRow, single.name);
  const nameProblem = describeInvalidName(name);
  if (nameProblem) return { rowNumber, reason: nameProblem };

  const rowProblem =
    describeRowOverflow(rawRow, columns.headers) ?? describeUnreadableRestriction(rawRow, columns);
  if (rowProblem) return { rowNumber, reason: `${name}: ${rowProblem}` };

  const coordinate = parseCoordinate(
    getCell(rawRow, single.latitude),
    getCell(rawRow, single.longitude),
  );
  if ('reason' in coordinate) return { rowNumber, reason: `${name}: ${coordinate.reason}` };

  const row = { rowNumber, cells: rawRow.cells.map((text) => (isErrorValue(text) ? '' : text)) };
  const isAed = source.type === 'aed';
  const rowHazards = readRowHazards(row, columns);
  const rowCapacity = readCapacity(row, columns);
  const restriction = isAed ? undefined : readRestriction(row, columns);
  return {
    rowNumber,
    type: source.type,
    name,
    nameKana: readLine(row, single.nameKana).normalize('NFKC'),
    ...coordinate,
    address: readAddress(row, columns),
    capacity: rowCapacity.capacity,
    hazards: [...(source.hazards ?? []), ...rowHazards.hazards],
    excludedHazards: rowHazards.excludedHazards,
    aedHours: isAed ? readAedHours(row, columns) : null,
    aedLocation: isAed ? readLine(row, single.aedLocation) : '',
    phone: readPhone(row, columns),
    notes: [...readNotes(row, columns), ...rowCapacity.notes],
    conditions: [
      ...(restriction === undefined ? [] : [restriction]),
      ...rowHazards.conditions,
      ...readConditions(row, columns),
    ],
    isRestricted: restriction !== undefined,
    warnings: [
      ...listCellWarnings(rawRow, columns),
      ...rowHazards.warnings,
      ...rowCapacity.warnings,
    ],
  };
}
