import { datetime, int, mysqlTable, varchar } from 'drizzle-orm/mysql-core';

import { binaryVarchar } from '../db/columns.js';
import type { OpenStatus } from '../facilities/facilities.schemas.js';
import { publisherTokensTable } from '../publisher-tokens/publisherTokens.table.js';

export const facilityStatusesTable = mysqlTable('facility_statuses', {
  /** Not a foreign key: each pack build rewrites the facilities, and their statuses must stay. */
  facilityId: binaryVarchar({ length: 64 }).primaryKey(),
  openStatus: varchar({ length: 16 }).$type<OpenStatus>().notNull(),
  updatedAt: datetime({ fsp: 3 }).notNull(),
  /** `null` for the CLI. */
  publisherTokenId: int().references(() => publisherTokensTable.id),
});
