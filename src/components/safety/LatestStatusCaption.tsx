import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Typography } from '@/components/ui/Typography';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useLanguage } from '@/hooks/useLanguage';
import { formatRecentTime } from '@/i18n/dateFormat';
import { useStoreSelector } from '@/redux/hooks';
import { selectLatestStatus } from '@/redux/slices/safetyStatusesSlice';
import { spacing } from '@/theme';

export function LatestStatusCaption(): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const isLargeText = useIsLargeText();
  const nowMs = useCurrentTime();
  const record = useStoreSelector(selectLatestStatus);

  if (!record) return null;
  const savedText = t('safety.myStatus.lastSaved', {
    time: formatRecentTime(record.createdAt, language, nowMs),
    status: t(`safety.statuses.${record.status}`),
  });
  const facts = [savedText, record.sharedAt === null && t('safety.history.notShared')];
  return (
    <Typography variant="caption" color="textSecondary" style={styles.caption}>
      {facts.filter(Boolean).join(isLargeText ? '\n' : t('common.factSeparator'))}
    </Typography>
  );
}

const styles = StyleSheet.create({
  caption: { marginTop: spacing.xs, textAlign: 'center' },
});
