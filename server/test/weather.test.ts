import { beforeEach, describe, expect, it } from 'vitest';

import { publisherTokensTable } from '../src/publisher-tokens/publisherTokens.table.js';
import { forecastsTable } from '../src/weather/weather.table.js';
import { writeInputFile } from './fixtures/writeInputFile.js';
import { startDatabaseProxy } from './support/databaseProxy.js';
import { setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();

const createHour = (fields = {}) => ({
  time: '2099-07-01T09:00:00+09:00',
  tempC: 24,
  precipMm: 12.5,
  windMs: 6,
  symbol: 'rain',
  ...fields,
});
const createPoint = (fields = {}) => ({
  lat: 34.42,
  lon: 138.03,
  hours: [createHour()],
  ...fields,
});
const createUpload = (fields = {}) => ({
  expires: '2099-07-01T12:00:00+09:00',
  points: [createPoint()],
  ...fields,
});

const putForecasts = (fields) =>
  server.requestAsPublisher('PUT', '/publisher/forecasts', createUpload(fields));
const getWeather = (query = 'lat=34.42&lon=138.03') => server.request(`/weather?${query}`);
const getHours = async () => (await (await getWeather()).json()).hours;

beforeEach(() => server.setNow('2099-07-01T09:30:00+09:00'));

describe('GET /weather', () => {
  it('returns the uploaded forecast in UTC', async () => {
    await putForecasts();
    expect(await (await getWeather()).json()).toEqual({
      expires: '2099-07-01T03:00:00.000Z',
      hours: [
        { time: '2099-07-01T00:00:00.000Z', tempC: 24, precipMm: 12.5, windMs: 6, symbol: 'rain' },
      ],
    });
  });

  it('chooses the nearest point in metres, not in degrees', async () => {
    await putForecasts({
      points: [
        createPoint({ lat: 34.52 }),
        createPoint({ lon: 138.14, hours: [createHour({ symbol: 'fog' })] }),
      ],
    });
    expect(await getHours()).toMatchObject([{ symbol: 'fog' }]);
  });

  it('lists the hours in order from the current one', async () => {
    const hours = ['10', '08', '09'].map((hour) =>
      createHour({ time: `2099-07-01T${hour}:00:00+09:00` }),
    );
    await putForecasts({ points: [createPoint({ hours })] });
    expect((await getHours()).map(({ time }) => time)).toEqual([
      '2099-07-01T00:00:00.000Z',
      '2099-07-01T01:00:00.000Z',
    ]);
  });

  it.each([
    ['lat=34.68&lon=138.03', 200],
    ['lat=34.7&lon=138.03', 404],
    ['lat=&lon=138.03', 400],
    ['lat=91&lon=138.03', 400],
  ])('answers %s with %i', async (query, expectedStatus) => {
    await putForecasts();
    expect((await getWeather(query)).status).toBe(expectedStatus);
  });

  it("shows another process's change at once", async () => {
    await putForecasts();
    await getHours();
    await server.context.database.delete(forecastsTable);
    expect((await getWeather()).status).toBe(404);
  });

  it('answers 503 in a database outage although the forecast is cached', async () => {
    await putForecasts();
    const proxy = await startDatabaseProxy(server.context.config.databaseUrl);
    const replica = await server.startReplica({ environment: { DATABASE_URL: proxy.databaseUrl } });
    const getStatus = async () => (await replica.request('/weather?lat=34.42&lon=138.03')).status;
    expect(await getStatus()).toBe(200);
    proxy.refuseConnections();
    expect(await getStatus()).toBe(503);
  });

  it('answers 404 once a cached forecast has expired', async () => {
    await putForecasts({ expires: '2099-07-01T09:30:01+09:00' });
    await getHours();
    server.setNow('2099-07-01T09:30:01+09:00');
    expect((await getWeather()).status).toBe(404);
  });

  it('answers 404 once the forecast has expired', async () => {
    await putForecasts({ expires: '2099-07-01T09:40:00+09:00' });
    server.setNow('2099-07-01T09:40:00+09:00');
    expect((await getWeather()).status).toBe(404);
  });
});

describe('PUT /publisher/forecasts', () => {
  it('replaces the points of the previous upload', async () => {
    await putForecasts();
    await putForecasts({ points: [createPoint({ lat: 36 })] });
    expect((await getWeather()).status).toBe(404);
  });

  it('replaces a forecast that has been served', async () => {
    await putForecasts();
    await getHours();
    await putForecasts({ points: [createPoint({ hours: [createHour({ symbol: 'fog' })] })] });
    expect(await getHours()).toMatchObject([{ symbol: 'fog' }]);
  });

  it('records the publisher token', async () => {
    const { database } = server.context;
    const [token] = await database.select().from(publisherTokensTable);
    await putForecasts();
    expect(await database.select().from(forecastsTable)).toMatchObject([
      { publisherTokenId: token.id },
    ]);
  });

  it.each([
    ['an expired upload', { expires: '2099-07-01T09:00:00+09:00' }],
    ['no points', { points: [] }],
    ['a repeated hour', { points: [createPoint({ hours: [createHour(), createHour()] })] }],
  ])('refuses %s and keeps the previous forecast', async (_, fields) => {
    await putForecasts();
    expect((await putForecasts(fields)).status).toBe(422);
    expect(await getHours()).toHaveLength(1);
  });
});

describe('publish forecast', () => {
  it.each([
    [[], 200],
    [['--dry-run'], 404],
  ])('with options %j makes GET /weather answer %i', async (options, expectedStatus) => {
    const filePath = await writeInputFile('forecast.json', JSON.stringify(createUpload()));
    const { stdout } = await server.runCli(['publish', 'forecast', filePath, ...options]);
    expect(stdout).toContain('Points:  1');
    expect((await getWeather()).status).toBe(expectedStatus);
  });
});
