import { expect, test } from '../support/fixtures';
import { allowOnboardingPermissions } from '../support/onboarding';

test('a user who waits for Wi-Fi reaches the tabs and gets the pack when it appears', async ({
  app,
  page,
}) => {
  await app.launchApp({
    isFreshInstall: true,
    storedState: { settings: { language: 'en', hasSeenAlertSetup: true } },
    device: { connectionType: 'cellular' },
  });
  await allowOnboardingPermissions(app);
  await page.getByRole('button', { name: 'Wait for Wi-Fi' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByRole('heading', { name: 'Offline data is needed' })).toBeVisible();

  await app.updateDevice({ connectionType: 'wifi' });

  await expect(page.getByRole('button', { name: /where you are, .*Inundation/ })).toBeVisible({
    timeout: 120_000,
  });
});
