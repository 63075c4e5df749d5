import fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';

import openApiDocument from '../openapi.json';
import { createJmaReport } from './fixtures/createJmaReport.js';
import { storeFacilities } from './fixtures/storeFacilities.js';
import { storeJmaAreaCodes } from './fixtures/storeJmaAreaCodes.js';
import { TEST_PUBLISHER_TOKEN } from './support/apiClient.js';
import {
  createNoticeInput,
  createPolygon,
  EVACUATION_FIELDS,
  MESH_A,
} from './support/noticeFactories.js';
import { openSocket, requestPushToken } from './support/pushClient.js';
import {
  createJsonMutations,
  createParameterMutations,
  createXmlMutations,
  headersArbitrary,
} from './support/requestArbitraries.js';
import { PACK_VERSION, storePack } from './support/storePack.js';
import { setUpTestServer } from './support/testServer.js';

interface Operation {
  parameters?: { name: string; in: string }[];
  requestBody?: { content: object };
  responses: object;
}

const server = setUpTestServer({ scope: 'file' });
const SEED = 20270701;
const NOW = '2026-07-01T00:00:00Z';
const LATER = '2026-07-02T00:00:00Z';
const FORECAST_HOUR = { time: NOW, tempC: 20, precipMm: 1, windMs: 2, symbol: 'rain' };

const VALID_BODY_BY_PATH: Record<string, unknown> = {
  '/publisher/notices': createNoticeInput({
    ...EVACUATION_FIELDS,
    areaGeo: createPolygon(4),
    expiresAt: LATER,
    meshCodes: [MESH_A],
    supersededNoticeId: null,
    isCancellation: false,
    translations: { en: { title: 'Title', body: 'Body', areaName: 'Area' } },
  }),
  '/publisher/facilities/{id}/status': { openStatus: 'open' },
  '/publisher/forecasts': {
    expires: LATER,
    points: [{ lat: 35, lon: 138, hours: [FORECAST_HOUR] }],
  },
  '/publisher/sediment-risk': { observedAt: NOW, cells: [{ meshCode: MESH_A, alertLevel: 4 }] },
  '/publisher/jma-reports': createJmaReport({ kindsByAreaCode: { '2299900': [['03']] } }),
};

const validParameters: Record<string, string> = {
  meshCodes: MESH_A,
  meshCode: MESH_A,
  topic: `mesh_${MESH_A}`,
  version: PACK_VERSION,
  from: '35,138',
  to: '35,138.004',
  avoidHazardType: 'flood',
  lat: '35',
  lon: '138',
};

const operations = Object.entries(openApiDocument.paths).flatMap(([path, pathItem]) =>
  Object.entries<Operation>(pathItem).map(
    ([method, operation]) => [method.toUpperCase(), path, operation] as const,
  ),
);

function createUrlMutations(path: string, { parameters = [] }: Operation) {
  const values = parameters.map(({ name }) => [
    name,
    createParameterMutations(validParameters[name] ?? ''),
  ]);
  return fc.record<Record<string, string>>(Object.fromEntries(values)).map((valueByName) => {
    const query = parameters
      .filter((parameter) => parameter.in === 'query')
      .map(({ name }) => `${name}=${valueByName[name]}`);
    return `${path.replace(/{(\w+)}/g, (_, name) => valueByName[name])}?${query.join('&')}`;
  });
}

function createBodyMutations(path: string, { requestBody }: Operation) {
  if (!requestBody) {
    return fc.constant(undefined);
  }
  const validBody = VALID_BODY_BY_PATH[path];
  expect(validBody, `VALID_BODY_BY_PATH has no entry for ${path}`).toBeDefined();
  const mutations =
    typeof validBody === 'string'
      ? createXmlMutations(validBody)
      : createJsonMutations(validBody).map((body) => JSON.stringify(body) ?? '');
  // A new notice id each time, so that a valid mutation is stored instead of conflicting.
  const bodies = fc.tuple(mutations, fc.uuid()).map(([body, id]) => body.replace('notice-1', id));
  return fc.oneof({ weight: 15, arbitrary: bodies }, fc.uint8Array());
}

beforeAll(async () => {
  server.setNow(NOW);
  await storePack(server.context.config.dataDirectory);
  await storeJmaAreaCodes(server.context, ['2299900']);
  [validParameters.id] = (await storeFacilities(server.context, [{}])).ids;
});

describe('malformed input', () => {
  it.each(operations)(
    'to %s %s gets a documented status below 500',
    async (method, path, operation) => {
      const contentType = Object.keys(operation.requestBody?.content ?? {})[0] ?? '';
      // An empty path parameter matches no route.
      const expectedStatuses = [404, ...Object.keys(operation.responses).map(Number)].filter(
        (status) => status < 500,
      );
      const urls = createUrlMutations(path, operation);
      const bodies = createBodyMutations(path, operation);

      await fc.assert(
        fc.asyncProperty(urls, bodies, headersArbitrary, async (url, body, extraHeaders) => {
          const token = path.startsWith('/push/subscriptions')
            ? await requestPushToken(server)
            : TEST_PUBLISHER_TOKEN;
          const headers = {
            Authorization: `Bearer ${token}`,
            'Content-Type': contentType,
            ...extraHeaders,
          };

          const response = await server.request(url, { method, headers, body });
          const text = await response.text();

          expect(expectedStatuses).toContain(response.status);
          if (response.status >= 400) {
            expect(JSON.parse(text)).toEqual({
              error: { code: expect.any(String), message: expect.any(String) },
            });
          }
        }),
        { seed: SEED, numRuns: operation.requestBody ? 300 : 50 },
      );
    },
  );

  it('to the push stream closes the socket with a client error', async () => {
    const jsonMessages = createJsonMutations({ token: '' }).map(
      (message) => JSON.stringify(message) ?? '',
    );

    await fc.assert(
      fc.asyncProperty(fc.oneof(jsonMessages, fc.uint8Array()), async (message) => {
        const { socket, closeCode } = await openSocket(server);

        socket.send(message);

        expect([4400, 4401]).toContain(await closeCode);
      }),
      { seed: SEED, numRuns: 50 },
    );
  });
});
