import { datetime, int, mysqlTable, tinyint } from 'drizzle-orm/mysql-core';

import { binaryVarchar } from '../db/columns.js';
import { publisherTokensTable } from '../publisher-tokens/publisherTokens.table.js';
import type { MeshState } from './advanceMeshState.js';

export const sedimentMeshesTable = mysqlTable('sediment_meshes', {
  meshCode: binaryVarchar({ length: 8 }).primaryKey(),
  publishedLevel: tinyint().$type<MeshState['publishedLevel']>().notNull(),
  lastObservedAt: datetime({ fsp: 3 }).notNull(),
  lowerSince: datetime({ fsp: 3 }),
  /** The mesh's latest notice. Not a foreign key, because notices are pruned. */
  noticeId: binaryVarchar({ length: 128 }),
  /** Who uploaded the last reading; `null` for the CLI. */
  publisherTokenId: int().references(() => publisherTokensTable.id),
});

export type SedimentMeshRow = typeof sedimentMeshesTable.$inferSelect;
