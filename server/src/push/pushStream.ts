import type { IncomingMessage } from 'node:http';
import type { Duplex } from 'node:stream';

import { WebSocketServer } from 'ws';

import type { ServerContext } from '../context.js';
import { ConnectionRegistry } from './connectionRegistry.js';
import { deliverEntries } from './deliverEntries.js';
import { startLogReader } from './logReader.js';
import { createPushTokenAuthenticator } from './pushTokens.service.js';
import {
  acceptSocket,
  closeForUnknownToken,
  reauthenticateConnections,
} from './streamAuthentication.js';
import { CLOSE_CODES, type StreamLimits } from './streamProtocol.js';

/** How long a client has to answer the close frame at shutdown. */
const CLOSE_TIMEOUT_MS = 2000;

export interface PushStream {
  handleUpgrade: (request: IncomingMessage, socket: Duplex, head: Buffer) => void;
  /** Delivers the notices committed so far, then closes every socket. */
  close: () => Promise<void>;
}

/**
 * Delivers each new log entry to this replica's sockets. It uses ws directly because Hono's helper
 * keeps the whole upgrade request in memory for as long as the socket is open.
 */
export async function startPushStream(
  context: ServerContext,
  limits: StreamLimits,
): Promise<PushStream> {
  const registry = new ConnectionRegistry();
  const dependencies = {
    registry,
    limits,
    authenticateToken: createPushTokenAuthenticator(context),
  };
  const server = new WebSocketServer({
    noServer: true,
    path: '/push/stream',
    maxPayload: limits.maxClientMessageBytes,
  });

  function closeSockets(code: number, reason: string): void {
    server.clients.forEach((socket) => socket.close(code, reason));
  }

  function closeTokenSockets(tokenId: number): void {
    registry.findConnections([tokenId]).forEach(({ socket }) => closeForUnknownToken(socket));
  }

  const logReader = await startLogReader(context, {
    onEntries: (entries) => deliverEntries(context.database, registry, entries),
    onReset: () => closeSockets(CLOSE_CODES.serviceRestart, 'The notice log was replaced'),
  });
  context.events.on('pushTokenDeleted', closeTokenSockets);
  const reauthenticationTimer = setInterval(() => {
    reauthenticateConnections(dependencies).catch((error: unknown) =>
      context.logger.warn({ err: error }, 'Cannot check the tokens of open sockets'),
    );
  }, limits.reauthenticationIntervalMs);

  return {
    handleUpgrade: (request, tcpSocket, head) =>
      server.handleUpgrade(request, tcpSocket, head, (socket) =>
        acceptSocket(socket, dependencies),
      ),

    close: async () => {
      clearInterval(reauthenticationTimer);
      context.events.off('pushTokenDeleted', closeTokenSockets);
      await logReader.stop();
      closeSockets(CLOSE_CODES.goingAway, 'The server is shutting down');
      const closeTimer = setTimeout(
        () => server.clients.forEach((socket) => socket.terminate()),
        CLOSE_TIMEOUT_MS,
      );
      await new Promise((resolve) => server.close(resolve));
      clearTimeout(closeTimer);
    },
  };
}
