import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { describe, expect, it } from 'vitest';

import { getMagneticDeclination } from '../../src/pack-builder/createManifest.js';
import { openPack } from '../datapack/openPack.js';
import { getBuiltCity } from './builtCities.js';
import { readRealDataJson } from './realDataDirectory.js';

const yaizu = await openPack(getBuiltCity('yaizu').dataDirectory);
const hino = await openPack(getBuiltCity('hino').dataDirectory);

function findValueByColour(pack, layerId: string, point) {
  const { legend } = pack.manifest.layers.find(({ id }) => id === layerId);
  const pixelColour = pack.getColour(layerId, point);
  return pixelColour && legend.find(({ colour }) => colour === pixelColour).value;
}

function findValueByQuery(pack, layerId: string, point) {
  return pack.findZones(layerId, point)[0]?.value ?? null;
}

describe('Yaizu', () => {
  it('has a pack of 30 MB or less', () => {
    expect(yaizu.archive.length).toBeLessThanOrEqual(30_000_000);
  });

  it('keeps all 52 parts of its boundary', () => {
    expect(yaizu.manifest.boundary.coordinates).toHaveLength(52);
  });

  it.each([
    ['vector', findValueByQuery],
    ['raster', findValueByColour],
  ])('matches the 1,000 expected points in its %s tiles', (_, findValue) => {
    const expectedPoints = readRealDataJson('yaizu/expected-hazards.json');

    const points = expectedPoints.map(({ lat, lon }) => ({
      lat,
      lon,
      inundation: findValue(yaizu, 'inundation', { lat, lon }),
      sediment_warning: findValue(yaizu, 'sediment_warning', { lat, lon }) !== null,
      sediment_special: findValue(yaizu, 'sediment_special', { lat, lon }) !== null,
    }));

    expect(points).toEqual(expectedPoints);
  });
});

describe('Hino', () => {
  const gridPoints = Array.from({ length: 2500 }, (_, index) => ({
    lat: 35.63854 + Math.floor(index / 50) / 960 + 1 / 1920,
    lon: 139.35781 + (index % 50) / 640 + 1 / 1280,
  })).filter(({ lat, lon }) => booleanPointInPolygon([lon, lat], hino.manifest.boundary));

  it.each(['seismic_intensity', 'liquefaction'])(
    'draws %s as its vector tiles answer',
    (layerId) => {
      expect(gridPoints.length).toBeGreaterThan(1000);
      expect(gridPoints.map((point) => findValueByColour(hino, layerId, point))).toEqual(
        gridPoints.map((point) => findValueByQuery(hino, layerId, point)),
      );
    },
  );

  it('lists the Tachikawa fault', () => {
    expect(hino.faults.map(({ name }) => name)).toContainEqual(
      expect.stringContaining('Tachikawa'),
    );
  });
});

it.each(readRealDataJson('reference-values/magnetic-declination.json').cities)(
  'computes the magnetic declination of $location_name',
  ({ lat, lon, wmm2025_at_2027_0: expectedDeclination }) => {
    expect(getMagneticDeclination({ lat, lon }, new Date('2027-01-01'))).toBeCloseTo(
      expectedDeclination,
      1,
    );
  },
);
