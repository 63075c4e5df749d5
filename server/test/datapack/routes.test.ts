import { createHash } from 'node:crypto';
import path from 'node:path';

import { unzipSync } from 'fflate';
import { beforeAll, describe, expect, it } from 'vitest';

import { buildDataPack } from '../../src/pack-builder/buildDataPack.js';
import { startDatabaseProxy } from '../support/databaseProxy.js';
import { setUpTestServer } from '../support/testServer.js';
import { createCityFiles } from './fixtureCity.js';
import { formatOsm, setUpFixtureFiles } from './gisFixtures.js';
import { locatePixel, openPack } from './openPack.js';

const server = setUpTestServer({ scope: 'file' });
const writeFiles = setUpFixtureFiles();

let pack;
let packPath: string;
let sha256: string;

beforeAll(async () => {
  server.setNow('2027-01-09T16:00:00Z');
  const streets = formatOsm([
    {
      tags: { highway: 'primary' },
      positions: [
        [138.31, 34.85],
        [138.375, 34.875],
      ],
    },
  ]);
  const cityConfigFile = await writeFiles(createCityFiles({}, { 'streets.osm': streets }));
  await buildDataPack(server.context, cityConfigFile, () => {});
  pack = await openPack(server.context.config.dataDirectory);
  packPath = `/datapack/${pack.manifest.version}`;
  sha256 = createHash('sha256').update(pack.archive).digest('hex');
});

async function readBytes(response: Response) {
  return Buffer.from(await response.arrayBuffer());
}

describe('GET /datapack/version', () => {
  it('describes the zip, with the date in Japan in the version', async () => {
    const response = await server.request('/datapack/version');

    expect(await response.json()).toEqual({
      version: expect.stringMatching(/^20270110-[0-9a-f]{8}$/),
      sizeBytes: pack.archive.length,
      date: '2027-01-09T16:00:00.000Z',
      sha256,
    });
  });

  it('answers 404 before the first build', async () => {
    const replica = await server.startReplica({
      environment: { DATA_DIRECTORY: path.join(pack.directory, 'empty') },
    });

    expect((await replica.request('/datapack/version')).status).toBe(404);
  });
});

describe('GET /datapack/{version}', () => {
  it('sends the zip', async () => {
    expect((await readBytes(await server.request(packPath))).equals(pack.archive)).toBe(true);
  });

  it('declares the zip immutable and resumable', async () => {
    const { headers } = await server.request(packPath, { method: 'HEAD' });

    expect(Object.fromEntries(headers)).toMatchObject({
      'accept-ranges': 'bytes',
      'cache-control': 'public, max-age=31536000, immutable',
      'content-length': String(pack.archive.length),
      'content-type': 'application/zip',
      etag: `"${sha256}"`,
    });
  });

  it('answers 304 to its own ETag', async () => {
    const response = await server.request(packPath, {
      headers: { 'If-None-Match': `"${sha256}"` },
    });

    expect(response.status).toBe(304);
  });

  it.each([
    ['bytes=10-19', 10, 20],
    ['bytes=100-', 100, undefined],
    ['bytes=-22', -22, undefined],
    ['bytes=100-999999999', 100, undefined],
  ])('sends the range %s', async (range, start, end) => {
    const response = await server.request(packPath, {
      headers: { Range: range, 'If-Range': `"${sha256}"` },
    });

    expect(response.status).toBe(206);
    expect((await readBytes(response)).equals(pack.archive.subarray(start, end))).toBe(true);
  });

  it.each([
    ['bytes=10-19', 206, 'bytes 10-19'],
    ['bytes=999999999-', 416, 'bytes *'],
  ])('answers %s with %i and a Content-Range', async (range, expectedStatus, expectedRange) => {
    const { status, headers } = await server.request(packPath, { headers: { Range: range } });

    expect([status, headers.get('Content-Range')]).toEqual([
      expectedStatus,
      `${expectedRange}/${pack.archive.length}`,
    ]);
  });

  it.each([
    ['an If-Range of another file', { Range: 'bytes=10-19', 'If-Range': '"other"' }],
    ['several ranges', { Range: 'bytes=0-9,20-29' }],
    ['an unknown range unit', { Range: 'items=0-9' }],
  ])('sends the whole zip for %s', async (_, headers) => {
    const response = await server.request(packPath, { headers });

    expect([response.status, (await readBytes(response)).length]).toEqual([
      200,
      pack.archive.length,
    ]);
  });

  it.each(['20200101-00000000', '..%2Fcurrent.json', '%00'])(
    'answers 404 for version %s',
    async (version) => {
      expect((await server.request(`/datapack/${version}`)).status).toBe(404);
    },
  );
});

describe('GET /datapack/{version}/tiles/{meshCode}', () => {
  // Mesh 52382238 spans longitude 138.35 to 138.3625 and latitude 34.8583 to 34.8667.
  it.each([
    { location: 'the mesh', lat: 34.862, lon: 138.356, isIncluded: true },
    { location: 'its north-east neighbour', lat: 34.8745, lon: 138.3745, isIncluded: true },
    { location: 'its south-west neighbour', lat: 34.8505, lon: 138.338, isIncluded: true },
    { location: 'the second mesh to the west', lat: 34.862, lon: 138.33, isIncluded: false },
  ])('includes zoom 16 of $location: $isIncluded', async ({ lat, lon, isIncluded }) => {
    const entries = unzipSync(await readBytes(await server.request(`${packPath}/tiles/52382238`)));

    const { x, y } = locatePixel({ lat, lon });
    expect(`tiles/base/16/${x}/${y}` in entries).toBe(isIncluded);
  });

  it.each([
    ['52382235', true],
    ['52382238', false],
  ])('is unnecessary for mesh %s according to the manifest: %s', (meshCode, isDetailed) => {
    expect(pack.manifest.baseMap.detailedMeshCodes.includes(meshCode)).toBe(isDetailed);
  });

  it.each([
    ['53394611', 404],
    ['5339', 400],
  ])('answers mesh code %s with %i', async (meshCode, expectedStatus) => {
    expect((await server.request(`${packPath}/tiles/${meshCode}`)).status).toBe(expectedStatus);
  });
});

it('serves every pack route during a database outage, with nothing cached', async () => {
  const proxy = await startDatabaseProxy(server.context.config.databaseUrl);
  const replica = await server.startReplica({ environment: { DATABASE_URL: proxy.databaseUrl } });
  proxy.refuseConnections();
  const paths = ['/health', '/datapack/version', packPath, `${packPath}/tiles/52382238`];

  const responses = await Promise.all(
    paths.map((requestPath) => replica.request(requestPath, { method: 'HEAD' })),
  );

  expect(responses.map(({ status }) => status)).toEqual([503, 200, 200, 200]);
});
