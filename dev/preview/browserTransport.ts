import type { Transport } from '../fakes/fakeNetwork';

export const browserTransport: Transport = {
  // A phone's download bypasses the HTTP cache, so a stopped server must fail here too.
  fetch: (request, signal) => fetch(request, { signal, cache: 'no-store' }),

  connectSocket(url, socket) {
    const browserSocket = new WebSocket(url);
    browserSocket.onopen = () => socket.emitOpen();
    browserSocket.onmessage = ({ data }) => socket.emitMessage(String(data));
    browserSocket.onerror = () => socket.emitFailure();
    browserSocket.onclose = ({ code }) => socket.close(code);
    return {
      handleMessage: (data) => browserSocket.send(data),
      handleClose: () => browserSocket.close(),
    };
  },
};
