import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AdviceActions } from '@/components/alerts/AdviceActions';
import { LostNoticeCallout } from '@/components/common/LostNoticeCallout';
import { Section } from '@/components/layout/Section';
import { StackScreenLayout } from '@/components/layout/StackScreenLayout';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { hasNoticeEnded } from '@/domain/alerts/appearance';
import { isEvacuationAlert } from '@/domain/alerts/localAlerts';
import { getNoticeState } from '@/domain/notices/noticeState';
import { useCoveredPlaces } from '@/hooks/alerts/useCoveredPlaces';
import { useEvacuationAdvice } from '@/hooks/alerts/useEvacuationAdvice';
import { useLocalAlerts } from '@/hooks/alerts/useLocalAlerts';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useStoreSelector } from '@/redux/hooks';
import { selectSuccessorIndex } from '@/redux/selectors/noticeSelectors';
import type { PublishedNotice } from '@/types/api';
import type { UserPlace } from '@/types/notices';

import { EndedNoticeCallout } from './EndedNoticeCallout';
import { NoticeAdvice } from './NoticeAdvice';
import { NoticeFactsCard } from './NoticeFactsCard';
import { NoticeLevelCard } from './NoticeLevelCard';
import { NoticeText } from './NoticeText';
import { PriorityNoticeSection } from './PriorityNoticeSection';
import { UncoveredNoticeAdvice } from './UncoveredNoticeAdvice';

interface NoticeDetailProps {
  notice: PublishedNotice;
}

/** The advice precedes the city's text, so that it is on the first view at any text size. */
export function NoticeDetail({ notice }: NoticeDetailProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const nowMs = useCurrentTime();
  const successors = useStoreSelector(selectSuccessorIndex);
  const state = getNoticeState(notice, successors, nowMs);
  const needsAdvice = state === 'active' && isEvacuationAlert(notice);

  const coveredPlaces = useCoveredPlaces(notice);
  const [selectedPlace, setSelectedPlace] = useState<UserPlace>();
  const place =
    coveredPlaces.find((candidate) => candidate === selectedPlace) ?? coveredPlaces[0] ?? null;
  const advice = useEvacuationAdvice(useLocalAlerts(nowMs), needsAdvice ? place : null, nowMs);
  const priorityNotice = advice && advice.notice.id !== notice.id ? advice.notice : null;
  const startsWithAdvice = needsAdvice && priorityNotice === null;

  const adviceContent = advice ? (
    <NoticeAdvice advice={advice} places={coveredPlaces} onSelectPlace={setSelectedPlace} />
  ) : (
    <UncoveredNoticeAdvice notice={notice} />
  );
  const textContent = <NoticeText notice={notice} hasEnded={hasNoticeEnded(state)} />;

  return (
    <StackScreenLayout
      title={t(`notices.categories.${notice.category}`)}
      footer={advice && <AdviceActions advice={advice} isCompact={isLargeText} />}>
      {notice.isDrill && <Callout tone="info" message={t('alerts.detail.drill')} />}
      {state === 'active' && <LostNoticeCallout />}
      {hasNoticeEnded(state) && (
        <EndedNoticeCallout state={state} successor={successors.get(notice.id)} />
      )}
      {priorityNotice && (
        <PriorityNoticeSection notice={priorityNotice} nowMs={nowMs}>
          {adviceContent}
        </PriorityNoticeSection>
      )}
      <NoticeLevelCard notice={notice} state={state} nowMs={nowMs}>
        {startsWithAdvice ? adviceContent : textContent}
      </NoticeLevelCard>
      {startsWithAdvice && (
        <Section title={t('alerts.detail.bodyTitle')}>
          <Card>{textContent}</Card>
        </Section>
      )}
      <NoticeFactsCard notice={notice} />
    </StackScreenLayout>
  );
}
