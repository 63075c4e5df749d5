import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { SHEET_HANDLE_HEIGHT } from '@/components/nearby/SheetHandle';
import { computeAdviceGap, computeSheetLayout, type SheetPosition } from '@/domain/map/sheetLayout';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { MIN_TOUCH_SIZE, spacing, textSizes } from '@/theme';

const { caption, heading, subheading } = textSizes;

interface SheetLayout {
  collapsedHeight: number;
  /** The banners may reduce the half-open sheet to this height. */
  minHalfHeight: number;
  halfHeight: number;
  expandedHeight: number;
  initialPosition: SheetPosition;
  /** The advice card with the gap below it, in the expanded sheet. */
  minAdviceHeight: number;
  onAdviceHeightChange: (height: number) => void;
  onNotesHeightChange: (height: number) => void;
}

interface SheetBounds {
  screenHeight: number;
  /** Above this height the half-open sheet would leave no usable map. */
  maxHalfHeight: number;
  expandedHeight: number;
}

/** Sizes the Nearby sheet from its content. */
export function useSheetLayout({
  screenHeight,
  maxHalfHeight,
  expandedHeight,
}: SheetBounds): SheetLayout {
  const { fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const frameHeight = useBottomTabBarHeight() + SHEET_HANDLE_HEIGHT;
  const [adviceHeight, onAdviceHeightChange] = useState(0);
  const [notesHeight, onNotesHeightChange] = useState(0);
  // The title and the chips are about equally tall.
  const titleHeight = Math.max(MIN_TOUCH_SIZE, heading.lineHeight * fontScale);
  const headerHeight = frameHeight + 2 * titleHeight + notesHeight;
  // A row starts with the name and its reading. With large text the third line is the distance.
  const thirdLine = isLargeText ? heading : caption;
  const rowTextHeight = subheading.lineHeight + caption.lineHeight + thirdLine.lineHeight;
  const defaultHeight = Math.round(screenHeight / 2);
  const minHalfHeight = Math.min(defaultHeight, headerHeight + spacing.xs);
  const adviceGap = computeAdviceGap({
    visibleHeight: expandedHeight - frameHeight - adviceHeight,
    // With large text the type chips wrap to a second row.
    rowCount: isLargeText ? 4 : 3,
    rowHeight: titleHeight,
  });

  return {
    ...computeSheetLayout({
      defaultHeight,
      minHeight: minHalfHeight,
      maxHeight: maxHalfHeight,
      adviceHeight: adviceHeight > 0 ? frameHeight + adviceHeight + spacing.xs : null,
      addedTitleHeight: titleHeight - spacing.xs,
      firstRowHeight: headerHeight + rowTextHeight * fontScale + spacing.xl,
    }),
    collapsedHeight: frameHeight + titleHeight + spacing.xxs,
    minHalfHeight,
    expandedHeight,
    minAdviceHeight: adviceHeight + adviceGap,
    onAdviceHeightChange,
    onNotesHeightChange,
  };
}
