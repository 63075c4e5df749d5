import { createFacilityIndex } from '@/domain/facilities/facilityIndex';
import { compareMostUrgentFirst } from '@/domain/notices/urgency';

import { createFacility, createFacilityStatus } from '../../../test/factories/facility';
import { createPoint, createSquare, TEST_POSITION } from '../../../test/factories/geo';
import { createEvacuationOrder } from '../../../test/factories/notice';
import { createSedimentAlert } from '../../../test/factories/noticeChain';
import { CURRENT_PLACE } from '../../../test/factories/userPlace';
import { createWatchPlace } from '../../../test/factories/watchArea';
import { findUnavailableStatuses } from './availability';
import { createEvacuationAdvice, listAdviceSteps } from './evacuationAdvice';
import { findLocalAlerts } from './localAlerts';

const FAR_FACILITY = createFacility({
  id: 'far',
  ...createPoint(1500),
  hazards: ['flood', 'sediment', 'tsunami'],
});

function getAdvice({
  notices = [createEvacuationOrder()],
  nearFacility = {},
  otherFacilities = [FAR_FACILITY],
  statuses = [],
  place = CURRENT_PLACE,
  ...query
} = {}) {
  return createEvacuationAdvice({
    place,
    alerts: findLocalAlerts([...notices].sort(compareMostUrgentFirst), {
      places: [place],
      cityBoundary: createSquare(TEST_POSITION, 3000),
      isPositionKnown: true,
    }),
    facilityIndex: createFacilityIndex([
      createFacility({ id: 'near', ...nearFacility }),
      ...otherFacilities,
    ]),
    unavailableStatuses: findUnavailableStatuses(statuses),
    ...query,
  });
}

function getDestinationId(options) {
  return getAdvice(options).destination.facility.id;
}

describe('the destination', () => {
  it('is the nearest facility that suits the hazard', () => {
    expect(getDestinationId()).toBe('near');
  });

  it('can be an emergency site', () => {
    expect(getDestinationId({ nearFacility: { type: 'emergency_shelter' } })).toBe('near');
  });

  it('is measured from the covered place', () => {
    expect(getDestinationId({ place: createWatchPlace() })).toBe('far');
  });

  it.each([
    ['is not listed for the hazard', { hazards: ['earthquake'] }],
    ['states no hazards', { hazards: [] }],
    ['is restricted', { isRestricted: true }],
    ['is an AED', { type: 'aed' }],
  ])('skips a facility that %s', (_reason, nearFacility) => {
    expect(getDestinationId({ nearFacility })).toBe('far');
  });

  it.each([
    ['closed', 'far'],
    ['full', 'far'],
    ['open', 'near'],
    ['unknown', 'near'],
  ])('with the nearest facility %s, is the %s one', (openStatus, expectedId) => {
    const statuses = [createFacilityStatus({ facilityId: 'near', openStatus })];

    expect(getDestinationId({ statuses })).toBe(expectedId);
  });

  it('suits every hazard of the notice', () => {
    const notices = [createEvacuationOrder({ hazardTypes: ['flood', 'sediment'] })];

    expect(getDestinationId({ notices })).toBe('far');
  });

  it('suits sediment when a sediment alert names no hazard', () => {
    expect(getDestinationId({ notices: [createSedimentAlert({ hazardTypes: [] })] })).toBe('far');
  });

  it('is null when no facility qualifies', () => {
    expect(
      getAdvice({ nearFacility: { isRestricted: true }, otherFacilities: [] }).destination,
    ).toBeNull();
  });

  it('is null without a data pack', () => {
    expect(getAdvice({ facilityIndex: null }).destination).toBeNull();
  });
});

describe('several alerts at one place', () => {
  const notices = [createSedimentAlert(), createEvacuationOrder()];
  const tsunami = createEvacuationOrder({
    id: 'tsunami',
    level: 'warning',
    alertLevel: 3,
    hazardTypes: ['tsunami'],
  });

  it('follows the most urgent notice', () => {
    expect(getAdvice({ notices }).notice.id).toBe('order-1');
  });

  it('prefers a facility that suits them all', () => {
    expect(getDestinationId({ notices })).toBe('far');
  });

  it('suits only the most urgent when a facility for all is over 2 km away', () => {
    const otherFacilities = [{ ...FAR_FACILITY, ...createPoint(2100) }];

    expect(getAdvice({ notices, otherFacilities })).toMatchObject({
      hazardTypes: ['flood'],
      destination: { facility: { id: 'near' } },
    });
  });

  it('follows a tsunami notice before a flood order of a higher level', () => {
    expect(getAdvice({ notices: [...notices, tsunami] }).notice.id).toBe('tsunami');
  });

  it('does not walk past a tsunami site for the sake of another hazard', () => {
    expect(
      getDestinationId({ notices: [...notices, tsunami], nearFacility: { hazards: ['tsunami'] } }),
    ).toBe('near');
  });

  it('ignores a drill during a real alert', () => {
    expect(getAdvice({ notices: [...notices, { ...tsunami, isDrill: true }] }).notice.id).toBe(
      'order-1',
    );
  });
});

it('gives no advice for a place that no alert covers', () => {
  expect(
    getAdvice({ notices: [createEvacuationOrder({ areaGeo: createSquare(createPoint(900)) })] }),
  ).toBeNull();
});

describe('listAdviceSteps', () => {
  it.each([
    [3, 'warning'],
    [4, 'emergency'],
  ])('adds the upper floor after the facility at level %i', (alertLevel, level) => {
    expect(listAdviceSteps(createEvacuationOrder({ alertLevel, level }))).toEqual([
      'facility',
      'upperFloor',
    ]);
  });

  it('puts the upper floor first at level 5', () => {
    expect(listAdviceSteps(createEvacuationOrder({ alertLevel: 5 }))).toEqual([
      'upperFloorNow',
      'facility',
    ]);
  });

  it('gives only the facility below level 3', () => {
    expect(listAdviceSteps(createSedimentAlert({ alertLevel: 2, level: 'advisory' }))).toEqual([
      'facility',
    ]);
  });

  it.each([
    [null, 'advisory'],
    [1, 'info'],
    [2, 'advisory'],
    [3, 'warning'],
    [4, 'emergency'],
    [5, 'emergency'],
  ])('puts high ground first for a tsunami at level %s', (alertLevel, level) => {
    const notice = createEvacuationOrder({ alertLevel, level, hazardTypes: ['tsunami'] });

    expect(listAdviceSteps(notice)).toEqual(['highGround', 'facility']);
  });
});
