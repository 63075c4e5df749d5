import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Section } from '@/components/layout/Section';
import { Button } from '@/components/ui/Button';
import { useLanguage } from '@/hooks/useLanguage';
import { formatHeadline } from '@/i18n/noticeText';
import { spacing } from '@/theme';
import type { PublishedNotice } from '@/types/api';

import { NoticeLevelCard } from './NoticeLevelCard';

interface PriorityNoticeSectionProps {
  notice: PublishedNotice;
  nowMs: number;
  /** The advice. */
  children: ReactNode;
}

/** The notice that decides the advice, when that is not the one being read. */
export function PriorityNoticeSection({
  notice,
  nowMs,
  children,
}: PriorityNoticeSectionProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();

  return (
    <Section title={t('alerts.advice.moreUrgent')}>
      <NoticeLevelCard notice={notice} state="active" nowMs={nowMs}>
        {children}
        <Button
          variant="secondary"
          isCompact
          label={formatHeadline(notice, language)}
          onPress={() => navigation.navigate('NoticeDetail', { noticeId: notice.id })}
          style={styles.link}
        />
      </NoticeLevelCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  link: { marginTop: spacing.xs },
});
