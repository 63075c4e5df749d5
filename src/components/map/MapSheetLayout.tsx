import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LayerPicker } from '@/components/hazards/LayerPicker';
import { NearbySheet } from '@/components/nearby/NearbySheet';
import { useSheetLayout } from '@/hooks/map/useSheetLayout';
import { useViewSize } from '@/hooks/useViewSize';
import { useStoreSelector } from '@/redux/hooks';
import { selectIsOnline } from '@/redux/slices/deviceSlice';
import { selectHighlightedArea } from '@/redux/slices/mapSlice';
import { MIN_TOUCH_SIZE, spacing, textSizes } from '@/theme';
import type { DataPack } from '@/types/dataPack';

import { FacilityMap } from './FacilityMap';
import { MapBannerCard } from './MapBannerCard';
import { MapControls, useMapControlsHeight } from './MapControls';
import { OfflineBadge } from './OfflineBadge';
import { StatusBarScrim } from './StatusBarScrim';

const OVERLAY_MARGIN = spacing.sm;
/** The offline badge and the captions, with the position between them, at 100% text. */
const OFFLINE_LABELS_HEIGHT = 84;

interface MapSheetLayoutProps {
  pack: DataPack;
}

/** The map under its banners, its controls and the Nearby sheet. */
export function MapSheetLayout({ pack }: MapSheetLayoutProps): ReactElement {
  const [{ height }, handleLayout] = useViewSize();
  const bannerTop = useSafeAreaInsets().top + spacing.xs;
  const { fontScale } = useWindowDimensions();
  const controlsHeight = useMapControlsHeight() + 2 * spacing.xs;
  const captionHeight = textSizes.label.lineHeight * fontScale + 2 * spacing.xs;
  const isOnline = useStoreSelector(selectIsOnline);
  const minMapHeight = Math.max(controlsHeight, isOnline ? 0 : OFFLINE_LABELS_HEIGHT * fontScale);
  const [bannerHeight, setBannerHeight] = useState(0);
  const [limitedCardHeight, setLimitedCardHeight] = useState(0);
  const [areBannersExpanded, setAreBannersExpanded] = useState(false);
  const hasHighlightedArea = useStoreSelector(selectHighlightedArea) !== null;
  const [isSheetCollapsed, setIsSheetCollapsed] = useState(hasHighlightedArea);
  const [isLayerPickerVisible, setIsLayerPickerVisible] = useState(false);

  const { initialPosition, minHalfHeight, ...sheetLayout } = useSheetLayout({
    screenHeight: height,
    maxHalfHeight: height - bannerTop - limitedCardHeight - minMapHeight,
    expandedHeight: height - bannerTop + spacing.xxs,
  });
  const { collapsedHeight, halfHeight } = sheetLayout;
  const halfSheetTop = height - halfHeight;
  const sheetTop = useSharedValue(halfSheetTop);
  const needsCollapsedSheet = hasHighlightedArea || areBannersExpanded;
  const isRowCountLimited = !isSheetCollapsed || needsCollapsedSheet;
  const heightAboveSheet =
    height - bannerTop - (isSheetCollapsed ? collapsedHeight : minHalfHeight);
  // The full list of alerts takes precedence over the controls, but not over the attribution.
  const maxCardHeight = heightAboveSheet - (areBannersExpanded ? captionHeight : controlsHeight);
  const areControlsCovered =
    areBannersExpanded && limitedCardHeight + controlsHeight > heightAboveSheet;
  const mapInsets = {
    top: bannerTop + bannerHeight,
    bottom: isSheetCollapsed ? collapsedHeight : halfHeight,
    right: MIN_TOUCH_SIZE + spacing.xxs,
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
        <View
          onLayout={({ nativeEvent }) => {
            // A row that appears because the sheet collapsed must not move the sheet again.
            if (isRowCountLimited) setLimitedCardHeight(nativeEvent.layout.height);
          }}>
          <MapBannerCard
            maxHeight={maxCardHeight}
            isRowCountLimited={isRowCountLimited}
            onExpandedChange={setAreBannersExpanded}
          />
        </View>
        <OfflineBadge />
      </View>
      <Animated.View
        style={[styles.controls, controlsOffset, isLayerPickerVisible && styles.hidden]}>
        {!areControlsCovered && (
          <MapControls direction="column" onLayersPress={() => setIsLayerPickerVisible(true)} />
        )}
      </Animated.View>
      <NearbySheet
        pack={pack}
        {...sheetLayout}
        defaultPosition={needsCollapsedSheet ? 'collapsed' : initialPosition}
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
  controls: { position: 'absolute', right: OVERLAY_MARGIN, bottom: spacing.xs },
});
