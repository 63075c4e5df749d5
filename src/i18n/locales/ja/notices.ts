import type { JapaneseTranslation } from '../../translationTypes';
import type { notices as english } from '../en/notices';

export const notices: JapaneseTranslation<typeof english> = {
  categories: {
    evacuation: '避難情報',
    weather: '気象',
    sediment_alert: '土砂災害',
    general: '市から',
  },
  states: { expired: '期限切れ', superseded: '更新済み', lifted: '解除済み' },
  levels: { info: 'お知らせ', advisory: '注意', warning: '警戒', emergency: '緊急' },
  weatherLevels: { info: 'お知らせ', advisory: '注意報', warning: '警報', emergency: '緊急' },
  orderLevel: '警戒レベル{{alertLevel}}',
  equivalentLevel: 'レベル{{alertLevel}}相当',
  cancellation: '解除',
  levelActions: {
    level1: '災害への心構えを高める',
    level2: '自らの避難行動を確認',
    level3: '危険な場所から高齢者等は避難',
    level4: '危険な場所から全員避難',
    level5: '命の危険 直ちに安全確保！',
  },
  drill: '訓練',
  drillPrefix: '【訓練】',
  places: {
    currentPosition: '現在地',
    here: '現在地',
    wholeCity: '市内全域',
    lastKnownPosition: '最後に確認した位置',
    around: '{{placeNames}}の周辺',
    aroundWithArea: '{{placeNames}}の周辺（{{areaName}}）',
  },
  channels: {
    info: 'お知らせ・解除',
    advisory: '注意の情報',
    warning: '警戒の情報（レベル3）',
    emergency: '緊急の情報（レベル4・5）',
  },
};
