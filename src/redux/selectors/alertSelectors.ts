import { createSelector } from '@reduxjs/toolkit';

import { findUnavailableStatuses, isStatusReportRecent } from '@/domain/alerts/availability';
import { isEvacuationAlert } from '@/domain/alerts/localAlerts';
import { coversPoint } from '@/domain/notices/coverage';
import { findActiveNotices } from '@/domain/notices/noticeState';
import type { RootState } from '@/redux/rootReducer';
import { selectPositionFix } from '@/redux/slices/locationSlice';
import type { AreaGeometry } from '@/types/api';
import type { UserPlace } from '@/types/notices';

import { selectNotices } from './noticeSelectors';
import { selectUserPlaces } from './watchAreaSelectors';

/**
 * The user's places, whose position moves in steps of 50 m so that most fixes render nothing. A fix
 * that has entered an alert's area is used at once: its edge can be less than one step away.
 */
export const selectAlertPlaces = createSelector(
  [
    selectUserPlaces,
    selectPositionFix,
    selectNotices,
    (_state: RootState, cityBoundary: AreaGeometry | null) => cityBoundary,
  ],
  (places, fix, notices, cityBoundary): UserPlace[] => {
    const [position, ...savedPlaces] = places;
    if (fix === null || !position?.useCurrent) return places;

    const hasEnteredArea = findActiveNotices(notices, fix.timestampMs)
      .filter(isEvacuationAlert)
      .some(
        (notice) =>
          coversPoint(notice, fix, cityBoundary) && !coversPoint(notice, position, cityBoundary),
      );
    return hasEnteredArea ? [{ ...position, lat: fix.lat, lon: fix.lon }, ...savedPlaces] : places;
  },
);

/** The closed and full facilities. Unlike the displayed statuses, these outlast the connection. */
export const selectUnavailableStatuses = createSelector(
  [
    (state: RootState) => state.facilityStatuses.statuses,
    (state: RootState, nowMs: number) =>
      isStatusReportRecent(state.facilityStatuses.fetchedAt, nowMs),
  ],
  (statuses, isRecent) => findUnavailableStatuses(isRecent ? statuses : []),
);
