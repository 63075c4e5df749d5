import type { PushConnection } from './pushConnection.js';

/** This replica's open connections. A token has several while a dead one awaits its timeout. */
export class ConnectionRegistry {
  private readonly connectionsByTokenId = new Map<number, PushConnection[]>();

  /** The connection is removed when its socket closes. */
  addConnection(connection: PushConnection): void {
    const { tokenId } = connection;
    this.connectionsByTokenId.set(tokenId, [...this.findConnections([tokenId]), connection]);
    connection.socket.on('close', () => this.removeConnection(connection));
  }

  findConnections(tokenIds: Iterable<number>): PushConnection[] {
    const connections: PushConnection[] = [];
    for (const tokenId of tokenIds) {
      this.connectionsByTokenId.get(tokenId)?.forEach((connection) => connections.push(connection));
    }
    return connections;
  }

  listConnections(): PushConnection[] {
    return this.findConnections(this.connectionsByTokenId.keys());
  }

  private removeConnection(connection: PushConnection): void {
    const { tokenId } = connection;
    const remaining = this.findConnections([tokenId]).filter((other) => other !== connection);
    if (remaining.length > 0) {
      this.connectionsByTokenId.set(tokenId, remaining);
    } else {
      this.connectionsByTokenId.delete(tokenId);
    }
  }
}
