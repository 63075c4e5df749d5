import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { useStoreDispatch, useStoreSelector } from '@/redux/hooks';
import { selectHasPosition } from '@/redux/selectors/mapSelectors';
import { recenterMap } from '@/redux/slices/mapSlice';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';

export const MAP_CONTROLS_LENGTH = 3 * MIN_TOUCH_SIZE + 2 * spacing.xs;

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
  const navigation = useNavigation();
  const dispatch = useStoreDispatch();
  const hasPosition = useStoreSelector(selectHasPosition);

  return (
    <View style={[styles.controls, { flexDirection: direction }]}>
      <IconButton
        isFloating
        icon="camera-outline"
        accessibilityLabel={t('map.controls.ar')}
        onPress={() => navigation.navigate('Ar', {})}
      />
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
