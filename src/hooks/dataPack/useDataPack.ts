import { useSyncExternalStore } from 'react';

import { useServices } from '@/hooks/useServices';
import { useAppStore } from '@/redux/hooks';
import type { DataPack } from '@/types/dataPack';

/** The loaded pack. `useDataPackStatus` tells why it is null. */
export function useDataPack(): DataPack | null {
  const { dataPack } = useServices();
  const store = useAppStore();
  // A thunk dispatches after each change of the loaded pack, so the store is the change signal.
  return useSyncExternalStore(store.subscribe, dataPack.getLoadedPack);
}
