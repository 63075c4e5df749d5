import { createManifest, createPoint } from '../../../test/factories';
import { findDownloadableMeshCode, getBaseMapCoverage } from './baseMapCoverage';

const { baseMap } = createManifest();

it.each([
  ['inside the detailed area', 0, null],
  ['outside the detailed area', 4_600, '51385052'],
  ['outside the extract', 20_000, null],
])('finds the mesh to download for a point %s', (_description, northM, expected) => {
  expect(findDownloadableMeshCode(baseMap, createPoint(northM))).toBe(expected);
});

it.each([
  ['in the pack’s detailed area', 0, 'detailed'],
  ['in a downloaded mesh', 4_600, 'detailed'],
  ['next to a downloaded mesh', 5_500, 'detailed'],
  ['two meshes from a downloaded mesh', 6_500, 'coarse'],
  ['outside the extract', 20_000, 'none'],
])('reports the coverage %s', (_description, northM, expected) => {
  expect(getBaseMapCoverage(baseMap, ['51385052'], createPoint(northM))).toBe(expected);
});
