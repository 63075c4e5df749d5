import type { PublishedNotice } from '@/types/api';
import type { Language } from '@/types/device';

import { createSquare } from '../../test/factories/geo';
import { createEvacuationOrder, createNotice } from '../../test/factories/notice';
import { createSedimentAlert } from '../../test/factories/noticeChain';
import { createWatchPlace } from '../../test/factories/watchArea';
import type { AppDriver } from './appDriver';
import { DEMO_POINTS } from './demoCity';

/** An ISO timestamp relative to the real clock, which the browser uses. */
export function getRelativeTimestamp(offsetMinutes: number): string {
  return new Date(Date.now() + offsetMinutes * 60_000).toISOString();
}

const PARENTS_HOME = createWatchPlace(DEMO_POINTS.sedimentSpecial);

/** The saved place that `SEDIMENT_ALERT` covers, with a label in `language`. */
export function createParentsHome(language: Language) {
  return { ...PARENTS_HOME, label: language === 'ja' ? '実家' : 'Parents’ home' };
}

export const ORDER = createEvacuationOrder({
  issuedAt: getRelativeTimestamp(-5),
  areaGeo: createSquare(DEMO_POINTS.start, 500),
  body: 'みなも川が氾濫するおそれがあります。本町・栄町の浸水想定区域にいる方は、全員ただちに避難してください。川や用水路には近づかないでください。',
  translations: {
    en: {
      title: 'Evacuation Instruction issued',
      body: 'The Minamo River may overflow. Everyone in the flood zones of Honmachi and Sakaemachi must evacuate now. Keep away from rivers and canals.',
      areaName: 'Honmachi and Sakaemachi',
    },
  },
});

export const SEDIMENT_ALERT = createSedimentAlert({
  issuedAt: getRelativeTimestamp(-32),
  meshCodes: [PARENTS_HOME.meshCode],
  translations: {
    en: {
      title: 'Landslide risk is rising',
      body: 'Keep away from slopes and streams.',
      areaName: 'Yamate',
    },
  },
});

export const ROUTINE_NOTICES = [
  // Published in Japanese only.
  createNotice({
    id: 'thunder',
    category: 'weather',
    level: 'advisory',
    title: '雷注意報',
    body: '夜遅くまで、落雷や急な強い雨に注意してください。',
    issuedAt: getRelativeTimestamp(-150),
  }),
  createNotice({
    id: 'shelters',
    title: '避難所を12か所開設しました',
    body: '飲み物、食べ物、常備薬を持って避難してください。',
    issuedAt: getRelativeTimestamp(-200),
    translations: {
      en: {
        title: '12 shelters are open',
        body: 'Bring drinks, food and your medicines.',
        areaName: 'The whole city',
      },
    },
  }),
  createNotice({
    id: 'wind',
    category: 'weather',
    level: 'advisory',
    title: '強風注意報',
    body: '海上を中心に、強風に注意してください。',
    issuedAt: getRelativeTimestamp(-24 * 60),
    expiresAt: getRelativeTimestamp(-12 * 60),
    translations: {
      en: {
        title: 'Gale Advisory',
        body: 'Expect strong wind, mainly at sea.',
        areaName: 'The whole city',
      },
    },
  }),
];

export function createNoticePage(notices: PublishedNotice[]) {
  return { notices, cursor: '1', hasMore: false };
}

/** Replaces the listed notices without a notification, so that one launch serves several scenes. */
export async function replaceNotices(
  { page }: AppDriver,
  notices: PublishedNotice[],
): Promise<void> {
  await page.evaluate((payload) => {
    const { store } = window.shirubePreview;
    // An id that stayed in `receivedIds` without its notice would count as a lost notice.
    const newIds = payload.map(({ id }) => id);
    const removedIds = store.getState().notices.receivedIds.filter((id) => !newIds.includes(id));
    store.dispatch({ type: 'notices/removeNotices', payload: removedIds });
    store.dispatch({ type: 'notices/setLoadedNotices', payload });
  }, notices);
}
