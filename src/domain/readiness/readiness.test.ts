import { createTimestamp, TEST_TIME_MS } from '../../../test/factories';
import { assessReadiness } from './readiness';

const READY_INPUTS = {
  isPackLoaded: true,
  isPackPending: false,
  areNotificationsAllowed: true,
  isEvacuationCategoryEnabled: true,
  isWatchingInBackground: true,
  isOnline: true,
  pushStatus: 'connected',
  lastContactAt: createTimestamp(),
  nowMs: TEST_TIME_MS,
};

describe('assessReadiness', () => {
  it.each([
    ['offlineData', 'needsFix', { isPackLoaded: false }],
    ['offlineData', 'pending', { isPackLoaded: false, isPackPending: true }],
    ['offlineData', 'ready', { isPackPending: true }],
    ['notifications', 'needsFix', { areNotificationsAllowed: false }],
    ['notifications', 'needsFix', { isEvacuationCategoryEnabled: false }],
    ['backgroundLocation', 'needsFix', { isWatchingInBackground: false }],
    ['pushConnection', 'needsFix', { pushStatus: 'disconnected' }],
    ['pushConnection', 'needsFix', { isOnline: false }],
    ['pushConnection', 'pending', { pushStatus: 'connecting' }],
    ['lastContact', 'ready', { lastContactAt: createTimestamp(-30) }],
    ['lastContact', 'needsFix', { lastContactAt: createTimestamp(-31) }],
    ['lastContact', 'needsFix', { lastContactAt: null }],
  ])('rates %s as %s with %j', (item, expectedState, overrides) => {
    expect(assessReadiness({ ...READY_INPUTS, ...overrides })[item]).toBe(expectedState);
  });
});
