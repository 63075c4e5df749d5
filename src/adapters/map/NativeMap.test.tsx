import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Platform } from 'react-native';
import MapView, { Polyline, UrlTile } from 'react-native-maps';

import { I18N_INSTANCES } from '@/i18n';
import type { MapTileLayer, MapViewProps } from '@/types/map';

import { getMarkers, getTileLayers } from '../../../test/support/nativeMap';
import { createMapView } from './createMapView';

const CENTER = { lat: 34.42, lon: 138.03 };
const NATIVE_CENTER = { latitude: 34.42, longitude: 138.03 };
const BASE_LAYER: MapTileLayer = { id: 'base', kind: 'base', directoryPath: 'base', opacity: 1 };
const FLOOD_LAYER: MapTileLayer = {
  id: 'flood',
  kind: 'overlay',
  directoryPath: 'flood',
  opacity: 0.6,
};
const FAULT_LAYER: MapTileLayer = { ...FLOOD_LAYER, id: 'fault', directoryPath: 'fault' };
const MARKER = {
  id: 'shelter-1',
  coordinate: CENTER,
  image: 1,
  size: 48,
  zIndex: 1,
  accessibilityLabel: '東小学校',
};
const DEFAULT_PROPS: MapViewProps = {
  region: { center: CENTER, zoom: 16 },
  tileLayers: [BASE_LAYER, FAULT_LAYER],
  markers: [MARKER],
  polylines: [{ id: 'route', path: [CENTER, CENTER], color: '#0000FF', width: 6 }],
  polygons: [],
  isInteractive: true,
};

const getFileUri = (path: string) => `file:///${path}`;
const ConfiguredMap = createMapView({ hasGoogleMapsKey: true, getFileUri });
const animateToRegion = jest.spyOn(MapView.prototype, 'animateToRegion').mockImplementation();

function fireNativeEvent(eventName: string, nativeEvent: object = {}) {
  fireEvent(screen.root, eventName, { nativeEvent });
}

/** Returns a function that renders the map again with other props. */
function renderMap(props: Partial<MapViewProps> = {}) {
  render(<ConfiguredMap {...DEFAULT_PROPS} {...props} />);
  fireNativeEvent('layout', { layout: { width: 256 } });
  fireNativeEvent('mapReady');
  animateToRegion.mockClear();
  return (newProps: Partial<MapViewProps>) =>
    screen.rerender(<ConfiguredMap {...DEFAULT_PROPS} {...newProps} />);
}

describe('tile layers', () => {
  it('reads the base map from the offline cache', () => {
    renderMap();

    expect(getTileLayers()[0]).toMatchObject({
      tileCachePath: 'file:///base',
      offlineMode: true,
      tileSize: 512,
      maximumNativeZ: 16,
    });
  });

  it('reads an overlay through a file URL template', () => {
    renderMap();

    expect(getTileLayers()[1]).toMatchObject({
      urlTemplate: 'file:///fault/{z}/{x}/{y}.png',
      opacity: 0.6,
    });
  });

  it("hides the vendor's map", () => {
    renderMap();

    expect(screen.root.props.mapType).toBe(Platform.select({ android: 'none', ios: 'standard' }));
    expect(getTileLayers()[0]?.shouldReplaceMapContent).toBe(true);
  });

  it('stacks tiles in order below every shape', () => {
    renderMap();

    expect(getTileLayers().map((layer) => layer.zIndex)).toEqual([-2, -1]);
  });

  it('remounts only what lies above an inserted layer', () => {
    const listOverlays = () =>
      [...screen.UNSAFE_getAllByType(UrlTile), screen.UNSAFE_getByType(Polyline)].map(
        ({ instance }) => instance,
      );
    const updateMap = renderMap();
    const previousOverlays = listOverlays();

    updateMap({ tileLayers: [BASE_LAYER, FLOOD_LAYER, FAULT_LAYER] });

    expect(previousOverlays.map((overlay) => listOverlays().includes(overlay))).toEqual([
      true,
      false,
      false,
    ]);
  });

  it('remounts a layer when tiles were added to it', () => {
    const updateMap = renderMap({ tileLayers: [BASE_LAYER] });
    const previousLayer = screen.UNSAFE_getByType(UrlTile).instance;

    updateMap({ tileLayers: [{ ...BASE_LAYER, revision: 1 }] });

    expect(screen.UNSAFE_getByType(UrlTile).instance === previousLayer).toBe(false);
  });
});

describe('region', () => {
  it("moves to the longitude span that the zoom gives the view's width", () => {
    const updateMap = renderMap();

    updateMap({ region: { center: CENTER, zoom: 10 } });

    expect(animateToRegion.mock.lastCall?.[0]).toMatchObject({
      ...NATIVE_CENTER,
      longitudeDelta: 0.3515625,
    });
  });

  it.each([
    ['an equal new object', { ...DEFAULT_PROPS.region }, 1],
    ['the same object', DEFAULT_PROPS.region, 0],
  ])('moves only for a new region object (%s)', (_description, region, expectedMoveCount) => {
    const updateMap = renderMap();

    updateMap({ region });

    expect(animateToRegion).toHaveBeenCalledTimes(expectedMoveCount);
  });

  it('reports a finished movement as a centre and a zoom', () => {
    const onRegionChange = jest.fn();
    renderMap({ onRegionChange });

    fireNativeEvent('regionChangeComplete', {
      region: { ...NATIVE_CENTER, longitudeDelta: 0.3515625 },
    });

    expect(onRegionChange).toHaveBeenCalledWith({ center: CENTER, zoom: 10 });
  });

  it("limits the zoom to 10 through 18, which are 9 through 17 on iOS's scale", () => {
    renderMap();

    expect(screen.root.props).toMatchObject(
      Platform.OS === 'ios' ? { minZoom: 9, maxZoom: 17 } : { minZoom: 10, maxZoom: 18 },
    );
  });
});

describe('a map that Android recreates after its screen was covered', () => {
  it('moves to the region that was requested meanwhile', () => {
    const updateMap = renderMap();
    updateMap({ region: { center: CENTER, zoom: 10 } });
    animateToRegion.mockClear();

    fireNativeEvent('mapReady');

    expect(animateToRegion.mock.lastCall?.[0]).toMatchObject({ longitudeDelta: 0.3515625 });
  });

  it('keeps the region that the user had panned to', () => {
    renderMap();
    fireNativeEvent('regionChangeComplete', {
      region: { latitude: 34.5, longitude: 138.1, longitudeDelta: 0.01 },
    });

    fireNativeEvent('mapReady');

    expect(animateToRegion.mock.lastCall?.[0]).toMatchObject({ latitude: 34.5, longitude: 138.1 });
  });
});

describe('markers and presses', () => {
  it('centres a marker and does not track its view', () => {
    renderMap();

    expect(getMarkers()).toMatchObject([
      { coordinate: NATIVE_CENTER, anchor: { x: 0.5, y: 0.5 }, tracksViewChanges: false },
    ]);
  });

  it.each([
    ['onPress', CENTER],
    ['onLongPress', CENTER],
    ['onMarkerPress', 'shelter-1'],
  ])('calls %s with %j', (handlerName, expectedArgument) => {
    const handler = jest.fn();
    renderMap({ [handlerName]: handler });

    fireNativeEvent(handlerName, { id: 'shelter-1', coordinate: NATIVE_CENTER });

    expect(handler).toHaveBeenCalledWith(expectedArgument);
  });

  it('does not report a marker press as a map press', () => {
    const onPress = jest.fn();
    renderMap({ onPress });

    fireNativeEvent('press', { action: 'marker-press', coordinate: NATIVE_CENTER });

    expect(onPress).not.toHaveBeenCalled();
  });
});

it('shows a message in place of the map without a Google key, on Android only', () => {
  const MapWithoutKey = createMapView({ hasGoogleMapsKey: false, getFileUri });

  render(
    <I18nextProvider i18n={I18N_INSTANCES.en}>
      <MapWithoutKey {...DEFAULT_PROPS} />
    </I18nextProvider>,
  );

  expect({
    mapCount: screen.UNSAFE_queryAllByType(MapView).length,
    messageCount: screen.queryAllByText(I18N_INSTANCES.en.t('map.unavailable')).length,
  }).toEqual(
    Platform.select({
      android: { mapCount: 0, messageCount: 1 },
      ios: { mapCount: 1, messageCount: 0 },
    }),
  );
});
