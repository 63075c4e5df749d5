import { expect, test } from '../support/fixtures';
import { allowOnboardingPermissions } from '../support/onboarding';
import { stallDownloads } from '../support/stallDownloads';

test('steps', async ({ app, page, t }) => {
  await app.launchApp({ isFreshInstall: true, device: { connectionType: 'cellular' } });
  for (const permission of ['location', 'camera', 'notifications'] as const) {
    await app.captureScene(permission);
    await page.getByRole('button', { name: t(`onboarding.${permission}.allow`) }).click();
  }
  await app.captureScene('download');

  await app.updateDevice({ connectionType: 'none' });
  await app.captureScene('download-offline');

  await app.updateDevice({ connectionType: 'cellular' });
  await page.getByRole('button', { name: t('dataPack.waitForWifi') }).click();
  await app.captureScene('download-waiting');

  await app.updateDevice({ connectionType: 'wifi' });
  await expect(page.getByRole('button', { name: t('common.openMap') })).toBeVisible({
    timeout: 120_000,
  });
  await app.captureScene('ready');
});

test('failure and retry', async ({ app, page, t }) => {
  await app.launchApp({ isFreshInstall: true, device: { freeBytes: 0 } });
  await allowOnboardingPermissions(app);
  await page.getByRole('button', { name: t('dataPack.download') }).click();
  await expect(app.getByText(t('dataPack.failures.storage.title'))).toBeVisible();
  await app.captureScene('download-failed');

  await stallDownloads(page);
  await app.updateDevice({ freeBytes: 1e9 });
  await page.getByRole('button', { name: t('common.retry') }).click();
  await expect(app.getByText(t('dataPack.stages.downloading'))).toBeVisible();
  await app.captureScene('download-progress');
});
