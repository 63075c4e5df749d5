import { double, mysqlTable } from 'drizzle-orm/mysql-core';

import { binaryVarchar, jsonText } from '../db/columns.js';
import type { Facility } from './facilities.schemas.js';

/** The facilities of the published data pack. */
export const facilitiesTable = mysqlTable('facilities', {
  id: binaryVarchar({ length: 64 }).primaryKey(),
  /** The facility exactly as the pack holds it. The columns below exist for filtering. */
  payload: jsonText().$type<Facility>().notNull(),
  lat: double().notNull(),
  lon: double().notNull(),
});
