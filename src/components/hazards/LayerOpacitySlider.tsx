import Slider from '@react-native-community/slider';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Typography } from '@/components/ui/Typography';
import { useHazardLayerSettings } from '@/hooks/hazards/useHazardLayerSettings';
import { useTheme } from '@/hooks/useTheme';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';

const BUTTON_STEP_PERCENT = 10;

/** The buttons are the alternative to dragging. */
export function LayerOpacitySlider(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { opacityPercent, setOpacity } = useHazardLayerSettings();
  // The map gets the value on release, because each opacity change flashes its tiles on iOS.
  const [draggedPercent, setDraggedPercent] = useState<number | null>(null);
  const displayedPercent = draggedPercent ?? opacityPercent;

  function applyOpacity(percent: number): void {
    setOpacity(percent);
    setDraggedPercent(null);
  }

  return (
    <View>
      <View style={styles.labels}>
        <Typography>{t('hazards.picker.opacity')}</Typography>
        <Typography isBold language="en">{`${displayedPercent}%`}</Typography>
      </View>
      <View style={styles.controls}>
        <IconButton
          icon="remove"
          color="primary"
          accessibilityLabel={t('hazards.picker.decreaseOpacity')}
          onPress={() => applyOpacity(opacityPercent - BUTTON_STEP_PERCENT)}
        />
        <Slider
          role="slider"
          aria-label={t('hazards.picker.opacity')}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={displayedPercent}
          minimumValue={0}
          maximumValue={100}
          step={1}
          tapToSeek
          value={opacityPercent}
          onValueChange={setDraggedPercent}
          onSlidingComplete={applyOpacity}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.controlBorder}
          thumbTintColor={colors.primary}
          style={styles.slider}
        />
        <IconButton
          icon="add"
          color="primary"
          accessibilityLabel={t('hazards.picker.increaseOpacity')}
          onPress={() => applyOpacity(opacityPercent + BUTTON_STEP_PERCENT)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: 'row', justifyContent: 'space-between', paddingTop: spacing.xs },
  controls: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -spacing.sm },
  slider: { flex: 1, height: MIN_TOUCH_SIZE },
});
