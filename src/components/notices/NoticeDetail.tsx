import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AdviceActions } from '@/components/alerts/AdviceActions';
import { AdviceCard } from '@/components/alerts/AdviceCard';
import { UncoveredAdvice } from '@/components/alerts/UncoveredAdvice';
import { StackScreenLayout } from '@/components/layout/StackScreenLayout';
import { Callout } from '@/components/ui/Callout';
import { hasNoticeEnded } from '@/domain/alerts/appearance';
import { isEvacuationAlert } from '@/domain/alerts/localAlerts';
import { getNoticeState } from '@/domain/notices/noticeState';
import { useCoveredPlaces } from '@/hooks/alerts/useCoveredPlaces';
import { useEvacuationAdvice } from '@/hooks/alerts/useEvacuationAdvice';
import { useLocalAlerts } from '@/hooks/alerts/useLocalAlerts';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useStoreSelector } from '@/redux/hooks';
import { selectSuccessorIndex } from '@/redux/selectors/noticeSelectors';
import type { PublishedNotice } from '@/types/api';
import type { UserPlace } from '@/types/notices';

import { EndedNoticeCallout } from './EndedNoticeCallout';
import { NoticeFactsCard } from './NoticeFactsCard';
import { NoticeSummaryCard } from './NoticeSummaryCard';
import { NoticeText } from './NoticeText';
import { PlaceChips } from './PlaceChips';
import { PriorityNoticeCallout } from './PriorityNoticeCallout';

interface NoticeDetailProps {
  notice: PublishedNotice;
}

export function NoticeDetail({ notice }: NoticeDetailProps): ReactElement {
  const { t } = useTranslation();
  const nowMs = useCurrentTime();
  const successors = useStoreSelector(selectSuccessorIndex);
  const state = getNoticeState(notice, successors, nowMs);
  const needsAdvice = state === 'active' && isEvacuationAlert(notice);

  const coveredPlaces = useCoveredPlaces(notice);
  const [selectedPlace, setSelectedPlace] = useState<UserPlace>();
  const place =
    coveredPlaces.find((candidate) => candidate === selectedPlace) ?? coveredPlaces[0] ?? null;
  const advice = useEvacuationAdvice(useLocalAlerts(nowMs), needsAdvice ? place : null, nowMs);

  return (
    <StackScreenLayout
      title={t(`notices.categories.${notice.category}`)}
      footer={advice && <AdviceActions advice={advice} />}>
      {notice.isDrill && <Callout tone="info" message={t('alerts.detail.drill')} />}
      {hasNoticeEnded(state) && (
        <EndedNoticeCallout state={state} successor={successors.get(notice.id)} />
      )}
      {advice && advice.notice.id !== notice.id && <PriorityNoticeCallout notice={advice.notice} />}
      <NoticeSummaryCard notice={notice} state={state} nowMs={nowMs} />
      {advice && (
        <>
          {coveredPlaces.length > 1 && (
            <PlaceChips
              places={coveredPlaces}
              selectedPlace={advice.place}
              onSelect={setSelectedPlace}
            />
          )}
          <AdviceCard advice={advice} />
        </>
      )}
      {needsAdvice && place === null && <UncoveredAdvice notice={notice} />}
      <NoticeText notice={notice} />
      <NoticeFactsCard notice={notice} />
    </StackScreenLayout>
  );
}
