import type { JapaneseTranslation } from '../../translationTypes';
import type { alerts as english } from '../en/alerts';

export const alerts: JapaneseTranslation<typeof english> = {
  list: {
    allCategories: 'すべて',
    updatedAt: '{{time}} 更新',
    refresh: '更新する',
    unread: '未読',
    markAllRead: 'すべて既読にする',
    justNow: 'たった今',
    minutesAgo: '{{minuteCount}}分前',
    yesterday: '昨日 {{time}}',
    loading: 'お知らせを確認しています…',
    offlineWarning: 'オフラインです。最新の情報ではないおそれがあります。',
    failedWarning: '最新の情報を受信できません。',
    showAll: 'すべて表示する',
    empty: {
      title: 'お知らせはありません',
      message: '避難情報や気象情報、市からのお知らせが届くと、ここに表示されます。',
    },
    filtered: {
      title: '該当する情報はありません',
      message: 'ほかの種類のお知らせが届いています。',
    },
    offline: {
      title: 'オフラインです',
      message:
        '通信が戻るとお知らせが届きます。それまでは、ラジオや防災行政無線で情報をご確認ください。',
    },
    failed: {
      title: '受信できませんでした',
      message: '未受信のお知らせがあるおそれがあります。テレビやラジオもご確認ください。',
    },
  },
  detail: {
    title: 'お知らせ',
    drill: '訓練です。実際の災害ではありません。',
    ended: {
      expired: '有効期限が過ぎた情報です。',
      superseded: 'この情報は更新されています。',
      lifted: 'この情報は解除されました。',
    },
    openSuccessor: '新しい情報を見る',
    bodyTitle: '本文',
    japaneseOnly: 'このお知らせは、日本語のみで発表されています。',
    issuedAt: '発表',
    expiresAt: '有効期限',
    area: '対象地域',
    hazards: '災害の種類',
    showOnMap: '地図で見る',
    missing: {
      title: 'お知らせが見つかりません',
      message: 'お知らせの保存期間は90日です。最新の情報は、一覧でご確認ください。',
      openList: '一覧を見る',
    },
  },
  banner: {
    subjects: {
      level3: '高齢者等避難',
      level4: '避難指示',
      level5: '緊急安全確保',
      sediment: '土砂災害の危険',
      tsunami: '津波',
    },
    tsunamiOrder: '津波：{{orderName}}',
    hiddenCount: '+{{hiddenCount}}件',
    showMore: 'ほか{{hiddenCount}}件を表示',
    showFewer: '表示を減らす',
  },
  advice: {
    title: '避難先を確認してください',
    instructions: {
      upperFloor: 'すでに外が危険なら、上の階か近くの頑丈な建物へ移動',
      upperFloorNow: '外が危険なら、今すぐ上の階か近くの頑丈な建物へ移動',
      highGround: '今すぐ高台か津波避難ビルへ避難',
    },
    placePrefix: '{{placeName}}：',
    positionHazard: '現在地の想定：{{hazard}}',
    placeHazard: '登録場所の想定：{{hazard}}',
    tsunamiNotMapped: '津波の想定は、この地図では確認できません',
    destinationFor: '避難先（{{hazards}}）',
    onlyIfPossible: '移動できる場合の避難先',
    noDestination: '利用できる施設がありません',
    noDestinationMessage: '市の指示に従ってください。',
    noPack: '避難先を表示するには、地図の画面でオフラインデータをダウンロードしてください。',
    routes: {
      flood: '浸水を避けるルート',
      sediment: '土砂を避けるルート',
      shortest: '最短ルート',
    },
    moreUrgent: '優先すべき情報があります',
    notCovered: '現在地も登録した場所も、対象地域の外です。',
    coverageUnknown: '現在地が対象地域か判断できません。対象地域の方は、指示に従ってください。',
    findFacilities: '避難先を探す',
  },
  target: {
    closed: '閉鎖中（{{time}} 時点）',
    full: '満員（{{time}} 時点）',
    notListed: '{{hazards}}の避難先には指定されていません。',
    notStated: '警戒中の災害（{{hazards}}）に対応しているかは、記載がありません。',
  },
};
