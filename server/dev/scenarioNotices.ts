import type { Coordinate } from '../src/geo/geo.schemas.js';
import { getMeshCode } from '../src/geo/mesh.js';
import type { NoticeInput } from '../src/notices/noticeInput.schemas.js';

export type ScenarioNotice = Omit<NoticeInput, 'id'>;

/** About 800 m each way. At most one mesh, so the points below touch every mesh of the area. */
const ORDER_RADIUS_DEG = { lat: 0.0072, lon: 0.0088 };
const ORDER_VERTEX_COUNT = 24;

export const RAIN_ADVISORY: ScenarioNotice = {
  category: 'weather',
  level: 'advisory',
  alertLevel: 2,
  hazardTypes: ['flood'],
  title: 'レベル2大雨注意報',
  body: '前線の影響で、これから雨が強まる見込みです。ハザードマップで自宅周辺の危険と避難先を確認してください。',
  areaName: '市内全域',
  translations: {
    en: {
      title: 'Level 2 Heavy Rain Advisory',
      body: 'A weather front is bringing heavier rain. Use the hazard map to check the risks near your home and where you would evacuate to.',
      areaName: 'The whole city',
    },
  },
};

export const SHELTERS_OPEN: ScenarioNotice = {
  category: 'general',
  level: 'info',
  title: '避難所を開設しました',
  body: '大雨のため避難所を開設しました。開設状況と混雑状況は地図で確認できます。飲み物、食べ物、常備薬を持って避難してください。',
  areaName: '市内全域',
  translations: {
    en: {
      title: 'Shelters are open',
      body: 'Shelters have opened because of the heavy rain. The map shows which are open or full. Bring drinks, food and your medicines.',
      areaName: 'The whole city',
    },
  },
};

export function buildEvacuationInstruction(center: Coordinate): ScenarioNotice {
  const getOffsetPoint = (east: number, north: number): Coordinate => ({
    lat: center.lat + north * ORDER_RADIUS_DEG.lat,
    lon: center.lon + east * ORDER_RADIUS_DEG.lon,
  });
  const ring = Array.from({ length: ORDER_VERTEX_COUNT + 1 }, (_, index) => {
    const angle = (2 * Math.PI * (index % ORDER_VERTEX_COUNT)) / ORDER_VERTEX_COUNT;
    const { lat, lon } = getOffsetPoint(Math.cos(angle), Math.sin(angle));
    return [lon, lat];
  });
  const offsets = [-1, 0, 1];

  return {
    category: 'evacuation',
    level: 'emergency',
    alertLevel: 4,
    hazardTypes: ['flood', 'sediment'],
    title: '避難指示を発令しました',
    body: '洪水と土砂災害の危険が非常に高まっています。浸水想定区域や土砂災害警戒区域にいる方は、全員ただちに避難してください。川や崖には近づかないでください。',
    areaName: '川沿いと崖の近くの地区',
    areaGeo: { type: 'Polygon', coordinates: [ring] },
    meshCodes: offsets.flatMap((east) =>
      offsets.map((north) => getMeshCode(getOffsetPoint(east, north))),
    ),
    translations: {
      en: {
        title: 'Evacuation Instruction issued',
        body: 'The risk of flooding and landslides is very high. Everyone in a flood zone or a landslide warning zone must evacuate now. Keep away from rivers and slopes.',
        areaName: 'Districts near rivers and slopes',
      },
    },
  };
}
