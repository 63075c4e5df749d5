import type { HazardType } from '../hazards/hazards.schemas.js';
import { getHeaderStem, normalizeHeader } from '../tables/columns.js';

/** Facility lists also designate sites for two hazards that the app has no filter for. */
export type ListedHazard = HazardType | 'storm_surge' | 'volcano';

/** How lists spell each hazard. Residents see the first spelling. */
// prettier-ignore
const HAZARD_SPELLINGS: Record<ListedHazard, [string, ...string[]]> = {
  flood: ['洪水', '外水氾濫', 'flood', 'flood_L1', 'flood_L2'],
  sediment: [
    '土砂災害', '土砂', '崖崩れ、土石流及び地滑り', 'がけ崩れ、土石流及び地滑り',
    '崖崩れ、土石流及び地すべり', 'がけ崩れ、土石流及び地すべり', '崖崩れ・土石流・地滑り',
    '崖崩れ', '崖崩れ等', 'がけ崩れ', '土石流', '土石流及び地滑り', '地滑り', '地すべり',
    'sediment', 'sediment disaster', 'landslide',
  ],
  earthquake: ['地震', 'earthquake'],
  tsunami: ['津波', 'tsunami', 'tunami'],
  fire: ['大規模な火事', '大規模な火災', '大規模火災', '火事', '火災', 'fire'],
  inland_flood: ['内水氾濫', '内水はん濫', '内水', 'inland flood', 'inundation'],
  storm_surge: ['高潮', 'storm surge'],
  volcano: ['火山現象', '火山', '噴火', 'volcano'],
};

const HAZARDS_BY_SPELLING = new Map(
  Object.entries(HAZARD_SPELLINGS).flatMap(([hazard, spellings]) =>
    spellings.map((spelling) => [normalizeHeader(spelling), hazard as ListedHazard] as const),
  ),
);

/** Under `洪水（浸水想定区域）` a mark says that the site floods: the opposite of a designation. */
export function isExposureHeader(header: string): boolean {
  return /区域|浸水|危険|リスク|ハザード|不可|不適|深|高さ|\(c?m\)/.test(normalizeHeader(header));
}

export function getHazardLabel(hazard: ListedHazard): string {
  return HAZARD_SPELLINGS[hazard][0];
}

/** Reads headers such as `洪水`, `洪水時`, `災害種別_洪水`, `災害種別（洪水）` and `洪水（想定最大規模）`. */
export function findHazardByHeader(header: string): ListedHazard | undefined {
  if (isExposureHeader(header)) return undefined;
  const name = normalizeHeader(header)
    .replace(/^(?:災害種別|対象災害|対応災害)[:(]?(.+?)\)?$/, '$1')
    .replace(/時$/, '');
  return HAZARDS_BY_SPELLING.get(name) ?? HAZARDS_BY_SPELLING.get(getHeaderStem(name));
}

export function containsHazardName(header: string): boolean {
  const name = normalizeHeader(header);
  return ['水害', ...HAZARDS_BY_SPELLING.keys()].some((spelling) => name.includes(spelling));
}
