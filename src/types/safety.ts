import type { CHECK_RESULTS, SAFETY_STATUS_KINDS } from '@/constants/safety';

export type SafetyStatusKind = (typeof SAFETY_STATUS_KINDS)[number];
export type CheckResult = (typeof CHECK_RESULTS)[number];

export interface SafetyStatus {
  id: string;
  status: SafetyStatusKind;
  facilityId: string | null;
  /** Keeps the record readable after a newer pack has dropped the facility. */
  facilityName: string | null;
  message: string;
  createdAt: string;
  sharedAt: string | null;
}

export interface FamilyContact {
  id: string;
  name: string;
  relation: string;
  /** 10 or 11 ASCII digits. */
  phone: string;
}

export interface CheckLog {
  id: string;
  contactId: string;
  result: CheckResult;
  note: string;
  checkedAt: string;
}
