import { screen } from '@testing-library/react-native';

import {
  createHazardZone,
  createManifestLayer,
  createPoint,
  type PackContents,
  TEST_POSITION,
} from '../../../test/factories';
import { createFault } from '../../../test/factories/fault';
import { renderApp } from '../../../test/renderApp';

async function openHazardCheck(pack: PackContents, point = TEST_POSITION) {
  const app = await renderApp({ pack });
  await app.openScreen('HazardCheck', { point });
  return app;
}

it('lists a value, "Outside the zone" or "No data" for every layer', async () => {
  await openHazardCheck({
    hazardZones: [
      createHazardZone({ layerId: 'liquefaction', value: 'high' }),
      createHazardZone({ layerId: 'sediment_warning', value: 'steep_slope' }),
      createHazardZone({ layerId: 'sediment_warning', value: 'debris_flow' }),
    ],
  });

  expect(
    screen
      .getAllByRole('group')
      .map((row) => row.props.accessibilityLabel ?? row.props['aria-label']),
  ).toEqual([
    'Landslide warning area, Slope failure, Debris flow',
    'Liquefaction risk, High',
    'Inundation depth, Outside the zone',
    'Landslide special warning area, Outside the zone',
    'Active faults, None within 500 m',
    'Predicted seismic intensity, No data',
  ]);
});

it('explains the flood depth in one sentence', async () => {
  await openHazardCheck({ hazardZones: [createHazardZone({ value: '3-5' })] });

  expect(
    screen.getByText('Water could also flood the upper floor of a two-storey house.'),
  ).toBeOnTheScreen();
});

it.each([
  ['Tachikawa', 'Active fault within 500 m, About 300 m, Tachikawa'],
  [null, 'Active fault within 500 m, About 300 m'],
])('gives the distance to a nearby fault named %s', async (faultName, name) => {
  await openHazardCheck({ faults: [createFault(300, faultName)] });

  expect(screen.getByRole('group', { name })).toBeOnTheScreen();
});

it('labels the name of a fault as Japanese', async () => {
  await openHazardCheck({ faults: [createFault(300, '立川断層')] });

  expect(screen.getByText('Name (in Japanese): 立川断層')).toBeOnTheScreen();
});

it.each([
  'Data sources (in Japanese)',
  'Inundation depth (2012)',
  '国土交通省',
  'These maps do not cover tsunami or storm surge.',
])('qualifies the answer with "%s"', async (expectedText) => {
  const layers = [createManifestLayer('inundation', { dataYear: 2012, attribution: '国土交通省' })];
  await openHazardCheck({ manifest: { layers } });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it.each([
  ['inundation', '0.5-3', 'Flood shelters', 'flood'],
  ['sediment_special', 'landslide', 'Landslide shelters', 'sediment'],
  ['seismic_intensity', '6+', 'Earthquake shelters', 'earthquake'],
])(
  'lists the facilities for %s, measured from the point',
  async (layerId, value, name, hazardType) => {
    const point = createPoint(80);
    const app = await openHazardCheck(
      { hazardZones: [createHazardZone({ layerId, value })] },
      point,
    );

    await app.user.press(screen.getByRole('button', { name }));

    expect(app.store.getState().map).toMatchObject({ filter: { hazardType }, markedPoint: point });
  },
);

describe('with unreadable tiles', () => {
  async function openWithUnreadableTiles() {
    const app = await renderApp({ pack: { hazardZones: [createHazardZone()] } });
    const tilePaths = (await app.fakes.files.listAllPaths()).filter((path) =>
      path.endsWith('.mvt'),
    );
    for (const path of tilePaths) await app.fakes.files.writeBytes(path, new Uint8Array());
    await app.openScreen('HazardCheck', { point: TEST_POSITION });
    return app;
  }

  it('shows an error in place of any result', async () => {
    await openWithUnreadableTiles();

    expect(screen.getByRole('heading', { name: 'Hazard data cannot be read' })).toBeOnTheScreen();
    expect(screen.queryByText('Outside the zone')).toBeNull();
  });

  it('answers once the pack is downloaded again', async () => {
    const app = await openWithUnreadableTiles();

    await app.user.press(screen.getByRole('button', { name: 'Download' }));

    expect(await screen.findByText('0.5–3.0 m')).toBeOnTheScreen();
  });
});
