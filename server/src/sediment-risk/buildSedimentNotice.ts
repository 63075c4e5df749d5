import { getMeshPolygon } from '../geo/mesh.js';
import type { NoticeInput } from '../notices/noticeInput.schemas.js';
import { getNoticeLevel } from '../notices/noticeRules.js';
import type { MeshState } from './advanceMeshState.js';

/** Only a city's order is 警戒レベルN. Risk information is worded as its equivalent, 相当. */
const TEXTS_BY_LEVEL = {
  0: {
    ja: {
      title: '【解除】土砂災害の危険度が下がりました',
      body: 'この区域の土砂災害の危険度は、レベル3相当を下回りました。雨がやんだ後も地盤が緩んでいることがあります。崖や沢には近づかず、市の避難情報を確認してから行動してください。',
    },
    en: {
      title: 'Lifted: landslide risk has fallen',
      body: "The landslide risk in this area has fallen below the equivalent of Level 3. The ground can stay unstable after the rain stops. Keep away from slopes and streams, and check the city's evacuation information before you return.",
    },
  },
  3: {
    ja: {
      title: '土砂災害に警戒（レベル3相当）',
      body: 'この区域で土砂災害の危険度が高まっています。崖や沢の近くにいる高齢の方や障害のある方など、避難に時間のかかる方は避難を始めてください。そのほかの方も避難の準備をしてください。',
    },
    en: {
      title: 'Landslide risk is rising (equivalent to Level 3)',
      body: 'The landslide risk in this area is rising. Older people, people with disabilities and others who need more time should leave places near slopes and streams now. Everyone else should prepare to evacuate.',
    },
  },
  4: {
    ja: {
      title: '土砂災害の危険（レベル4相当）',
      body: 'この区域では、命に関わる土砂災害がいつ発生してもおかしくない状況です。崖や沢の近く、土砂災害警戒区域にいる方は、市の避難指示を待たず、全員速やかに避難してください。',
    },
    en: {
      title: 'Landslide danger (equivalent to Level 4)',
      body: 'A life-threatening landslide could happen in this area at any time. Everyone near a slope or stream, or in a landslide warning zone, should evacuate now without waiting for an order from the city.',
    },
  },
  5: {
    ja: {
      title: '土砂災害が切迫（レベル5相当）',
      body: 'この区域では、土砂災害がすでに発生しているか、切迫しています。命の危険があります。近くの頑丈な建物や、崖から離れた2階以上の部屋に移動し、直ちに身の安全を確保してください。',
    },
    en: {
      title: 'Landslide imminent (equivalent to Level 5)',
      body: 'A landslide is imminent in this area or has already happened. Your life is in danger. Move now to a sturdy building nearby, or to an upstairs room on the side away from the slope.',
    },
  },
};

/**
 * Composes the alert for one mesh, or its lift when `publishedLevel` is 0. The id is deterministic,
 * so that uploads replayed after a database restore continue the chains that phones already hold.
 */
export function buildSedimentNotice(
  meshCode: string,
  publishedLevel: MeshState['publishedLevel'],
  observedAt: Date,
): NoticeInput {
  const { ja, en } = TEXTS_BY_LEVEL[publishedLevel];
  return {
    id: `sediment-${meshCode}-${observedAt.toISOString()}`,
    category: 'sediment_alert',
    level: getNoticeLevel(publishedLevel),
    ...ja,
    areaName: `約1km四方の区域（メッシュ${meshCode}）`,
    areaGeo: getMeshPolygon(meshCode),
    meshCodes: [meshCode],
    alertLevel: publishedLevel === 0 ? null : publishedLevel,
    hazardTypes: ['sediment'],
    isCancellation: publishedLevel === 0,
    translations: { en: { ...en, areaName: `1 km grid square ${meshCode}` } },
  };
}
