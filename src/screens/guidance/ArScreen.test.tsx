import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';

import { ArLabel } from '@/components/ar/ArLabel';

import { createFacility, createPoint, createWalkingRoute } from '../../../test/factories';
import { renderApp } from '../../../test/renderApp';
import { advanceTime } from '../../../test/support/advanceTime';
import { renderGuidanceScreen, updateDeviceAndRefresh } from '../../../test/support/guidance';
import { queryCamera } from '../../../test/support/TestCameraView';

const SHELTER_LABEL = '東小学校, Evacuation shelter, 300 m';
const NO_TARGET = { facilityId: undefined };

const renderAr = (options, params) => renderGuidanceScreen('Ar', options, params);
const queryLabels = () => screen.queryAllByRole('button', { name: /, [\d.]+ k?m$/ });

describe('AR labels', () => {
  it('give the name, type and distance of a facility in view', async () => {
    await renderAr({}, NO_TARGET);
    expect(screen.getByRole('button', { name: SHELTER_LABEL })).toHaveTextContent(
      /東小学校Shelter300 m/,
    );
  });

  it.each([
    [990, 0, 1],
    [1_010, 0, 0],
    [300, 29, 1],
    [300, 31, 0],
    [300, 331, 1],
    [300, 329, 0],
  ])('for a facility %d m away at %d° number %d', async (distanceM, bearingDeg, expectedCount) => {
    await renderAr({ pack: { facilities: [createFacility(createPoint(distanceM, bearingDeg))] } });
    expect(queryLabels()).toHaveLength(expectedCount);
  });

  it('name every type of a school in one label', async () => {
    const facilities = ['aed', 'emergency_shelter', 'shelter'].map((type) =>
      createFacility({ id: type, type }),
    );
    await renderAr({ pack: { facilities } }, NO_TARGET);
    expect(screen.getByRole('button', { name: /^東小学校/ })).toHaveAccessibleName(
      '東小学校, Evacuation shelter, Emergency evacuation site, AED, 300 m',
    );
  });

  it('use the true heading', async () => {
    await renderAr({
      device: { magneticHeadingDeg: 35 },
      pack: { manifest: { magneticDeclinationDeg: -8 } },
    });
    expect(screen.getByRole('button', { name: SHELTER_LABEL })).toBeOnTheScreen();
  });

  it.each([
    [345, 1],
    [15, -1],
  ])(
    'at a heading of %d° have a horizontal offset of sign %d',
    async (magneticHeadingDeg, expected) => {
      await renderAr({ device: { magneticHeadingDeg } });
      const { transform } = StyleSheet.flatten(screen.UNSAFE_getByType(ArLabel).parent.props.style);
      expect(Math.sign(transform[0].translateX)).toBe(expected);
    },
  );

  it('change as the camera turns', async () => {
    const app = await renderAr();
    await updateDeviceAndRefresh(app, { magneticHeadingDeg: 90 });
    expect(queryLabels()).toEqual([screen.getByRole('button', { name: /^中央公園/ })]);
  });

  it('start with the nearest, and count those that do not fit', async () => {
    const facilities = Array.from({ length: 20 }, (_, index) =>
      createFacility({ id: `shelter-${index}`, ...createPoint(900 - index * 40) }),
    );
    await renderAr({ pack: { facilities } }, NO_TARGET);
    expect(queryLabels()[0]).toHaveAccessibleName(/140 m$/);
    expect(screen.getByText('8 more further away')).toBeOnTheScreen();
  });

  it('open Facility Detail', async () => {
    const app = await renderAr({}, NO_TARGET);
    await app.user.press(screen.getByRole('button', { name: SHELTER_LABEL }));
    expect(await screen.findByText('栄町5-14-1')).toBeOnTheScreen();
  });
});

describe('the target’s AR label', () => {
  const facilities = [
    createFacility(),
    createFacility({ id: 'shelter-2', name: '西小学校', ...createPoint(310) }),
  ];

  function getRowOffset(name) {
    let row = screen.getByText(name);
    const getTranslateY = () => StyleSheet.flatten(row.props.style)?.transform?.[0].translateY;
    while (getTranslateY() === undefined) row = row.parent;
    return -getTranslateY();
  }

  it('is the only one whose name wraps', async () => {
    await renderAr({ pack: { facilities } });
    expect(screen.getByText('東小学校').props.numberOfLines).toBeGreaterThan(5);
    expect(screen.getByText('西小学校')).toHaveProp('numberOfLines', 1);
  });

  it('moves the next label above its wrapped name', async () => {
    await renderAr({ pack: { facilities } });
    fireEvent(screen.getByText('東小学校'), 'layout', {
      nativeEvent: { layout: { width: 360, height: 200 } },
    });
    await advanceTime(1_000);
    expect(getRowOffset('西小学校') - getRowOffset('東小学校')).toBeGreaterThan(200);
  });
});

describe('AR labels at 200% text', () => {
  const defaultWindow = Dimensions.get('window');
  beforeEach(() => Dimensions.set({ window: { ...defaultWindow, fontScale: 2 } }));
  afterEach(() => act(() => Dimensions.set({ window: defaultWindow })));

  it('number 4 in a field that is high enough for 7', async () => {
    const facilities = Array.from({ length: 7 }, (_, index) =>
      createFacility({ id: `shelter-${index}`, ...createPoint(100 + index * 100) }),
    );
    await renderAr({ pack: { facilities } }, NO_TARGET);
    expect(queryLabels()).toHaveLength(4);
  });
});

describe('the AR edge arrow', () => {
  it.each([
    [90, '東小学校, To your left, 300 m'],
    [270, '東小学校, To your right, 300 m'],
  ])('at a heading of %d° says "%s"', async (magneticHeadingDeg, name) => {
    await renderAr({ device: { magneticHeadingDeg } });
    expect(screen.getByRole('img', { name })).toBeOnTheScreen();
  });

  it('is hidden while the target has a label', async () => {
    await renderAr();
    expect(screen.queryByRole('img', { name: /東小学校/ })).toBeNull();
  });

  it('points ahead at a target beyond 1 km', async () => {
    await renderAr({ device: { position: createPoint(1_200, 180) } });
    expect(screen.getByRole('img', { name: '東小学校, This way, 1.5 km' })).toBeOnTheScreen();
  });
});

describe('AR states', () => {
  it.each([
    ['Hold the phone upright', { x: 0, y: 0, z: -9.8 }, { x: 0, y: 30, z: -35 }],
    ['Calibrate sensor', { x: 0, y: -9.8, z: 0 }, { x: 200, y: -35, z: -30 }],
  ])('show "%s" for gravity %j and field %j', async (expected, gravity, magneticField) => {
    const app = await renderApp();
    jest.spyOn(app.fakes.sensors, 'watchMotion').mockImplementation((onSample) => {
      onSample({ gravity, magneticField });
      return () => undefined;
    });
    await app.openScreen('Ar', {});
    await advanceTime(1_000);
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it.each([
    [{ magneticHeadingDeg: 270 }, 'Nothing in this direction. Turn slowly.'],
    [{ position: createPoint(1_800) }, 'No facilities within 1 km'],
    [{ accuracyM: 80 }, 'Low accuracy'],
    [{ hasMagnetometer: false }, 'AR is not available on this phone'],
    [{ position: null }, 'Finding your position'],
    [{ permissions: { location: 'denied' } }, 'Your location is needed'],
  ])('with %j show "%s"', async (device, expected) => {
    await renderAr({ device });
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('without the camera lead back to a Compass that follows a route', async () => {
    const app = await renderGuidanceScreen(
      'Compass',
      { device: { permissions: { camera: 'denied' } } },
      { routePath: createWalkingRoute().path },
    );
    await app.user.press(screen.getByRole('button', { name: 'AR' }));
    await advanceTime(1_000);
    await app.user.press(screen.getByRole('button', { name: 'Guide by compass' }));
    await advanceTime(1_000);
    expect(screen.getByText(/^Along the route/)).toBeOnTheScreen();
  });
});

describe('the AR camera and sensors', () => {
  const getResourceUse = ({ fakes }) => ({
    watcherCount: fakes.sensors.getWatcherCount(),
    isCameraOn: queryCamera() !== null,
  });

  it('run while the screen is open', async () => {
    expect(getResourceUse(await renderAr())).toEqual({ watcherCount: 1, isCameraOn: true });
  });

  it.each([
    ['closes', (app) => app.user.press(screen.getByRole('button', { name: 'Back' }))],
    ['loses focus', (app) => app.openScreen('FacilitySearch')],
    ['is in the background', (app) => app.updateDevice({ isForeground: false })],
  ])('stop when the screen %s', async (_description, leaveScreen) => {
    const app = await renderAr();
    await leaveScreen(app);
    expect(getResourceUse(app)).toEqual({ watcherCount: 0, isCameraOn: false });
  });

  it('start after the user allows the camera', async () => {
    const app = await renderAr({ device: { permissions: { camera: 'undetermined' } } });
    await app.user.press(screen.getByRole('button', { name: 'Allow camera' }));
    expect(await screen.findByRole('button', { name: SHELTER_LABEL })).toBeOnTheScreen();
  });

  it('restart on Try again after a camera error', async () => {
    const app = await renderAr();
    fireEvent(queryCamera(), 'error');
    await app.user.press(screen.getByRole('button', { name: 'Try again' }));
    expect(getResourceUse(app)).toEqual({ watcherCount: 1, isCameraOn: true });
  });
});
