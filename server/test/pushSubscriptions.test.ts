import { describe, expect, it } from 'vitest';

import { pushSubscriptionsTable, pushTokensTable } from '../src/push/push.table.js';
import { createMeshCodes, MESH_A, MESH_B, MESH_C } from './support/noticeFactories.js';
import { requestPushToken, requestWithToken, subscribeToMesh } from './support/pushClient.js';
import { setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();

async function createTokenWithSubscriptions(meshCodes: string[]) {
  const { database } = server.context;
  const token = await requestPushToken(server);
  const [{ id: tokenId }] = await database.select().from(pushTokensTable);
  await database
    .insert(pushSubscriptionsTable)
    .values(meshCodes.map((meshCode) => ({ tokenId, meshCode })));
  return token;
}

describe('POST /push/tokens', () => {
  it('does not store the token itself', async () => {
    const token = await requestPushToken(server);

    const rows = await server.context.database.select().from(pushTokensTable);

    expect(rows).toHaveLength(1);
    expect(JSON.stringify(rows)).not.toContain(token);
  });

  it.each([
    [1024, 201],
    [1025, 413],
  ])('answers a body of %i bytes with %i', async (sizeBytes, expectedStatus) => {
    const body = ' '.repeat(sizeBytes);

    const response = await server.request('/push/tokens', { method: 'POST', body });

    expect(response.status).toBe(expectedStatus);
  });
});

describe('/push/subscriptions', () => {
  it.each([
    ['PUT', `/push/subscriptions/mesh_${MESH_A}`],
    ['DELETE', `/push/subscriptions/mesh_${MESH_A}`],
    ['DELETE', '/push/subscriptions'],
  ])('returns 401 for %s %s with an unknown token', async (method, path) => {
    expect((await requestWithToken(server, 'unknown', method, path)).status).toBe(401);
  });

  it.each(['52382235', 'mesh_5238223', 'mesh_99999999'])(
    'returns 400 for the topic %s',
    async (topic) => {
      const token = await requestPushToken(server);

      expect(
        (await requestWithToken(server, token, 'PUT', `/push/subscriptions/${topic}`)).status,
      ).toBe(400);
    },
  );

  it('admits 1,000 subscriptions per token, even from concurrent requests', async () => {
    const token = await createTokenWithSubscriptions(createMeshCodes(999));

    const responses = await Promise.all(
      [MESH_A, MESH_B, MESH_C].map((meshCode) => subscribeToMesh(server, token, meshCode)),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([204, 422, 422]);
  });

  it('accepts a repeated subscription at the limit', async () => {
    const token = await createTokenWithSubscriptions([MESH_A, ...createMeshCodes(999)]);

    expect((await subscribeToMesh(server, token, MESH_A)).status).toBe(204);
  });

  it('stores new subscriptions that arrive together with a renewal', async () => {
    const token = await createTokenWithSubscriptions([MESH_A]);
    const otherToken = await requestPushToken(server);

    await Promise.all([
      subscribeToMesh(server, token, MESH_A),
      subscribeToMesh(server, token, MESH_B),
      subscribeToMesh(server, otherToken, MESH_A),
    ]);

    expect(await server.context.database.$count(pushSubscriptionsTable)).toBe(3);
  });

  it('deletes the token together with its subscriptions', async () => {
    const { database } = server.context;
    const token = await createTokenWithSubscriptions([MESH_A, MESH_B]);

    const response = await requestWithToken(server, token, 'DELETE', '/push/subscriptions');

    expect(response.status).toBe(204);
    expect(await database.$count(pushTokensTable)).toBe(0);
    expect(await database.$count(pushSubscriptionsTable)).toBe(0);
  });
});
