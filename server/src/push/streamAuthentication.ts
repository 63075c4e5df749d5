import type { WebSocket } from 'ws';

import type { ConnectionRegistry } from './connectionRegistry.js';
import { PushConnection } from './pushConnection.js';
import type { PushTokenAuthenticator } from './pushTokens.service.js';
import {
  CLOSE_CODES,
  parseTokenMessage,
  READY_MESSAGE,
  type StreamLimits,
} from './streamProtocol.js';

export interface StreamDependencies {
  authenticateToken: PushTokenAuthenticator;
  registry: ConnectionRegistry;
  limits: StreamLimits;
}

export function closeForUnknownToken(socket: WebSocket): void {
  socket.close(CLOSE_CODES.unknownToken, 'Unknown push token');
}

async function authenticateSocket(
  socket: WebSocket,
  token: string,
  { authenticateToken, registry, limits }: StreamDependencies,
): Promise<void> {
  const tokenId = await authenticateToken(token);
  if (tokenId === undefined) {
    closeForUnknownToken(socket);
  } else if (socket.readyState === socket.OPEN) {
    const connection = new PushConnection(socket, token, tokenId, limits);
    registry.addConnection(connection);
    connection.sendMessage(READY_MESSAGE);
  }
}

/** Waits for the client's `{token}`, then registers the socket and sends `ready`. */
export function acceptSocket(socket: WebSocket, dependencies: StreamDependencies): void {
  const authenticationTimer = setTimeout(
    () => socket.close(CLOSE_CODES.authenticationTimeout, 'No {"token"} message was received'),
    dependencies.limits.authenticationTimeoutMs,
  );
  const cancelTimeout = (): void => clearTimeout(authenticationTimer);
  socket.on('close', cancelTimeout);
  // ws closes the socket after a protocol error, but throws it if there is no listener.
  socket.on('error', cancelTimeout);

  socket.once('message', (message: Buffer) => {
    cancelTimeout();
    const token = parseTokenMessage(message);
    if (token === undefined) {
      socket.close(CLOSE_CODES.malformedMessage, 'The first message must be {"token": string}');
      return;
    }
    authenticateSocket(socket, token, dependencies).catch(() =>
      socket.close(CLOSE_CODES.tryAgainLater, 'The database is unavailable'),
    );
  });
}

/** Keeps connected tokens from being pruned, and tells a client when its token is gone. */
export async function reauthenticateConnections({
  authenticateToken,
  registry,
}: StreamDependencies): Promise<void> {
  await Promise.all(
    registry.listConnections().map(async ({ socket, token }) => {
      if ((await authenticateToken(token)) === undefined) {
        closeForUnknownToken(socket);
      }
    }),
  );
}
