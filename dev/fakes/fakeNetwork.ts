import type { NetworkService } from '@/services/network.service';

import type { FakeDevice } from './fakeDevice';
import { FakeWebSocket, type SocketPeer } from './FakeWebSocket';

/** What the device reaches while it is online: the real server, or the backend of a test. */
export interface Transport {
  fetch(request: Request, signal: AbortSignal): Promise<Response>;
  connectSocket(url: string, socket: FakeWebSocket): SocketPeer;
}

/** Going offline refuses new connections and ends the requests and sockets that are open. */
export function createFakeNetwork(device: FakeDevice, transport: Transport): NetworkService {
  const openSockets = new Set<FakeWebSocket>();
  let connection = new AbortController();

  function isOffline(): boolean {
    return device.getState().connectionType === 'none';
  }

  device.watchFields(['connectionType'], () => {
    if (!isOffline()) return;
    connection.abort(new TypeError('network request failed: the connection was lost'));
    connection = new AbortController();
    openSockets.forEach((socket) => socket.emitFailure());
  });

  return {
    getConnectionType: async () => device.getState().connectionType,

    watchConnectionType(listener) {
      let reportedType = device.getState().connectionType;
      return device.subscribe(() => {
        const { connectionType } = device.getState();
        if (connectionType === reportedType) return;
        reportedType = connectionType;
        listener(connectionType);
      });
    },

    async fetch(request) {
      if (isOffline()) throw new TypeError('network request failed: the device is offline');
      return transport.fetch(request, AbortSignal.any([request.signal, connection.signal]));
    },

    openWebSocket(url) {
      const socket = new FakeWebSocket();
      openSockets.add(socket);
      socket.addEventListener('close', () => openSockets.delete(socket));
      if (isOffline()) socket.emitFailure();
      else socket.peer = transport.connectSocket(url, socket);
      // The fake omits the members that concern binary data and subprotocols.
      return socket as unknown as WebSocket;
    },
  };
}
