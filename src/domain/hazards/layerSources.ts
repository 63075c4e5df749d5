import type { HazardLayerId, ManifestLayer } from '@/types/api';

export interface LayerSource {
  attribution: string;
  dataYear: number;
  layerIds: HazardLayerId[];
}

/** Lists each combination of attribution and year once. */
export function groupLayersBySource(layers: ManifestLayer[]): LayerSource[] {
  const sources = new Map<string, LayerSource>();
  for (const { id, attribution, dataYear } of layers) {
    const key = `${dataYear} ${attribution}`;
    const layerIds = [...(sources.get(key)?.layerIds ?? []), id];
    sources.set(key, { attribution, dataYear, layerIds });
  }
  return [...sources.values()];
}
