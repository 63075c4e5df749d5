import { SCREEN_INSET, spacing } from '@/theme';

/** The width, at least `minWidth`, at which the window's right edge cuts an hour in half. */
export function computeHourWidth(windowWidth: number, minWidth: number): number {
  const rowWidth = windowWidth - SCREEN_INSET;
  const wholeHourCount = Math.max(1, Math.floor(rowWidth / (minWidth + spacing.xs) - 0.5));
  return Math.max(minWidth, (rowWidth - wholeHourCount * spacing.xs) / (wholeHourCount + 0.5));
}
