import { computeDestination } from '@/domain/geo/geodesy';

import { DEMO_POINTS, LONGEST_SHELTER_NAME } from '../support/demoCity';
import { test } from '../support/fixtures';
import {
  captureSceneWithText,
  CONDITIONAL_SHELTER_NAME,
  openGuidanceScreen,
} from '../support/guidance';

test('compass guidance', async ({ app, t }) => {
  await app.launchApp({ device: { magneticHeadingDeg: 90 } });
  const shelter = await openGuidanceScreen(app, 'Compass');
  await captureSceneWithText(app, 'straight', t('guidance.compass.directions.aheadRight'));

  const corner = computeDestination(DEMO_POINTS.start, 80, 40);
  const routePath = [DEMO_POINTS.start, corner, computeDestination(corner, 170, 160), shelter];
  await app.openScreen('Compass', { facilityId: shelter.id, routePath });
  await captureSceneWithText(app, 'on-route', t('guidance.compass.directions.ahead'));

  await app.updateDevice({ position: computeDestination(DEMO_POINTS.start, 300, 80) });
  await captureSceneWithText(app, 'off-route', t('guidance.compass.offRoute.title'));

  const library = await openGuidanceScreen(app, 'Compass', CONDITIONAL_SHELTER_NAME);
  await app.updateDevice({ position: computeDestination(library, 260, 12) });
  await captureSceneWithText(app, 'arrived', t('guidance.arrived'));
});

test('compass warnings', async ({ app, t }) => {
  await app.launchApp({ device: { accuracyM: 80 } });
  await openGuidanceScreen(app, 'Compass');
  await captureSceneWithText(app, 'low-accuracy', t('guidance.warnings.lowAccuracy.title'));

  await app.updateDevice({ accuracyM: 8, fixAgeMs: 600_000, headingAccuracyGrade: 0 });
  await captureSceneWithText(
    app,
    'stale-uncalibrated',
    t('guidance.warnings.calibrateSensor.title'),
  );

  await app.updateDevice({ fixAgeMs: 0, hasMagnetometer: false });
  await openGuidanceScreen(app, 'Compass', LONGEST_SHELTER_NAME);
  await captureSceneWithText(app, 'no-sensor-long-name', t('guidance.warnings.noSensor.title'));

  await app.updateDevice({ permissions: { location: 'denied' } });
  await captureSceneWithText(app, 'location-denied', t('guidance.location.denied.title'));

  await app.updateDevice({ permissions: { location: 'granted' }, position: null });
  await captureSceneWithText(app, 'searching', t('guidance.location.searching.message'));

  await app.updateDevice({ isPositioningEnabled: false });
  await captureSceneWithText(app, 'location-off', t('guidance.location.unavailable.message'));
});
