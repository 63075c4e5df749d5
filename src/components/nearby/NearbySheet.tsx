import BottomSheet, { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { type ReactElement, useCallback, useEffect, useMemo, useRef, useState } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import { useHardwareBack } from '@/hooks/useHardwareBack';
import { useStoreSelector } from '@/redux/hooks';
import { selectCameraRequestId, selectSheetView } from '@/redux/slices/mapSlice';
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
  const renderScrollComponent = useBottomSheetScrollableCreator();
  const [isExpanded, setIsExpanded] = useState(false);
  const sheetView = useStoreSelector(selectSheetView);
  const cameraRequestId = useStoreSelector(selectCameraRequestId);
  const snapPoints = useMemo(
    () => [collapsedHeight, halfHeight, expandedHeight],
    [collapsedHeight, expandedHeight, halfHeight],
  );

  const snapToHalf = useCallback(() => sheetRef.current?.snapToIndex(SNAP_INDEXES.half), []);
  // Whoever moved the camera or chose another list needs to see both the map and the list.
  useEffect(snapToHalf, [cameraRequestId, sheetView, snapToHalf]);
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
      }}>
      <NearbyList pack={pack} renderScrollComponent={renderScrollComponent} />
    </BottomSheet>
  );
}
