import { stringify } from 'csv-stringify/sync';

import type { FacilityKind } from './facilityKinds.js';
import type { FacilitySite } from './facilitySites.js';
import type { Field } from './fields.js';
import { DEMO_PROJECTION } from './geoJsonDocument.js';
import type { Terrain } from './terrain.js';

type Row = Record<string, string | number | null | undefined>;
type ListName = 'shelters' | 'welfareShelters' | 'emergencySites' | 'tsunamiBuildings' | 'aeds';

const MAX_UPPER_FLOOR_FLOOD_DEPTH_M = 3;
const MAX_ELEVATION_CLEAR_OF_SLOPES_M = 2;
const TSUNAMI_REACH_M = 1200;

/** Returns CSV documents with the column names of the government's open data layouts. */
export function formatFacilityLists(
  sites: FacilitySite[],
  terrain: Terrain,
  getFloodDepth: Field,
): Record<ListName, string> {
  function getHazardColumns({ point, kind }: FacilitySite): Row {
    const isIndoors = kind.grounds !== 'park';
    return {
      災害種別_洪水: isIndoors ? getFloodFlag(kind, getFloodDepth(point)) : '',
      '災害種別_崖崩れ、土石流及び地滑り': formatFlag(
        isIndoors && terrain.getElevation(point) < MAX_ELEVATION_CLEAR_OF_SLOPES_M,
      ),
      災害種別_地震: formatFlag(true),
      災害種別_津波: formatFlag(
        kind.grounds !== 'hall' && terrain.getCoastDistance(point) > TSUNAMI_REACH_M,
      ),
      災害種別_大規模な火事: formatFlag(kind.grounds !== 'hall'),
      災害種別_内水氾濫: formatFlag(isIndoors && getFloodDepth(point) < 0),
    };
  }

  function formatList(
    role: FacilityKind['roles'][number],
    getColumns: (site: FacilitySite) => Row,
  ): string {
    const rows = sites
      .filter((site) => site.kind.roles.includes(role))
      .map((site) => ({
        ...getCommonColumns(site),
        ...getColumns(site),
        想定収容人数: site.capacity,
        備考: site.kind.notes,
      }));
    return formatCsv(rows);
  }

  return {
    shelters: formatList('shelter', getHazardColumns),
    welfareShelters: formatList('welfare_shelter', (site) => ({
      ...getHazardColumns(site),
      受入対象者: '高齢者・障害のある方などの要配慮者とその家族',
    })),
    emergencySites: formatList('emergency_site', getHazardColumns),
    tsunamiBuildings: formatList('tsunami_building', () => ({})),
    aeds: formatCsv(sites.flatMap(getAedRows)),
  };
}

function getCommonColumns(site: FacilitySite): Row {
  const { lat, lon } = DEMO_PROJECTION.unprojectPoint(site.point);
  return {
    名称: site.name,
    名称_カナ: site.nameKana,
    住所: site.address,
    緯度: lat.toFixed(6),
    経度: lon.toFixed(6),
  };
}

function getAedRows(site: FacilitySite): Row[] {
  const { aed } = site.kind;
  if (!aed) return [];
  return [
    {
      ...getCommonColumns(site),
      設置位置: aed.location,
      利用可能曜日: aed.days,
      開始時間: aed.startTime,
      終了時間: aed.endTime,
      利用可能日時特記事項: aed.remark,
    },
  ];
}

function getFloodFlag(kind: FacilityKind, depthM: number): string {
  const hasUpperFloor = kind.grounds === 'school' || kind.amenity === 'library';
  if (hasUpperFloor && depthM >= 0 && depthM < MAX_UPPER_FLOOR_FLOOD_DEPTH_M) return '2階以上';
  return formatFlag(depthM < 0);
}

function formatFlag(isDesignated: boolean): string {
  return isDesignated ? '1' : '';
}

function formatCsv(rows: Row[]): string {
  return stringify(
    rows.map((row, index) => ({ NO: index + 1, ...row })),
    { header: true, bom: true },
  );
}
