import { createZoneResult } from '../../../test/factories/hazardResult';
import { chooseAvoidedHazardType, narrowHazardReport } from './adviceHazards';

const FLOOD_ZONE = createZoneResult('inundation', '0.5-3');
const SEDIMENT_ZONE = createZoneResult('sediment_special', 'steep_slope');

describe('chooseAvoidedHazardType', () => {
  it.each([
    [['flood'], 'flood'],
    [['inland_flood'], 'flood'],
    [['earthquake', 'sediment'], 'sediment'],
    [['fire'], undefined],
    [['flood', 'tsunami'], undefined],
  ])('for %j is %s', (hazardTypes, expected) => {
    expect(chooseAvoidedHazardType(hazardTypes, [])).toBe(expected);
  });

  it('prefers the hazard whose zone contains the start', () => {
    expect(chooseAvoidedHazardType(['flood', 'sediment'], [SEDIMENT_ZONE])).toBe('sediment');
  });
});

describe('narrowHazardReport', () => {
  it('keeps the zones of the given hazards', () => {
    expect(narrowHazardReport([FLOOD_ZONE, SEDIMENT_ZONE], ['flood'])).toEqual([FLOOD_ZONE]);
  });

  it('keeps only the missing layer when their hazard has no data', () => {
    const missingLayer = { layerId: 'sediment_warning', status: 'noData' };

    expect(narrowHazardReport([FLOOD_ZONE, missingLayer], ['sediment'])).toEqual([missingLayer]);
  });

  it('keeps the whole report when no zone belongs to them', () => {
    expect(narrowHazardReport([SEDIMENT_ZONE], ['flood'])).toEqual([SEDIMENT_ZONE]);
  });
});
