import { createEvacuationOrder } from '../../../test/factories';
import { computeMeshSet } from './meshSet';

const EMPTY_INPUT = { watchedMeshCodes: [], activeNotices: [], previousMeshCodes: [] };
const order = createEvacuationOrder({ meshCodes: ['51385001', '51385002', '51385003'] });

describe('computeMeshSet', () => {
  it('lists each watched mesh once, sorted', () => {
    const watchedMeshCodes = ['51385022', '51385002', '51385022'];

    expect(computeMeshSet({ ...EMPTY_INPUT, watchedMeshCodes })).toEqual(['51385002', '51385022']);
  });

  it('keeps the mesh through which an active order arrived after the user has left it', () => {
    const input = {
      watchedMeshCodes: ['51385022'],
      activeNotices: [order],
      previousMeshCodes: ['51385002'],
    };

    expect(computeMeshSet(input)).toEqual(['51385002', '51385022']);
  });

  it('adds a mesh of an active order when the cursor has none of them', () => {
    expect(computeMeshSet({ ...EMPTY_INPUT, activeNotices: [order] })).toEqual(['51385001']);
  });

  it('adds no mesh while a watched mesh belongs to the order', () => {
    const input = {
      watchedMeshCodes: ['51385003'],
      activeNotices: [order],
      previousMeshCodes: ['51385002'],
    };

    expect(computeMeshSet(input)).toEqual(['51385003']);
  });

  it('adds no mesh for a city-wide order', () => {
    expect(computeMeshSet({ ...EMPTY_INPUT, activeNotices: [createEvacuationOrder()] })).toEqual(
      [],
    );
  });
});
