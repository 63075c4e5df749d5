import { useDataPack } from '@/hooks/dataPack/useDataPack';
import type { Facility } from '@/types/api';

/** Null without a loaded pack, or when the pack does not list `facilityId`. */
export function useFacility(facilityId: string | null | undefined): Facility | null {
  const pack = useDataPack();
  if (!pack || !facilityId) return null;
  return pack.facilityIndex.facilitiesById.get(facilityId) ?? null;
}
