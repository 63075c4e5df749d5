import { describe, expect, it } from 'vitest';

import { setUpTestServer } from './support/testServer.js';

const server = setUpTestServer({ scope: 'file' });

describe('GET /health', () => {
  it('returns 200 while the database is readable', async () => {
    const response = await server.request('/health');

    expect([response.status, await response.json()]).toEqual([200, { status: 'ok' }]);
  });
});

describe('an unknown path', () => {
  it('returns a JSON 404', async () => {
    const response = await server.request('/dev/scenario/lift', { method: 'POST' });

    expect(response.status).toBe(404);
    expect(await response.json()).toEqual({
      error: { code: 'not_found', message: 'No route for POST /dev/scenario/lift' },
    });
  });
});

describe('GET /openapi.json', () => {
  it.each(['DataPackManifest', 'Facility', 'Fault', 'Notice', 'PushStreamMessage'])(
    'has the component %s',
    async (componentName) => {
      const document = await (await server.request('/openapi.json')).json();

      expect(document.components.schemas).toHaveProperty(componentName);
    },
  );
});

describe('GET /docs', () => {
  const assetPaths = [
    '/docs/swagger-ui-dist/swagger-ui.css',
    '/docs/swagger-ui-dist/swagger-ui-bundle.js',
  ];

  it('refers only to assets on this server', async () => {
    const html = await (await server.request('/docs')).text();

    expect(html.match(/(?<=(?:src|href)=")[^"]+/g)).toEqual(assetPaths);
  });

  it.each(assetPaths)('serves %s', async (assetPath) => {
    const response = await server.request(assetPath);

    expect(await response.text()).toContain('swagger-ui');
    expect(response.status).toBe(200);
  });
});
