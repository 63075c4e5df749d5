import { ApiError } from '../http/errors.js';
import type { NoticeInput } from './noticeInput.schemas.js';
import type { Notice, NoticeLevel } from './notices.schemas.js';

export interface StoredNotice {
  notice: Notice;
  isSuperseded: boolean;
}

export interface AppendResult {
  notice: Notice;
  /** `false` when the same id and content were already published. */
  isCreated: boolean;
}

/** The `level` that an `alertLevel` from 1 to 5 requires. */
export function getNoticeLevel(alertLevel: number): NoticeLevel {
  if (alertLevel >= 4) {
    return 'emergency';
  }
  if (alertLevel === 3) {
    return 'warning';
  }
  return alertLevel === 2 ? 'advisory' : 'info';
}

/** Fills in the optional fields. */
function buildNotice(input: NoticeInput, issuedAt: Date, predecessor?: Notice): Notice {
  return {
    id: input.id,
    category: input.category,
    level: input.level,
    title: input.title,
    body: input.body,
    areaName: input.areaName,
    areaGeo: input.areaGeo ?? null,
    issuedAt: issuedAt.toISOString(),
    expiresAt: input.expiresAt ? new Date(input.expiresAt).toISOString() : null,
    meshCodes: [...new Set(input.meshCodes ?? predecessor?.meshCodes)],
    alertLevel: input.alertLevel ?? null,
    hazardTypes: [...new Set(input.hazardTypes)],
    supersededNoticeId: input.supersededNoticeId ?? null,
    isCancellation: input.isCancellation ?? false,
    isDrill: input.isDrill ?? false,
    translations: input.translations?.en ? { en: input.translations.en } : {},
  };
}

function serializeContent(notice: Notice): string {
  return JSON.stringify({
    ...notice,
    issuedAt: undefined,
    meshCodes: notice.meshCodes.toSorted(),
    hazardTypes: notice.hazardTypes.toSorted(),
  });
}

function assertSameContent(notice: Notice, existingNotice: Notice): void {
  if (serializeContent(notice) !== serializeContent(existingNotice)) {
    throw new ApiError(
      409,
      'notice_id_conflict',
      `Notice "${notice.id}" exists with other content; publish a new id with supersededNoticeId`,
    );
  }
}

function assertValidLevel({ category, level, alertLevel, hazardTypes }: Notice): void {
  if (alertLevel !== null && level !== getNoticeLevel(alertLevel)) {
    throw new ApiError(
      422,
      'level_mismatch',
      `alertLevel ${alertLevel} requires level "${getNoticeLevel(alertLevel)}", received "${level}"`,
    );
  }
  const isOrder = category === 'evacuation' && (level === 'warning' || level === 'emergency');
  if (isOrder && (alertLevel === null || hazardTypes.length === 0)) {
    throw new ApiError(
      422,
      'incomplete_evacuation_notice',
      `An evacuation notice at level "${level}" requires alertLevel and hazardTypes`,
    );
  }
}

function rejectSupersession(message: string): never {
  throw new ApiError(422, 'invalid_supersession', message);
}

/** Whoever received the predecessor must also receive its successor. */
function assertAreaNotShrunk({ meshCodes }: Notice, predecessor: Notice): void {
  if (meshCodes.length === 0) {
    return;
  }
  const advice = 'to shrink an area, cancel the notice and issue a new one';
  if (predecessor.meshCodes.length === 0) {
    rejectSupersession(
      `meshCodes must be empty because "${predecessor.id}" is city-wide; ${advice}`,
    );
  }
  const missingCodes = predecessor.meshCodes.filter((meshCode) => !meshCodes.includes(meshCode));
  if (missingCodes.length > 0) {
    rejectSupersession(
      `meshCodes omits ${missingCodes.join(', ')} of "${predecessor.id}"; ${advice}`,
    );
  }
}

function assertValidSupersession(notice: Notice, predecessor?: StoredNotice): void {
  const { supersededNoticeId } = notice;
  if (supersededNoticeId === null) {
    if (notice.isCancellation) {
      rejectSupersession('isCancellation requires supersededNoticeId');
    }
    return;
  }
  if (!predecessor) {
    rejectSupersession(`supersededNoticeId "${supersededNoticeId}" does not exist`);
  }
  if (predecessor.isSuperseded) {
    rejectSupersession(`supersededNoticeId "${supersededNoticeId}" is already superseded`);
  }
  if (predecessor.notice.isDrill !== notice.isDrill) {
    rejectSupersession(
      `isDrill must be ${predecessor.notice.isDrill}, as in "${supersededNoticeId}"`,
    );
  }
  assertAreaNotShrunk(notice, predecessor.notice);
}

/**
 * Applies the publishing rules, and records an accepted notice in `storedById` so that the next
 * input of the same batch sees it. Throws an `ApiError` with status 409 or 422.
 */
export function acceptNotice(
  input: NoticeInput,
  issuedAt: Date,
  storedById: Map<string, StoredNotice>,
): AppendResult {
  const predecessor = input.supersededNoticeId
    ? storedById.get(input.supersededNoticeId)
    : undefined;
  const notice = buildNotice(input, issuedAt, predecessor?.notice);

  const existing = storedById.get(notice.id);
  if (existing) {
    assertSameContent(notice, existing.notice);
    return { notice: existing.notice, isCreated: false };
  }
  assertValidLevel(notice);
  assertValidSupersession(notice, predecessor);

  storedById.set(notice.id, { notice, isSuperseded: false });
  if (predecessor) {
    predecessor.isSuperseded = true;
  }
  return { notice, isCreated: true };
}
