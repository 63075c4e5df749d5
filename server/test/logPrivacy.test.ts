import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { hashToken } from '../src/http/bearerTokens.js';
import { TEST_PUBLISHER_TOKEN, type ApiClient } from './support/apiClient.js';
import { startDatabaseProxy } from './support/databaseProxy.js';
import { MESH_A, postNotice } from './support/noticeFactories.js';
import { connectDevice, subscribeToMesh } from './support/pushClient.js';
import { startServerProcess } from './support/serverProcess.js';
import { PACK_VERSION, storePack } from './support/storePack.js';
import { setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();
const [LAT, LON] = ['35.000123', '138.000456'];
const CLIENT_ADDRESS = '192.0.2.77';

async function sendJourneyRequests(client: ApiClient, token: string, noticeId: string) {
  await subscribeToMesh(client, token, MESH_A);
  await postNotice(client, { id: noticeId, meshCodes: [MESH_A] });
  for (const path of [
    `/notices?meshCodes=${MESH_A}`,
    `/notices?meshCodes=${MESH_A},invalid`,
    `/weather?lat=${LAT}&lon=${LON}`,
    `/route?from=${LAT},${LON}&to=35,138.004`,
    `/datapack/${PACK_VERSION}/tiles/${MESH_A}`,
    `/unknown/${MESH_A}`,
  ]) {
    await client.request(path, { headers: { 'X-Forwarded-For': CLIENT_ADDRESS } });
  }
}

describe("the server process's output", () => {
  it('holds no coordinates, mesh codes, tokens or addresses, even when queries fail', async () => {
    const { config, database } = server.context;
    await storePack(config.dataDirectory);
    const proxy = await startDatabaseProxy(config.databaseUrl);
    const serverProcess = await startServerProcess({
      ...server.getEnvironment(),
      DATABASE_URL: proxy.databaseUrl,
      LOG_LEVEL: 'debug',
      TRUSTED_PROXIES: '127.0.0.1',
    });
    const { token } = await connectDevice(serverProcess);

    await sendJourneyRequests(serverProcess, token, 'in-normal-operation');
    await database.execute(sql`ALTER TABLE push_subscriptions RENAME COLUMN mesh_code TO renamed`);
    await database.execute(sql`ALTER TABLE forecasts RENAME COLUMN lat TO renamed`);
    await sendJourneyRequests(serverProcess, token, 'with-failing-queries');
    proxy.refuseConnections();
    await sendJourneyRequests(serverProcess, token, 'during-an-outage');
    serverProcess.child.kill('SIGTERM');
    const { stdout, stderr } = await serverProcess.result;

    const privateValues = [
      LAT,
      LON,
      MESH_A,
      token,
      hashToken(token),
      TEST_PUBLISHER_TOKEN,
      CLIENT_ADDRESS,
      '127.0.0.1',
    ];
    expect(stdout).toContain('ER_BAD_FIELD_ERROR');
    expect(privateValues.filter((value) => `${stdout}${stderr}`.includes(value))).toEqual([]);
  });
});
