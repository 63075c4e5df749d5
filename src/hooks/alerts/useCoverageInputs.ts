import { useDataPack } from '@/hooks/dataPack/useDataPack';
import { useStoreSelector } from '@/redux/hooks';
import { selectUserPlaces } from '@/redux/selectors/watchAreaSelectors';
import type { AreaGeometry } from '@/types/api';
import type { UserPlace } from '@/types/notices';

interface CoverageInputs {
  places: UserPlace[];
  cityBoundary: AreaGeometry | null;
}

export function useCoverageInputs(): CoverageInputs {
  const places = useStoreSelector(selectUserPlaces);
  return { places, cityBoundary: useDataPack()?.manifest.boundary ?? null };
}
