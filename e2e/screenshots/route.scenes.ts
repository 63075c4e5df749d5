import { computeDestination } from '@/domain/geo/geodesy';

import { DEMO_POINTS, LONGEST_SHELTER_NAME, NEAREST_SHELTER_NAME } from '../support/demoCity';
import { test } from '../support/fixtures';
import {
  captureSceneWithText,
  CONDITIONAL_SHELTER_NAME,
  openGuidanceScreen,
} from '../support/guidance';

test('loaded routes', async ({ app, page, t }) => {
  await app.launchApp();
  await openGuidanceScreen(app, 'Route');
  await captureSceneWithText(
    app,
    'shortest',
    t('guidance.route.walkingDistance', { distance: '550 m' }),
  );

  await page.getByRole('radio', { name: t('guidance.route.options.flood') }).click();
  await captureSceneWithText(
    app,
    'avoid-flood',
    t('guidance.route.exposure.inundation', { distance: '210 m' }),
  );

  await app.updateDevice({
    connectionType: 'none',
    position: computeDestination(DEMO_POINTS.start, 270, 70),
  });
  await captureSceneWithText(app, 'off-route-offline', t('guidance.route.offRoute'));

  await app.updateDevice({ connectionType: 'wifi', position: DEMO_POINTS.sedimentSpecial });
  await openGuidanceScreen(app, 'Route', LONGEST_SHELTER_NAME);
  await captureSceneWithText(
    app,
    'sediment-long-name',
    t('guidance.route.walkingDistance', { distance: '' }),
  );

  await app.updateDevice({ position: DEMO_POINTS.start });
  const library = await openGuidanceScreen(app, 'Route', CONDITIONAL_SHELTER_NAME);
  await app.updateDevice({ position: library });
  await captureSceneWithText(app, 'arrived', t('guidance.arrived'));
});

test('route outside the hazard zones', async ({ app, t }) => {
  await app.launchApp();
  const shelter = await app.findFacility(NEAREST_SHELTER_NAME);
  await app.updateDevice({ position: computeDestination(shelter, 60, 250) });
  await app.openScreen('Route', { facilityId: shelter.id, avoidHazardType: 'sediment' });
  await captureSceneWithText(app, 'no-exposure', t('guidance.route.actualConditions'));

  await app.updateDevice({ accuracyM: 80 });
  await captureSceneWithText(app, 'low-accuracy', t('guidance.warnings.lowAccuracy.title'));
});

test('route fallbacks', async ({ app, t }) => {
  await app.launchApp({ device: { connectionType: 'none' }, responses: { '/route': 503 } });
  await openGuidanceScreen(app, 'Route');
  await captureSceneWithText(app, 'offline', app.language === 'ja' ? '通ります' : 'flood zone');

  await app.updateDevice({ connectionType: 'wifi' });
  await captureSceneWithText(app, 'failed', t('guidance.route.failures.requestFailed'));

  await app.mockResponse('/route', 404);
  // Outside the city, and far enough inside the OSM extract for its tiles to fill every variant.
  await app.updateDevice({ position: computeDestination(DEMO_POINTS.neighbouringTown, 90, 1_400) });
  await captureSceneWithText(app, 'no-route', t('guidance.route.uncheckedPart'));

  await app.updateDevice({ permissions: { location: 'denied' } });
  await captureSceneWithText(app, 'location-denied', t('guidance.location.denied.title'));
});

test('route loading', async ({ app, page, t }) => {
  await app.launchApp();
  // An unanswered request would time out before every variant has been captured.
  await page.evaluate(() => {
    window.shirubePreview.services.content.fetchRoute = () => new Promise(() => undefined);
  });
  await openGuidanceScreen(app, 'Route');
  await captureSceneWithText(app, 'loading', t('guidance.route.loading'));
});
