import type { OsmWay } from '../pack-builder/gis/readOsmFeatures.js';
import type { NoDataFinder } from './dataCoverage.js';
import type { HazardSpan, SpanFinder } from './hazardSpans.js';
import { ANY_FLOOD_FLAG, HAZARD_FLAG } from './hazardWeights.js';
import { type NetworkEdge, sumEdgeLengths } from './streetNetwork.js';
import { isBelowGround } from './wayAccess.js';

/** OpenStreetMap tags underpasses and mountain tunnels alike. A longer, dry one is the latter. */
const MAX_DRY_UNDERPASS_LENGTH_M = 200;

/** Returns the spans of each edge, in the order of `edges`. */
export function findEdgeSpans(
  edges: NetworkEdge[],
  findSpans: SpanFinder,
  findNoDataFlags: NoDataFinder,
): HazardSpan[][] {
  const underpasses = findUnderpasses(edges, findSpans);
  return edges.map(({ start, end, way }) => {
    const edgeFlags =
      findNoDataFlags(start, end) | (underpasses.has(way) ? HAZARD_FLAG.underpass : 0);
    return findSpans(start, end).map((span) => ({ ...span, flags: span.flags | edgeFlags }));
  });
}

function findUnderpasses(edges: NetworkEdge[], findSpans: SpanFinder): Set<OsmWay> {
  const edgesByTunnel = new Map<OsmWay, NetworkEdge[]>();
  for (const edge of edges.filter(({ way }) => isBelowGround(way.properties))) {
    edgesByTunnel.set(edge.way, [...(edgesByTunnel.get(edge.way) ?? []), edge]);
  }
  const touchesFloodZone = ({ start, end }: NetworkEdge): boolean =>
    findSpans(start, end).some((span) => (span.flags & ANY_FLOOD_FLAG) !== 0);

  const underpasses = new Set<OsmWay>();
  for (const [way, tunnelEdges] of edgesByTunnel) {
    if (
      sumEdgeLengths(tunnelEdges) <= MAX_DRY_UNDERPASS_LENGTH_M ||
      tunnelEdges.some(touchesFloodZone)
    )
      underpasses.add(way);
  }
  return underpasses;
}
