import { describe, expect, it } from 'vitest';

import { setUpTestServer } from './support/testServer.js';

const server = setUpTestServer({ scope: 'file' });

describe('the production app', () => {
  it.each([
    ['POST', '/publisher/notices'],
    ['PUT', '/publisher/facilities/f_1/status'],
    ['PUT', '/publisher/sediment-risk'],
    ['PUT', '/publisher/forecasts'],
    ['POST', '/publisher/jma-reports'],
  ])('returns 401 for %s %s without a token', async (method, path) => {
    expect((await server.request(path, { method })).status).toBe(401);
  });

  it('has no scenario route', async () => {
    expect((await server.request('/dev/scenario/advisory', { method: 'POST' })).status).toBe(404);
  });

  it('allows no cross-origin request', async () => {
    const { headers } = await server.request('/notices', {
      headers: { Origin: 'http://localhost:8082' },
    });

    expect(headers.get('Access-Control-Allow-Origin')).toBeNull();
  });
});
