import {
  createManifest,
  createManifestLayer,
  createPoint,
  createSquare,
  TEST_POSITION,
} from '../../../test/factories';
import { hasCoverageGap, sumExposureByLayer } from './routeExposure';

const createRing = (center, halfWidthM) => createSquare(center, halfWidthM).coordinates[0];

describe('sumExposureByLayer', () => {
  it('totals each layer, most dangerous first', () => {
    const segments = [
      { layerId: 'inundation', distanceM: 30 },
      { layerId: 'sediment_special', distanceM: 5 },
      { layerId: 'inundation', distanceM: 12 },
    ];
    expect(sumExposureByLayer(segments)).toEqual([
      { layerId: 'sediment_special', distanceM: 5 },
      { layerId: 'inundation', distanceM: 42 },
    ]);
  });

  it('omits a total that rounds to 0 m', () => {
    expect(sumExposureByLayer([{ layerId: 'inundation', distanceM: 0.4 }])).toEqual([]);
  });
});

describe('hasCoverageGap', () => {
  const polygonWithHole = [createRing(TEST_POSITION, 1_000), createRing(createPoint(500, 90), 50)];
  const detachedPolygon = [createRing(createPoint(1_500, 180), 100)];
  const manifest = createManifest({
    layers: [
      createManifestLayer('sediment_special'),
      createManifestLayer('sediment_warning'),
      createManifestLayer('inundation', {
        coverage: { type: 'MultiPolygon', coordinates: [polygonWithHole, detachedPolygon] },
      }),
    ],
  });

  it.each([
    ['inside every coverage', [TEST_POSITION, createPoint(900)], false],
    ['inside a detached polygon', [createPoint(1_450, 180), createPoint(1_550, 180)], false],
    ['that leaves one layer’s coverage', [TEST_POSITION, createPoint(1_100)], true],
    ['that ends in a hole', [TEST_POSITION, createPoint(500, 90)], true],
    ['outside the city', [createPoint(5_000), createPoint(5_100)], true],
  ])('for a path %s', (_description, path, expected) => {
    expect(hasCoverageGap(manifest, path)).toBe(expected);
  });
});
