import { useCallback, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

type ScrollHandler = (event: NativeSyntheticEvent<NativeScrollEvent>) => void;

/** Returns whether a scroll view has left its top, and the handler for its `onScroll`. */
export function useIsScrolled(): [boolean, ScrollHandler] {
  const [isScrolled, setIsScrolled] = useState(false);
  const handleScroll = useCallback<ScrollHandler>(
    ({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0),
    [],
  );
  return [isScrolled, handleScroll];
}
