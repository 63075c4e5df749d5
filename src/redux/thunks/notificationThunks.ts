import { findCoveredPlaces } from '@/domain/notices/coverage';
import { composeNotification } from '@/i18n/noticeText';
import type { PublishedNotice } from '@/types/api';

import { selectIsWatchingInBackground, selectUserPlaces } from '../selectors/watchAreaSelectors';
import { selectWatchPlaces } from '../slices/watchAreasSlice';
import type { AppThunk } from '../store';

/** Does nothing for a category that is switched off. */
export function showNoticeNotification(notice: PublishedNotice): AppThunk {
  return async (_dispatch, getState, { dataPack, notifications, system }) => {
    const state = getState();
    const { categories, language } = state.settings;
    if (!categories[notice.category]) return;

    // Without location updates the last fix can be hours old, and must not be called "your location".
    const isPositionCurrent = system.isForeground() || selectIsWatchingInBackground(state);
    const places = isPositionCurrent ? selectUserPlaces(state) : selectWatchPlaces(state);
    const cityBoundary = dataPack.getLoadedPack()?.manifest.boundary ?? null;
    const coveredPlaces = findCoveredPlaces(notice, places, cityBoundary);
    await notifications.showNotification(composeNotification(notice, coveredPlaces, language));
  };
}
