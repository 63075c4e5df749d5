import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LayerPicker } from '@/components/hazards/LayerPicker';
import { IconButton } from '@/components/ui/IconButton';
import { useStoreDispatch, useStoreSelector } from '@/redux/hooks';
import { selectHasPosition } from '@/redux/selectors/mapSelectors';
import { recenterMap } from '@/redux/slices/mapSlice';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';

export const MAP_CONTROLS_LENGTH = 3 * MIN_TOUCH_SIZE + 2 * spacing.xs;

interface MapControlsProps {
  direction: 'row' | 'column';
  hasRecenter?: boolean;
}

export function MapControls({ direction, hasRecenter = true }: MapControlsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useStoreDispatch();
  const hasPosition = useStoreSelector(selectHasPosition);
  const [isLayerPickerVisible, setIsLayerPickerVisible] = useState(false);

  return (
    <>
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
          onPress={() => setIsLayerPickerVisible(true)}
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
      <LayerPicker
        isVisible={isLayerPickerVisible}
        onClose={() => setIsLayerPickerVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.xs, pointerEvents: 'box-none' },
});
