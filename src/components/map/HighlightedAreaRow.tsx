import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Typography } from '@/components/ui/Typography';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useTheme } from '@/hooks/useTheme';
import { useStoreDispatch, useStoreSelector } from '@/redux/hooks';
import { clearHighlightedArea, selectHighlightedArea } from '@/redux/slices/mapSlice';
import { spacing } from '@/theme';

export function HighlightedAreaRow(): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const dispatch = useStoreDispatch();
  const area = useStoreSelector(selectHighlightedArea);
  if (area === null) return null;

  return (
    <View style={[styles.row, { backgroundColor: colors.primaryTint }]}>
      {!isLargeText && <Icon name="scan-outline" size={24} />}
      <View style={styles.label}>
        <Typography variant="caption" color="primary">
          {t('map.highlightedArea')}
        </Typography>
        <Typography variant="caption" color="primary" isBold>
          {area.name}
        </Typography>
      </View>
      <IconButton
        icon="close"
        color="primary"
        accessibilityLabel={t('map.hideHighlightedArea')}
        onPress={() => dispatch(clearHighlightedArea())}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingLeft: spacing.sm },
  label: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.xs,
    paddingVertical: spacing.xs,
  },
});
