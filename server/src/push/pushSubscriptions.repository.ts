import { and, countDistinct, eq, inArray, ne, or, type SQL } from 'drizzle-orm';
import type { RowDataPacket } from 'mysql2';

import type { Database } from '../db/database.js';
import { pushSubscriptionsTable, pushTokensTable } from './push.table.js';

export type Subscription = typeof pushSubscriptionsTable.$inferSelect;
type SubscriptionRow = RowDataPacket & { mesh_code: string; token_id: number };

function matchSubscription({ tokenId, meshCode }: Subscription): SQL | undefined {
  return and(
    eq(pushSubscriptionsTable.tokenId, tokenId),
    eq(pushSubscriptionsTable.meshCode, meshCode),
  );
}

/** For each of `subscriptions`, whether it is stored. */
export async function checkSubscriptionsExist(
  database: Database,
  subscriptions: readonly Subscription[],
): Promise<boolean[]> {
  const formatKey = ({ tokenId, meshCode }: Subscription): string => `${tokenId} ${meshCode}`;
  const rows = await database
    .select()
    .from(pushSubscriptionsTable)
    .where(or(...subscriptions.map(matchSubscription)));
  const storedKeys = new Set(rows.map(formatKey));
  return subscriptions.map((subscription) => storedKeys.has(formatKey(subscription)));
}

/** Idempotent. */
export async function insertSubscription(
  database: Database,
  { tokenId, meshCode }: Subscription,
  maxCountPerToken: number,
): Promise<'subscribed' | 'unknown_token' | 'limit_exceeded'> {
  return database.transaction(async (transaction) => {
    // The token's row lock keeps concurrent requests from exceeding the limit together.
    const [token] = await transaction
      .select({ id: pushTokensTable.id })
      .from(pushTokensTable)
      .where(eq(pushTokensTable.id, tokenId))
      .for('update');
    if (!token) {
      return 'unknown_token';
    }
    const otherCount = await transaction.$count(
      pushSubscriptionsTable,
      and(
        eq(pushSubscriptionsTable.tokenId, tokenId),
        ne(pushSubscriptionsTable.meshCode, meshCode),
      ),
    );
    if (otherCount >= maxCountPerToken) {
      return 'limit_exceeded';
    }
    await transaction.insert(pushSubscriptionsTable).ignore().values({ tokenId, meshCode });
    return 'subscribed';
  });
}

export async function deleteSubscription(
  database: Database,
  subscription: Subscription,
): Promise<void> {
  await database.delete(pushSubscriptionsTable).where(matchSubscription(subscription));
}

/** Omits a mesh that has no subscriber. */
export async function findTokenIdsByMeshCode(
  database: Database,
  meshCodes: string[],
): Promise<Map<string, number[]>> {
  const tokenIdsByMeshCode = new Map<string, number[]>();
  if (meshCodes.length === 0) {
    return tokenIdsByMeshCode;
  }
  const { sql, params } = database
    .select()
    .from(pushSubscriptionsTable)
    .where(inArray(pushSubscriptionsTable.meshCode, meshCodes))
    .toSQL();
  // Every push waits for this result, so it bypasses Drizzle's per-row type casting and mapping.
  const [rows] = await database.$client.promise().query<SubscriptionRow[]>(sql, params);
  for (const row of rows) {
    const tokenIds = tokenIdsByMeshCode.get(row.mesh_code);
    if (tokenIds) {
      tokenIds.push(row.token_id);
    } else {
      tokenIdsByMeshCode.set(row.mesh_code, [row.token_id]);
    }
  }
  return tokenIdsByMeshCode;
}

/** Empty `meshCodes` means city-wide, which every token receives. */
export async function countSubscribers(database: Database, meshCodes: string[]): Promise<number> {
  if (meshCodes.length === 0) {
    return database.$count(pushTokensTable);
  }
  const [row] = await database
    .select({ subscriberCount: countDistinct(pushSubscriptionsTable.tokenId) })
    .from(pushSubscriptionsTable)
    .where(inArray(pushSubscriptionsTable.meshCode, meshCodes));
  return row?.subscriberCount ?? 0;
}
