import { useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';

import type { ViewSize } from '@/domain/map/camera';

/** The size of the view that receives the returned handler; the window's until its first layout. */
export function useViewSize(): [ViewSize, (event: LayoutChangeEvent) => void] {
  const windowSize = useWindowDimensions();
  const [size, setSize] = useState<ViewSize>(windowSize);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    // A covered screen can be laid out with no size.
    if (height > 0 && (width !== size.width || height !== size.height)) setSize({ width, height });
  }

  return [size, handleLayout];
}
