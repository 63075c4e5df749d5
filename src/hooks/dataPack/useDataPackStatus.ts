import { useStoreSelector } from '@/redux/hooks';
import type { DataPackStatus } from '@/types/dataPack';

export function useDataPackStatus(): DataPackStatus {
  return useStoreSelector((state) => state.dataPack.status);
}
