import * as fc from 'fast-check';

import { computeDestination } from '@/domain/geo/geodesy';

import {
  createHazardZone,
  createManifestLayer,
  createPoint,
  createSquare,
  createTestPack,
  type PackContents,
  TEST_POSITION,
} from '../../../test/factories';
import { createFault } from '../../../test/factories/fault';
import { createHazardReader } from './hazardReader';

function createReader(contents: PackContents = {}, damageTile = (bytes) => bytes) {
  const { manifest, entries } = createTestPack(contents);
  return createHazardReader({
    manifest,
    faults: contents.faults ?? [],
    readTile: async (x, y) => damageTile(entries[`hazards/${x}/${y}.mvt`] ?? null),
  });
}

async function queryLayer(layerId, contents: PackContents = {}, point = TEST_POSITION) {
  const report = await createReader(contents).queryPoint(point);
  return report.find((result) => result.layerId === layerId);
}

describe('zones', () => {
  it('returns the class of the zone that contains the point', async () => {
    expect(await queryLayer('inundation', { hazardZones: [createHazardZone()] })).toEqual({
      status: 'inZone',
      layerId: 'inundation',
      level: 1,
      classes: [{ value: '0.5-3', colour: '#FFD8C0', label: '0.5-3' }],
    });
  });

  it.each([
    ['0.5-3', '3-5'],
    ['3-5', '0.5-3'],
  ])('returns the deeper class where %s is stored before %s', async (...values) => {
    const hazardZones = values.map((value) => createHazardZone({ value }));

    expect(await queryLayer('inundation', { hazardZones })).toMatchObject({
      classes: [{ value: '3-5' }],
    });
  });

  it('lists each overlapping sediment kind once', async () => {
    const hazardZones = ['debris_flow', 'steep_slope', 'debris_flow'].map((value) =>
      createHazardZone({ layerId: 'sediment_warning', value }),
    );

    expect(await queryLayer('sediment_warning', { hazardZones })).toMatchObject({
      classes: [{ value: 'steep_slope' }, { value: 'debris_flow' }],
    });
  });

  it('treats a hole in a polygon as outside the zone', async () => {
    const coordinates = [
      ...createSquare().coordinates,
      ...createSquare(TEST_POSITION, 10).coordinates,
    ];
    const hazardZones = [createHazardZone({ geometry: { type: 'Polygon', coordinates } })];

    expect(await queryLayer('inundation', { hazardZones })).toMatchObject({
      status: 'outsideZone',
    });
  });

  it('is exact 0.5 m from the edge of a zone that spans several tiles', async () => {
    const reader = createReader({
      hazardZones: [createHazardZone({ geometry: createSquare(TEST_POSITION, 600.5) })],
    });
    const offsetM = fc.oneof(
      fc.integer({ min: -900, max: 900 }),
      fc.constantFrom(-601, -600, 600, 601),
    );

    await fc.assert(
      fc.asyncProperty(offsetM, offsetM, async (northM, eastM) => {
        const [inundation] = await reader.queryPoint(
          computeDestination(createPoint(northM), 90, eastM),
        );
        const isInside = Math.abs(northM) <= 600 && Math.abs(eastM) <= 600;
        expect(inundation.status).toBe(isInside ? 'inZone' : 'outsideZone');
      }),
      { seed: 1 },
    );
  });
});

describe('coverage', () => {
  it.each([
    ['inundation', 'outsideZone'],
    ['sediment_warning', 'outsideZone'],
    ['sediment_special', 'outsideZone'],
    ['active_fault', 'outsideZone'],
    ['seismic_intensity', 'noData'],
    ['liquefaction', 'noData'],
  ])('reports a covered point with no %s feature as %s', async (layerId, status) => {
    expect(await queryLayer(layerId)).toEqual({ layerId, status });
  });

  it('has no data for a layer that the city does not publish', async () => {
    const manifest = { layers: [createManifestLayer('inundation')] };

    expect(await queryLayer('sediment_warning', { manifest })).toMatchObject({ status: 'noData' });
  });

  it('has no data beyond the boundary, even where a zone continues', async () => {
    const hazardZones = [createHazardZone({ geometry: createSquare(createPoint(2_000)) })];

    const report = await createReader({ hazardZones }).queryPoint(createPoint(2_010));

    expect(report.map(({ status }) => status)).toEqual(Array(6).fill('noData'));
  });

  it.each([
    [0, 'noData'],
    [3_000, 'outsideZone'],
  ])(
    'uses a layer’s own coverage instead of the boundary, at %i m north',
    async (northM, status) => {
      const coverage = {
        type: 'MultiPolygon',
        coordinates: [createSquare(createPoint(3_000)).coordinates],
      };
      const manifest = { layers: [createManifestLayer('inundation', { coverage })] };

      expect(await queryLayer('inundation', { manifest }, createPoint(northM))).toMatchObject({
        status,
      });
    },
  );
});

describe('faults', () => {
  it.each([
    [490, 'inZone'],
    [510, 'outsideZone'],
  ])('reports a fault %i m away as %s', async (distanceM, status) => {
    expect(await queryLayer('active_fault', { faults: [createFault(distanceM)] })).toMatchObject({
      status,
    });
  });

  it('names the nearest fault and measures to its line, not its vertices', async () => {
    const faults = [createFault(400, 'Far fault'), createFault(200, 'Near fault')];

    expect(await queryLayer('active_fault', { faults })).toMatchObject({
      fault: { name: 'Near fault', distanceM: expect.closeTo(200, -0.5) },
    });
  });
});

describe('unreadable tiles', () => {
  const contents = {
    manifest: {
      layers: [createManifestLayer('sediment_warning'), createManifestLayer('inundation')],
    },
    hazardZones: [createHazardZone()],
  };

  it.each([
    ['missing', () => null],
    ['filled with zeros', (bytes) => new Uint8Array(bytes.length)],
    ['zeroed at its end', (bytes) => new Uint8Array(bytes).fill(0, -30)],
    ['not a vector tile', () => Buffer.from('<html>Not found</html>')],
    ['refused by the file system', () => Promise.reject(new Error('EIO'))],
  ])('rejects when the tile is %s', async (_description, damageTile) => {
    await expect(createReader(contents, damageTile).queryPoint(TEST_POSITION)).rejects.toThrow();
  });

  it('rejects when the tile is truncated at any offset', async () => {
    let removedByteCount = 0;
    const reader = createReader(contents, (bytes) => bytes.subarray(0, -removedByteCount));

    for (removedByteCount = 1; removedByteCount <= 200; removedByteCount += 1) {
      await expect(reader.queryPoint(TEST_POSITION)).rejects.toThrow();
    }
  });
});
