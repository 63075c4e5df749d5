import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Typography } from '@/components/ui/Typography';
import { useStatusSharing } from '@/hooks/safety/useStatusSharing';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useLanguage } from '@/hooks/useLanguage';
import { formatDateTime, formatRecentTime } from '@/i18n/dateFormat';
import { detectTextLanguage } from '@/i18n/textLanguage';
import { deleteStatus } from '@/redux/thunks/safetyThunks';
import { spacing } from '@/theme';
import type { SafetyStatus } from '@/types/safety';

import { RecordCard } from './RecordCard';

interface StatusRecordCardProps {
  record: SafetyStatus;
}

export function StatusRecordCard({ record }: StatusRecordCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const nowMs = useCurrentTime();
  const shareStatus = useStatusSharing();
  const { id, status, facilityName, message, createdAt, sharedAt } = record;
  const time = formatDateTime(createdAt, language);

  return (
    <RecordCard
      result={status}
      title={t(`safety.statuses.${status}`)}
      time={time}
      deletion={deleteStatus(id)}>
      {facilityName ? (
        <Typography isBold language="ja">
          {facilityName}
        </Typography>
      ) : null}
      {message ? (
        <Typography language={detectTextLanguage(message, language)}>{message}</Typography>
      ) : null}
      <View style={styles.footer}>
        <Typography variant="caption" color="textSecondary">
          {sharedAt
            ? t('safety.history.sharedAt', { time: formatRecentTime(sharedAt, language, nowMs) })
            : t('safety.history.notShared')}
        </Typography>
        <Button
          variant="secondary"
          icon="share-outline"
          isCompact
          label={t('common.share')}
          accessibilityLabel={t('safety.history.share', { time })}
          onPress={() => shareStatus(record)}
        />
      </View>
    </RecordCard>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
