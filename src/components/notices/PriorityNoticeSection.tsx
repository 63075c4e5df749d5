import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/ui/Divider';
import { ListRow } from '@/components/ui/ListRow';
import { Typography } from '@/components/ui/Typography';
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
    <View style={styles.section}>
      <Typography role="heading" variant="caption" isBold>
        {t('alerts.advice.moreUrgent')}
      </Typography>
      <NoticeLevelCard notice={notice} state="active" nowMs={nowMs}>
        {children}
        <View style={styles.link}>
          <Divider />
          <ListRow
            icon="document-text-outline"
            label={formatHeadline(notice, language)}
            onPress={() => navigation.navigate('NoticeDetail', { noticeId: notice.id })}
          />
        </View>
      </NoticeLevelCard>
    </View>
  );
}

const styles = StyleSheet.create({
  // Tighter than a Section, so that the distance stays in the first view with large text.
  section: { gap: spacing.xxs },
  // The row's own padding replaces the card's.
  link: { marginTop: spacing.xs, marginBottom: -spacing.xs },
});
