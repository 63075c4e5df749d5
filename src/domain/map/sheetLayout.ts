export type SheetPosition = 'collapsed' | 'half' | 'expanded';

interface SheetMeasurements {
  /** The half-open height when the content needs no more and the banners leave room for it. */
  defaultHeight: number;
  /** The height that shows the list's header. Banners never reduce the sheet below it. */
  minHeight: number;
  /** The greatest height that leaves a usable map below the banners. */
  maxHeight: number;
  /** The height that shows the whole advice card; null without advice. */
  adviceHeight: number | null;
  /** What the title row adds to `adviceHeight`, whose bottom gap it replaces. */
  addedTitleHeight: number;
  /** The height that shows the first row of the list. */
  firstRowHeight: number;
}

interface SheetLayout {
  halfHeight: number;
  initialPosition: SheetPosition;
}

/**
 * The half-open sheet follows its content. With advice it ends below the card or below the title,
 * so that the tab bar cuts neither. It covers the banners only for advice that exceeds `maxHeight`.
 */
export function computeSheetLayout({
  defaultHeight,
  minHeight,
  maxHeight,
  adviceHeight,
  addedTitleHeight,
  firstRowHeight,
}: SheetMeasurements): SheetLayout {
  const heightLimit = Math.max(minHeight, maxHeight);
  const limitedDefaultHeight = Math.min(defaultHeight, heightLimit);

  if (adviceHeight === null) {
    const halfHeight = Math.min(Math.max(defaultHeight, firstRowHeight), heightLimit);
    return { halfHeight, initialPosition: 'half' };
  }
  if (adviceHeight > heightLimit) {
    return { halfHeight: limitedDefaultHeight, initialPosition: 'expanded' };
  }
  const hasRoomForTitle = adviceHeight + addedTitleHeight <= limitedDefaultHeight;
  return {
    halfHeight: adviceHeight + (hasRoomForTitle ? addedTitleHeight : 0),
    initialPosition: 'half',
  };
}

interface HeaderMeasurements {
  /** The height between the advice card and the tab bar in the expanded sheet. */
  visibleHeight: number;
  /** The title and the rows of chips. */
  rowCount: number;
  rowHeight: number;
}

/** The gap below the advice card that puts the tab bar's edge between two rows of the header. */
export function computeAdviceGap({
  visibleHeight,
  rowCount,
  rowHeight,
}: HeaderMeasurements): number {
  const isHeaderCut = visibleHeight > 0 && visibleHeight < rowCount * rowHeight;
  return isHeaderCut ? visibleHeight % rowHeight : 0;
}
