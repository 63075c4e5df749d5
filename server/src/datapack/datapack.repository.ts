import { desc, max } from 'drizzle-orm';

import type { QueryExecutor, Transaction } from '../db/database.js';
import { dataPacks } from './datapack.table.js';

export interface PublishedCity {
  name: { ja: string; en: string };
  jmaAreaCodes: string[];
}

/** Returns the city of the pack in service, or undefined before the first build. */
export async function findPublishedCity(
  database: QueryExecutor,
): Promise<PublishedCity | undefined> {
  const [city] = await database
    .select({ name: dataPacks.cityName, jmaAreaCodes: dataPacks.jmaAreaCodes })
    .from(dataPacks)
    .orderBy(desc(dataPacks.sequence))
    .limit(1);
  return city;
}

export async function getNextPackSequence(database: QueryExecutor): Promise<number> {
  const [latest] = await database.select({ sequence: max(dataPacks.sequence) }).from(dataPacks);
  return (latest?.sequence ?? 0) + 1;
}

/** Returns false when another build has taken the sequence. */
export async function insertPack(
  transaction: Transaction,
  pack: typeof dataPacks.$inferInsert,
): Promise<boolean> {
  const [result] = await transaction.insert(dataPacks).ignore().values(pack);
  return result.affectedRows === 1;
}
