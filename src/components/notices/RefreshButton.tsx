import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useLanguage } from '@/hooks/useLanguage';
import { formatRecentTime } from '@/i18n/dateFormat';
import { useStoreSelector } from '@/redux/hooks';
import { selectLastContactAt } from '@/redux/slices/pushSlice';
import { spacing } from '@/theme';

interface RefreshButtonProps {
  nowMs: number;
  isRefreshing: boolean;
  onPress: () => void;
}

/** Shows when the list was last current, and refreshes it for those who cannot pull. */
export function RefreshButton({ nowMs, isRefreshing, onPress }: RefreshButtonProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const lastContactAt = useStoreSelector(selectLastContactAt);
  const timeLabel =
    lastContactAt &&
    t('alerts.list.updatedAt', { time: formatRecentTime(lastContactAt, language, nowMs) });

  return (
    <Touchable
      accessibilityLabel={[t('alerts.list.refresh'), timeLabel].filter(Boolean).join(', ')}
      aria-busy={isRefreshing}
      disabled={isRefreshing}
      onPress={() => onPress()}
      style={styles.button}>
      <Typography variant="caption" color="textSecondary">
        {timeLabel ?? t('alerts.list.refresh')}
      </Typography>
      <Icon name="refresh" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
});
