import { connect, type Socket } from 'node:net';

const RECONNECT_DELAY_MS = 1000;

type SocketFactory = (options: {
  config: { host: string; port: number; socketPath?: string };
}) => Socket;

function createTimeoutError(timeoutMs: number): Error {
  return Object.assign(new Error(`No response from MySQL within ${timeoutMs} ms`), {
    code: 'ETIMEDOUT',
  });
}

/**
 * Creates sockets for mysql2's `stream` option that fail after `timeoutMs` of inactivity. The pool
 * has no query timeout of its own, so an unresponsive server would otherwise block it forever.
 */
export function createSocketFactory(timeoutMs: number): SocketFactory {
  let reconnectTimeMs = 0;

  return ({ config: { host, port, socketPath } }) => {
    const socket = socketPath ? connect(socketPath) : connect({ host, port, noDelay: true });
    // After a handshake timeout, queued queries fail at once instead of timing out one by one.
    if (performance.now() < reconnectTimeMs) {
      return socket.destroy(createTimeoutError(timeoutMs));
    }
    return socket.setTimeout(timeoutMs, () => {
      if (socket.bytesRead === 0) {
        reconnectTimeMs = performance.now() + RECONNECT_DELAY_MS;
      }
      socket.destroy(createTimeoutError(timeoutMs));
    });
  };
}
