import { addHours } from 'date-fns/addHours';
import { startOfHour } from 'date-fns/startOfHour';

import type { WeatherSymbol } from '@/types/api';

import type { AppDriver } from '../support/appDriver';
import { test } from '../support/fixtures';
import { createNoticePage, getRelativeTimestamp } from '../support/sceneNotices';
import { createScrollOptions } from '../support/scrolling';

const PASSING_STORM: [WeatherSymbol, number][] = [
  ['heavy_rain', 32],
  ['thunder', 48],
  ['rain', 12],
  ['rain', 0.5],
  ['cloudy', 0],
  ['fog', 0],
  ['cloudy', 0],
  ['partly_cloudy', 0],
  ['partly_cloudy', 0],
  ['clear', 0],
  ['clear', 0],
  ['clear', 0],
];

async function launchWithWeather(app: AppDriver, response: object | number | 'pending') {
  await app.launchApp({ responses: { '/notices': createNoticePage([]), '/weather': response } });
  await app.page.getByRole('button', { name: app.t('map.sheet.expand') }).click();
}

function captureStrip(app: AppDriver, sceneName: string) {
  const heading = app.page.getByRole('heading', { name: app.t('weather.title') });
  const strip = heading.locator('../..');
  return app.captureScene(sceneName, createScrollOptions(strip));
}

test('forecast', async ({ app }) => {
  const hours = PASSING_STORM.map(([symbol, precipMm], index) => ({
    time: addHours(startOfHour(Date.now()), index).toISOString(),
    tempC: 24 + index / 3,
    windMs: 12 - index,
    precipMm,
    symbol,
  }));
  await launchWithWeather(app, { expires: getRelativeTimestamp(60), hours });
  await captureStrip(app, 'strip');

  await app.updateDevice({ connectionType: 'none' });
  await captureStrip(app, 'strip-stale');
});

test('failed request', async ({ app }) => {
  await launchWithWeather(app, 503);
  await captureStrip(app, 'strip-failed');

  await app.updateDevice({ connectionType: 'none' });
  await captureStrip(app, 'strip-offline');
});

test('pending request', async ({ app }) => {
  await launchWithWeather(app, 'pending');
  await captureStrip(app, 'strip-loading');
});
