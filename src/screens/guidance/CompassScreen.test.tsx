import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { CompassDial } from '@/components/compass/CompassDial';

import {
  createFacility,
  createFacilityStatus,
  createPoint,
  createWalkingRoute,
  TEST_POSITION,
} from '../../../test/factories';
import { advanceTime } from '../../../test/support/advanceTime';
import {
  getArrowRotationDeg,
  renderGuidanceScreen,
  updateDeviceAndRefresh,
} from '../../../test/support/guidance';

const LONG_NAME = 'みなも市生涯学習・子育て支援複合センター「うみかぜプラザ」多目的ホール';
const ALONG_ROUTE = { routePath: createWalkingRoute().path };

const renderCompass = (options, params) => renderGuidanceScreen('Compass', options, params);
const getDialHeadingDeg = () => screen.UNSAFE_getByType(CompassDial).props.headingDeg.get();

describe('the Compass arrow', () => {
  it('subtracts the magnetic heading and the declination from the bearing', async () => {
    await renderCompass({
      device: { magneticHeadingDeg: 50 },
      pack: { manifest: { magneticDeclinationDeg: -8 } },
    });
    expect(getArrowRotationDeg()).toBeCloseTo(-42);
  });

  it('takes the short way across north', async () => {
    const app = await renderCompass({ device: { magneticHeadingDeg: 350 } });
    await app.updateDevice({ magneticHeadingDeg: 10 });
    expect(getDialHeadingDeg()).toBe(370);
  });

  it('is corrected toward the GPS course while walking', async () => {
    const app = await renderCompass();
    await app.updateDevice({ courseDeg: 30, speedMps: 1.2 });
    expect(getDialHeadingDeg()).toBeCloseTo(6);
  });

  it('gives the direction in words', async () => {
    const app = await renderCompass();
    await updateDeviceAndRefresh(app, { magneticHeadingDeg: 90 });
    expect(screen.getByText('To your left')).toBeOnTheScreen();
  });

  it('says that it points in a straight line', async () => {
    await renderCompass();
    expect(screen.getByText('Straight line · Accuracy ±8 m')).toBeOnTheScreen();
  });
});

describe('the status pill of the target', () => {
  it('is shown for an open facility', async () => {
    const facilityStatuses = [createFacilityStatus({ openStatus: 'open' })];
    await renderCompass({ backend: { facilityStatuses } });
    expect(screen.getByText('Open')).toBeOnTheScreen();
  });

  it('is omitted when a warning says that the facility is full', async () => {
    const facilityStatuses = [createFacilityStatus({ openStatus: 'full' })];
    await renderCompass({ backend: { facilityStatuses } });
    expect(screen.getByRole('alert')).toHaveTextContent(/full/i);
    expect(screen.queryByText('Full')).toBeNull();
  });
});

describe('the Compass distance', () => {
  it.each([
    [1_999, '300 metres'],
    [2_000, '200 metres'],
  ])('%d ms after a refresh and a move of 100 m is %s', async (delayMs, expected) => {
    const app = await renderCompass();
    await app.updateDevice({ position: createPoint(100) });
    await advanceTime(delayMs);
    expect(screen.getByLabelText(expected)).toBeOnTheScreen();
  });

  it('shows the facility’s conditions on arrival', async () => {
    const app = await renderCompass({
      pack: { facilities: [createFacility({ conditions: '洪水：2階以上' })] },
    });
    await updateDeviceAndRefresh(app, { position: createPoint(290) });
    expect(screen.getByText('洪水：2階以上')).toBeOnTheScreen();
  });

  it('resumes guidance when the user walks away after arriving', async () => {
    const app = await renderCompass({ device: { position: createPoint(290) } });
    await updateDeviceAndRefresh(app, { position: createPoint(275) });
    expect(screen.getByLabelText('25 metres')).toBeOnTheScreen();
  });
});

describe('the Compass opened from a route', () => {
  it('points along the route and says so', async () => {
    await renderCompass({}, ALONG_ROUTE);
    expect(getArrowRotationDeg()).toBeCloseTo(45, 0);
    expect(screen.getByText(/^Along the route/)).toBeOnTheScreen();
  });

  it('shows the distance along the route', async () => {
    await renderCompass({}, ALONG_ROUTE);
    expect(screen.getByLabelText('420 metres')).toBeOnTheScreen();
  });

  it('gives notice of the next turn', async () => {
    await renderCompass({ device: { position: createPoint(172, 45) } }, ALONG_ROUTE);
    expect(screen.getByText('Turn left in 40 m')).toBeOnTheScreen();
  });

  it('says when the user has left the route', async () => {
    await renderCompass({ device: { position: createPoint(60, 225) } }, ALONG_ROUTE);
    expect(screen.getByText(/^You have left the route/)).toBeOnTheScreen();
  });

  it('does not take a position error for leaving the route', async () => {
    await renderCompass(
      { device: { position: createPoint(60, 225), accuracyM: 120 } },
      ALONG_ROUTE,
    );
    expect(screen.queryByText(/^You have left the route/)).toBeNull();
  });
});

describe('the Compass with a degraded position or sensor', () => {
  it('shows Low accuracy, and not Arrived, with an accuracy of 500 m', async () => {
    await renderCompass({ device: { accuracyM: 500 } });
    expect(screen.getByText('Low accuracy')).toBeOnTheScreen();
    expect(screen.queryByText('Arrived')).toBeNull();
  });

  it.each([
    [{ headingAccuracyGrade: 1 }, 'Calibrate sensor'],
    [{ hasMagnetometer: false }, 'No compass sensor'],
    [{ hasMagnetometer: false }, 'North of you'],
    [{ fixAgeMs: 600_000 }, 'Last updated at 14:10.'],
    [{ position: null }, 'Finding your position'],
    [{ isPositioningEnabled: false }, 'Location is unavailable'],
    [{ permissions: { location: 'denied' } }, 'Your location is needed'],
  ])('with %j shows "%s"', async (device, expected) => {
    await renderCompass({ device });
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('removes Calibrate sensor once the sensor is calibrated', async () => {
    const app = await renderCompass({ device: { headingAccuracyGrade: 0 } });
    await updateDeviceAndRefresh(app, { headingAccuracyGrade: 3 });
    expect(screen.queryByText('Calibrate sensor')).toBeNull();
  });

  it('uses the GPS course without a sensor', async () => {
    const app = await renderCompass({ device: { hasMagnetometer: false } });
    await updateDeviceAndRefresh(app, { courseDeg: 270, speedMps: 1.2 });
    expect(screen.getByText('To your right')).toBeOnTheScreen();
  });

  it('starts as soon as the first fix arrives', async () => {
    const app = await renderCompass({ device: { position: null } });
    await app.updateDevice({ position: TEST_POSITION });
    expect(screen.getByLabelText('300 metres')).toBeOnTheScreen();
  });

  it('starts after the user allows location', async () => {
    const app = await renderCompass({ device: { permissions: { location: 'undetermined' } } });
    await app.user.press(screen.getByRole('button', { name: 'Allow location' }));
    expect(await screen.findByLabelText('300 metres')).toBeOnTheScreen();
  });
});

describe('the Compass at 200% text', () => {
  const defaultWindow = Dimensions.get('window');
  beforeEach(() => Dimensions.set({ window: { ...defaultWindow, fontScale: 2 } }));
  afterEach(() => act(() => Dimensions.set({ window: defaultWindow })));

  it('shows the whole of a long name, on any number of lines', async () => {
    await renderCompass({ pack: { facilities: [createFacility({ name: LONG_NAME })] } });
    expect(screen.getByRole('heading', { name: LONG_NAME })).not.toHaveProp('numberOfLines');
  });

  it('romanises a short name', async () => {
    await renderCompass();
    expect(screen.getByText('Higashi Shogakko')).toBeOnTheScreen();
  });

  it('omits the romanisation of a long name', async () => {
    await renderCompass({ pack: { facilities: [createFacility({ name: LONG_NAME })] } });
    expect(screen.queryByText('Higashi Shogakko')).toBeNull();
  });

  it('puts a warning and its advice before the direction', async () => {
    await renderCompass({ device: { accuracyM: 80 } });
    const texts = screen.getAllByText(/^(Low accuracy|Straight ahead|Check the street)/);
    expect(texts.map(({ props }) => props.children)).toEqual([
      'Low accuracy',
      'Check the street signs too.',
      'Straight ahead',
    ]);
  });
});

describe('the Compass sensor and wake lock', () => {
  const getResourceUse = ({ fakes }) => ({
    watcherCount: fakes.sensors.getWatcherCount(),
    isAwake: fakes.system.isScreenKeptAwake(),
  });

  it('are held while the screen is open', async () => {
    expect(getResourceUse(await renderCompass())).toEqual({ watcherCount: 1, isAwake: true });
  });

  it.each([
    ['closes', (app) => app.user.press(screen.getByRole('button', { name: 'Back' }))],
    ['loses focus', (app) => app.openScreen('FacilitySearch')],
    ['is in the background', (app) => app.updateDevice({ isForeground: false })],
  ])('are released when the screen %s', async (_description, leaveScreen) => {
    const app = await renderCompass();
    await leaveScreen(app);
    expect(getResourceUse(app)).toEqual({ watcherCount: 0, isAwake: false });
  });

  it('are held again after a return to the foreground', async () => {
    const app = await renderCompass();
    await app.updateDevice({ isForeground: false });
    await app.updateDevice({ isForeground: true });
    expect(getResourceUse(app)).toEqual({ watcherCount: 1, isAwake: true });
  });
});
