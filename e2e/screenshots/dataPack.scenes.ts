import type { AppDriver } from '../support/appDriver';
import { expect, test } from '../support/fixtures';
import { createScrollOptions } from '../support/scrolling';
import { stallDownloads } from '../support/stallDownloads';

const NEW_RELEASE = {
  version: 'next',
  sizeBytes: 6_400_000,
  date: new Date().toISOString(),
  sha256: '',
};

async function captureSettingsSection(app: AppDriver, sceneName: string) {
  const heading = app.page.getByRole('heading', {
    name: app.t('dataPack.settings.title'),
    exact: true,
  });
  await app.openScreen('Tabs', { screen: 'Settings' });
  await app.captureScene(sceneName, createScrollOptions(heading));
}

test('installed pack', async ({ app, page, t }) => {
  await app.launchApp({
    storedState: { settings: { wifiOnly: true } },
    device: { connectionType: 'cellular' },
  });
  await captureSettingsSection(app, 'settings-current');

  await app.mockResponse('/datapack/version', NEW_RELEASE);
  await page.getByRole('button', { name: t('dataPack.settings.checkForUpdate') }).click();
  await expect(app.getByText(t('dataPack.waitingForWifi.title'))).toBeVisible();
  await captureSettingsSection(app, 'settings-waiting');

  await stallDownloads(page);
  await page.getByRole('button', { name: t('dataPack.settings.updateNow') }).click();
  await expect(app.getByText(t('dataPack.stages.downloading')).last()).toBeVisible();
  await captureSettingsSection(app, 'settings-updating');
});

test('failed update', async ({ app }) => {
  await app.launchApp({ responses: { '/datapack/version': NEW_RELEASE, '/datapack/next': 503 } });
  await captureSettingsSection(app, 'settings-failed');
});

test('no pack', async ({ app }) => {
  await app.launchApp({ isPackInstalled: false, device: { connectionType: 'cellular' } });
  await app.captureScene('map-missing');
  await captureSettingsSection(app, 'settings-missing');
});

test('damaged pack', async ({ app }) => {
  await app.launchApp({
    isPackInstalled: false,
    storedState: { settings: { dataPackVersion: 'deleted' } },
    device: { connectionType: 'none' },
  });
  await app.captureScene('map-damaged');
  await captureSettingsSection(app, 'settings-damaged');
});
