import type { Coordinate, HazardLayerId, LegendEntry } from './api';

/** A layer that the installed pack publishes. */
export interface HazardLayer {
  id: HazardLayerId;
  version: string;
  /** The FileService path of the layer's raster tiles. */
  tileSource: string;
  legend: LegendEntry[];
  downloadedAt: string;
}

/** What one layer says about a point inside its zones. */
export interface HazardZone {
  status: 'inZone';
  layerId: HazardLayerId;
  /** The highest class at the point. A sediment layer lists every kind, in legend order. */
  classes: LegendEntry[];
  /** Severity from 0 to 5. */
  level: number;
  /** Only for `active_fault`: the nearest fault. */
  fault?: { name: string | null; distanceM: number };
}

export type HazardLayerResult =
  HazardZone | { status: 'outsideZone' | 'noData'; layerId: HazardLayerId };

/** One result for each of the six layers, in display order. */
export type HazardReport = HazardLayerResult[];

export type HazardReportState =
  { status: 'loading' | 'noPack' | 'error' } | { status: 'ready'; report: HazardReport };

export interface HazardReader {
  /** Rejects when the point's vector tile is missing or unreadable. */
  queryPoint(point: Coordinate): Promise<HazardReport>;
}
