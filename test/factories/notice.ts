import type { PublishedNotice } from '@/types/api';

import { createTimestamp } from './time';

/** By default a city-wide general notice, issued 10 minutes ago, that never expires. */
export function createNotice(overrides: Partial<PublishedNotice> = {}): PublishedNotice {
  return {
    id: 'notice-1',
    category: 'general',
    level: 'info',
    title: '給水所の開設について',
    body: '市役所の前で給水を行っています。',
    areaName: '市内全域',
    areaGeo: null,
    issuedAt: createTimestamp(-10),
    expiresAt: null,
    meshCodes: [],
    alertLevel: null,
    hazardTypes: [],
    supersededNoticeId: null,
    isCancellation: false,
    isDrill: false,
    translations: {},
    ...overrides,
  };
}

/** By default a city-wide level 4 order for flood. */
export function createEvacuationOrder(overrides: Partial<PublishedNotice> = {}): PublishedNotice {
  return createNotice({
    id: 'order-1',
    category: 'evacuation',
    level: 'emergency',
    title: '避難指示を発令しました',
    body: '川が氾濫するおそれがあります。危険な場所から全員避難してください。',
    areaName: '本町・栄町',
    alertLevel: 4,
    hazardTypes: ['flood'],
    ...overrides,
  });
}
