import { useDataPack } from '@/hooks/dataPack/useDataPack';
import { useStoreSelector } from '@/redux/hooks';
import { selectAlertPlaces } from '@/redux/selectors/alertSelectors';
import type { AreaGeometry } from '@/types/api';
import type { UserPlace } from '@/types/notices';

interface CoverageInputs {
  places: UserPlace[];
  cityBoundary: AreaGeometry | null;
}

export function useCoverageInputs(): CoverageInputs {
  const cityBoundary = useDataPack()?.manifest.boundary ?? null;
  const places = useStoreSelector((state) => selectAlertPlaces(state, cityBoundary));
  return { places, cityBoundary };
}
