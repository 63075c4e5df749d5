import { findCoveredPlaces } from '@/domain/notices/coverage';
import { getTranslator } from '@/i18n';
import { composeNotification } from '@/i18n/noticeText';
import type { PublishedNotice } from '@/types/api';
import type { UserPlace } from '@/types/notices';

import type { RootState } from '../rootReducer';
import { selectIsWatchingInBackground, selectUserPlaces } from '../selectors/watchAreaSelectors';
import { selectCoarsePosition } from '../slices/locationSlice';
import type { AppThunk } from '../store';

/** Without location updates the watched position can be hours old, so it is not "your location". */
function selectNotificationPlaces(state: RootState, isForeground: boolean): UserPlace[] {
  const hasLocationUpdates = isForeground || selectIsWatchingInBackground(state);
  if (hasLocationUpdates && selectCoarsePosition(state) !== null) return selectUserPlaces(state);

  const { currentArea, places } = state.watchAreas;
  const label = getTranslator(state.settings.language)('notices.places.lastKnownPosition');
  return currentArea ? [{ ...currentArea, label, useCurrent: false }, ...places] : places;
}

/** Does nothing for a category that is switched off. */
export function showNoticeNotification(notice: PublishedNotice): AppThunk {
  return async (_dispatch, getState, { dataPack, notifications, system }) => {
    const { categories, language } = getState().settings;
    if (!categories[notice.category]) return;

    const places = selectNotificationPlaces(getState(), system.isForeground());
    const cityBoundary = dataPack.getLoadedPack()?.manifest.boundary ?? null;
    const coveredPlaces = findCoveredPlaces(notice, places, cityBoundary);
    await notifications.showNotification(composeNotification(notice, coveredPlaces, language));
  };
}
