import { desc, eq, max } from 'drizzle-orm';

import type { QueryExecutor, Transaction } from '../db/database.js';
import { dataPacksTable } from './datapack.table.js';

export interface PublishedCity {
  name: { ja: string; en: string };
  jmaAreaCodes: string[];
}

/** Returns the city of the pack in service, or undefined before the first build. */
export async function findPublishedCity(
  database: QueryExecutor,
): Promise<PublishedCity | undefined> {
  const [city] = await database
    .select({ name: dataPacksTable.cityName, jmaAreaCodes: dataPacksTable.jmaAreaCodes })
    .from(dataPacksTable)
    .orderBy(desc(dataPacksTable.sequence))
    .limit(1);
  return city;
}

export async function getNextPackSequence(database: QueryExecutor): Promise<number> {
  const [latest] = await database
    .select({ sequence: max(dataPacksTable.sequence) })
    .from(dataPacksTable);
  return (latest?.sequence ?? 0) + 1;
}

/** The locking read waits for a transaction that is still committing the row. */
export async function findPackVersion(
  database: QueryExecutor,
  sequence: number,
): Promise<string | undefined> {
  const [pack] = await database
    .select({ version: dataPacksTable.version })
    .from(dataPacksTable)
    .where(eq(dataPacksTable.sequence, sequence))
    .for('update');
  return pack?.version;
}

/** Returns false when another build has taken the sequence. */
export async function insertPack(
  transaction: Transaction,
  pack: typeof dataPacksTable.$inferInsert,
): Promise<boolean> {
  const [result] = await transaction.insert(dataPacksTable).ignore().values(pack);
  return result.affectedRows === 1;
}
