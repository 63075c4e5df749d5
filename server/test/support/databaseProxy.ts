import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

import { onTestFinished } from 'vitest';

/** A loopback TCP proxy to the test database that simulates outages. It stops after the test. */
export async function startDatabaseProxy(databaseUrl: string) {
  const target = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  let mode: 'forward' | 'reset' | 'discard' = 'forward';
  let disconnectPattern: RegExp | undefined;

  function forwardData(source: Socket, destination: Socket) {
    sockets.add(source);
    source.on('data', (data) => {
      if (mode === 'forward') {
        destination.write(data);
      }
    });
    source.on('error', () => source.destroy());
    source.on('close', () => {
      sockets.delete(source);
      destination.end();
    });
  }

  const server = createServer({ noDelay: true }, (clientSocket) => {
    if (mode === 'reset') {
      clientSocket.destroy();
      return;
    }
    const databaseSocket = connect({
      host: target.hostname,
      port: Number(target.port || 3306),
      noDelay: true,
    });
    forwardData(clientSocket, databaseSocket);
    forwardData(databaseSocket, clientSocket);
    clientSocket.on('data', (data) => {
      if (disconnectPattern?.test(data.toString())) {
        disconnectPattern = undefined;
        clientSocket.destroy();
      }
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function resetConnections(nextMode: typeof mode) {
    mode = nextMode;
    sockets.forEach((socket) => socket.destroy());
  }
  onTestFinished(() => {
    server.close();
    resetConnections('reset');
  });

  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  return {
    databaseUrl: proxyUrl.href,
    /** Like a stopped server. */
    refuseConnections: () => resetConnections('reset'),
    /** Like a hung server or a network partition: connections stay open and nothing is answered. */
    discardTraffic: () => void (mode = 'discard'),
    restoreService: () => resetConnections('forward'),
    /** Forwards the next statement that matches, then cuts its connection before the reply. */
    disconnectAfter: (pattern: RegExp) => void (disconnectPattern = pattern),
  };
}
