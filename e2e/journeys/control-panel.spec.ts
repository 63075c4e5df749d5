import type { AppDriver } from '../support/appDriver';
import { createTextPattern } from '../support/createTextPattern';
import { NEAREST_SHELTER_NAME } from '../support/demoCity';
import { expect, test } from '../support/fixtures';

/** Reloads the launched app in a desktop window, and returns the phone's frame. */
async function openControlPanel({ page, t }: AppDriver) {
  await page.setViewportSize({ width: 1280, height: 920 });
  await page.goto('/');
  const phone = page.getByTitle('Shirube').contentFrame();
  await expect(phone.getByRole('heading', { name: t('map.nearby.title') })).toBeVisible({
    timeout: 60_000,
  });
  return phone;
}

test('the network setting cuts the phone off and survives a reload', async ({ app, page, t }) => {
  await app.launchApp();
  await openControlPanel(app);

  await page.getByRole('radio', { name: 'None' }).check();
  const phone = await openControlPanel(app);

  await expect(phone.getByText(t('common.offline'), { exact: true })).toBeVisible();
});

test("a position preset moves the phone into one of the city's zones", async ({ app, page }) => {
  await app.launchApp();
  const phone = await openControlPanel(app);

  await page.getByRole('button', { name: 'Sediment zone' }).click();

  await expect(phone.getByRole('button', { name: /warning (area|zone)/i })).toBeVisible();
});

test('walking takes the phone to the target of the compass', async ({ app, page, t }) => {
  await app.launchApp({ device: { position: { lat: 34.4182, lon: 138.0343 } } });
  const phone = await openControlPanel(app);
  await phone
    .getByText(createTextPattern(NEAREST_SHELTER_NAME, { exact: true }))
    .first()
    .click();
  await phone.getByRole('button', { name: t('facility.detail.compass') }).click();

  await page.getByRole('switch', { name: 'Walk toward the target' }).click();

  await expect(phone.getByText(t('guidance.arrived'), { exact: true })).toBeVisible();
});
