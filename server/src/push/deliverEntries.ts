import type { Database } from '../db/database.js';
import type { LogEntry } from '../notices/noticeLog.repository.js';
import { parsePayload } from '../notices/notices.repository.js';
import type { ConnectionRegistry } from './connectionRegistry.js';
import { findTokenIdsByMeshCode } from './pushSubscriptions.repository.js';
import { encodeNoticeMessage } from './streamProtocol.js';

/**
 * Sends all of `entries`, or rejects before sending any. They share one subscriber query, because a
 * sediment upload adds an entry per mesh and an evacuation order may be queued behind them.
 */
export async function deliverEntries(
  database: Database,
  registry: ConnectionRegistry,
  entries: LogEntry[],
): Promise<void> {
  if (entries.length === 0) {
    return;
  }
  const deliveries = entries.map(({ payload }) => ({
    meshCodes: parsePayload(payload).meshCodes,
    message: encodeNoticeMessage(payload),
  }));
  const tokenIdsByMeshCode = await findTokenIdsByMeshCode(
    database,
    deliveries.flatMap(({ meshCodes }) => meshCodes),
  );

  // Writing to the sockets in connection order is faster than in the order of the query's rows.
  const connections = registry.listConnections();
  for (const { meshCodes, message } of deliveries) {
    const tokenIds = new Set<number>();
    for (const meshCode of meshCodes) {
      tokenIdsByMeshCode.get(meshCode)?.forEach((tokenId) => tokenIds.add(tokenId));
    }
    for (const connection of connections) {
      if (meshCodes.length === 0 || tokenIds.has(connection.tokenId)) {
        connection.sendMessage(message);
      }
    }
  }
}
