import { useMemo } from 'react';

import { findForecastPoint } from '@/domain/weather/forecast';
import { useDataPack } from '@/hooks/dataPack/useDataPack';
import { useStoreSelector } from '@/redux/hooks';
import { selectCoarsePosition } from '@/redux/slices/locationSlice';
import type { ForecastPoint } from '@/types/weather';

export function useForecastPoint(): ForecastPoint | null {
  const position = useStoreSelector(selectCoarsePosition);
  const cityHall = useDataPack()?.manifest.cityHall ?? null;
  return useMemo(() => findForecastPoint(position, cityHall), [cityHall, position]);
}
