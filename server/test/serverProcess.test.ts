import { once } from 'node:events';
import { request } from 'node:http';

import { describe, expect, it } from 'vitest';

import { TEST_PUBLISHER_TOKEN } from './support/apiClient.js';
import { startDatabaseProxy } from './support/databaseProxy.js';
import { createNoticeInput, getIds, MESH_A, publishNotices } from './support/noticeFactories.js';
import { spawnEntryPoint } from './support/processes.js';
import { collectPushedIds, connectDevice } from './support/pushClient.js';
import { startServerProcess } from './support/serverProcess.js';
import { setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();

describe('the server process', () => {
  it('exits with one message when the database is unreachable', async () => {
    const proxy = await startDatabaseProxy(server.context.config.databaseUrl);
    proxy.refuseConnections();

    const { result } = spawnEntryPoint('src/main.ts', [], {
      DATABASE_URL: proxy.databaseUrl,
      PORT: '0',
    });

    expect(await result).toEqual({
      exitCode: 1,
      stdout: '',
      stderr: expect.stringMatching(/^error: Cannot use the database at DATABASE_URL .*\n$/),
    });
  });

  it('pushes a notice that another process published', async () => {
    const serverProcess = await startServerProcess(server.getEnvironment());
    const device = await connectDevice(serverProcess, [MESH_A]);

    await publishNotices(server, { meshCodes: [MESH_A] });

    expect(await collectPushedIds(server, device)).toEqual(['notice-1']);
  });

  it('loses no acknowledged notice when it is killed during publishing', async () => {
    const serverProcess = await startServerProcess(server.getEnvironment());
    const acknowledgedIds: string[] = [];
    async function publishUntilFailure(publisherIndex: number) {
      for (let index = 0; ; index++) {
        const id = `p${publisherIndex}-${index}`;
        await publishNotices(serverProcess, { id });
        if (acknowledgedIds.push(id) === 40) {
          serverProcess.child.kill('SIGKILL');
        }
      }
    }

    await Promise.allSettled([0, 1, 2, 3, 4, 5, 6, 7].map(publishUntilFailure));
    await publishNotices(server, { id: 'after-kill' });

    expect(acknowledgedIds.length).toBeGreaterThanOrEqual(40);
    expect(getIds(await server.listNotices())).toEqual(
      expect.arrayContaining([...acknowledgedIds, 'after-kill']),
    );
  });

  it('finishes a request in progress, closes sockets and exits on SIGTERM', async () => {
    const serverProcess = await startServerProcess(server.getEnvironment());
    const device = await connectDevice(serverProcess);
    const pendingRequest = request(`${serverProcess.getUrl()}/publisher/notices`, {
      method: 'POST',
      headers: {
        Authorization: `Bearer ${TEST_PUBLISHER_TOKEN}`,
        'Content-Type': 'application/json',
        Expect: '100-continue',
      },
    });
    await once(pendingRequest, 'continue');

    serverProcess.child.kill('SIGTERM');

    expect(await device.closeCode).toBe(1001);
    const [response] = await once(
      pendingRequest.end(JSON.stringify(createNoticeInput())),
      'response',
    );
    expect(response.resume().statusCode).toBe(201);
    expect(await serverProcess.result).toMatchObject({ exitCode: 0, stderr: '' });
  });
});
