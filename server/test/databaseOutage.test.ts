import { describe, expect, it } from 'vitest';

import { getIds, MESH_A, postNotice, publishNotices } from './support/noticeFactories.js';
import { startDatabaseProxy } from './support/databaseProxy.js';
import {
  collectPushedIds,
  connectDevice,
  openSocket,
  requestPushToken,
  subscribeToMesh,
} from './support/pushClient.js';
import { PACK_VERSION, storePack } from './support/storePack.js';
import { setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();

async function startProxiedReplica(environment = {}) {
  const proxy = await startDatabaseProxy(server.context.config.databaseUrl);
  const replica = await server.startReplica({
    environment: { DATABASE_URL: proxy.databaseUrl, ...environment },
  });
  return { proxy, replica };
}

describe.each(['refuseConnections', 'discardTraffic'] as const)(
  'during an outage (%s)',
  (outageType) => {
    const SHORT_TIMEOUT = { DATABASE_TIMEOUT_MS: '2000' };

    it('answers 503 on the endpoints that need the database', async () => {
      const { proxy, replica } = await startProxiedReplica(SHORT_TIMEOUT);
      const token = await requestPushToken(server);
      proxy[outageType]();

      const responses = await Promise.all([
        replica.request('/health'),
        replica.request('/notices'),
        replica.request('/facilities/status'),
        replica.request('/weather?lat=34.8&lon=138.3'),
        subscribeToMesh(replica, token, MESH_A),
        postNotice(replica),
      ]);

      expect(responses.map(({ status }) => status)).toEqual([503, 503, 503, 503, 503, 503]);
    });

    it('still serves the pack and routes', async () => {
      await storePack(server.context.config.dataDirectory);
      const { proxy, replica } = await startProxiedReplica(SHORT_TIMEOUT);
      proxy[outageType]();
      const paths = [
        '/datapack/version',
        `/datapack/${PACK_VERSION}`,
        '/route?from=35,138&to=35,138.004',
      ];

      const responses = await Promise.all(paths.map((path) => replica.request(path)));

      expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
    });

    it('answers 503 to far more requests than the pool has connections', async () => {
      const { proxy, replica } = await startProxiedReplica(SHORT_TIMEOUT);
      proxy[outageType]();

      const responses = await Promise.all(
        Array.from({ length: 200 }, () => replica.request('/push/tokens', { method: 'POST' })),
      );

      expect(new Set(responses.map(({ status }) => status))).toEqual(new Set([503]));
    });

    it('recovers by itself and pushes what was published meanwhile', async () => {
      const { proxy, replica } = await startProxiedReplica(SHORT_TIMEOUT);
      const device = await connectDevice(replica, [MESH_A]);
      proxy[outageType]();
      await replica.request('/health');
      await publishNotices(server, { meshCodes: [MESH_A] });

      proxy.restoreService();

      await expect.poll(async () => (await replica.request('/health')).status).toBe(200);
      expect(await collectPushedIds(server, device)).toEqual(['notice-1']);
    });
  },
);

describe('a stream opened during an outage', () => {
  it('is told to retry, not that its token is unknown', async () => {
    const { proxy, replica } = await startProxiedReplica();
    const token = await requestPushToken(replica);
    proxy.refuseConnections();
    const { socket, closeCode } = await openSocket(replica);

    socket.send(JSON.stringify({ token }));

    expect(await closeCode).toBe(1013);
  });
});

describe('a connection cut during publishing', () => {
  it.each([
    [/begin/, 201],
    [/for update/, 201],
    [/insert into `notices`/, 201],
    [/update `notice_log_head`/, 201],
    [/commit/, 200],
  ])(
    'after %s is not acknowledged, and a retry delivers once',
    async (statementPattern, expectedRetryStatus) => {
      const { proxy, replica } = await startProxiedReplica();
      const device = await connectDevice(replica);
      proxy.disconnectAfter(statementPattern);

      const statuses = [(await postNotice(replica)).status, (await postNotice(replica)).status];

      expect(statuses).toEqual([503, expectedRetryStatus]);
      expect(getIds(await server.listNotices())).toEqual(['notice-1']);
      expect(await collectPushedIds(replica, device)).toEqual(['notice-1']);
    },
  );
});

describe('a connection cut during the subscriber lookup', () => {
  it('does not lose the push', async () => {
    const { proxy, replica } = await startProxiedReplica();
    const device = await connectDevice(replica, [MESH_A]);
    proxy.disconnectAfter(/from `push_subscriptions`/);

    await publishNotices(replica, { meshCodes: [MESH_A] });

    expect(await collectPushedIds(server, device)).toEqual(['notice-1']);
    expect(replica.logLines.join()).toContain('Cannot read the notice log');
  });
});
