import { computeAngleDifference } from '@/domain/geo/angles';
import { computeDestination } from '@/domain/geo/geodesy';

import { expect, test } from '../support/fixtures';

/** No other facility is close enough to share this shelter's pin. */
const SHELTER_NAME = '川端会館';
/** The shelter's bearing of 112°, less the true heading of a phone that faces magnetic north. */
const EXPECTED_ARROW_DEG = 120;

test('a resident installs the app, loses the network and reaches a shelter', async ({
  app,
  page,
}) => {
  await test.step('onboarding and the download', async () => {
    await app.launchApp({ isFreshInstall: true });
    for (const name of ['Allow location', 'Allow camera', 'Allow notifications', 'Download']) {
      await page.getByRole('button', { name, exact: true }).click();
    }
    await page.getByRole('button', { name: 'Open the map' }).click({ timeout: 120_000 });
    await page.getByRole('button', { name: app.t('watchAreas.setup.done') }).click();
  });

  await test.step('check 1: Nearby is sorted by distance', async () => {
    const rows = page.getByRole('button', { name: /, \d+ m, / });
    await expect(rows.nth(0)).toHaveAccessibleName(/^みなも市役所.*, 110 m, /);
    await expect(rows.nth(1)).toHaveAccessibleName(/^みなも信用金庫/);
    await expect(rows.nth(2)).toHaveAccessibleName(/^市民ふれあい広場.*, 240 m, /);
  });

  await test.step('check 2: offline after a restart, a pin opens Facility Detail', async () => {
    await app.updateDevice({ connectionType: 'none' });
    await app.relaunchApp();
    await expect(page.getByText('Offline', { exact: true })).toBeVisible();

    const shelter = await app.findFacility(SHELTER_NAME);
    await app.updateDevice({
      position: computeDestination(shelter, 292, 300),
      magneticHeadingDeg: 0,
    });
    await page.getByAltText(SHELTER_NAME).click();
    await expect(app.getByText(shelter.address)).toBeVisible();
  });

  await test.step('check 3: the Compass points at the shelter, 300 m away', async () => {
    await page.getByRole('button', { name: 'Compass' }).click();
    await expect(page.getByLabel('300 metres')).toBeVisible();

    const readArrowErrorDeg = async () => {
      const transform = await page
        .getByRole('img', { name: 'Direction arrow' })
        .evaluate(({ style }) => style.transform);
      const rotationDeg = parseFloat(transform.replace('rotate(', ''));
      return Math.abs(computeAngleDifference(EXPECTED_ARROW_DEG, rotationDeg));
    };
    await expect.poll(readArrowErrorDeg).toBeLessThan(10);
  });

  await test.step('check 4: within 15 m, the Compass says Arrived', async () => {
    const shelter = await app.findFacility(SHELTER_NAME);
    await app.updateDevice({ position: computeDestination(shelter, 292, 15) });
    await expect(page.getByRole('heading', { name: 'Arrived' })).toBeVisible();
  });
});
