import type { JapaneseTranslation } from '../../translationTypes';
import type { hazards as english } from '../en/hazards';

const sedimentKinds = {
  steep_slope: '急傾斜地の崩壊',
  debris_flow: '土石流',
  landslide: '地すべり',
};

export const hazards: JapaneseTranslation<typeof english> = {
  layers: {
    inundation: '浸水の深さ',
    sediment_warning: '土砂災害警戒区域',
    sediment_special: '土砂災害特別警戒区域',
    seismic_intensity: '予測震度',
    liquefaction: '液状化の危険度',
    active_fault: '活断層',
  },
  classes: {
    inundation: {
      '0-0.5': '0.5 m未満',
      '0.5-3': '0.5〜3.0 m',
      '3-5': '3.0〜5.0 m',
      '5-10': '5.0〜10.0 m',
      '5+': '5.0 m以上',
      '10-20': '10.0〜20.0 m',
      '20+': '20.0 m以上',
    },
    sediment_warning: sedimentKinds,
    sediment_special: sedimentKinds,
    seismic_intensity: { '4': '4', '5-': '5弱', '5+': '5強', '6-': '6弱', '6+': '6強', '7': '7' },
    liquefaction: { very_low: 'かなり低い', low: '低い', high: '高い', very_high: '極めて高い' },
    active_fault: { active_fault: '断層の位置' },
  },
  zones: {
    inundation: '浸水 {{value}}',
    sediment_warning: '土砂災害警戒区域',
    sediment_special: '土砂災害特別警戒区域',
    seismic_intensity: '震度{{value}}',
    liquefaction: '液状化：{{value}}',
    active_fault: '500 m以内に活断層',
  },
  summary: {
    moreZones: 'ほか{{zoneCount}}件',
    outsideZones: '想定区域の外です',
    noData: 'この場所のデータはありません',
    unmapped: '{{hazards}}のデータはありません',
    error: 'ハザード情報を読み込めません',
    noPack: 'オフラインデータが必要です',
    loading: '確認中…',
  },
  bannerCaptions: {
    currentPosition: '現在地の想定リスク',
    stalePosition: '最後に確認した位置の想定リスク',
    markedPoint: '選んだ地点の想定リスク',
    cityHall: '市役所の想定リスク',
  },
  pointLabels: {
    currentPosition: '現在地',
    stalePosition: '最後に確認できた位置',
    markedPoint: '選んだ地点',
    cityHall: '市役所',
  },
  summaryRowLabel: 'この場所のリスク',
  picker: {
    title: 'ハザードマップ',
    notPublished: '市はこのマップを公開していません。',
    opacity: '色の濃さ',
    decreaseOpacity: '色を薄くする',
    increaseOpacity: '色を濃くする',
    legend: '凡例：{{classes}}',
    depthUpTo: '〜{{depthM}}m',
    depthFrom: '{{depthM}}m〜',
  },
  check: {
    title: 'ハザード確認',
    floodCaption: '洪水で想定される浸水',
    outsideZone: '区域外',
    noData: 'データなし',
    noFault: '500 m以内になし',
    faultDistance: '約{{distance}}',
    faultName: '名称：',
    noDataMessage: '危険がないとは限りません。\n現地のハザードマップをご確認ください。',
    errorMessage: 'データが壊れていて、危険を確認できません。再ダウンロードが必要です。',
    predictionNote: '想定区域の外でも、災害が起こるおそれがあります。',
    tsunamiNote: '津波と高潮の想定は含みません。',
    sourcesTitle: 'データの出典',
    sourceLayers: '{{layers}}（{{dataYear}}年）',
    showFacilities: {
      flood: '洪水時の避難先',
      sediment: '土砂災害時の避難先',
      earthquake: '地震時の避難先',
      any: '周辺の施設を見る',
    },
    depthMeanings: {
      belowFloor: '大人のひざまでつかり、歩くのが危険になるおそれがあります。',
      groundFloor: '1階の天井近くまでつかるおそれがあります。',
      upperFloor: '2階までつかるおそれがあります。',
      roof: '2階建ての屋根までつかるおそれがあります。',
      apartmentBlock: '3〜6階の高さまでつかるおそれがあります。',
      highRise: '6階建ての建物でも水没するおそれがあります。',
    },
    sedimentMeanings: {
      sediment_warning:
        '大雨のとき、土砂が届くおそれがあります。早めに区域の外へ避難してください。',
      sediment_special:
        '土砂で建物が壊れるおそれがあります。大雨のときは、早めに避難してください。',
    },
  },
};
