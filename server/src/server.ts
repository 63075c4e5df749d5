import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { getRequestListener } from '@hono/node-server';

import type { ServerContext } from './context.js';
import type { Router } from './http/router.js';
import { startPushStream } from './push/pushStream.js';
import { DEFAULT_STREAM_LIMITS, type StreamLimits } from './push/streamProtocol.js';

/** Every phone reconnects at once after a restart. The kernel caps this at net.core.somaxconn. */
const LISTEN_BACKLOG = 65_535;
/** Longer than a proxy's usual 60 s, so that the proxy never reuses a connection being closed. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const DRAIN_TIMEOUT_MS = 20_000;
const IDLE_CHECK_INTERVAL_MS = 50;

export interface RunningServer {
  port: number;
  /** Stops listening, finishes the requests in progress and closes the sockets. */
  close: () => Promise<void>;
}

async function drainHttpServer(server: Server): Promise<void> {
  // close() ends only the connections that are idle at that moment.
  const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const drainTimer = setTimeout(() => server.closeAllConnections(), DRAIN_TIMEOUT_MS);
  await new Promise((resolve) => server.close(resolve));
  clearInterval(idleTimer);
  clearTimeout(drainTimer);
}

/** Serves `app` and the push stream. Rejects if the database is unusable or the port is taken. */
export async function startServer(
  context: ServerContext,
  app: Router,
  streamLimits: StreamLimits = DEFAULT_STREAM_LIMITS,
): Promise<RunningServer> {
  const pushStream = await startPushStream(context, streamLimits);
  const handleRequest = getRequestListener(app.fetch);
  const server = createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    (request, response) => void handleRequest(request, response),
  );
  server.on('upgrade', pushStream.handleUpgrade);

  const { host, port } = context.config;
  try {
    await once(server.listen({ host, port, backlog: LISTEN_BACKLOG }), 'listening');
  } catch (error) {
    await pushStream.close();
    throw new Error(`Cannot listen on PORT ${port}: ${(error as Error).message}`);
  }
  server.on('error', (error) => context.logger.error({ err: error }, 'Cannot accept a connection'));

  return {
    port: (server.address() as AddressInfo).port,
    close: async () => {
      await Promise.all([drainHttpServer(server), pushStream.close()]);
    },
  };
}
