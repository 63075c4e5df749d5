import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { deserialize, serialize } from 'node:v8';

import type { Coordinate } from '../geo/geo.schemas.js';
import type { HazardZones } from './hazardZones.js';
import type { Point } from './planarGeometry.js';

const FILE_NAME = 'walking-graph.bin';

/**
 * The connected walking network as flat arrays. An edge is a straight, two-way segment, and an arc
 * is an edge seen from one of its nodes.
 */
export interface WalkingGraph {
  /** The origin of the local projection that `nodeX`, `nodeY` and `hazardZones` use. */
  origin: Coordinate;
  nodeX: Float64Array;
  nodeY: Float64Array;
  /** The arcs of node n are `nodeFirstArcs[n]` up to, but excluding, `nodeFirstArcs[n + 1]`. */
  nodeFirstArcs: Uint32Array;
  arcTargetNodes: Uint32Array;
  arcEdges: Uint32Array;
  edgeStartNodes: Uint32Array;
  edgeEndNodes: Uint32Array;
  /** Delimits the hazard spans of each edge, as `nodeFirstArcs` does the arcs. */
  edgeFirstSpans: Uint32Array;
  spanEndFractions: Float32Array;
  spanFlags: Uint16Array;
  /** A serialized Flatbush index of the edges. */
  edgeIndexData: ArrayBufferLike;
  /** Kept for the connectors between a request's coordinates and the network. */
  hazardZones: HazardZones | null;
}

export function getEdgeSegment(graph: WalkingGraph, edge: number): [start: Point, end: Point] {
  const startNode = graph.edgeStartNodes[edge]!;
  const endNode = graph.edgeEndNodes[edge]!;
  return [
    { x: graph.nodeX[startNode]!, y: graph.nodeY[startNode]! },
    { x: graph.nodeX[endNode]!, y: graph.nodeY[endNode]! },
  ];
}

export async function writeWalkingGraph(directory: string, graph: WalkingGraph): Promise<void> {
  await writeFile(path.join(directory, FILE_NAME), serialize(graph));
}

export async function readWalkingGraph(directory: string): Promise<WalkingGraph> {
  return deserialize(await readFile(path.join(directory, FILE_NAME))) as WalkingGraph;
}
