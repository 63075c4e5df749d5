import { computeDestination } from '@/domain/geo/geodesy';

import { DEMO_POINTS, LONGEST_SHELTER_NAME } from '../support/demoCity';
import { test } from '../support/fixtures';
import { createScrollOptions } from '../support/scrolling';

/** The depth classes that no demo point has. */
const OTHER_DEPTH_CLASSES = [
  { value: '0-0.5', colour: '#F7F5A9' },
  { value: '3-5', colour: '#FFB7B7' },
  { value: '5+', colour: '#FF9191' },
  { value: '10-20', colour: '#F285C9' },
  { value: '20+', colour: '#DC7ADC' },
];

test('Hazard Check', async ({ app, page, t }) => {
  await app.launchApp();
  for (const [sceneName, params] of Object.entries({
    'check-no-data': { point: DEMO_POINTS.tokyoStation },
    'check-flood': { point: DEMO_POINTS.start },
    'check-deep-flood': { point: DEMO_POINTS.deepFlood, pointLabel: LONGEST_SHELTER_NAME },
    'check-sediment': { point: DEMO_POINTS.sedimentSpecial },
    'check-fault': { point: DEMO_POINTS.nearFault },
  })) {
    await app.openScreen('HazardCheck', params);
    await app.captureScene(sceneName);
  }

  const sourcesHeading = page.getByRole('heading', { name: t('hazards.check.sourcesTitle') });
  await app.captureScene('check-sources', createScrollOptions(sourcesHeading));
});

test('depth classes', async ({ app, page }) => {
  await app.launchApp();
  for (const [index, depthClass] of OTHER_DEPTH_CLASSES.entries()) {
    await page.evaluate(
      async ({ point, classes }) => {
        const { hazardReader } = window.shirubePreview.services.dataPack.getLoadedPack()!;
        const [inundation, ...otherResults] = await hazardReader.queryPoint(point);
        hazardReader.queryPoint = async () => [{ ...inundation!, classes }, ...otherResults];
      },
      { point: DEMO_POINTS.start, classes: [{ ...depthClass, label: '' }] },
    );
    // A different point makes the screen query again.
    await app.openScreen('HazardCheck', { point: { lat: index, lon: 0 } });
    await app.captureScene(`check-depth-${depthClass.value}`);
  }
});

test('unreadable tile', async ({ app, page }) => {
  await app.launchApp();
  await page.evaluate(() => void window.shirubePreview.fakes.files.failReads(/\.mvt$/));
  await app.updateDevice({ position: DEMO_POINTS.deepFlood });
  await app.captureScene('banner-error');
  await app.openScreen('HazardCheck', { point: DEMO_POINTS.deepFlood });
  await app.captureScene('check-error');
});

test('banner', async ({ app }) => {
  await app.launchApp({ device: { connectionType: 'none' } });
  for (const [sceneName, position] of Object.entries({
    'banner-warning': DEMO_POINTS.sedimentSpecial,
    'banner-plain': DEMO_POINTS.highGround,
    // No label here crosses the seam with the detailed tiles, which would cut it off.
    'coarse-tiles': computeDestination(DEMO_POINTS.neighbouringTown, 189, 935),
    'no-tiles': DEMO_POINTS.tokyoStation,
  })) {
    await app.updateDevice({ position });
    await app.captureScene(sceneName);
  }
});

test('Layer Picker', async ({ app, page, t }) => {
  const layersButton = page.getByRole('button', { name: t('map.controls.layers') });
  await app.launchApp();
  await layersButton.click();
  await app.captureScene('picker');

  await page.getByRole('button', { name: t('common.close'), exact: true }).click();
  await page.evaluate(() => {
    const pack = window.shirubePreview.services.dataPack.getLoadedPack()!;
    pack.hazardLayers = pack.hazardLayers.filter(({ id }) => id !== 'seismic_intensity');
  });
  await layersButton.click();
  const layerSwitch = page.getByRole('switch', { name: t('hazards.layers.sediment_warning') });
  await app.captureScene('picker-unpublished', createScrollOptions(layerSwitch));
});
