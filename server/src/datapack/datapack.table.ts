import { datetime, int, mysqlTable } from 'drizzle-orm/mysql-core';

import { binaryVarchar, jsonText } from '../db/columns.js';

/** One row per published pack. The row with the highest sequence is the pack in service. */
export const dataPacksTable = mysqlTable('data_packs', {
  /** Chosen when a build starts, so that only one of two concurrent builds can insert it. */
  sequence: int().primaryKey(),
  version: binaryVarchar({ length: 32 }).notNull(),
  cityName: jsonText().$type<{ ja: string; en: string }>().notNull(),
  jmaAreaCodes: jsonText().$type<string[]>().notNull(),
  publishedAt: datetime({ fsp: 3 }).notNull(),
});
