import type { ConnectionType, Unsubscribe } from '@/types/device';

export interface NetworkService {
  getConnectionType(): Promise<ConnectionType>;
  watchConnectionType(listener: (connectionType: ConnectionType) => void): Unsubscribe;
  fetch(request: Request): Promise<Response>;
  openWebSocket(url: string): WebSocket;
}
