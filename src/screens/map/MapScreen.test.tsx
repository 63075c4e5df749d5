import { act, fireEvent, screen } from '@testing-library/react-native';
import MapView from 'react-native-maps';

import { convertToNativeRegion } from '@/adapters/map/nativeGeometry';
import { highlightArea } from '@/redux/slices/mapSlice';

import {
  createFacility,
  createPoint,
  createSquare,
  TEST_CITY_HALL,
  TEST_POSITION,
} from '../../../test/factories';
import { launchApp, renderApp } from '../../../test/renderApp';
import { createTestPhone } from '../../../test/support/createTestPhone';
import { listFacilityRowNames } from '../../../test/support/facilityRows';
import {
  getMapRegion,
  getMarkers,
  getPolygons,
  longPressMap,
  pressMarker,
} from '../../../test/support/nativeMap';

const LOCATION_DENIED = { device: { permissions: { location: 'denied' } } } as const;

function listMarkerLabels() {
  return getMarkers().map(({ accessibilityLabel }) => accessibilityLabel);
}

function panMap(center, zoom = 16) {
  fireEvent(
    screen.UNSAFE_getByType(MapView),
    'regionChangeComplete',
    convertToNativeRegion({ center, zoom }, 390),
  );
}

describe('the map camera', () => {
  it('follows the position', async () => {
    const app = await renderApp();

    await app.updateDevice({ position: { lat: 34.421, lon: 138.035 } });

    expect(getMapRegion().center.lon).toBeCloseTo(138.035, 6);
  });

  it('stops following after the user pans', async () => {
    const app = await renderApp();
    panMap(createPoint(2000, 270));
    const regionAfterPan = getMapRegion();

    await app.updateDevice({ position: createPoint(400, 90) });

    expect(getMapRegion()).toBe(regionAfterPan);
  });

  it('returns to the position on recentre', async () => {
    const app = await renderApp();
    panMap(createPoint(2000, 270));
    await app.updateDevice({ position: { lat: 34.421, lon: 138.035 } });

    await app.user.press(screen.getByRole('button', { name: 'Centre on my position' }));

    expect(getMapRegion().center.lon).toBeCloseTo(138.035, 6);
  });

  it('centres on city hall when location is denied', async () => {
    await renderApp(LOCATION_DENIED);

    expect(getMapRegion().center.lon).toBeCloseTo(TEST_CITY_HALL.lon, 6);
  });
});

describe('the position marker', () => {
  it('has a circle as wide as the accuracy', async () => {
    await renderApp({ device: { accuracyM: 80 } });

    expect(getPolygons()[0].coordinates[0].latitude).toBeCloseTo(createPoint(80).lat, 6);
  });

  it('is absent when location is denied', async () => {
    await renderApp({ ...LOCATION_DENIED, pack: { facilities: [] } });

    expect(listMarkerLabels()).toEqual([]);
  });

  it('becomes the last known position when the fix is stale', async () => {
    await renderApp({ device: { fixAgeMs: 600_000 } });

    expect(listMarkerLabels()).toContain('Your last known position');
  });
});

describe('pins', () => {
  it('follow the chips', async () => {
    const app = await renderApp();

    await app.user.press(screen.getByRole('checkbox', { name: 'Fire' }));

    expect(listMarkerLabels()).toEqual(['Your position', '中央公園, Emergency evacuation site']);
  });

  it('zoom in when a cluster is pressed', async () => {
    await renderApp();
    panMap(TEST_POSITION, 11);

    await pressMarker(/^3 facilities$/);

    expect(getMapRegion().zoom).toBeCloseTo(13);
  });

  it('list every facility at one spot when their shared pin is pressed', async () => {
    const facilities = [
      createFacility({ id: 'aed', type: 'aed', name: '東小学校 職員室' }),
      createFacility({ id: 'shelter', name: '東小学校 体育館' }),
      createFacility({ id: 'other', name: '西公民館', ...createPoint(100, 180) }),
    ];
    await renderApp({ pack: { facilities } });

    await pressMarker(/and 1 more$/);

    expect(listFacilityRowNames()).toEqual(['東小学校 体育館', '東小学校 職員室']);
  });
});

describe('a long press', () => {
  const point = createPoint(900, 180);

  async function renderWithMarkedPoint() {
    const app = await renderApp();
    await longPressMap(point);
    await app.user.press(screen.getByRole('button', { name: 'Back' }));
    return app;
  }

  it('opens Hazard Check for the point', async () => {
    const app = await renderApp();

    await longPressMap(point);

    expect(app.getCurrentRoute()).toMatchObject({ name: 'HazardCheck', params: { point } });
  });

  it('marks the point', async () => {
    await renderWithMarkedPoint();

    expect(listMarkerLabels()).toContain('Marked point');
  });

  it('makes the point the origin of Nearby', async () => {
    await renderWithMarkedPoint();

    expect(listFacilityRowNames()[0]).toBe('本町郵便局');
    expect(screen.getByText('Distances are from the marked point.')).toBeOnTheScreen();
  });

  it('is undone by clearing the point', async () => {
    const app = await renderWithMarkedPoint();

    await app.user.press(screen.getByRole('button', { name: 'Clear the marked point' }));

    expect(listFacilityRowNames()[0]).toBe('東小学校');
  });
});

describe('a highlighted notice area', () => {
  async function renderWithArea() {
    const app = await renderApp(LOCATION_DENIED);
    await act(async () =>
      app.store.dispatch(
        highlightArea({ name: '栄町', geometry: createSquare({ lat: 34.42, lon: 138.02 }) }),
      ),
    );
    return app;
  }

  it('is drawn in the centre of the map', async () => {
    await renderWithArea();

    expect(getPolygons()).toHaveLength(1);
    expect(getMapRegion().center.lon).toBeCloseTo(138.02, 6);
  });

  it('is fitted above the attribution', async () => {
    await renderWithArea();
    const latitudeWithoutCaptions = getMapRegion().center.lat;

    fireEvent(screen.getByText(/OpenStreetMap/), 'layout', {
      nativeEvent: { layout: { height: 80 } },
    });

    expect(getMapRegion().center.lat).toBeLessThan(latitudeWithoutCaptions);
  });

  it('can be hidden', async () => {
    const app = await renderWithArea();

    await app.user.press(screen.getByRole('button', { name: 'Hide the notice area' }));

    expect(getPolygons()).toHaveLength(0);
  });
});

describe('the Map with a screen reader', () => {
  const SCREEN_READER = { device: { isScreenReaderEnabled: true } };

  it('opens on the list, without a map view', async () => {
    await renderApp(SCREEN_READER);

    expect(listFacilityRowNames()).toEqual(['東小学校', '中央公園', '本町郵便局']);
    expect(screen.UNSAFE_queryByType(MapView)).toBeNull();
  });

  it('offers the hazard layers', async () => {
    const app = await renderApp(SCREEN_READER);

    await app.user.press(screen.getByRole('button', { name: 'Hazard layers' }));

    expect(screen.getByRole('switch', { name: /Inundation/ })).toBeOnTheScreen();
  });

  it.each([
    ['AR view', 'Ar'],
    ['Search facilities', 'FacilitySearch'],
    [/where you are/, 'HazardCheck'],
  ])('offers %s', async (name, expectedRouteName) => {
    const app = await renderApp(SCREEN_READER);

    await app.user.press(screen.getByRole('button', { name }));

    expect(app.getCurrentRoute()?.name).toBe(expectedRouteName);
  });
});

describe('the Map', () => {
  it('labels a pack of sample data', async () => {
    await renderApp({ pack: { manifest: { isSampleData: true } } });

    expect(screen.getByText(/^Sample data/)).toBeVisible();
  });

  it('credits the source of the base map', async () => {
    await renderApp();

    expect(screen.getByText('© OpenStreetMap contributors')).toBeVisible();
  });

  it('reports stored data that could not be read', async () => {
    const phone = await createTestPhone();
    phone.fakes.storage.failReads(/favourites/);

    await launchApp(phone);

    expect(screen.getByText('Cannot read some records')).toBeVisible();
  });
});
