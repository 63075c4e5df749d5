import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LayerPicker } from '@/components/hazards/LayerPicker';
import { NearbySheet } from '@/components/nearby/NearbySheet';
import { SHEET_HANDLE_HEIGHT } from '@/components/nearby/SheetHandle';
import { useViewSize } from '@/hooks/useViewSize';
import { MIN_TOUCH_SIZE, spacing, textSizes } from '@/theme';
import type { DataPack } from '@/types/dataPack';

import { FacilityMap } from './FacilityMap';
import { MapBannerCard } from './MapBannerCard';
import { MAP_CONTROLS_LENGTH, MapControls } from './MapControls';
import { OfflineBadge } from './OfflineBadge';
import { StatusBarScrim } from './StatusBarScrim';

const OVERLAY_MARGIN = spacing.sm;
/** The handle, the title, the chips, an origin note and two lines of the first row, at 100% text. */
const MIN_HALF_CONTENT_HEIGHT = 226;

interface MapSheetLayoutProps {
  pack: DataPack;
}

/** The map under its banners, its controls and the Nearby sheet. */
export function MapSheetLayout({ pack }: MapSheetLayoutProps): ReactElement {
  const [{ height }, handleLayout] = useViewSize();
  const { fontScale } = useWindowDimensions();
  const tabBarHeight = useBottomTabBarHeight();
  const bannerTop = useSafeAreaInsets().top + spacing.xs;
  const [bannerHeight, setBannerHeight] = useState(0);
  const [bannerCardHeight, setBannerCardHeight] = useState(0);
  const [isSheetCollapsed, setIsSheetCollapsed] = useState(false);
  const [isLayerPickerVisible, setIsLayerPickerVisible] = useState(false);
  const titleHeight = Math.max(MIN_TOUCH_SIZE, textSizes.heading.lineHeight * fontScale);
  const collapsedHeight = tabBarHeight + SHEET_HANDLE_HEIGHT + titleHeight;
  const halfHeight = Math.max(Math.round(height / 2), tabBarHeight + MIN_HALF_CONTENT_HEIGHT);
  const halfSheetTop = height - halfHeight;
  const sheetTop = useSharedValue(halfSheetTop);

  const overlayHeight = halfSheetTop - bannerTop - 2 * OVERLAY_MARGIN;
  // The banners and the map share the height that a collapsed sheet frees.
  const freedHeight = isSheetCollapsed ? halfHeight - collapsedHeight : 0;
  const maxBannerHeight = overlayHeight - MIN_TOUCH_SIZE + freedHeight / 2;
  // The offline badge is at the left edge, so only the card limits the column of controls.
  const doesColumnFit = bannerCardHeight + MAP_CONTROLS_LENGTH <= overlayHeight;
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
        <View onLayout={({ nativeEvent }) => setBannerCardHeight(nativeEvent.layout.height)}>
          <MapBannerCard maxHeight={maxBannerHeight} />
        </View>
        <OfflineBadge />
      </View>
      <Animated.View
        style={[styles.controls, controlsOffset, isLayerPickerVisible && styles.hidden]}>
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
