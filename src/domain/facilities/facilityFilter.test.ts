import { createFacility } from '../../../test/factories/facility';
import { getAvoidableHazardType, listFilterableHazardTypes } from './facilityFilter';

describe('listFilterableHazardTypes', () => {
  it('offers flood, sediment, earthquake and fire in every city', () => {
    expect(listFilterableHazardTypes([], null)).toEqual([
      'flood',
      'sediment',
      'earthquake',
      'fire',
    ]);
  });

  it('offers tsunami when a facility is listed for it', () => {
    expect(listFilterableHazardTypes([createFacility({ hazards: ['tsunami'] })], null)).toContain(
      'tsunami',
    );
  });

  it('offers a selected hazard that would otherwise have no chip', () => {
    expect(listFilterableHazardTypes([], 'inland_flood')).toContain('inland_flood');
  });
});

describe('getAvoidableHazardType', () => {
  it.each([
    ['flood', 'flood'],
    ['sediment', 'sediment'],
    ['earthquake', undefined],
    [null, undefined],
  ])('maps %s to %s', (hazardType, expectedType) => {
    expect(getAvoidableHazardType(hazardType)).toBe(expectedType);
  });
});
