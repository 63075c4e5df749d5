import { once } from 'node:events';

import { describe, expect, it } from 'vitest';

import { pushTokensTable } from '../src/push/push.table.js';
import {
  createMeshCodes,
  createPolygon,
  MESH_A,
  MESH_B,
  postNotice,
  publishNotices,
} from './support/noticeFactories.js';
import {
  collectPushedIds,
  connectDevice,
  connectWithToken,
  openSocket,
  requestWithToken,
  subscribeToMesh,
} from './support/pushClient.js';
import { resetTestDatabase } from './support/testDatabase.js';
import { setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();
const ABNORMAL_CLOSURE = 1006;

describe('authentication', () => {
  it.each([
    ['an unknown token', '{"token":"unknown"}', 4401],
    ['malformed JSON', '{"token"', 4400],
    ['a message without a token', '{}', 4400],
    ['a message above 1,024 bytes', 'x'.repeat(1025), 1009],
  ])('closes the socket after %s', async (_, message, expectedCode) => {
    const { socket, closeCode } = await openSocket(server);

    socket.send(message);

    expect(await closeCode).toBe(expectedCode);
  });

  it('closes a socket that sends nothing', async () => {
    const replica = await server.startReplica({ streamLimits: { authenticationTimeoutMs: 10 } });

    expect(await (await openSocket(replica)).closeCode).toBe(4408);
  });

  it('closes the socket when its client deletes the token', async () => {
    const device = await connectDevice(server);

    await requestWithToken(server, device.token, 'DELETE', '/push/subscriptions');

    expect(await device.closeCode).toBe(4401);
  });

  it('closes the socket when the database has lost the token', async () => {
    const replica = await server.startReplica({ streamLimits: { reauthenticationIntervalMs: 20 } });
    const device = await connectDevice(replica);

    await server.context.database.delete(pushTokensTable);

    expect(await device.closeCode).toBe(4401);
  });

  it('returns 426 for a request that is not an upgrade', async () => {
    expect((await server.request('/push/stream')).status).toBe(426);
  });
});

describe('delivery', () => {
  it('sends ready, then a city-wide notice to a token without subscriptions', async () => {
    const device = await connectDevice(server);

    const { body: notice } = await postNotice(server);

    await expect
      .poll(() => device.messages)
      .toEqual([{ type: 'ready' }, { type: 'notice', notice }]);
  });

  it('uses text frames', async () => {
    const { socket } = await connectDevice(server);

    const [[, isBinary]] = await Promise.all([once(socket, 'message'), postNotice(server)]);

    expect(isBinary).toBe(false);
  });

  it('sends only the notices of subscribed meshes', async () => {
    const device = await connectDevice(server, [MESH_A]);

    await publishNotices(
      server,
      { id: 'a', meshCodes: [MESH_A] },
      { id: 'b', meshCodes: [MESH_B] },
    );

    expect(await collectPushedIds(server, device)).toEqual(['a']);
  });

  it('sends a notice once when several subscriptions match', async () => {
    const device = await connectDevice(server, [MESH_A, MESH_B]);

    await publishNotices(server, { meshCodes: [MESH_A, MESH_B] });

    expect(await collectPushedIds(server, device)).toEqual(['notice-1']);
  });

  it('sends each device its own alerts of an upload that covers many meshes', async () => {
    const meshCodes = createMeshCodes(120);
    const device = await connectDevice(server, ['53390001', '53390119']);
    await connectDevice(server, ['53390002']);

    await server.requestAsPublisher('PUT', '/publisher/sediment-risk', {
      observedAt: '2026-07-01T00:00:00Z',
      cells: meshCodes.map((meshCode) => ({ meshCode, alertLevel: 3 })),
    });

    expect(await collectPushedIds(server, device)).toEqual([
      'sediment-53390001-2026-07-01T00:00:00.000Z',
      'sediment-53390119-2026-07-01T00:00:00.000Z',
    ]);
  });

  it('does not push again when a publisher retries', async () => {
    const device = await connectDevice(server);

    await postNotice(server);
    await postNotice(server);

    expect(await collectPushedIds(server, device)).toEqual(['notice-1']);
  });

  it('sends a lift to the meshes of the lifted notice', async () => {
    const device = await connectDevice(server, [MESH_A]);

    await publishNotices(
      server,
      { id: 'order', meshCodes: [MESH_A] },
      { id: 'lift', supersededNoticeId: 'order', isCancellation: true },
    );

    expect(await collectPushedIds(server, device)).toEqual(['order', 'lift']);
  });

  it('stops after the client unsubscribes', async () => {
    const device = await connectDevice(server, [MESH_A]);
    await requestWithToken(server, device.token, 'DELETE', `/push/subscriptions/mesh_${MESH_A}`);

    await publishNotices(server, { meshCodes: [MESH_A] });

    expect(await collectPushedIds(server, device)).toEqual([]);
  });

  it("continues on a token's new socket when its old socket closes", async () => {
    const oldDevice = await connectDevice(server, [MESH_A]);
    const newDevice = await connectWithToken(server, oldDevice.token);
    oldDevice.socket.close();
    await oldDevice.closeCode;

    await publishNotices(server, { meshCodes: [MESH_A] });

    expect(await collectPushedIds(server, newDevice)).toEqual(['notice-1']);
  });

  it('honours a subscription and a notice that another replica received', async () => {
    const otherReplica = await server.startReplica();
    const device = await connectDevice(server);
    await subscribeToMesh(otherReplica, device.token, MESH_A);

    await publishNotices(otherReplica, { meshCodes: [MESH_A] });

    expect(await collectPushedIds(otherReplica, device)).toEqual(['notice-1']);
  });

  it('makes clients reconnect when the log is restored to an earlier state', async () => {
    const device = await connectDevice(server);
    await collectPushedIds(server, device);

    await resetTestDatabase(server.context.config.databaseUrl);

    expect(await device.closeCode).toBe(1012);
  });
});

describe('unresponsive clients', () => {
  it('keeps sending heartbeats to a client that answers pings', async () => {
    const replica = await server.startReplica({ streamLimits: { heartbeatIntervalMs: 500 } });
    const { messages } = await connectDevice(replica);

    await expect
      .poll(() => messages.slice(1, 3))
      .toEqual([{ type: 'heartbeat' }, { type: 'heartbeat' }]);
  });

  it('drops a client that does not answer pings', async () => {
    const replica = await server.startReplica({ streamLimits: { heartbeatIntervalMs: 20 } });

    const device = await connectDevice(replica, [], { autoPong: false });

    expect(await device.closeCode).toBe(ABNORMAL_CLOSURE);
  });

  it('drops a client that stops reading, and delivers everything to the others', async () => {
    const slowDevice = await connectDevice(server);
    const otherDevice = await connectDevice(server);
    slowDevice.socket.pause();
    // 23 MB in total, which exceeds the kernel's socket buffers.
    const areaGeo = createPolygon(10_000);
    const inputs = Array.from({ length: 60 }, (_, index) => ({ id: `large-${index}`, areaGeo }));

    await publishNotices(server, ...inputs);

    expect(await collectPushedIds(server, otherDevice)).toHaveLength(60);
    slowDevice.socket.resume();
    expect(await slowDevice.closeCode).toBe(ABNORMAL_CLOSURE);
  });
});
