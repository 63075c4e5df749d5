import { millisecondsInHour } from 'date-fns/constants';

import type { UnavailableStatus, UnavailableStatuses } from '@/types/alerts';
import type { FacilityStatus } from '@/types/api';

const MAX_OFFLINE_STATUS_AGE_MS = 6 * millisecondsInHour;

/**
 * The age counts from `fetchedAt`, when the city last reported the statuses to this device. Counted
 * from `updatedAt`, losing the signal would send people to a shelter that has been closed all day.
 */
export function isStatusReportRecent(fetchedAt: string | null, nowMs: number): boolean {
  return fetchedAt !== null && nowMs - Date.parse(fetchedAt) <= MAX_OFFLINE_STATUS_AGE_MS;
}

export function findUnavailableStatuses(statuses: FacilityStatus[]): UnavailableStatuses {
  const unavailableStatuses = new Map<string, UnavailableStatus>();
  for (const { facilityId, openStatus, updatedAt } of statuses) {
    if (openStatus === 'closed' || openStatus === 'full') {
      unavailableStatuses.set(facilityId, { openStatus, updatedAt });
    }
  }
  return unavailableStatuses;
}
