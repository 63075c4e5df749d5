import { createManifestLayer } from '../../../test/factories';
import { groupLayersBySource } from './layerSources';

it('groups layers only when both the attribution and the year match', () => {
  const layers = [
    createManifestLayer('sediment_warning'),
    createManifestLayer('inundation', { dataYear: 2012 }),
    createManifestLayer('sediment_special'),
  ];

  expect(groupLayersBySource(layers)).toEqual([
    { attribution: 'テスト県', dataYear: 2025, layerIds: ['sediment_warning', 'sediment_special'] },
    { attribution: 'テスト県', dataYear: 2012, layerIds: ['inundation'] },
  ]);
});
