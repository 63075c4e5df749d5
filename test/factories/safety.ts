import type { CheckLog, FamilyContact, SafetyStatus } from '@/types/safety';

import type { StoredState } from '../../dev/fakes/storedRows';
import { createTimestamp } from './time';
import { createWatchPlace } from './watchArea';

export function createContact(overrides: Partial<FamilyContact> = {}): FamilyContact {
  return { id: 'contact-1', name: '山田 花子', relation: '母', phone: '09012345678', ...overrides };
}

export function createContacts(contactCount: number): FamilyContact[] {
  return Array.from({ length: contactCount }, (_, index) =>
    createContact({ id: `contact-${index + 1}`, name: `家族${index + 1}` }),
  );
}

export function createCheckLog(overrides: Partial<CheckLog> = {}): CheckLog {
  return {
    id: 'check-1',
    contactId: 'contact-1',
    result: 'safe',
    note: '',
    checkedAt: createTimestamp(-40),
    ...overrides,
  };
}

export function createSafetyStatus(overrides: Partial<SafetyStatus> = {}): SafetyStatus {
  return {
    id: 'status-1',
    status: 'safe',
    facilityId: null,
    facilityName: null,
    message: '自宅の2階にいます。',
    createdAt: createTimestamp(-60),
    sharedAt: null,
    ...overrides,
  };
}

/** One record of each kind that the user creates. */
export function createPersonalState(): StoredState {
  return {
    family: { contacts: [createContact()], checkLogs: [createCheckLog()] },
    safetyStatuses: { records: [createSafetyStatus()] },
    favourites: {
      records: [{ facilityId: 'shelter-1', facilityName: '東小学校', addedAt: createTimestamp() }],
    },
    watchAreas: { places: [createWatchPlace()] },
  };
}
