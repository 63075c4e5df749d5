import { expect, test } from '../support/fixtures';
import { openGuidanceScreen } from '../support/guidance';

test('avoiding floods halves the walk through flood zones', async ({ app, page }) => {
  await app.launchApp();
  await openGuidanceScreen(app, 'Route');
  await expect(page.getByText('420 m in a flood zone')).toBeVisible();

  await page.getByRole('radio', { name: 'Avoid flood' }).click();

  await expect(page.getByText('210 m in a flood zone')).toBeVisible();
});

test('the Compass follows a loaded route after the network drops', async ({ app, page }) => {
  await app.launchApp();
  await openGuidanceScreen(app, 'Route');
  await expect(page.getByText('550 m on foot')).toBeVisible();

  await app.updateDevice({ connectionType: 'none' });
  await page.getByRole('button', { name: 'Guide by compass' }).click();

  await expect(page.getByText('Along the route')).toBeVisible();
  await expect(page.getByLabel('550 metres')).toBeVisible();
});

test('offline, a straight line with its hazard zones is shown until the network returns', async ({
  app,
  page,
}) => {
  await app.launchApp({ device: { connectionType: 'none' } });
  await openGuidanceScreen(app, 'Route');
  await expect(page.getByText(/^Follow the compass\..+may cross rivers/)).toBeVisible();
  await expect(page.getByText(/^\d+\sm in a flood zone$/)).toBeVisible();

  await app.updateDevice({ connectionType: 'cellular' });

  await expect(page.getByText('550 m on foot')).toBeVisible();
});
