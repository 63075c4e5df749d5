const CONNECTING = 0;
const OPEN = 1;
const CLOSED = 3;

const NORMAL_CLOSURE_CODE = 1000;
const ABNORMAL_CLOSURE_CODE = 1006;

type EventHandler = ((event: Event) => void) | null;

/** The remote end of a FakeWebSocket. */
export interface SocketPeer {
  handleMessage(data: string): void;
  handleClose(): void;
}

/** The client end of a WebSocket. The `emit` methods are for the remote end and the network. */
export class FakeWebSocket extends EventTarget {
  readyState = CONNECTING;
  peer: SocketPeer | null = null;
  onopen: EventHandler = null;
  onmessage: EventHandler = null;
  onerror: EventHandler = null;
  onclose: EventHandler = null;

  send(data: string): void {
    if (this.readyState === CONNECTING) throw new Error('cannot send: the socket is not open');
    if (this.readyState === OPEN) this.peer?.handleMessage(data);
  }

  close(code = NORMAL_CLOSURE_CODE): void {
    if (this.readyState === CLOSED) return;
    this.readyState = CLOSED;
    this.peer?.handleClose();
    queueMicrotask(() => this.emitEvent('close', { code }));
  }

  emitOpen(): void {
    if (this.readyState !== CONNECTING) return;
    this.readyState = OPEN;
    this.emitEvent('open');
  }

  emitMessage(data: string): void {
    if (this.readyState === OPEN) this.emitEvent('message', { data });
  }

  emitFailure(): void {
    if (this.readyState === CLOSED) return;
    queueMicrotask(() => this.emitEvent('error'));
    this.close(ABNORMAL_CLOSURE_CODE);
  }

  private emitEvent(type: 'open' | 'message' | 'error' | 'close', fields: object = {}): void {
    const event = Object.assign(new Event(type), fields);
    this[`on${type}`]?.(event);
    this.dispatchEvent(event);
  }
}
