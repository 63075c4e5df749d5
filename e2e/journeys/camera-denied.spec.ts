import { NEAREST_SHELTER_NAME } from '../support/demoCity';
import { expect, test } from '../support/fixtures';
import { openGuidanceScreen } from '../support/guidance';

test('AR leads to the system settings, and starts once the camera is allowed', async ({
  app,
  page,
}) => {
  await app.launchApp({ device: { permissions: { camera: 'denied' }, magneticHeadingDeg: 120 } });
  await openGuidanceScreen(app, 'Ar');
  await expect(page.getByRole('heading', { name: 'Camera access is needed' })).toBeVisible();

  await page.getByRole('button', { name: 'Open settings' }).click();
  await app.updateDevice({ permissions: { camera: 'granted' } });
  await page
    .getByRole('dialog', { name: 'System settings' })
    .getByRole('button', { name: 'Done' })
    .click();

  const name = `${NEAREST_SHELTER_NAME}, Evacuation shelter, Emergency evacuation site, 430 m`;
  await expect(page.getByRole('button', { name, exact: true })).toBeVisible();
});
