import { and, between, eq } from 'drizzle-orm';

import { splitIntoBatches } from '../db/batches.js';
import type { QueryExecutor, Transaction } from '../db/database.js';
import type { Coordinate } from '../geo/geo.schemas.js';
import type { Facility } from './facilities.schemas.js';
import { facilitiesTable } from './facilities.table.js';

export async function listFacilities(executor: QueryExecutor): Promise<Facility[]> {
  const rows = await executor.select().from(facilitiesTable);
  return rows.map((row) => row.payload);
}

export async function findFacility(
  executor: QueryExecutor,
  id: string,
): Promise<Facility | undefined> {
  const [row] = await executor.select().from(facilitiesTable).where(eq(facilitiesTable.id, id));
  return row?.payload;
}

export async function listFacilitiesAround(
  executor: QueryExecutor,
  { lat, lon }: Coordinate,
  marginDegrees: number,
): Promise<Facility[]> {
  const rows = await executor
    .select()
    .from(facilitiesTable)
    .where(
      and(
        between(facilitiesTable.lat, lat - marginDegrees, lat + marginDegrees),
        between(facilitiesTable.lon, lon - marginDegrees, lon + marginDegrees),
      ),
    );
  return rows.map((row) => row.payload);
}

export async function replaceFacilities(
  transaction: Transaction,
  facilities: Facility[],
): Promise<void> {
  await transaction.delete(facilitiesTable);
  const rows = facilities.map((payload) => ({
    id: payload.id,
    payload,
    lat: payload.lat,
    lon: payload.lon,
  }));
  for (const batch of splitIntoBatches(rows)) {
    await transaction.insert(facilitiesTable).values(batch);
  }
}
