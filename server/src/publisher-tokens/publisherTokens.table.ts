import { datetime, int, mysqlTable } from 'drizzle-orm/mysql-core';

import { binaryVarchar } from '../db/columns.js';

export const MAX_TOKEN_NAME_LENGTH = 64;

/** A revoked token's row stays, because published records refer to it. */
export const publisherTokensTable = mysqlTable('publisher_tokens', {
  id: int().autoincrement().primaryKey(),
  name: binaryVarchar({ length: MAX_TOKEN_NAME_LENGTH }).notNull(),
  /** Equals `name` until revocation, then `null`, so that a replacement can take the name. */
  activeName: binaryVarchar({ length: MAX_TOKEN_NAME_LENGTH }).unique('active_name_unique'),
  tokenHash: binaryVarchar({ length: 64 }).notNull(),
  createdAt: datetime({ fsp: 3 }).notNull(),
  revokedAt: datetime({ fsp: 3 }),
});
