import { createZoneResult } from '../../../test/factories/hazardResult';
import { isWarningZone, listHazardTypes, listZonesWorstFirst } from './hazardReport';

it.each([
  ['inundation', '0-0.5', true],
  ['sediment_warning', 'landslide', true],
  ['sediment_special', 'landslide', true],
  ['liquefaction', 'very_high', true],
  ['liquefaction', 'high', true],
  ['liquefaction', 'low', false],
  ['seismic_intensity', '7', false],
  ['active_fault', 'active_fault', false],
])('classifies %s %s as a warning: %s', (layerId, value, expected) => {
  expect(isWarningZone(createZoneResult(layerId, value))).toBe(expected);
});

const report = [
  createZoneResult('seismic_intensity', '7'),
  createZoneResult('inundation', '0.5-3'),
  { layerId: 'sediment_warning', status: 'outsideZone' },
  createZoneResult('sediment_special', 'debris_flow'),
  createZoneResult('liquefaction', 'very_high'),
];

it('orders sediment and flood by level, before high liquefaction and intensity', () => {
  expect(listZonesWorstFirst(report).map(({ layerId }) => layerId)).toEqual([
    'sediment_special',
    'inundation',
    'liquefaction',
    'seismic_intensity',
  ]);
});

it('lists each hazard type once, worst first', () => {
  expect(listHazardTypes(report)).toEqual(['sediment', 'flood', 'earthquake']);
});
