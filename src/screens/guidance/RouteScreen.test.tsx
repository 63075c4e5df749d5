import { act, screen, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import {
  createFacility,
  createManifestLayer,
  createPoint,
  createWalkingRoute,
  TEST_POSITION,
} from '../../../test/factories';
import { createPendingResponse } from '../../../test/backend/responses';
import { renderApp } from '../../../test/renderApp';
import { advanceTime } from '../../../test/support/advanceTime';
import { pressButton, pressControl } from '../../../test/support/controls';
import { renderGuidanceScreen, updateDeviceAndRefresh } from '../../../test/support/guidance';
import { getMapRegion, getPolylines } from '../../../test/support/nativeMap';

const OFFLINE = { device: { connectionType: 'none' } };
const ROUTE_SUMMARY = '7 min, 420 m on foot';
const MISSING_DATA_NOTE = 'Part of the way could not be checked for hazards.';
const FLOOD_DETOUR = createWalkingRoute({
  distanceM: 900,
  durationS: 900,
  path: [TEST_POSITION, createPoint(400, 270), createPoint(300)],
});
const EXPOSED_ROUTE = createWalkingRoute({
  hazardSegments: [{ layerId: 'inundation', startIndex: 1, endIndex: 2, distanceM: 212 }],
});
const ROUTE_OUT_OF_ZONE = createWalkingRoute({
  hazardSegments: [{ layerId: 'inundation', startIndex: 0, endIndex: 1, distanceM: 212 }],
});

const renderRoute = (options, params) => renderGuidanceScreen('Route', options, params);
const listQueries = (app) => app.backend.getRequests('GET /route').map(({ query }) => query);
const getPanel = () => within(screen.getByTestId('route-panel'));
const getSummary = () => screen.getByRole('summary');

describe('a loaded route', () => {
  it('shows its time and distance', async () => {
    await renderRoute();
    expect(getSummary()).toHaveAccessibleName(ROUTE_SUMMARY);
  });

  it("shows the target's romanised name in English", async () => {
    await renderRoute();
    expect(screen.getByText('Higashi Shogakko')).toBeOnTheScreen();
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
    expect(screen.getByText('210 m in a flood zone')).toBeOnTheScreen();
  });

  it('counts only the exposed length that lies ahead', async () => {
    const app = await renderRoute({ backend: { routes: { shortest: ROUTE_OUT_OF_ZONE } } });
    await updateDeviceAndRefresh(app, { position: createPoint(152, 45) });
    expect(screen.getByText('60 m in a flood zone')).toBeOnTheScreen();
  });

  it('stops naming a zone that the user has left behind', async () => {
    const app = await renderRoute({ backend: { routes: { shortest: ROUTE_OUT_OF_ZONE } } });
    await updateDeviceAndRefresh(app, { position: createPoint(260, 10) });
    expect(screen.queryByText(/flood zone$/)).toBeNull();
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
    await pressControl(app, 'radio', 'Avoid flood');
    expect(getSummary()).toHaveAccessibleName('15 min, 900 m on foot');
  });

  it('avoids the hazard of the Map’s chip', async () => {
    const app = await renderApp();
    await app.user.press(screen.getByRole('checkbox', { name: 'Landslide' }));
    await app.openScreen('Compass', { facilityId: 'shelter-1' });
    await pressButton(app, 'Route');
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
    [400, 65, 2],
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

  it('ends on the Map, even when it was opened from the Compass', async () => {
    const app = await renderGuidanceScreen('Compass', { device: { position: createPoint(290) } });
    await app.user.press(screen.getByRole('button', { name: 'Route' }));
    await advanceTime(1_000);
    await app.user.press(screen.getByRole('button', { name: 'End guidance' }));
    expect(app.getCurrentRoute().name).toBe('Map');
  });

  it('is not passed to the Compass while another kind is loading', async () => {
    const app = await renderRoute();
    app.backend.overrideRoute('GET /route', createPendingResponse);
    await app.user.press(screen.getByRole('radio', { name: 'Avoid flood' }));
    expect(screen.getByRole('button', { name: 'Guide by compass' })).toBeDisabled();
  });

  it('is passed to the Compass', async () => {
    const app = await renderRoute();
    await pressButton(app, 'Guide by compass');
    expect(screen.getByText(/^Along the route/)).toBeOnTheScreen();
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

describe('Route at 200% text', () => {
  const defaultWindow = Dimensions.get('window');
  beforeEach(() => Dimensions.set({ window: { ...defaultWindow, fontScale: 2 } }));
  afterEach(() => act(() => Dimensions.set({ window: defaultWindow })));

  it('puts the exposed length before the route options', async () => {
    await renderRoute({ backend: { routes: { shortest: EXPOSED_ROUTE } } });
    const texts = screen.getAllByText(/^Shortest|flood zone$/);
    expect(texts.map(({ props }) => props.children)).toEqual(['210 m in a flood zone', 'Shortest']);
  });

  it('keeps a name of 16 letters above the map', async () => {
    const name = '東'.repeat(16);
    await renderRoute({ pack: { facilities: [createFacility({ name })] } });
    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
    expect(getPanel().queryByRole('heading', { name })).toBeNull();
  });

  it('moves a name of 17 letters into the panel', async () => {
    const name = '東'.repeat(17);
    await renderRoute({ pack: { facilities: [createFacility({ name })] } });
    expect(getPanel().getByRole('heading', { name })).toBeOnTheScreen();
  });
});
