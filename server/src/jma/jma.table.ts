import {
  boolean,
  char,
  datetime,
  int,
  mysqlTable,
  primaryKey,
  varchar,
} from 'drizzle-orm/mysql-core';

import { binaryVarchar } from '../db/columns.js';
import { publisherTokensTable } from '../publisher-tokens/publisherTokens.table.js';

/** The state of one warning family in one area. */
export const jmaWarningsTable = mysqlTable(
  'jma_warnings',
  {
    areaCode: char({ length: 7 }).notNull(),
    familyId: varchar({ length: 32 }).notNull(),
    areaName: varchar({ length: 100 }).notNull(),
    /** `null` when no warning is in force. */
    warningCode: char({ length: 2 }),
    /** JMA withdrew the report of `warningCode`, so the state is unknown until the next report. */
    isWithdrawn: boolean().notNull(),
    /** A withdrawal that names no areas applies to those that its office reported on. */
    editorialOffice: varchar({ length: 100 }).notNull(),
    lastReportCreatedAt: datetime({ fsp: 3 }).notNull(),
    /** The latest notice. Not a foreign key, because notices are pruned. */
    noticeId: binaryVarchar({ length: 128 }),
    /** Who uploaded the last report; `null` for the CLI. */
    publisherTokenId: int().references(() => publisherTokensTable.id),
  },
  (table) => [primaryKey({ columns: [table.areaCode, table.familyId] })],
);

export type WarningState = typeof jmaWarningsTable.$inferSelect;
