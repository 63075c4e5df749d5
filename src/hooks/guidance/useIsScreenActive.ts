import { useIsFocused } from '@react-navigation/native';

import { useStoreSelector } from '@/redux/hooks';
import { selectIsForeground } from '@/redux/slices/deviceSlice';

/** False while another screen covers this one, or the app is in the background. */
export function useIsScreenActive(): boolean {
  const isForeground = useStoreSelector(selectIsForeground);
  return useIsFocused() && isForeground;
}
