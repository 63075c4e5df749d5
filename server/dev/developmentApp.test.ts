import { describe, expect, it } from 'vitest';

import { listNotices } from '../src/notices/notices.repository.js';
import { setUpTestServer } from '../test/support/testServer.js';
import { createDevelopmentApp } from './developmentApp.js';
import { SCENARIO_STEPS } from './scenario.js';
import { seedDemoCity } from './seedDemoCity.js';

const CITY_HALL = { lat: 34.42, lon: 138.03 };
const server = setUpTestServer();

async function postStep(step: string, center?: object) {
  const jsonBody = center && {
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(center),
  };
  return createDevelopmentApp(server.context, CITY_HALL).request(`/dev/scenario/${step}`, {
    method: 'POST',
    ...jsonBody,
  });
}

async function listActiveCategories() {
  const listed = await listNotices(server.context.database, {
    now: new Date(),
    isActiveOnly: true,
  });
  return listed.map(({ notice }) => notice.category);
}

describe('POST /dev/scenario/{step}', () => {
  it.each([
    ['the city hall by default', undefined, '51385002'],
    ['the given point', { lat: 35.6586, lon: 139.7454 }, '53393599'],
  ])('centres the sediment alert on %s', async (_, center, expectedMeshCode) => {
    const { notices } = await (await postStep('sediment-alert', center)).json();

    expect(notices).toMatchObject([{ category: 'sediment_alert', meshCodes: [expectedMeshCode] }]);
  });

  it('keeps one active order when the step is replayed elsewhere', async () => {
    await postStep('evacuation-instruction');

    const response = await postStep('evacuation-instruction', { lat: 34.45, lon: 138.06 });

    expect(response.status).toBe(200);
    expect(await listActiveCategories()).toEqual(['evacuation']);
  });

  it('ends with every alert lifted, also when played twice', async () => {
    for (const step of [...SCENARIO_STEPS, ...SCENARIO_STEPS]) {
      expect((await postStep(step)).status).toBe(200);
    }

    expect(await listActiveCategories()).toEqual(['general']);
  });

  it('rejects a point outside Japan', async () => {
    expect((await postStep('advisory', { lat: 48.85, lon: 2.35 })).status).toBe(422);
  });

  it('allows cross-origin requests, also on errors', async () => {
    expect((await postStep('unknown')).headers.get('Access-Control-Allow-Origin')).toBe('*');
  });
});

describe('seedDemoCity', () => {
  it('adds no notices at a later start', async () => {
    server.setNow('2027-07-01T00:00:00Z');
    await seedDemoCity(server.context, CITY_HALL);
    server.setNow('2027-07-08T00:00:00Z');

    await seedDemoCity(server.context, CITY_HALL);

    expect(await server.listNotices()).toHaveLength(4);
  });

  it('publishes a forecast from the current hour', async () => {
    server.setNow('2027-07-01T09:30:00Z');

    await seedDemoCity(server.context, CITY_HALL);

    const { hours } = await (await server.request('/weather?lat=34.42&lon=138.03')).json();
    expect(hours[0].time).toBe('2027-07-01T09:00:00.000Z');
  });
});
