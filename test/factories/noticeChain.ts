import type { PublishedNotice } from '@/types/api';

import { TEST_MESH_CODE } from './geo';
import { createNotice } from './notice';
import { createTimestamp } from './time';

/** By default a level 3 alert for the mesh of the test device. */
export function createSedimentAlert(overrides: Partial<PublishedNotice> = {}): PublishedNotice {
  return createNotice({
    id: 'alert-1',
    category: 'sediment_alert',
    level: 'warning',
    title: '土砂災害の危険度が高まっています',
    body: '崖や沢から離れてください。',
    areaName: '山手地区',
    alertLevel: 3,
    hazardTypes: ['sediment'],
    meshCodes: [TEST_MESH_CODE],
    ...overrides,
  });
}

/** A correction of `predecessor`, issued now. */
export function createSuccessor(
  predecessor: PublishedNotice,
  overrides: Partial<PublishedNotice> = {},
): PublishedNotice {
  return {
    ...predecessor,
    id: 'successor-1',
    issuedAt: createTimestamp(),
    supersededNoticeId: predecessor.id,
    ...overrides,
  };
}

/** The lift of `predecessor`, issued now. */
export function createCancellation(
  predecessor: PublishedNotice,
  overrides: Partial<PublishedNotice> = {},
): PublishedNotice {
  return createSuccessor(predecessor, {
    id: 'lift-1',
    title: '解除しました',
    isCancellation: true,
    ...overrides,
  });
}
