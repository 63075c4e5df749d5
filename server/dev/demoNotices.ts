import type { NoticeInput } from '../src/notices/noticeInput.schemas.js';

export interface DemoNotice {
  ageHours: number;
  /** Omitted for a notice that does not expire. */
  validHours?: number;
  input: NoticeInput;
}

/** Oldest first. */
export const DEMO_NOTICES: DemoNotice[] = [
  {
    ageHours: 122,
    input: {
      id: 'demo-hazard-map',
      category: 'general',
      level: 'info',
      title: '洪水ハザードマップを更新しました',
      body: '想定最大規模の降雨による浸水想定を反映しました。自宅や職場、学校の浸水の深さと、近くの避難場所を地図で確認してください。',
      areaName: 'みなも市全域',
      translations: {
        en: {
          title: 'The flood hazard map has been updated',
          body: 'The map now shows flooding from the heaviest expected rainfall. Check the flood depth at your home, workplace and school, and find your nearest evacuation site.',
          areaName: 'All of Minamo City',
        },
      },
    },
  },
  {
    ageHours: 49,
    validHours: 12,
    input: {
      id: 'demo-wind-advisory',
      category: 'weather',
      level: 'advisory',
      title: '強風注意報',
      body: '沿岸部を中心に西の風が強まります。飛ばされやすい物は屋内に入れ、海岸には近づかないでください。',
      areaName: 'みなも市全域',
      translations: {
        en: {
          title: 'Gale Advisory',
          body: 'Strong westerly winds are expected, especially on the coast. Bring loose objects indoors and keep away from the shore.',
          areaName: 'All of Minamo City',
        },
      },
    },
  },
  {
    ageHours: 26,
    input: {
      id: 'demo-supplies',
      category: 'general',
      level: 'info',
      title: '非常持ち出し品を点検しましょう',
      body: '飲料水（1人1日3リットル）と食料は、最低3日分を備えてください。常備薬、懐中電灯、モバイルバッテリーもあわせて確認しましょう。',
      areaName: 'みなも市全域',
      translations: {
        en: {
          title: 'Check your emergency supplies',
          body: 'Keep at least three days of food and drinking water (3 litres per person per day). Check your medicines, torch and power bank too.',
          areaName: 'All of Minamo City',
        },
      },
    },
  },
  {
    ageHours: 1,
    input: {
      id: 'demo-voluntary-shelters',
      category: 'general',
      level: 'info',
      title: '自主避難所を開設しています',
      body: '雨が強まる見込みのため、一部の避難所を開設しています。不安のある方は、飲み物や食べ物を持って早めにお越しください。開設状況は地図で確認できます。',
      areaName: 'みなも市全域',
      translations: {
        en: {
          title: 'Shelters are open for voluntary evacuation',
          body: 'Some shelters are open because heavier rain is expected. If you are worried, come early and bring food and drink. The map shows which shelters are open.',
          areaName: 'All of Minamo City',
        },
      },
    },
  },
];
