import { bigint, datetime, index, mysqlTable, primaryKey } from 'drizzle-orm/mysql-core';

import { binaryVarchar } from '../db/columns.js';

export const pushTokensTable = mysqlTable(
  'push_tokens',
  {
    id: bigint({ mode: 'number' }).autoincrement().primaryKey(),
    tokenHash: binaryVarchar({ length: 64 }).notNull().unique('token_hash_unique'),
    /** Updated at most once a day; used only for pruning. */
    lastUsedAt: datetime().notNull(),
  },
  (table) => [index('last_used_at_index').on(table.lastUsedAt)],
);

export const pushSubscriptionsTable = mysqlTable(
  'push_subscriptions',
  {
    meshCode: binaryVarchar({ length: 8 }).notNull(),
    tokenId: bigint({ mode: 'number' })
      .notNull()
      .references(() => pushTokensTable.id, { onDelete: 'cascade' }),
  },
  (table) => [primaryKey({ columns: [table.meshCode, table.tokenId] })],
);
