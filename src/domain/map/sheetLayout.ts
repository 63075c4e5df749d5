export type SheetPosition = 'collapsed' | 'half' | 'expanded';

interface SheetMeasurements {
  /** The half-open height when the content needs no more. */
  defaultHeight: number;
  /** The greatest height that leaves a usable map below the banners. */
  maxHeight: number;
  /** The height that shows the whole advice card; null without advice. */
  adviceHeight: number | null;
  /** The height that shows the first row of the list. */
  firstRowHeight: number;
}

interface SheetLayout {
  halfHeight: number;
  initialPosition: SheetPosition;
}

/** The half-open sheet grows with its content. Advice that exceeds `maxHeight` opens it fully. */
export function computeSheetLayout({
  defaultHeight,
  maxHeight,
  adviceHeight,
  firstRowHeight,
}: SheetMeasurements): SheetLayout {
  if (adviceHeight !== null && adviceHeight > Math.max(defaultHeight, maxHeight)) {
    return { halfHeight: defaultHeight, initialPosition: 'expanded' };
  }
  const contentHeight = Math.min(adviceHeight ?? firstRowHeight, maxHeight);
  return { halfHeight: Math.max(defaultHeight, contentHeight), initialPosition: 'half' };
}
