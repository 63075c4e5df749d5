import { describe, expect, it } from 'vitest';

import type { ApiClient } from './support/apiClient.js';
import { postNotice } from './support/noticeFactories.js';
import { requestWithToken } from './support/pushClient.js';
import { setUpTestServer } from './support/testServer.js';

const server = setUpTestServer({
  environment: {
    RATE_LIMIT_PUSH_TOKENS: '2',
    RATE_LIMIT_ROUTES: '2',
    RATE_LIMIT_FAILED_LOGINS: '2',
  },
});

async function sendThreeRequests(sendRequest: (index: number) => Promise<{ status: number }>) {
  return [
    (await sendRequest(0)).status,
    (await sendRequest(1)).status,
    (await sendRequest(2)).status,
  ];
}

function createToken(client: ApiClient, forwardedFor: string) {
  return client.request('/push/tokens', {
    method: 'POST',
    headers: { 'X-Forwarded-For': forwardedFor },
  });
}

const sendFailedLogin = () => requestWithToken(server, 'unknown', 'POST', '/publisher/notices');

describe('rate limits', () => {
  it('limit route requests', async () => {
    expect(await sendThreeRequests(() => server.request('/route'))).toEqual([400, 400, 429]);
  });

  it('limit failed publisher logins', async () => {
    expect(await sendThreeRequests(sendFailedLogin)).toEqual([401, 401, 429]);
  });

  it('answer with a JSON error and Retry-After', async () => {
    await sendThreeRequests(sendFailedLogin);

    const response = await sendFailedLogin();

    expect(response.headers.get('Retry-After')).toMatch(/^\d+$/);
    expect(await response.json()).toEqual({
      error: { code: 'rate_limited', message: 'The limit is 2 requests per minute' },
    });
  });

  it('admit a valid publisher token from an address that is over the limit', async () => {
    await sendThreeRequests(sendFailedLogin);

    expect((await postNotice(server)).status).toBe(201);
  });

  it.each(['/notices', '/datapack/version', '/facilities/status'])(
    'do not apply to %s',
    async (path) => {
      expect(await sendThreeRequests(() => server.request(path))).not.toContain(429);
    },
  );
});

describe('X-Forwarded-For', () => {
  const startReplicaBehindProxy = () =>
    server.startReplica({ environment: { TRUSTED_PROXIES: '127.0.0.0/8' } });

  it('is ignored without a trusted proxy', async () => {
    expect(await sendThreeRequests((index) => createToken(server, `192.0.2.${index}`))).toEqual([
      201, 201, 429,
    ]);
  });

  it('separates the clients of a trusted proxy', async () => {
    const replica = await startReplicaBehindProxy();

    expect(await sendThreeRequests((index) => createToken(replica, `192.0.2.${index}`))).toEqual([
      201, 201, 201,
    ]);
  });

  it('ignores the addresses that a client prepends', async () => {
    const replica = await startReplicaBehindProxy();

    expect(
      await sendThreeRequests((index) => createToken(replica, `192.0.2.${index}, 198.51.100.1`)),
    ).toEqual([201, 201, 429]);
  });
});
