import { useEffect } from 'react';

import { useStoreDispatch, useStoreSelector } from '@/redux/hooks';
import { selectIsDeliveryEnabled } from '@/redux/selectors/deliverySelectors';
import { selectIsForeground } from '@/redux/slices/deviceSlice';
import { selectCoarsePosition } from '@/redux/slices/locationSlice';
import { selectIsCurrentPositionWatched, updateCurrentArea } from '@/redux/slices/watchAreasSlice';

/** Moves the watched current mesh with the user. In the background, `handleBackgroundFix` does. */
export function useCurrentAreaSync(): void {
  const dispatch = useStoreDispatch();
  const position = useStoreSelector(selectCoarsePosition);
  const isEnabled = useStoreSelector(
    (state) =>
      selectIsDeliveryEnabled(state) &&
      selectIsForeground(state) &&
      selectIsCurrentPositionWatched(state),
  );

  useEffect(() => {
    if (isEnabled && position) dispatch(updateCurrentArea({ position, isForeground: true }));
  }, [dispatch, isEnabled, position]);
}
