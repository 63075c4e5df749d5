import { useWindowDimensions } from 'react-native';

/** In units of text size, so large text on a tall phone also counts as short. */
const SHORT_WINDOW_HEIGHT = 700;

export function useIsShortWindow(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < SHORT_WINDOW_HEIGHT;
}
