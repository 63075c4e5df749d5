import { findMeshCode } from '@/domain/geo/mesh';
import type { Coordinate, NoticePage } from '@/types/api';

import type { AppDriver } from '../support/appDriver';
import { DEMO_POINTS } from '../support/demoCity';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { playScenarioStep, sendPublisherRequest } from '../support/publisher';

const MESH_HEIGHT_DEG = 1 / 120;

async function launchWatching(app: AppDriver, position: Coordinate) {
  await app.launchApp({ device: { position } });
  await app.page.waitForFunction(
    (topic) => {
      const { connectionState, acknowledgedTopics } = window.shirubePreview.store.getState().push;
      return connectionState === 'connected' && acknowledgedTopics.includes(topic);
    },
    `mesh_${findMeshCode(position)}`,
  );
}

/** A mesh keeps its risk level for an hour, so a repeated run takes the next mesh to the north. */
async function findPointWithoutAlerts(point: Coordinate): Promise<Coordinate> {
  const response = await fetch(`${API_URL}/notices?meshCodes=${findMeshCode(point)}`);
  const { notices } = (await response.json()) as NoticePage;
  return notices.some(({ category }) => category === 'sediment_alert')
    ? findPointWithoutAlerts({ ...point, lat: point.lat + MESH_HEIGHT_DEG })
    : point;
}

function uploadSedimentRisk(point: Coordinate, alertLevel: number) {
  return sendPublisherRequest('PUT', '/publisher/sediment-risk', {
    observedAt: new Date().toISOString(),
    cells: [{ meshCode: findMeshCode(point), alertLevel }],
  });
}

// A scenario that fails part-way must not leave an order active for the other journeys.
test.afterAll(() => playScenarioStep('lift', DEMO_POINTS.nearFault));

test('a sediment-risk upload reaches only the app that watches its mesh', async ({
  app,
  secondApp,
}) => {
  const firstPoint = await findPointWithoutAlerts({ lat: 34.4375, lon: 138.056 });
  const secondPoint = await findPointWithoutAlerts({ lat: 34.4375, lon: 138.006 });
  await launchWatching(app, firstPoint);
  await launchWatching(secondApp, secondPoint);

  await uploadSedimentRisk(firstPoint, 4);

  await expect(app.notificationBanner).toContainText('Landslide danger (equivalent to Level 4)');
  await expect(secondApp.notificationBanner).toBeHidden();
  await app.page.getByRole('tab', { name: /^Notices/ }).click();
  await expect(
    app.page.getByRole('button', { name: /^Unread.*Landslide danger.*Around your location/ }),
  ).toBeVisible();

  // Delivery is in order, so once its own alert is listed the first one can no longer arrive.
  await uploadSedimentRisk(secondPoint, 3);
  await secondApp.page.getByRole('tab', { name: /^Notices/ }).click();
  await expect(
    secondApp.page.getByRole('button', { name: /^Unread.*Landslide risk is rising/ }),
  ).toBeVisible();
  await expect(secondApp.page.getByText('Landslide danger')).toHaveCount(0);
});

test('the heavy-rain scenario leads to a route and ends with the lift', async ({ app, page }) => {
  const position = DEMO_POINTS.nearFault;
  const orderBanner = page.getByRole('button', {
    name: /^Alert level 4, Evacuation Instruction, Around/,
  });
  const sedimentBanner = page.getByRole('button', {
    name: /^Equivalent to level 4, Landslide risk/,
  });
  const destination = page.getByRole('button', { name: /^Where to go/ });
  await launchWatching(app, position);

  await test.step('the advisory notifies without a banner', async () => {
    await playScenarioStep('advisory', position);
    await expect(app.notificationBanner).toContainText('Heavy Rain Advisory');
    await expect(destination).toBeHidden();
  });

  await test.step('the sediment alert pins a destination', async () => {
    await playScenarioStep('sediment-alert', position);
    await expect(sedimentBanner).toBeVisible();
    await expect(destination).toBeVisible();
  });

  await test.step('the shelters open', async () => {
    await playScenarioStep('shelters-open', position);
    await expect(app.notificationBanner).toContainText('Shelters are open');
    // Statuses are polled once a minute, and at once when the app returns to the foreground.
    await app.updateDevice({ isForeground: false });
    await app.updateDevice({ isForeground: true });
    await expect(destination).toContainText('Open');
  });

  await test.step('the order leads from its notification to a route', async () => {
    await playScenarioStep('evacuation-instruction', position);
    await app.notificationBanner.getByText('Evacuation Instruction issued').click();
    await expect(
      page.getByRole('heading', { name: 'Evacuation Instruction issued' }),
    ).toBeVisible();
    const routeResponse = page.waitForResponse(/\/route\?.*avoidHazardType=/);
    await page.getByRole('button', { name: /^Route: avoid/ }).click();
    expect((await routeResponse).status()).toBe(200);
  });

  await test.step('the order is still on the Map after a restart', async () => {
    await app.relaunchApp();
    await expect(orderBanner).toBeVisible();
  });

  await test.step('the lift clears the Map and labels the order', async () => {
    await playScenarioStep('lift', position);
    await expect(app.notificationBanner).toContainText('Lifted');
    await expect(orderBanner.or(sedimentBanner).or(destination)).toHaveCount(0);
    await page.getByRole('tab', { name: /^Notices/ }).click();
    await expect(
      page.getByRole('button', { name: /^Lifted, Evacuation Instruction issued/ }).first(),
    ).toBeVisible();
  });
});
