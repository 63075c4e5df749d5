import type { Facility } from '@/types/api';

import { useRomanizedName } from './useRomanizedName';

/** A longer name would take more than two lines at the title size. */
const MAX_TITLE_LENGTH = 20;

interface FacilityReading {
  /** Romanised in English and kana in Japanese; empty when the city's list has none. */
  reading: string;
  /** Facility Detail lists the reading of a long name among the facts, not under the name. */
  isNameLong: boolean;
}

export function useFacilityReading(facility: Facility): FacilityReading {
  return {
    reading: useRomanizedName(facility) || facility.nameKana,
    isNameLong: facility.name.length > MAX_TITLE_LENGTH,
  };
}
