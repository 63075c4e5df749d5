import type { PublishedNotice } from '@/types/api';
import type { Unsubscribe } from '@/types/device';

/** From `ready` until `closed`, every notice for a subscribed topic is delivered. */
export type PushStreamEvent = 'connecting' | 'ready' | 'heartbeat' | 'closed';

/** Delivers city-wide notices, and those of each subscribed `mesh_<code>` topic. */
export interface PushService {
  /** Creates a token if there is none. A new token has no subscriptions. */
  getToken(): Promise<string>;
  /** Resolves when the server has acknowledged the subscription. Idempotent. */
  subscribe(topic: string): Promise<void>;
  unsubscribe(topic: string): Promise<void>;
  onMessage(handler: (notice: PublishedNotice) => void): Unsubscribe;
  /**
   * Disconnects and deletes the token with its subscriptions. It also resolves when the server is
   * unreachable, and leaves the request to `retryPendingUnsubscribes`.
   */
  unsubscribeAll(): Promise<void>;
  /** Never rejects. */
  retryPendingUnsubscribes(): Promise<void>;
  /** Opens the stream now unless it is alive, and keeps reopening it until `closeStream`. */
  openStream(): void;
  /** Emits no stream event. */
  closeStream(): void;
  onStreamEvent(handler: (event: PushStreamEvent) => void): Unsubscribe;
}
