import { useIsFocused } from '@react-navigation/native';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FadingScrollView } from '@/components/layout/FadingScrollView';
import { Divider } from '@/components/ui/Divider';
import { IconButton } from '@/components/ui/IconButton';
import { Typography } from '@/components/ui/Typography';
import { HAZARD_LAYER_IDS } from '@/constants/hazardLayers';
import { useTheme } from '@/hooks/useTheme';
import { radius, SCREEN_INSET, spacing } from '@/theme';

import { LayerOpacitySlider } from './LayerOpacitySlider';
import { LayerToggle } from './LayerToggle';

interface LayerPickerProps {
  isVisible: boolean;
  onClose: () => void;
}

/** The backdrop is clear, so that each change shows on the map in its true colours. */
export function LayerPicker({ isVisible, onClose }: LayerPickerProps): ReactElement {
  const { t } = useTranslation();
  const { colors, shadows } = useTheme();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  // A Modal would otherwise stay above the screen that a tapped notification opens.
  const isScreenFocused = useIsFocused();

  return (
    <Modal
      visible={isVisible && isScreenFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'slide'}
      aria-label={t('hazards.picker.title')}
      onRequestClose={onClose}>
      <Pressable aria-hidden tabIndex={-1} onPress={() => onClose()} style={styles.backdrop} />
      <View
        style={[
          styles.sheet,
          {
            backgroundColor: colors.surface,
            boxShadow: shadows.floating,
            paddingBottom: insets.bottom,
          },
        ]}>
        <View style={styles.header}>
          <Typography variant="heading" role="heading">
            {t('hazards.picker.title')}
          </Typography>
          <IconButton icon="close" accessibilityLabel={t('common.close')} onPress={onClose} />
        </View>
        <Divider />
        <FadingScrollView fadeColor={colors.surface} gap={0}>
          {HAZARD_LAYER_IDS.map((layerId) => (
            <Fragment key={layerId}>
              <LayerToggle layerId={layerId} />
              <Divider />
            </Fragment>
          ))}
          <LayerOpacitySlider />
        </FadingScrollView>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1 },
  sheet: {
    maxHeight: '81%',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: spacing.xxs,
    paddingLeft: SCREEN_INSET,
    paddingRight: spacing.xxs,
  },
});
