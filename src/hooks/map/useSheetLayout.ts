import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { SHEET_HANDLE_HEIGHT } from '@/components/nearby/SheetHandle';
import { computeSheetLayout, type SheetPosition } from '@/domain/map/sheetLayout';
import { MIN_TOUCH_SIZE, spacing, textSizes } from '@/theme';

/** The first three lines of a facility row, at 100% text. */
const ROW_TEXT_HEIGHT = textSizes.subheading.lineHeight + 2 * textSizes.caption.lineHeight;

interface SheetLayout {
  collapsedHeight: number;
  halfHeight: number;
  initialPosition: SheetPosition;
  onAdviceHeightChange: (height: number) => void;
  onNotesHeightChange: (height: number) => void;
}

/** Sizes the Nearby sheet from its content. Above `maxHeight` it would leave no usable map. */
export function useSheetLayout(screenHeight: number, maxHeight: number): SheetLayout {
  const { fontScale } = useWindowDimensions();
  const frameHeight = useBottomTabBarHeight() + SHEET_HANDLE_HEIGHT;
  const [adviceHeight, onAdviceHeightChange] = useState(0);
  const [notesHeight, onNotesHeightChange] = useState(0);
  // The title and the chips are about equally tall.
  const lineHeight = Math.max(MIN_TOUCH_SIZE, textSizes.heading.lineHeight * fontScale);
  const rowHeight = ROW_TEXT_HEIGHT * fontScale + spacing.xl;

  return {
    ...computeSheetLayout({
      defaultHeight: Math.round(screenHeight / 2),
      maxHeight,
      adviceHeight: adviceHeight > 0 ? frameHeight + adviceHeight + spacing.xs : null,
      firstRowHeight: frameHeight + 2 * lineHeight + notesHeight + rowHeight,
    }),
    collapsedHeight: frameHeight + lineHeight + spacing.xxs,
    onAdviceHeightChange,
    onNotesHeightChange,
  };
}
