import { screen } from '@testing-library/react-native';

import {
  createHazardZone,
  createFacility,
  createManifestLayer,
  createPoint,
  createSquare,
  createWalkingRoute,
  TEST_POSITION,
} from '../../../test/factories';
import { createErrorResponse, createPendingResponse } from '../../../test/backend/responses';
import { renderApp } from '../../../test/renderApp';
import { advanceTime } from '../../../test/support/advanceTime';
import { renderGuidanceScreen, updateDeviceAndRefresh } from '../../../test/support/guidance';
import { getMapRegion, getPolylines } from '../../../test/support/nativeMap';

const OFFLINE = { device: { connectionType: 'none' } };
const ROUTE_SUMMARY = '7 min, 420 m on foot';
const STRAIGHT_SUMMARY = '300 m, in a straight line';
const MISSING_DATA_NOTE = 'Some hazard data is missing along the way.';
const FLOOD_DETOUR = createWalkingRoute({
  distanceM: 900,
  durationS: 900,
  path: [TEST_POSITION, createPoint(400, 270), createPoint(300)],
});
const EXPOSED_ROUTE = createWalkingRoute({
  hazardSegments: [{ layerId: 'inundation', startIndex: 1, endIndex: 2, distanceM: 212 }],
});

const renderRoute = (options, params) => renderGuidanceScreen('Route', options, params);
const listQueries = (app) => app.backend.getRequests('GET /route').map(({ query }) => query);
const getSummary = () => screen.getByRole('summary');

async function renderRouteWithHandler(handleRequest) {
  const app = await renderApp();
  app.backend.overrideRoute('GET /route', handleRequest);
  await app.openScreen('Route', { facilityId: 'shelter-1' });
  return app;
}

describe('a loaded route', () => {
  it('shows its time and distance', async () => {
    await renderRoute();
    expect(getSummary()).toHaveAccessibleName(ROUTE_SUMMARY);
  });

  it('shows hours for a long walk', async () => {
    await renderRoute({
      backend: { routes: { shortest: createWalkingRoute({ durationS: 4_500 }) } },
    });
    expect(getSummary()).toHaveAccessibleName('1 h 15 min, 420 m on foot');
  });

  it('is fitted to the map', async () => {
    await renderRoute({ backend: { routes: { shortest: FLOOD_DETOUR } } });
    expect(getMapRegion().center.lon).toBeCloseTo(createPoint(200, 270).lon, 5);
  });

  it('draws an exposed segment in another colour', async () => {
    await renderRoute({ backend: { routes: { shortest: EXPOSED_ROUTE } } });
    expect(
      getPolylines().map(({ strokeColor, coordinates }) => [strokeColor, coordinates.length]),
    ).toEqual([
      ['#FFFFFF', 3],
      ['#1F6FEB', 3],
      ['#E8710A', 2],
    ]);
  });

  it('gives the exposed length in words', async () => {
    await renderRoute({ backend: { routes: { shortest: EXPOSED_ROUTE } } });
    expect(screen.getByText('Passes through 210 m of flood zone')).toBeOnTheScreen();
  });

  it('has no missing-data note inside the hazard coverage', async () => {
    await renderRoute();
    expect(screen.queryByText(MISSING_DATA_NOTE)).toBeNull();
  });

  it('says when it leaves the hazard coverage', async () => {
    const path = [TEST_POSITION, createPoint(2_300, 90), createPoint(300)];
    await renderRoute({ backend: { routes: { shortest: createWalkingRoute({ path }) } } });
    expect(screen.getByText(MISSING_DATA_NOTE)).toBeOnTheScreen();
  });

  it('says when the city publishes no sediment layer', async () => {
    await renderRoute({ pack: { manifest: { layers: [createManifestLayer('inundation')] } } });
    expect(screen.getByText(MISSING_DATA_NOTE)).toBeOnTheScreen();
  });

  it('is replaced when the user chooses to avoid floods', async () => {
    const app = await renderRoute({
      backend: { routes: { shortest: EXPOSED_ROUTE, flood: FLOOD_DETOUR } },
    });
    await app.user.press(screen.getByRole('radio', { name: 'Avoid flood' }));
    await advanceTime();
    expect(getSummary()).toHaveAccessibleName('15 min, 900 m on foot');
  });

  it('avoids the hazard of the Map’s chip', async () => {
    const app = await renderApp();
    await app.user.press(screen.getByRole('checkbox', { name: 'Landslide' }));
    await app.openScreen('Compass', { facilityId: 'shelter-1' });
    await app.user.press(screen.getByRole('button', { name: 'Route' }));
    await advanceTime();
    expect(listQueries(app)).toMatchObject([{ avoidHazardType: 'sediment' }]);
  });

  it('shows the remaining distance while walking', async () => {
    const app = await renderRoute();
    await updateDeviceAndRefresh(app, { position: createPoint(122, 45) });
    expect(getSummary()).toHaveAccessibleName('5 min, 300 m on foot');
  });

  it.each([
    [45, 8, 1],
    [55, 8, 2],
    [55, 120, 1],
  ])(
    'left by %d m at an accuracy of %d m has a request count of %d',
    async (distanceM, accuracyM, expectedCount) => {
      const app = await renderRoute();
      await app.updateDevice({ position: createPoint(distanceM, 225), accuracyM });
      await advanceTime(10_000);
      expect(listQueries(app)).toHaveLength(expectedCount);
    },
  );

  it('ends in Arrived, with the facility’s conditions', async () => {
    const app = await renderRoute({
      pack: { facilities: [createFacility({ conditions: '洪水：2階以上' })] },
    });
    await updateDeviceAndRefresh(app, { position: createPoint(290) });
    expect(screen.getByRole('heading', { name: 'Arrived' })).toBeOnTheScreen();
    expect(screen.getByText('洪水：2階以上')).toBeOnTheScreen();
  });

  it('is passed to the Compass', async () => {
    const app = await renderRoute();
    await app.user.press(screen.getByRole('button', { name: 'Guide by compass' }));
    await advanceTime();
    expect(screen.getByText(/^Along the route/)).toBeOnTheScreen();
  });
});

describe('a loaded route after the network drops', () => {
  async function renderDisconnectedRoute() {
    const app = await renderRoute();
    await app.updateDevice({ connectionType: 'none' });
    return app;
  }

  it('stays', async () => {
    await renderDisconnectedRoute();
    expect(getSummary()).toHaveAccessibleName(ROUTE_SUMMARY);
  });

  it('stays selected when another kind cannot be fetched', async () => {
    const app = await renderDisconnectedRoute();
    await app.user.press(screen.getByRole('radio', { name: 'Avoid flood' }));
    expect(screen.getByRole('radio', { name: 'Shortest' })).toBeChecked();
    expect(screen.getByText('Still showing the “Shortest” route.')).toBeOnTheScreen();
  });

  it('says when the user has left it', async () => {
    const app = await renderDisconnectedRoute();
    await updateDeviceAndRefresh(app, { position: createPoint(60, 225) });
    expect(screen.getByText(/^You have left the route/)).toBeOnTheScreen();
  });

  it('survives a visit to the Compass', async () => {
    const app = await renderDisconnectedRoute();
    await app.user.press(screen.getByRole('button', { name: 'Guide by compass' }));
    await advanceTime(1_000);
    await app.user.press(screen.getByRole('button', { name: 'Route' }));
    await advanceTime(1_000);
    expect(getSummary()).toHaveAccessibleName(ROUTE_SUMMARY);
  });
});

describe('the straight-line fallback', () => {
  it('is shown offline, with the warning about the compass and rivers', async () => {
    await renderRoute(OFFLINE);
    expect(getSummary()).toHaveAccessibleName(STRAIGHT_SUMMARY);
    expect(screen.getByText(/^Follow the compass\..+may cross rivers/)).toBeOnTheScreen();
  });

  it('is announced to a screen reader', async () => {
    const app = await renderRouteWithHandler(() => createErrorResponse(404));
    expect(app.fakes.feedback.announcements).toEqual(['No walking route found']);
  });

  it('is drawn dashed', async () => {
    await renderRoute(OFFLINE);
    expect(getPolylines().filter(({ lineDashPattern }) => lineDashPattern)).toHaveLength(1);
  });

  it('names the pack’s hazard zones that it crosses', async () => {
    const hazardZones = [createHazardZone({ geometry: createSquare(createPoint(150), 60) })];
    await renderRoute({ ...OFFLINE, pack: { hazardZones } });
    expect(screen.getByText('Passes through 120 m of flood zone')).toBeOnTheScreen();
  });

  it('says when part of it has no hazard data', async () => {
    await renderRoute({ device: { connectionType: 'none', position: createPoint(2_300) } });
    expect(screen.getByText(MISSING_DATA_NOTE)).toBeOnTheScreen();
  });

  it.each([
    [404, 'No walking route found'],
    [503, 'Could not get a route'],
  ])('is shown after status %d, under "%s"', async (status, expected) => {
    await renderRouteWithHandler(() => createErrorResponse(status));
    expect(getSummary()).toHaveAccessibleName(STRAIGHT_SUMMARY);
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it.each([
    [4_999, 'Finding a route…'],
    [5_000, 'Could not get a route'],
  ])('after %d ms without a response says "%s"', async (delayMs, expected) => {
    await renderRouteWithHandler(createPendingResponse);
    await advanceTime(delayMs);
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('repeats a failed request on Try again', async () => {
    const app = await renderRouteWithHandler(() => createErrorResponse(503));
    await app.user.press(screen.getByRole('button', { name: 'Try again' }));
    await advanceTime();
    expect(listQueries(app)).toHaveLength(2);
  });

  it('is replaced by a route when the network returns', async () => {
    const app = await renderRoute(OFFLINE);
    await app.updateDevice({ connectionType: 'cellular' });
    expect(getSummary()).toHaveAccessibleName(ROUTE_SUMMARY);
  });
});

describe('the coordinates that Route sends', () => {
  it('are the user’s and the facility’s', async () => {
    const app = await renderRoute();
    expect(listQueries(app)).toEqual([
      { from: '34.421000,138.031000', to: '34.423698,138.031000' },
    ]);
  });

  it.each([{ permissions: { location: 'denied' } }, { position: null }])(
    'are never the city hall’s, with %j',
    async (device) => {
      expect(listQueries(await renderRoute({ device }))).toEqual([]);
    },
  );

  it.each([
    ['covered by the Compass', (app) => app.openScreen('Compass', { facilityId: 'shelter-1' })],
    ['in the background', (app) => app.updateDevice({ isForeground: false })],
  ])('are not sent while Route is %s', async (_description, leaveScreen) => {
    const app = await renderRoute(OFFLINE);
    await leaveScreen(app);
    await updateDeviceAndRefresh(app, { connectionType: 'wifi', position: createPoint(200, 225) });
    expect(listQueries(app)).toEqual([]);
  });
});
