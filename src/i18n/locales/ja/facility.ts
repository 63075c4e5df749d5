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
};
