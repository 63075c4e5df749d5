import type { JapaneseTranslation } from '../../translationTypes';
import type { facility as english } from '../en/facility';

export const facility: JapaneseTranslation<typeof english> = {
  types: { shelter: '指定避難所', emergency_shelter: '指定緊急避難場所', aed: 'AED' },
  shortTypes: { shelter: '避難所', emergency_shelter: '緊急避難場所', aed: 'AED' },
  hazardTypes: {
    flood: '洪水',
    sediment: '土砂',
    earthquake: '地震',
    tsunami: '津波',
    fire: '火災',
    inland_flood: '内水',
  },
  openStatuses: { unknown: '開設状況不明', open: '開設中', closed: '閉鎖中', full: '満員' },
  typeExplanations: {
    shelter: '自宅に戻れないときに滞在する施設です。',
    emergency_shelter: '迫る危険から一時的に逃れる場所です。',
    aed: '心停止の人に電気ショックを行う機器です。',
  },
  statusTime: '{{time}} 更新',
  restricted: '対象者限定',
  restrictionExplanation: '利用できる方が限られています。',
  floorCondition: '{{hazard}}：{{minFloor}}階以上',
  hazardsNotStated: '対応する災害の記載なし',
  suitedHazards: '{{hazards}}に対応',
  unlisted: {
    title: '掲載が終了しました',
    message: '市の最新の一覧にない施設です。地図でほかの施設をお選びください。',
  },
  favourite: {
    save: 'お気に入りに登録',
    remove: '{{name}}をお気に入りから削除',
  },
  detail: {
    title: '施設の情報',
    distanceFrom: {
      position: '{{direction}}へ {{distance}}',
      cityHall: '市役所から{{direction}}へ {{distance}}',
      markedPoint: '選んだ地点から{{direction}}へ {{distance}}',
    },
    hazardsTitle: '対応している災害',
    listedHazard: '{{hazard}}：対応',
    unlistedHazard: '{{hazard}}：指定なし',
    notStated: '記載なし',
    hazardsNotStated: 'どの災害に対応しているかは、市の一覧に記載されていません。',
    reading: '読み方',
    address: '住所',
    capacity: '収容人数',
    capacityValue_other: '{{formattedCount}} 人',
    aedHours: '利用できる時間',
    notes: '備考',
    updatedAt: '更新日：{{date}}',
    route: 'ルート',
    compass: 'コンパス',
    ar: 'AR',
  },
};
