import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { useStoreDispatch, useStoreSelector } from '@/redux/hooks';
import { selectHasPosition } from '@/redux/selectors/mapSelectors';
import { recenterMap } from '@/redux/slices/mapSlice';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';

import { ArButton } from './ArButton';

/** The height of the column of controls. */
export function useMapControlsHeight(): number {
  const controlCount = useIsShortWindow() ? 2 : 3;
  return controlCount * (MIN_TOUCH_SIZE + spacing.xs) - spacing.xs;
}

interface MapControlsProps {
  direction: 'row' | 'column';
  hasRecenter?: boolean;
  onLayersPress: () => void;
}

export function MapControls({
  direction,
  hasRecenter = true,
  onLayersPress,
}: MapControlsProps): ReactElement {
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();
  const dispatch = useStoreDispatch();
  const hasPosition = useStoreSelector(selectHasPosition);

  return (
    <View style={[styles.controls, { flexDirection: direction }]}>
      {/* A short window has it beside the Nearby title instead. */}
      {!isShortWindow && <ArButton isFloating />}
      <IconButton
        isFloating
        icon="layers-outline"
        accessibilityLabel={t('map.controls.layers')}
        onPress={onLayersPress}
      />
      {hasRecenter && (
        <IconButton
          isFloating
          icon={hasPosition ? 'locate' : 'business-outline'}
          accessibilityLabel={t(
            hasPosition ? 'map.controls.recenter' : 'map.controls.centerOnCityHall',
          )}
          onPress={() => dispatch(recenterMap())}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.xs, pointerEvents: 'box-none' },
});
