import { measureFacility } from '@/domain/facilities/facilityIndex';

import { createFacility, createPoint, TEST_POSITION } from '../../../test/factories';
import { groupFacilitiesBySite } from './arSites';

const AED = createFacility({ id: 'aed', type: 'aed', name: '第5小学校', ...createPoint(300) });

function groupWithAed({ distanceM = 300, ...overrides }, targetId) {
  const shelter = createFacility({
    id: 'shelter',
    name: '第5小学校',
    ...createPoint(distanceM),
    ...overrides,
  });
  const facilities = [AED, shelter].map((facility) => measureFacility(TEST_POSITION, facility));
  return groupFacilitiesBySite(facilities, targetId);
}

describe('groupFacilitiesBySite', () => {
  it.each([{ distanceM: 349 }, { name: '第５小学校' }, { name: 'みなも市立第5小学校' }])(
    'merges a facility with %j',
    (overrides) => {
      expect(groupWithAed(overrides)).toHaveLength(1);
    },
  );

  it.each([{ distanceM: 351 }, createPoint(300, 20), { name: '第5中学校' }, { type: 'aed' }])(
    'does not merge a facility with %j',
    (overrides) => {
      expect(groupWithAed(overrides)).toHaveLength(2);
    },
  );

  it('represents a site by its shelter', () => {
    expect(groupWithAed({ distanceM: 320 })).toMatchObject([
      { facility: { id: 'shelter' }, distanceM: expect.closeTo(320), otherTypes: ['aed'] },
    ]);
  });

  it('represents the target’s site by the target', () => {
    expect(groupWithAed({}, 'aed')).toMatchObject([
      { facility: { id: 'aed' }, otherTypes: ['shelter'] },
    ]);
  });
});
