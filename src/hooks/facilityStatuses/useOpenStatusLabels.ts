import { useTranslation } from 'react-i18next';

import { useLanguage } from '@/hooks/useLanguage';
import { formatStatusTime } from '@/i18n/facilityFormat';
import { useStoreSelector } from '@/redux/hooks';
import type { Facility, OpenStatus } from '@/types/api';

import { useFacilityStatus } from './useFacilityStatus';

interface OpenStatusLabels {
  openStatus: OpenStatus;
  statusLabel: string;
  timeLabel: string | null;
}

/** Null for an AED with no reported status, because a city opens shelters, not AEDs. */
export function useOpenStatusLabels(facility: Facility): OpenStatusLabels | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const status = useFacilityStatus(facility.id);
  const timeLabel = useStoreSelector(({ facilityStatuses: { fetchedAt } }) =>
    status && fetchedAt ? formatStatusTime(status, fetchedAt, language) : null,
  );
  if (status === null && facility.type === 'aed') return null;

  const openStatus = status?.openStatus ?? 'unknown';
  return { openStatus, statusLabel: t(`facility.openStatuses.${openStatus}`), timeLabel };
}
