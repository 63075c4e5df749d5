import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { PublishedTextRow } from '@/components/common/PublishedTextRow';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { getNoticeArea } from '@/domain/alerts/noticeArea';
import { useDataPack } from '@/hooks/dataPack/useDataPack';
import { useMapNavigation } from '@/hooks/map/useMapNavigation';
import { useLanguage } from '@/hooks/useLanguage';
import { formatHazardTypes } from '@/i18n/facilityFormat';
import { formatDateTime } from '@/i18n/dateFormat';
import { getPublishedText } from '@/i18n/noticeText';
import type { PublishedNotice } from '@/types/api';

interface NoticeFactsCardProps {
  notice: PublishedNotice;
}

export function NoticeFactsCard({ notice }: NoticeFactsCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { openArea } = useMapNavigation();
  const hasMap = useDataPack() !== null;
  const geometry = useMemo(() => getNoticeArea(notice), [notice]);
  const { issuedAt, expiresAt, hazardTypes, isDrill } = notice;
  const { areaName, areaNameLanguage } = getPublishedText(notice, language);
  const mapLabel = isDrill ? t('notices.drillPrefix') + areaName : areaName;

  return (
    <ListCard>
      {areaNameLanguage !== language ? (
        <PublishedTextRow icon="location-outline" label={t('alerts.detail.area')} text={areaName} />
      ) : (
        <ListRow icon="location-outline" label={t('alerts.detail.area')} value={areaName} />
      )}
      {hasMap && geometry && (
        <ListRow
          icon="map-outline"
          label={t('alerts.detail.showOnMap')}
          onPress={() => openArea({ name: mapLabel, geometry })}
        />
      )}
      {hazardTypes.length > 0 && (
        <ListRow
          icon="warning-outline"
          label={t('alerts.detail.hazards')}
          value={formatHazardTypes(hazardTypes, t)}
        />
      )}
      <ListRow
        icon="time-outline"
        label={t('alerts.detail.issuedAt')}
        value={formatDateTime(issuedAt, language)}
      />
      {expiresAt !== null && (
        <ListRow
          icon="hourglass-outline"
          label={t('alerts.detail.expiresAt')}
          value={formatDateTime(expiresAt, language)}
        />
      )}
    </ListCard>
  );
}
