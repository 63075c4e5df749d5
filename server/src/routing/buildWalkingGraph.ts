import { bbox } from '@turf/bbox';

import type { HazardLayer } from '../hazards/hazardLayer.js';
import type { OsmWay } from '../pack-builder/gis/readOsmFeatures.js';
import { createNoDataFinder } from './dataCoverage.js';
import { findEdgeSpans } from './edgeHazards.js';
import { createSpanFinder } from './hazardSpans.js';
import { createHazardZones, listZones } from './hazardZones.js';
import { createLocalProjection } from './planarGeometry.js';
import { indexSegments } from './segmentIndex.js';
import { findConnectedNetwork, getOppositeNode } from './streetNetwork.js';
import { type WalkingGraph, writeWalkingGraph } from './walkingGraph.js';
import { isWalkable } from './wayAccess.js';

export interface WalkingGraphSources {
  ways: OsmWay[];
  hazardLayers: HazardLayer[];
}

export async function buildWalkingGraph(
  options: WalkingGraphSources & { outputDirectory: string },
): Promise<void> {
  await writeWalkingGraph(options.outputDirectory, createWalkingGraph(options));
}

export function createWalkingGraph({ ways, hazardLayers }: WalkingGraphSources): WalkingGraph {
  const walkableWays = ways.filter((way) => isWalkable(way.properties));
  const [west, south, east, north] = bbox({ type: 'FeatureCollection', features: walkableWays });
  const origin = { lat: (south + north) / 2, lon: (west + east) / 2 };
  const projection = createLocalProjection(origin);
  const { nodes, edges } = findConnectedNetwork(walkableWays, projection);
  if (edges.length === 0) {
    throw new Error(`baseMap.osmFile has no walkable way among its ${ways.length} highways`);
  }

  const hazardZones = createHazardZones(listZones(hazardLayers), projection);
  const findNoDataFlags = createNoDataFinder(hazardLayers, projection);
  const spansByEdge = findEdgeSpans(edges, createSpanFinder(hazardZones), findNoDataFlags);
  const spans = spansByEdge.flat();
  const nodeIndexes = new Map(nodes.map((node, index) => [node, index]));
  const edgeIndexes = new Map(edges.map((edge, index) => [edge, index]));
  const arcs = nodes.flatMap((node) =>
    node.edges.map((edge) => ({ edge, target: getOppositeNode(edge, node) })),
  );

  return {
    origin,
    nodeX: Float64Array.from(nodes, (node) => node.x),
    nodeY: Float64Array.from(nodes, (node) => node.y),
    nodeFirstArcs: getOffsets(nodes.map((node) => node.edges.length)),
    arcTargetNodes: Uint32Array.from(arcs, (arc) => nodeIndexes.get(arc.target)!),
    arcEdges: Uint32Array.from(arcs, (arc) => edgeIndexes.get(arc.edge)!),
    edgeStartNodes: Uint32Array.from(edges, (edge) => nodeIndexes.get(edge.start)!),
    edgeEndNodes: Uint32Array.from(edges, (edge) => nodeIndexes.get(edge.end)!),
    edgeFirstSpans: getOffsets(spansByEdge.map((edgeSpans) => edgeSpans.length)),
    spanEndFractions: Float32Array.from(spans, (span) => span.endFraction),
    spanFlags: Uint16Array.from(spans, (span) => span.flags),
    edgeIndexData: indexSegments(edges.length, (index) => [edges[index]!.start, edges[index]!.end])
      .data,
    hazardZones,
  };
}

/** `[2, 1, 3]` gives `[0, 2, 3, 6]`. */
function getOffsets(counts: number[]): Uint32Array {
  const offsets = new Uint32Array(counts.length + 1);
  for (const [index, count] of counts.entries()) offsets[index + 1] = offsets[index]! + count;
  return offsets;
}
