import { useWindowDimensions } from 'react-native';

/** From this scale, a line on a phone holds only about a dozen Japanese characters. */
const LARGE_FONT_SCALE = 1.4;

export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
