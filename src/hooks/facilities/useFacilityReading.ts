import { hasLongName } from '@/i18n/facilityFormat';
import type { Facility } from '@/types/api';

import { useRomanizedName } from './useRomanizedName';

interface FacilityReading {
  /** Romanised in English and kana in Japanese; empty when the city's list has none. */
  reading: string;
  /** Facility Detail lists the reading of a long name among the facts, not under the name. */
  isNameLong: boolean;
}

export function useFacilityReading(facility: Facility): FacilityReading {
  return {
    reading: useRomanizedName(facility) || facility.nameKana,
    isNameLong: hasLongName(facility),
  };
}
