import BottomSheet, { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import type { FlashListRef } from '@shopify/flash-list';
import {
  type ReactElement,
  useCallback,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
} from 'react';
import type { SharedValue } from 'react-native-reanimated';

import type { FacilityListItem } from '@/domain/facilities/facilityList';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { useStoreSelector } from '@/redux/hooks';
import {
  selectCameraRequestId,
  selectIsCameraOnArea,
  selectSheetView,
} from '@/redux/slices/mapSlice';
import type { DataPack } from '@/types/dataPack';

import { NearbyList } from './NearbyList';
import { SheetBackground } from './SheetBackground';
import { SheetHandle } from './SheetHandle';

const SNAP_INDEXES = { collapsed: 0, half: 1, expanded: 2 };

interface NearbySheetProps {
  pack: DataPack;
  collapsedHeight: number;
  halfHeight: number;
  expandedHeight: number;
  /** Receives the distance from the top of the screen to the sheet. */
  animatedTop: SharedValue<number>;
  onCollapsedChange: (isCollapsed: boolean) => void;
}

export function NearbySheet({
  pack,
  collapsedHeight,
  halfHeight,
  expandedHeight,
  animatedTop,
  onCollapsedChange,
}: NearbySheetProps): ReactElement {
  const sheetRef = useRef<BottomSheet>(null);
  const listRef = useRef<FlashListRef<FacilityListItem>>(null);
  const renderScrollComponent = useBottomSheetScrollableCreator();
  const [isExpanded, setIsExpanded] = useState(false);
  const sheetView = useStoreSelector(selectSheetView);
  const cameraRequestId = useStoreSelector(selectCameraRequestId);
  const isCameraOnArea = useStoreSelector(selectIsCameraOnArea);
  const snapPoints = useMemo(
    () => [collapsedHeight, halfHeight, expandedHeight],
    [collapsedHeight, expandedHeight, halfHeight],
  );

  const snapToHalf = useCallback(() => sheetRef.current?.snapToIndex(SNAP_INDEXES.half), []);
  const revealMap = useEffectEvent(() =>
    sheetRef.current?.snapToIndex(isCameraOnArea ? SNAP_INDEXES.collapsed : SNAP_INDEXES.half),
  );
  const revealList = useEffectEvent(() => {
    if (!isExpanded) snapToHalf();
  });
  useEffect(() => revealList(), [sheetView]);
  useEffect(() => revealMap(), [cameraRequestId]);
  useHardwareBack(isExpanded, snapToHalf);

  const renderHandle = useCallback(
    () => (
      <SheetHandle
        isExpanded={isExpanded}
        onPress={isExpanded ? snapToHalf : () => sheetRef.current?.expand()}
      />
    ),
    [isExpanded, snapToHalf],
  );

  return (
    <BottomSheet
      ref={sheetRef}
      index={SNAP_INDEXES.half}
      snapPoints={snapPoints}
      enableDynamicSizing={false}
      animateOnMount={false}
      animatedPosition={animatedTop}
      // By default the whole sheet is one accessible element with an English name.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      backgroundComponent={SheetBackground}
      handleComponent={renderHandle}
      onChange={(snapIndex) => {
        setIsExpanded(snapIndex === SNAP_INDEXES.expanded);
        onCollapsedChange(snapIndex === SNAP_INDEXES.collapsed);
        // A lowered sheet does not scroll, so it must show the nearest rows.
        if (snapIndex !== SNAP_INDEXES.expanded) listRef.current?.scrollToTop();
      }}>
      <NearbyList
        ref={listRef}
        pack={pack}
        isFullHeight={isExpanded}
        renderScrollComponent={renderScrollComponent}
      />
    </BottomSheet>
  );
}
