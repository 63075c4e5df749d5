import type { PublishedNotice, PushStreamMessage } from '@/types/api';

import type { FakeWebSocket, SocketPeer } from '../../dev/fakes/FakeWebSocket';
import { createErrorResponse, createJsonResponse, type RouteHandler } from './responses';

const UNKNOWN_TOKEN_CLOSE_CODE = 4401;

/** The push protocol of the city's server, for tests that use the production PushService. */
export function createPushServer() {
  const topicsByToken = new Map<string, Set<string>>();
  const tokensBySocket = new Map<FakeWebSocket, string>();
  let tokenCount = 0;

  function createAuthorizedHandler(
    applyChange: (change: { token: string; topics: Set<string>; topic: string }) => void,
  ): RouteHandler {
    return ({ headers, path }) => {
      const token = headers.authorization?.replace('Bearer ', '') ?? '';
      const topics = topicsByToken.get(token);
      if (!topics) return createErrorResponse(401);
      applyChange({ token, topics, topic: path.replace('/push/subscriptions/', '') });
      return new Response(null, { status: 204 });
    };
  }

  function sendMessage(socket: FakeWebSocket, message: PushStreamMessage): void {
    queueMicrotask(() => socket.emitMessage(JSON.stringify(message)));
  }

  return {
    topicsByToken,
    /** The sockets that have authenticated and are still open. */
    getSockets: () => [...tokensBySocket.keys()],

    routes: {
      'POST /push/tokens': () => {
        tokenCount += 1;
        const token = `push-token-${tokenCount}`;
        topicsByToken.set(token, new Set());
        return createJsonResponse({ token }, 201);
      },
      'PUT /push/subscriptions/{topic}': createAuthorizedHandler(({ topics, topic }) =>
        topics.add(topic),
      ),
      'DELETE /push/subscriptions/{topic}': createAuthorizedHandler(({ topics, topic }) =>
        topics.delete(topic),
      ),
      'DELETE /push/subscriptions': createAuthorizedHandler(({ token }) =>
        topicsByToken.delete(token),
      ),
    } satisfies Record<string, RouteHandler>,

    acceptSocket(socket: FakeWebSocket): SocketPeer {
      queueMicrotask(() => socket.emitOpen());
      return {
        handleClose: () => tokensBySocket.delete(socket),
        handleMessage(data) {
          const { token } = JSON.parse(data);
          if (!topicsByToken.has(token)) return socket.close(UNKNOWN_TOKEN_CLOSE_CODE);
          tokensBySocket.set(socket, token);
          sendMessage(socket, { type: 'ready' });
        },
      };
    },

    sendHeartbeat(): void {
      tokensBySocket.forEach((_token, socket) => sendMessage(socket, { type: 'heartbeat' }));
    },

    sendNotice(notice: PublishedNotice): void {
      for (const [socket, token] of tokensBySocket) {
        const isRecipient =
          notice.meshCodes.length === 0 ||
          notice.meshCodes.some((code) => topicsByToken.get(token)?.has(`mesh_${code}`));
        if (isRecipient) sendMessage(socket, { type: 'notice', notice });
      }
    },
  };
}
