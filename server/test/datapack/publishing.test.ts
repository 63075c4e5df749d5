import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { findPublishedCity } from '../../src/datapack/datapack.repository.js';
import { buildDataPack } from '../../src/pack-builder/buildDataPack.js';
import { startDatabaseProxy } from '../support/databaseProxy.js';
import { setUpTestServer } from '../support/testServer.js';
import { createCityFiles, formatShelterList } from './fixtureCity.js';
import { setUpFixtureFiles } from './gisFixtures.js';
import { openPack } from './openPack.js';

const server = setUpTestServer();
const writeFiles = setUpFixtureFiles();

async function buildCity(fileOverrides = {}, reportProgress = () => {}) {
  const cityConfigFile = await writeFiles(createCityFiles({}, fileOverrides));
  return buildDataPack(server.context, cityConfigFile, reportProgress);
}

async function getServedVersion() {
  return (await (await server.request('/datapack/version')).json()).version;
}

async function getPublishedState() {
  const { dataDirectory } = server.context.config;
  const { manifest, facilities } = await openPack(dataDirectory);
  const [storedFacilities] = await server.context.database.execute(sql`SELECT id FROM facilities`);
  return {
    version: manifest.version,
    packFacilityIds: facilities.map(({ id }) => id),
    storedFacilityIds: storedFacilities.map(({ id }) => id),
    packDirectories: await readdir(path.join(dataDirectory, 'packs')),
    stagingDirectories: await readdir(path.join(dataDirectory, 'staging')),
  };
}

describe('a successful build', () => {
  it('is served by a running server', async () => {
    await buildCity();
    await getServedVersion();

    const { version } = await buildCity();

    await expect.poll(getServedVersion).toBe(version);
  });

  it('gets another version than a build at the same time', async () => {
    server.setNow('2027-01-09T03:00:00Z');

    expect((await buildCity()).version).not.toBe((await buildCity()).version);
  });

  it("stores the city's name and JMA area codes", async () => {
    await buildCity();

    expect(await findPublishedCity(server.context.database)).toEqual({
      name: { ja: '試験市', en: 'Shiken' },
      jmaAreaCodes: ['0199900'],
    });
  });

  it('reports the facility changes since the last pack', async () => {
    await buildCity({ 'shelters.csv': formatShelterList('東小学校', '西小学校', '南小学校') });
    const lines = [];

    await buildCity(
      { 'shelters.csv': formatShelterList('東小学校', '南小学校', '北小学校') },
      (line) => lines.push(line),
    );

    expect(lines).toContain('Facilities: 1 added, 1 changed, 1 removed');
  });

  it('reports rejected rows', async () => {
    const lines = [];

    await buildCity(
      { 'shelters.csv': `${formatShelterList('東小学校')}\n西小学校,本町2,,` },
      (line) => lines.push(line),
    );

    expect(lines.join('\n')).toMatch(/shelters\.csv.*row 3/i);
  });
});

describe('a failed build', () => {
  it('changes nothing when an input file is invalid', async () => {
    await buildCity();
    const expectedState = await getPublishedState();

    const build = buildCity({
      'shelters.csv': formatShelterList('西小学校'),
      'streets.osm': 'text',
    });

    await expect(build).rejects.toThrow('streets.osm: cannot be read');
    expect(await getPublishedState()).toEqual(expectedState);
  });
});

describe('a database connection that is cut', () => {
  async function buildWithDisconnect(statementPattern: RegExp) {
    const proxy = await startDatabaseProxy(server.context.config.databaseUrl);
    const { context } = await server.startReplica({
      environment: { DATABASE_URL: proxy.databaseUrl },
    });
    const files = createCityFiles({}, { 'shelters.csv': formatShelterList('西小学校') });
    proxy.disconnectAfter(statementPattern);
    return buildDataPack(context, await writeFiles(files), () => {});
  }

  it('changes nothing before the commit', async () => {
    await buildCity();
    const expectedState = await getPublishedState();

    await expect(buildWithDisconnect(/insert into `facilities`/)).rejects.toThrow();

    expect(await getPublishedState()).toEqual(expectedState);
  });

  it('still publishes the pack when only the reply to the commit is lost', async () => {
    const { version } = await buildWithDisconnect(/commit$/);

    const state = await getPublishedState();
    expect(state).toMatchObject({ version, storedFacilityIds: state.packFacilityIds });
  });
});

describe('two concurrent builds', () => {
  it('publish one pack with its own facilities, and fail the other', async () => {
    const results = await Promise.allSettled(
      ['東小学校', '西小学校'].map((name) =>
        buildCity({ 'shelters.csv': formatShelterList(name) }),
      ),
    );

    const { version } = results.find(({ status }) => status === 'fulfilled').value;
    const state = await getPublishedState();
    expect(results.find(({ status }) => status === 'rejected').reason.message).toContain(
      'Another build published',
    );
    expect(state).toMatchObject({
      version,
      storedFacilityIds: state.packFacilityIds,
      packDirectories: [version],
      stagingDirectories: [],
    });
  });
});

describe('cli datapack build', () => {
  it('prints the published version', async () => {
    const result = await server.runCli(['datapack', 'build', await writeFiles(createCityFiles())]);

    expect(result).toEqual({
      exitCode: 0,
      stdout: expect.stringContaining(`Published data pack ${await getServedVersion()}`),
      stderr: '',
    });
  });

  it('exits with 1 and one line that names an unreadable file', async () => {
    const cityConfigFile = await writeFiles(
      createCityFiles({}, { 'boundary.geojson': '{"type": "FeatureCollection", "features": [' }),
    );

    expect(await server.runCli(['datapack', 'build', cityConfigFile])).toMatchObject({
      exitCode: 1,
      stderr: expect.stringMatching(/^.*boundary\.geojson: .*\n$/),
    });
  });
});
