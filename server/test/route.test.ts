import { mkdir, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { describe, expect, it } from 'vitest';

import {
  createPackVersion,
  CURRENT_PACK_FILE_NAME,
  getPackDirectory,
} from '../src/datapack/packStore.js';
import { buildWalkingGraph } from '../src/routing/buildWalkingGraph.js';
import { createWay, createZoneLayer, getCoordinate } from './fixtures/walkingNetwork.js';
import { startDatabaseProxy } from './support/databaseProxy.js';
import { setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();

const STREET = createWay('0,0 400,0');
const DETOUR = createWay('0,0 0,100 400,100 400,0');

/** The two ends of `STREET`. */
const ROUTE_PATH = '/route?from=35,138&to=35,138.0043915';

async function publishGraph(ways = [STREET, DETOUR]) {
  const { dataDirectory } = server.context.config;
  const date = new Date();
  const version = createPackVersion(date);
  const outputDirectory = getPackDirectory(dataDirectory, version);
  const hazardLayers = [createZoneLayer('inundation', 1, [150, -10, 250, 10])];
  await mkdir(outputDirectory, { recursive: true });
  await buildWalkingGraph({ ways, hazardLayers, outputDirectory });
  await writeFile(
    path.join(dataDirectory, CURRENT_PACK_FILE_NAME),
    JSON.stringify({ version, date, sizeBytes: 0, sha256: '' }),
  );
  return outputDirectory;
}

async function getJson(requestPath: string) {
  return (await server.request(requestPath)).json();
}

describe('GET /route', () => {
  it('returns the shortest route with its exposure', async () => {
    await publishGraph();

    expect(await getJson(ROUTE_PATH)).toEqual({
      distanceM: 400,
      durationS: 400,
      path: [0, 150, 250, 400].map((x) => getCoordinate(x, 0)),
      hazardSegments: [{ layerId: 'inundation', startIndex: 1, endIndex: 2, distanceM: 100 }],
    });
  });

  it('goes around a flood zone with avoidHazardType=flood', async () => {
    await publishGraph();

    expect(await getJson(`${ROUTE_PATH}&avoidHazardType=flood`)).toMatchObject({
      distanceM: 600,
      hazardSegments: [],
    });
  });

  it.each(['35%2C138', '35.0,%20138.0', '35.00000000000001,138'])(
    'accepts from=%s',
    async (from) => {
      await publishGraph();

      expect(await getJson(`/route?from=${from}&to=35,138.0043915`)).toMatchObject({
        distanceM: 400,
      });
    },
  );

  it.each([
    ['to=35,138', 'from'],
    ['from=&to=35,138', 'from'],
    ['from=35,&to=35,138', 'from'],
    ['from=35,138,0&to=35,138', 'from'],
    ['from=35,138&to=NaN,138', 'to'],
    ['from=35,138&to=138,35', 'to.lat'],
    ['from=35,181&to=35,138', 'from.lon'],
    ['from=35,138&to=35,138&avoidHazardType=fire', 'avoidHazardType'],
  ])('answers %s with a 400 that names %s', async (query, parameterName) => {
    const response = await server.request(`/route?${query}`);

    expect(response.status).toBe(400);
    expect((await response.json()).error.message).toContain(`${parameterName}: `);
  });

  it.each(['35.006,138', '-90,-180'])('answers 404 for to=%s, far from any street', async (to) => {
    await publishGraph();

    const response = await server.request(`/route?from=35,138&to=${to}`);

    expect([response.status, (await response.json()).error.code]).toEqual([404, 'route_not_found']);
  });

  it('answers 404 before the first pack is built', async () => {
    expect((await server.request(ROUTE_PATH)).status).toBe(404);
  });

  it.each([ROUTE_PATH, '/route?from=35,138', '/route?from=35,138&to=0,0'])(
    'forbids caching the response to %s',
    async (requestPath) => {
      await publishGraph();

      expect((await server.request(requestPath)).headers.get('Cache-Control')).toBe('no-store');
    },
  );

  it('uses the graph of a new pack without a restart', async () => {
    await publishGraph();
    await getJson(ROUTE_PATH);

    await publishGraph([DETOUR]);

    await expect.poll(() => getJson(ROUTE_PATH)).toMatchObject({ distanceM: 600 });
  });

  it('reads the graph again after a failed read', async () => {
    const directory = await publishGraph();
    await rename(directory, `${directory}-moved`);
    const failedResponse = await server.request(ROUTE_PATH);
    await rename(`${directory}-moved`, directory);

    const response = await server.request(ROUTE_PATH);

    expect([failedResponse.status, response.status]).toEqual([500, 200]);
  });

  it('works while the database is down', async () => {
    await publishGraph();
    const proxy = await startDatabaseProxy(server.context.config.databaseUrl);
    const replica = await server.startReplica({ environment: { DATABASE_URL: proxy.databaseUrl } });
    proxy.refuseConnections();

    const responses = await Promise.all([replica.request('/health'), replica.request(ROUTE_PATH)]);

    expect(responses.map((response) => response.status)).toEqual([503, 200]);
  });

  it('logs no coordinate, even when the request fails', async () => {
    const directory = await publishGraph();
    await rename(directory, `${directory}-moved`);
    await getJson(ROUTE_PATH);
    await rename(`${directory}-moved`, directory);
    await getJson(ROUTE_PATH);
    await getJson(`${ROUTE_PATH}&avoidHazardType=fire`);

    expect(server.logLines.join()).toContain('Request failed');
    expect(server.logLines.join()).not.toContain('138.004');
  });
});
