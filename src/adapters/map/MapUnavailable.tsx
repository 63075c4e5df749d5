import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Typography } from '@/components/ui/Typography';
import { useTheme } from '@/hooks/useTheme';
import { spacing } from '@/theme';

export function MapUnavailable(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View
      style={[StyleSheet.absoluteFill, styles.container, { backgroundColor: colors.background }]}>
      <Icon name="map-outline" size={32} color="textSecondary" />
      <Typography color="textSecondary" style={styles.message}>
        {t('map.unavailable')}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xl,
  },
  message: { textAlign: 'center' },
});
