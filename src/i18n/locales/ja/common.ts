import type { JapaneseTranslation } from '../../translationTypes';
import type { common as english } from '../en/common';

const compassPoints = {
  n: '北',
  ne: '北東',
  e: '東',
  se: '南東',
  s: '南',
  sw: '南西',
  w: '西',
  nw: '北西',
};

export const common: JapaneseTranslation<typeof english> = {
  appName: 'しるべ防災ナビ',
  tabs: { Map: '地図', Notices: 'お知らせ', Safety: '安否', Settings: '設定' },
  tabWithUnread: '{{label}}、未読{{unreadCount}}件',
  back: '戻る',
  close: '閉じる',
  cancel: 'キャンセル',
  save: '保存',
  delete: '削除',
  share: '共有',
  retry: 'もう一度試す',
  loading: '読み込み中…',
  offline: 'オフライン',
  openSettings: '端末の設定を開く',
  openMap: '地図を開く',
  allowLocation: '位置情報を許可する',
  call119: '119番に電話',
  callFailed: 'この端末からは発信できません。電話で {{phoneNumber}} におかけください。',
  saveFailed: '保存できません。\n空き容量が必要です。',
  shareFailed: '共有の画面を開けませんでした。もう一度お試しください。',
  listSeparator: '・',
  factSeparator: ' ・ ',
  compassPoints,
  shortCompassPoints: compassPoints,
  formErrors: {
    tooLong: '{{maxLength}}文字以内で入力してください。',
    statusRequired: 'いまの状況を選んでください。',
    resultRequired: '確認の結果を選んでください。',
    nameRequired: '名前を入力してください。',
    phoneInvalid: '市外局番から10桁または11桁で入力してください。',
    pointRequired: '位置を選んでください。',
    pointOutsideJapan: '日本国内の位置を選んでください。',
  },
  discard: {
    title: '保存せずに戻りますか？',
    message: '入力した内容は失われます。',
    confirm: '破棄する',
  },
  storageFault: {
    read: { title: '記録の一部を読み込めません', message: '記録は残っています。' },
    write: { title: '変更を保存できません', message: '端末の容量を空けてください。' },
  },
  storageReset: {
    title: 'データが破損しました',
    message: '{{names}}の再登録が必要です',
    names: {
      family: '家族の連絡先',
      safetyStatuses: '安否の履歴',
      favourites: 'お気に入り',
      watchAreas: '登録した場所',
      settings: '設定',
    },
  },
  lostNotices: {
    title: '最新の避難情報が未確認です',
    message: 'ラジオや防災行政無線でご確認ください。',
  },
  crash: {
    title: '問題が起きました',
    message: '保存した記録やデータは\n端末に残っています。',
    restart: 'アプリを再起動',
  },
};
