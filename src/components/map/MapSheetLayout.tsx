import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LayerPicker } from '@/components/hazards/LayerPicker';
import { NearbySheet } from '@/components/nearby/NearbySheet';
import { useViewSize } from '@/hooks/useViewSize';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';
import type { DataPack } from '@/types/dataPack';

import { FacilityMap } from './FacilityMap';
import { MapBannerCard } from './MapBannerCard';
import { MAP_CONTROLS_LENGTH, MapControls } from './MapControls';
import { OfflineBadge } from './OfflineBadge';
import { StatusBarScrim } from './StatusBarScrim';

const OVERLAY_MARGIN = spacing.sm;
/** The handle and the title row. */
const COLLAPSED_CONTENT_HEIGHT = 64;

interface MapSheetLayoutProps {
  pack: DataPack;
}

/** The map under its banners, its controls and the Nearby sheet. */
export function MapSheetLayout({ pack }: MapSheetLayoutProps): ReactElement {
  const [{ height }, handleLayout] = useViewSize();
  const bannerTop = useSafeAreaInsets().top + spacing.xs;
  const [bannerHeight, setBannerHeight] = useState(0);
  const [isSheetCollapsed, setIsSheetCollapsed] = useState(false);
  const [isLayerPickerVisible, setIsLayerPickerVisible] = useState(false);
  const collapsedHeight = useBottomTabBarHeight() + COLLAPSED_CONTENT_HEIGHT;
  const halfHeight = Math.round(height / 2);
  const halfSheetTop = height - halfHeight;
  const sheetTop = useSharedValue(halfSheetTop);

  const overlayHeight = halfSheetTop - bannerTop - 2 * OVERLAY_MARGIN;
  // The banners and the map share the height that a collapsed sheet frees.
  const freedHeight = isSheetCollapsed ? halfHeight - collapsedHeight : 0;
  const maxBannerHeight = overlayHeight - MIN_TOUCH_SIZE + freedHeight / 2;
  const doesColumnFit = bannerHeight + MAP_CONTROLS_LENGTH <= overlayHeight;
  const mapInsets = {
    top: bannerTop + bannerHeight,
    bottom: isSheetCollapsed ? collapsedHeight : halfHeight,
    right: (doesColumnFit ? MIN_TOUCH_SIZE : MAP_CONTROLS_LENGTH) + spacing.xxs,
    controlRowHeight: doesColumnFit ? 0 : MIN_TOUCH_SIZE + OVERLAY_MARGIN,
  };
  // The controls follow the sheet down, and stay behind it when it expands.
  const controlsOffset = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.max(sheetTop.get(), halfSheetTop) - height }],
  }));

  return (
    <View style={styles.screen} onLayout={handleLayout}>
      <FacilityMap cityHall={pack.manifest.cityHall} insets={mapInsets} />
      <StatusBarScrim />
      <View
        style={[styles.banners, { top: bannerTop }, isLayerPickerVisible && styles.hidden]}
        onLayout={({ nativeEvent }) => setBannerHeight(nativeEvent.layout.height)}>
        <MapBannerCard maxHeight={maxBannerHeight} />
        <OfflineBadge />
      </View>
      <Animated.View style={[styles.controls, controlsOffset]}>
        <MapControls
          direction={doesColumnFit ? 'column' : 'row'}
          onLayersPress={() => setIsLayerPickerVisible(true)}
        />
      </Animated.View>
      <NearbySheet
        pack={pack}
        collapsedHeight={collapsedHeight}
        halfHeight={halfHeight}
        expandedHeight={height - bannerTop + spacing.xxs}
        animatedTop={sheetTop}
        onCollapsedChange={setIsSheetCollapsed}
      />
      <LayerPicker
        isVisible={isLayerPickerVisible}
        onClose={() => setIsLayerPickerVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  banners: {
    position: 'absolute',
    left: OVERLAY_MARGIN,
    right: OVERLAY_MARGIN,
    gap: spacing.xs,
    pointerEvents: 'box-none',
  },
  // The Layer Picker leaves only the map behind the banners to show the effect of a toggle.
  hidden: { opacity: 0 },
  controls: { position: 'absolute', right: OVERLAY_MARGIN, bottom: OVERLAY_MARGIN },
});
