import { screen } from '@testing-library/react-native';
import { strToU8 } from 'fflate';

import { createArchive, createPoint } from '../../../test/factories';
import { renderApp, type RenderedApp } from '../../../test/renderApp';
import { advanceTime } from '../../../test/support/advanceTime';

const MESH_CODE = '51385052';
const TILE_PATH = 'tiles/base/16/1/2';
const device = { position: createPoint(4_600) };
const backend = { meshTiles: { [MESH_CODE]: createArchive({ [TILE_PATH]: strToU8('tile') }) } };

const listTileRequests = (app: RenderedApp) =>
  app.backend.getRequests('GET /datapack/{version}/tiles/{meshCode}').map(({ path }) => path);

it('unpacks the tiles of a mesh outside the pack’s area into the pack directory', async () => {
  const app = await renderApp({ backend, device });

  expect(await app.fakes.files.listAllPaths()).toContain(`packs/20270401/${TILE_PATH}`);
});

it('does not request a downloaded mesh again after a relaunch', async () => {
  const app = await renderApp({ backend, device });

  await app.relaunchApp();

  expect(listTileRequests(app)).toEqual([`/datapack/20270401/tiles/${MESH_CODE}`]);
});

it.each([
  ['inside the pack’s area', 0],
  ['outside the extract', 20_000],
])('requests no tiles %s', async (_description, northM) => {
  const app = await renderApp({ device: { position: createPoint(northM) } });

  expect(listTileRequests(app)).toEqual([]);
});

it('retries a failed request after two minutes', async () => {
  const app = await renderApp({ device });

  await advanceTime(120_000);

  expect(listTileRequests(app)).toHaveLength(2);
});

it('refuses a tile archive that would replace the facilities', async () => {
  const meshTiles = { [MESH_CODE]: createArchive({ 'facilities.json': strToU8('[]') }) };

  const app = await renderApp({ backend: { meshTiles }, device });

  expect(await app.fakes.files.readText('packs/20270401/facilities.json')).not.toBe('[]');
});

it.each([
  [4_600, 'No detailed map saved'],
  [20_000, 'No map of this area'],
])('says offline what the map lacks %i m north', async (northM, expectedText) => {
  await renderApp({ device: { position: createPoint(northM), connectionType: 'none' } });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
