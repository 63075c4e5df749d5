import { type ReactElement, useMemo, useState } from 'react';

import { ServicesContext } from '@/hooks/useServices';
import type { AppServices } from '@/services/appServices';
import { BASE_TILES_DIRECTORY } from '@/services/dataPack/packLayout';
import type { Coordinate } from '@/types/api';
import type { DataPack } from '@/types/dataPack';

import { LeafletMap } from '../map/LeafletMap';

const INITIAL_ZOOM = 14;
const DOT_STYLES = [
  { id: 'outline', color: '#FFFFFF', width: 18 },
  { id: 'fill', color: '#1F6FEB', width: 12 },
];

interface PositionMapProps {
  services: AppServices;
  pack: DataPack;
  position: Coordinate | null;
  onPress: (position: Coordinate) => void;
}

export function PositionMap({ services, pack, position, onPress }: PositionMapProps): ReactElement {
  const center = position ?? pack.manifest.cityHall;
  const [zoom, setZoom] = useState(INITIAL_ZOOM);
  const region = useMemo(() => ({ center, zoom }), [center, zoom]);
  const directoryPath = `${pack.directoryPath}/${BASE_TILES_DIRECTORY}`;

  return (
    <ServicesContext value={services}>
      <LeafletMap
        region={region}
        tileLayers={[{ id: 'base', kind: 'base', directoryPath, opacity: 1 }]}
        markers={[]}
        polygons={[]}
        // A line of no length with round ends is a dot of constant size.
        polylines={
          position ? DOT_STYLES.map((style) => ({ ...style, path: [position, position] })) : []
        }
        isInteractive
        onPress={onPress}
        onRegionChange={(newRegion) => setZoom(newRegion.zoom)}
      />
    </ServicesContext>
  );
}
