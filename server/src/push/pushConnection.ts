import type { WebSocket } from 'ws';

import { HEARTBEAT_MESSAGE, type StreamLimits } from './streamProtocol.js';

const TEXT_FRAME = { binary: false };

/** An authenticated socket. It never waits for its client, so it cannot delay the others. */
export class PushConnection {
  private isAwaitingPong = false;

  constructor(
    readonly socket: WebSocket,
    readonly token: string,
    readonly tokenId: number,
    private readonly limits: StreamLimits,
  ) {
    // A timer per socket spreads the heartbeats out instead of blocking the event loop for all.
    const heartbeatTimer = setInterval(() => this.sendHeartbeat(), limits.heartbeatIntervalMs);
    socket.on('close', () => clearInterval(heartbeatTimer));
    socket.on('pong', () => {
      this.isAwaitingPong = false;
    });
  }

  sendMessage(message: Buffer): void {
    if (this.socket.bufferedAmount > this.limits.maxBufferedBytes) {
      this.socket.terminate();
    } else {
      this.socket.send(message, TEXT_FRAME);
    }
  }

  /** The ping detects a dead client. JavaScript cannot see pings, so the app gets a message too. */
  private sendHeartbeat(): void {
    if (this.isAwaitingPong) {
      this.socket.terminate();
      return;
    }
    this.isAwaitingPong = true;
    this.socket.ping();
    this.sendMessage(HEARTBEAT_MESSAGE);
  }
}
