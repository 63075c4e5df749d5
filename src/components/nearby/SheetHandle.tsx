import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/hooks/useTheme';
import { radius, spacing } from '@/theme';

export const SHEET_HANDLE_HEIGHT = spacing.md;

interface SheetHandleProps {
  isExpanded: boolean;
  onPress: () => void;
}

/** A button as well, for people who cannot drag. Its target extends above the sheet. */
export function SheetHandle({ isExpanded, onPress }: SheetHandleProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.handle}>
      <Touchable
        accessibilityLabel={t(isExpanded ? 'map.sheet.collapse' : 'map.sheet.expand')}
        aria-expanded={isExpanded}
        onPress={onPress}
        style={styles.target}>
        <View style={[styles.indicator, { backgroundColor: colors.controlBorder }]} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  handle: { height: SHEET_HANDLE_HEIGHT, alignItems: 'center' },
  target: {
    position: 'absolute',
    bottom: 0,
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.sm,
  },
  indicator: { width: 40, height: 5, marginBottom: 3, borderRadius: radius.full },
});
