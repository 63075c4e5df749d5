import type { PublishedNotice } from '@/types/api';
import { parseStreamMessage } from '@/validations/push.schemas';

import type { PushStreamEvent } from '../push.service';
import type { PushTokenStore } from './pushTokenStore';
import { computeReconnectDelayMs } from './reconnectDelay';

const HANDSHAKE_TIMEOUT_MS = 30_000;
/** The server sends a heartbeat every 25 s, so two have been missed by then. */
const HEARTBEAT_TIMEOUT_MS = 60_000;
const UNKNOWN_TOKEN_CLOSE_CODE = 4401;

interface PushStreamOptions {
  openSocket: () => WebSocket;
  tokenStore: PushTokenStore;
  onNotice: (notice: PublishedNotice) => void;
  onEvent: (event: PushStreamEvent) => void;
}

export interface PushStream {
  openStream(): void;
  closeStream(): void;
  /** Closes an open socket and reconnects after the backoff delay. */
  dropConnection(): void;
}

interface Connection {
  /** Null while the token is being obtained. */
  socket: WebSocket | null;
  deadlineMs: number;
}

export function createPushStream(options: PushStreamOptions): PushStream {
  const { openSocket, tokenStore, onNotice, onEvent } = options;
  let currentConnection: Connection | null = null;
  /** The deadline of `currentConnection` or, without a connection, the reconnect delay. */
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function closeStream(): void {
    const socket = currentConnection?.socket;
    currentConnection = null;
    clearTimeout(timer);
    socket?.close();
  }

  function dropConnection(): void {
    if (currentConnection === null) return;
    closeStream();
    timer = setTimeout(openStream, computeReconnectDelayMs(failureCount, Math.random()));
    failureCount += 1;
    onEvent('closed');
  }

  function setDeadline(connection: Connection, timeoutMs: number): void {
    connection.deadlineMs = Date.now() + timeoutMs;
    clearTimeout(timer);
    timer = setTimeout(dropConnection, timeoutMs);
  }

  function handleMessage(connection: Connection, data: string): void {
    const message = parseStreamMessage(data);
    if (message === null) {
      // The message may have been a notice. Reconnecting leads to a fetch, which recovers it.
      dropConnection();
      return;
    }
    setDeadline(connection, HEARTBEAT_TIMEOUT_MS);
    // Not on `ready`: a server that accepts sockets and then drops them needs the backoff too.
    if (message.type === 'heartbeat') failureCount = 0;
    if (message.type === 'notice') onNotice(message.notice);
    else onEvent(message.type);
  }

  async function openConnection(connection: Connection): Promise<void> {
    const token = await tokenStore.getToken();
    if (connection !== currentConnection) return;
    const socket = openSocket();
    connection.socket = socket;
    socket.onopen = () => {
      if (connection === currentConnection) socket.send(JSON.stringify({ token }));
    };
    socket.onmessage = ({ data }) => {
      if (connection === currentConnection) handleMessage(connection, data);
    };
    // A socket error is always followed by a close event.
    socket.onclose = ({ code }) => {
      if (code === UNKNOWN_TOKEN_CLOSE_CODE) void tokenStore.discardToken(token);
      if (connection === currentConnection) dropConnection();
    };
  }

  function openStream(): void {
    // Timers stall while the app is suspended, so the clock decides whether the socket is alive.
    if (currentConnection !== null && Date.now() < currentConnection.deadlineMs) return;
    closeStream();
    const connection: Connection = { socket: null, deadlineMs: 0 };
    currentConnection = connection;
    setDeadline(connection, HANDSHAKE_TIMEOUT_MS);
    onEvent('connecting');
    openConnection(connection).catch(() => {
      if (connection === currentConnection) dropConnection();
    });
  }

  return { openStream, closeStream, dropConnection };
}
