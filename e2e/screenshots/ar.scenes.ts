import { computeDestination } from '@/domain/geo/geodesy';

import { DEMO_POINTS, LONGEST_SHELTER_NAME } from '../support/demoCity';
import { test } from '../support/fixtures';
import { captureSceneWithText, openGuidanceScreen } from '../support/guidance';

test('AR with the camera', async ({ app, page, t }) => {
  await app.launchApp({ device: { magneticHeadingDeg: 115 } });
  await openGuidanceScreen(app, 'Ar');
  await captureSceneWithText(app, 'labels', t('guidance.ar.hints.standStill'));

  await app.updateDevice({ magneticHeadingDeg: 8 });
  await captureSceneWithText(app, 'edge-arrow', t('guidance.ar.targetSides.right'));

  await app.updateDevice({
    position: DEMO_POINTS.nearFault,
    accuracyM: 80,
    magneticHeadingDeg: 25,
  });
  await captureSceneWithText(app, 'empty-direction', t('guidance.ar.hints.emptyDirection'));

  await app.updateDevice({
    position: DEMO_POINTS.tokyoStation,
    accuracyM: 8,
    magneticHeadingDeg: 235,
  });
  await captureSceneWithText(app, 'empty-range', t('guidance.ar.hints.emptyRange'));

  await page.getByRole('button', { name: t('common.back') }).click();
  // The preview's phone is always upright, so this sensor reports one that lies flat.
  await page.evaluate(() => {
    window.shirubePreview.fakes.sensors.watchMotion = (onSample) => {
      onSample({ gravity: { x: 0, y: 0, z: -9.8 }, magneticField: { x: 0, y: 30, z: -35 } });
      return () => undefined;
    };
  });
  await app.openScreen('Ar', {});
  await captureSceneWithText(app, 'hold-upright', t('guidance.ar.hints.holdUpright'));
});

test('AR with a long name', async ({ app, t }) => {
  await app.launchApp({ device: { magneticHeadingDeg: 0 } });
  const shelter = await app.findFacility(LONGEST_SHELTER_NAME);
  await app.updateDevice({ position: computeDestination(shelter, 180, 150) });
  await openGuidanceScreen(app, 'Ar', LONGEST_SHELTER_NAME);
  await captureSceneWithText(app, 'long-name', t('guidance.ar.hints.standStill'));
});

test('AR unavailable', async ({ app, page, t }) => {
  await app.launchApp({ device: { permissions: { camera: 'denied' } } });
  await openGuidanceScreen(app, 'Ar');
  await captureSceneWithText(app, 'camera-denied', t('guidance.ar.cameraDenied.title'));

  await app.updateDevice({ permissions: { camera: 'granted', location: 'undetermined' } });
  await captureSceneWithText(app, 'no-location', t('guidance.location.denied.title'));

  await app.updateDevice({ permissions: { location: 'granted' }, hasCamera: false });
  await captureSceneWithText(app, 'camera-failed', t('guidance.ar.cameraFailed.title'));

  await page.getByRole('button', { name: t('common.back') }).click();
  await app.updateDevice({ hasCamera: true, hasMagnetometer: false });
  await app.openScreen('Ar', {});
  await captureSceneWithText(app, 'no-sensor', t('guidance.ar.noSensor.title'));
});
