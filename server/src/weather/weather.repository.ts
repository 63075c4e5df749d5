import { eq, sql } from 'drizzle-orm';

import { splitIntoBatches } from '../db/batches.js';
import type { Database, Transaction } from '../db/database.js';
import type { Coordinate } from '../geo/geo.schemas.js';
import { forecastsTable, type ForecastRow } from './weather.table.js';

export async function replaceForecasts(
  transaction: Transaction,
  rows: ForecastRow[],
): Promise<void> {
  await transaction.delete(forecastsTable);
  for (const batch of splitIntoBatches(rows)) {
    await transaction.insert(forecastsTable).values(batch);
  }
}

/** The times that all points of the stored upload share. */
export async function findUploadTimes(
  database: Database,
): Promise<Pick<ForecastRow, 'publishedAt' | 'expires'> | undefined> {
  const { publishedAt, expires } = forecastsTable;
  const [row] = await database.select({ publishedAt, expires }).from(forecastsTable).limit(1);
  return row;
}

export async function findNearestForecast(
  database: Database,
  position: Coordinate,
): Promise<ForecastRow | undefined> {
  const { pointIndex, lat, lon } = forecastsTable;
  const longitudeScale = Math.cos((position.lat * Math.PI) / 180);
  // The subquery reads only position_index, so the hours of the other points are never loaded.
  const nearestPointIndex = database
    .select({ pointIndex })
    .from(forecastsTable)
    .orderBy(
      sql`POW(${lat} - ${position.lat}, 2) + POW((${lon} - ${position.lon}) * ${longitudeScale}, 2)`,
    )
    .limit(1);
  const [row] = await database
    .select()
    .from(forecastsTable)
    .where(eq(pointIndex, nearestPointIndex));
  return row;
}
