import { setSliceFault } from '@/redux/slices/storageFaultsSlice';
import { getSliceKeys } from '@/services/sliceStorage.service';

import type { AppDriver } from '../support/appDriver';
import { expect, test } from '../support/fixtures';

async function relaunchWithCorruptSlice(app: AppDriver, sliceName: string): Promise<void> {
  await app.page.evaluate(
    async (keys) => {
      const { fakes, store } = window.shirubePreview;
      await store.persistence.flushWrites();
      for (const key of keys) await fakes.storage.setItem(key, '{');
    },
    Object.values(getSliceKeys(sliceName)),
  );
  await app.relaunchApp();
}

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

test('Corrupt storage', async ({ app, t }) => {
  const title = app.getByText(t('common.storageReset.title')).filter({ visible: true }).last();
  await app.launchApp();

  await relaunchWithCorruptSlice(app, 'family');
  await expect(title).toBeVisible();
  await app.captureScene('storage-reset-map');

  await app.openScreen('Tabs', { screen: 'Safety' });
  await app.captureScene('storage-reset');

  await app.page.getByRole('button', { name: t('common.close') }).click();
  await relaunchWithCorruptSlice(app, 'settings');
  await expect(title).toBeVisible();
  await app.captureScene('storage-reset-onboarding');
});

test('A failed save', async ({ app, page, t }) => {
  await app.launchApp();
  await app.openScreen('ContactForm', {});
  await page.getByRole('textbox', { name: t('safety.contact.name') }).fill('山田 花子');
  await page.getByRole('textbox', { name: t('safety.contact.phone') }).fill('09012345678');
  await page.evaluate(() => {
    window.shirubePreview.fakes.storage.setItem = () => Promise.reject(new Error('disk full'));
  });

  // The toast times out, so each variant shows it again.
  await app.captureScene('save-failed', {
    prepareVariant: async () => {
      await page.getByRole('button', { name: t('common.save'), exact: true }).click();
      await expect(app.getByText(t('common.saveFailed'))).toBeInViewport({ ratio: 1 });
    },
  });
});

test('A lost notice', async ({ app, t }) => {
  await app.launchApp({
    device: { connectionType: 'none' },
    storedState: { notices: { receivedIds: ['lost-1'], readIds: [] } },
  });
  await expect(app.getByText(t('common.lostNotices.title'))).toBeVisible();
  await app.captureScene('lost-notice-map');

  await app.openScreen('Tabs', { screen: 'Notices' });
  await app.captureScene('lost-notice');
});
