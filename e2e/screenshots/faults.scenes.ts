import { setSliceFault } from '@/redux/slices/storageFaultsSlice';

import { expect, test } from '../support/fixtures';

test('Storage faults and the crash screen', async ({ app, page, t }) => {
  await app.launchApp();
  await app.openScreen('Tabs', { screen: 'Safety' });

  for (const fault of ['write', 'read'] as const) {
    const action = setSliceFault({ sliceName: 'family', fault });
    await page.evaluate((argument) => window.shirubePreview.store.dispatch(argument), action);
    await expect(page.getByRole('button', { name: t('common.retry') })).toBeVisible();
    await app.captureScene(`storage-${fault}`);
  }

  await page.evaluate(() => {
    // React logs the error that this scene causes on purpose.
    console.error = () => undefined;
    window.shirubePreview.services.system.getAppVersion = () => {
      throw new Error('injected render failure');
    };
  });
  await app.openScreen('About');
  await expect(app.getByText(t('common.crash.title'))).toBeVisible();
  await app.captureScene('crash');
});
