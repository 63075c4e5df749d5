import {
  boolean,
  char,
  datetime,
  index,
  int,
  mediumtext,
  mysqlTable,
  primaryKey,
  tinyint,
  varchar,
} from 'drizzle-orm/mysql-core';

import { binaryVarchar } from '../db/columns.js';
import { publisherTokensTable } from '../publisher-tokens/publisherTokens.table.js';
import type { NoticeCategory } from './notices.schemas.js';

/** One row: the position of the newest notice. Its row lock serialises publishers. */
export const noticeLogHeadTable = mysqlTable('notice_log_head', {
  id: tinyint().primaryKey(),
  sequence: int().notNull(),
  nonce: char({ length: 8 }).notNull(),
});

/** The delivery log. */
export const noticesTable = mysqlTable(
  'notices',
  {
    sequence: int().primaryKey(),
    nonce: char({ length: 8 }).notNull(),
    id: binaryVarchar({ length: 128 }).notNull().unique(),
    /** The notice's JSON exactly as it is served. The columns below exist for filtering. */
    payload: mediumtext().notNull(),
    sizeBytes: int().notNull(),
    category: varchar({ length: 32 }).$type<NoticeCategory>().notNull(),
    issuedAt: datetime({ fsp: 3 }).notNull(),
    expiresAt: datetime({ fsp: 3 }),
    isCancellation: boolean().notNull(),
    supersededNoticeId: binaryVarchar({ length: 128 }).unique('superseded_notice_id_unique'),
    isSuperseded: boolean().notNull().default(false),
    /** `null` for the CLI. */
    publisherTokenId: int().references(() => publisherTokensTable.id),
  },
  (table) => [index('issued_at_index').on(table.issuedAt)],
);

/** The `meshCode` under which a city-wide notice is indexed. */
export const CITY_WIDE_MESH_CODE = '*';

export const noticeMeshesTable = mysqlTable(
  'notice_meshes',
  {
    meshCode: binaryVarchar({ length: 8 }).notNull(),
    sequence: int()
      .notNull()
      .references(() => noticesTable.sequence, { onDelete: 'cascade' }),
  },
  (table) => [primaryKey({ columns: [table.meshCode, table.sequence] })],
);
