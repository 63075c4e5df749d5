import { screen } from '@testing-library/react-native';

import { getMeshCenter } from '@/domain/geo/mesh';

import { createErrorResponse, createJsonResponse } from '../../../test/backend/responses';
import {
  createForecast,
  createPoint,
  createTimestamp,
  TEST_MESH_CODE,
} from '../../../test/factories';
import { NORTH_MESH_CODE, NORTH_POSITION } from '../../../test/factories/watchArea';
import { renderApp } from '../../../test/renderApp';
import { advanceTime } from '../../../test/support/advanceTime';

const CITY_HALL_MESH_CODE = '51385013';

/** The forecast expires after two minutes. */
function renderWithForecast(device = {}) {
  return renderApp({
    device,
    backend: { forecast: createForecast({ expires: createTimestamp(2) }) },
  });
}

function getRequestedPoints({ backend }) {
  return backend
    .getRequests('GET /weather')
    .map(({ query }) => ({ lat: Number(query.lat), lon: Number(query.lon) }));
}

describe('requests', () => {
  it('sends the centre of the mesh, not the position', async () => {
    expect(getRequestedPoints(await renderWithForecast())).toEqual([getMeshCenter(TEST_MESH_CODE)]);
  });

  it('uses the mesh of the city hall without a position', async () => {
    const app = await renderWithForecast({ permissions: { location: 'denied' } });

    expect(getRequestedPoints(app)).toEqual([getMeshCenter(CITY_HALL_MESH_CODE)]);
  });

  it('uses the mesh of the city hall when no fix arrives', async () => {
    const app = await renderWithForecast({ position: null });

    await advanceTime(10_000);

    expect(getRequestedPoints(app)).toEqual([getMeshCenter(CITY_HALL_MESH_CODE)]);
  });

  it('uses the cache until it expires, across a restart', async () => {
    const app = await (await renderWithForecast()).relaunchApp();

    await advanceTime(60_000);

    expect(getRequestedPoints(app)).toHaveLength(1);
  });

  it('fetches again after the expiry', async () => {
    const app = await renderWithForecast();

    await advanceTime(120_000);

    expect(getRequestedPoints(app)).toHaveLength(2);
  });

  it('fetches again in another mesh', async () => {
    const app = await renderWithForecast();

    await app.updateDevice({ position: NORTH_POSITION });

    expect(getRequestedPoints(app)[1]).toEqual(getMeshCenter(NORTH_MESH_CODE));
  });
});

describe('display', () => {
  it('shows 12 hours', async () => {
    await renderWithForecast();

    expect(screen.getAllByText('24°')).toHaveLength(12);
  });

  it('summarises the current hour beside the title', async () => {
    await renderWithForecast();

    expect(screen.getByText('24° · 5 mm/h')).toBeOnTheScreen();
  });

  it('marks the forecast as stale, with its timestamp, offline', async () => {
    const app = await renderWithForecast();

    await app.updateDevice({ connectionType: 'none' });

    expect(screen.getByText('May be out of date')).toBeOnTheScreen();
    expect(screen.getByText('Near you · as of 14:20')).toBeOnTheScreen();
  });

  it('says when the cached forecast is for a place that the user has left', async () => {
    const app = await renderWithForecast();
    await app.updateDevice({ connectionType: 'none' });

    await app.updateDevice({ position: createPoint(5000) });

    expect(screen.getByText('For an earlier location · as of 14:20')).toBeOnTheScreen();
  });

  it.each([
    ['a server error', () => createErrorResponse(503)],
    ['a malformed response', () => createJsonResponse({ hours: 'none' })],
  ])('keeps the cache after %s', async (_name, handler) => {
    const app = await renderWithForecast();
    app.backend.overrideRoute('GET /weather', handler);

    await advanceTime(120_000);

    expect(screen.getByText('Near you · as of 14:20')).toBeOnTheScreen();
  });

  it('says when the city has no forecast', async () => {
    await renderApp();

    expect(screen.getByText('The city has no forecast for this area.')).toBeOnTheScreen();
  });

  it('says why there is no forecast offline', async () => {
    await renderWithForecast({ connectionType: 'none' });

    expect(
      screen.getByText('You are offline. The forecast will appear when you reconnect.'),
    ).toBeOnTheScreen();
  });
});
