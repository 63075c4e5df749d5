import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { findUnlistedHazards } from '@/domain/alerts/targetHazards';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useLanguage } from '@/hooks/useLanguage';
import { formatHazardTypes } from '@/i18n/facilityFormat';
import { formatRecentTime } from '@/i18n/dateFormat';
import { useStoreSelector } from '@/redux/hooks';
import { selectUnavailableStatuses } from '@/redux/selectors/alertSelectors';
import { selectActiveNotices } from '@/redux/selectors/noticeSelectors';
import type { Facility } from '@/types/api';

import { useCoverageInputs } from './useCoverageInputs';

/** One line for each reason not to walk to `facility`, or null when there is none. */
export function useTargetWarning(facility: Facility): string | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const nowMs = useCurrentTime();
  const { places, cityBoundary } = useCoverageInputs();
  const activeNotices = useStoreSelector((state) => selectActiveNotices(state, nowMs));
  const status = useStoreSelector((state) =>
    selectUnavailableStatuses(state, nowMs).get(facility.id),
  );
  const unlistedHazards = useMemo(
    () => findUnlistedHazards(facility, activeNotices, places, cityBoundary),
    [activeNotices, cityBoundary, facility, places],
  );

  const lines: string[] = [];
  if (status) {
    const time = formatRecentTime(status.updatedAt, language, nowMs);
    lines.push(t(`alerts.target.${status.openStatus}`, { time }));
  }
  if (unlistedHazards) {
    const prefix = unlistedHazards.isDrill ? t('notices.drillPrefix') : '';
    const reason = facility.hazards.length > 0 ? 'notListed' : 'notStated';
    const hazards = formatHazardTypes(unlistedHazards.hazardTypes, t);
    lines.push(prefix + t(`alerts.target.${reason}`, { hazards }));
  }
  return lines.length > 0 ? lines.join('\n') : null;
}
