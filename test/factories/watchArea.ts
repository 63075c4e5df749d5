import { findMeshCode } from '@/domain/geo/mesh';
import type { WatchArea } from '@/types/notices';

import { createPoint } from './geo';

/** 2 km north of the test device, in mesh `NORTH_MESH_CODE`. */
export const NORTH_POSITION = createPoint(2000);
export const NORTH_MESH_CODE = '51385022';

/** By default a saved place at `NORTH_POSITION`. */
export function createWatchPlace(overrides: Partial<WatchArea> = {}): WatchArea {
  const place = {
    id: 'place-1',
    label: '実家',
    ...NORTH_POSITION,
    useCurrent: false,
    ...overrides,
  };
  return { meshCode: findMeshCode(place) ?? '', ...place };
}
