import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProgressMeter } from '@/components/ui/ProgressMeter';
import { Typography } from '@/components/ui/Typography';
import { formatFileSize } from '@/i18n/numberFormat';
import { useStoreSelector } from '@/redux/hooks';
import { spacing } from '@/theme';

export function DataPackProgress(): ReactElement | null {
  const { t } = useTranslation();
  const progress = useStoreSelector((state) => state.dataPack.progress);
  const release = useStoreSelector((state) => state.dataPack.latestRelease);
  if (progress === null || release === null) return null;

  const label = t(`dataPack.stages.${progress.stage}`);
  const fraction = progress.percent / 100;
  const receivedBytes = release.sizeBytes * (progress.stage === 'downloading' ? fraction : 1);

  return (
    <View style={styles.progress}>
      <View style={styles.labels}>
        <Typography isBold>{label}</Typography>
        <Typography isBold language="en" color="primary">{`${progress.percent}%`}</Typography>
      </View>
      <ProgressMeter fraction={fraction} accessibilityLabel={label} />
      <Typography variant="caption" color="textSecondary">
        {t('dataPack.receivedSize', {
          received: formatFileSize(receivedBytes),
          total: formatFileSize(release.sizeBytes),
        })}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.xs },
  labels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
