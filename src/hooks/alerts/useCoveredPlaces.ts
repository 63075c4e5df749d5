import { useMemo } from 'react';

import { findCoveredPlaces } from '@/domain/notices/coverage';
import type { PublishedNotice } from '@/types/api';
import type { UserPlace } from '@/types/notices';

import { useCoverageInputs } from './useCoverageInputs';

export function useCoveredPlaces(notice: PublishedNotice): UserPlace[] {
  const { places, cityBoundary } = useCoverageInputs();
  return useMemo(
    () => findCoveredPlaces(notice, places, cityBoundary),
    [cityBoundary, notice, places],
  );
}
