import { datetime, double, index, int, mysqlTable } from 'drizzle-orm/mysql-core';

import { jsonText } from '../db/columns.js';
import { publisherTokensTable } from '../publisher-tokens/publisherTokens.table.js';
import type { ForecastHour } from './weather.schemas.js';

/** The points of the latest upload. */
export const forecastsTable = mysqlTable(
  'forecasts',
  {
    pointIndex: int().primaryKey(),
    lat: double().notNull(),
    lon: double().notNull(),
    /** In chronological order. */
    hours: jsonText().$type<ForecastHour[]>().notNull(),
    expires: datetime({ fsp: 3 }).notNull(),
    publishedAt: datetime({ fsp: 3 }).notNull(),
    /** `null` for the CLI. */
    publisherTokenId: int().references(() => publisherTokensTable.id),
  },
  (table) => [index('position_index').on(table.lat, table.lon)],
);

export type ForecastRow = typeof forecastsTable.$inferSelect;
