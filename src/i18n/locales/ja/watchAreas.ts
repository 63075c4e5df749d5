import type { JapaneseTranslation } from '../../translationTypes';
import type { watchAreas as english } from '../en/watchAreas';

export const watchAreas: JapaneseTranslation<typeof english> = {
  title: '通知を受け取る場所',
  footnote: '各場所の約1km四方の情報と、市内全域へのお知らせが届きます。',
  currentPosition: '現在地',
  addPlace: '場所を追加',
  placeCount: '{{placeCount}} / {{maxCount}}か所',
  allPlacesSaved: '{{maxCount}}か所すべて登録済みです',
  limitReached: '追加には1か所の削除が必要です。',
  nothingWatched: '場所が未設定のため、土砂災害などの地域の情報が届きません。',
  currentPositionStatus: {
    searching: '現在地を確認しています',
    unavailable: '端末の位置情報サービスをオンにしてください',
    outsideJapan: '日本国外では使えません',
  },
  location: {
    label: '位置情報が許可されていません',
    reason: '登録した場所の情報だけが届きます。',
  },
  backgroundLocation: {
    label: 'アプリを閉じても現在地を使う',
    reason: '移動先の情報も早く届きます。市に送るのは約1km四方の区画だけです。',
    settingsHint: '端末の設定で「常に許可」を選びます。',
    action: '位置情報を常に許可',
    enabled: '位置情報の常時利用はオンです',
  },
  foregroundService: {
    title: '現在地の防災情報を受信しています',
    body: '設定の「通知を受け取る場所」で停止できます。',
  },
  categories: {
    title: '通知する情報',
    footnote: 'オフにした情報は通知されませんが、「お知らせ」には表示されます。',
    evacuationOff: '市が避難指示などを発令しても、通知されません。',
  },
  setup: {
    title: '通知の設定',
    introduction: '登録したご自宅やご実家の防災情報をお届けします。',
    delayTitle: '通知は遅れることがあります',
    delayMessage:
      'アプリを閉じると、15分以上遅れる場合があります。緊急速報メールもオンにしてください。',
    done: '完了',
  },
  form: {
    addTitle: '場所を追加',
    editTitle: '場所を編集',
    label: '名前',
    labelPlaceholder: '例：自宅',
    suggestions: { home: '自宅', parents: '実家', work: '職場', school: '学校' },
    location: '位置',
    search: '施設名・町名で検索',
    searchPlaceholder: '施設名・町名で検索',
    searchHint: '場所に近い施設を選びます。',
    noResults: '見つかりません。学校名や町名、地図でお探しください。',
    mapHint: '地図をタップして選択',
    noPack: '地図と検索には、オフラインデータが必要です。設定から取得できます。',
    useCurrentPosition: '現在地を使う',
    chosen: '位置を選びました',
    nearFacility: '約{{distance}}先に{{facilityName}}',
    atFacility: '{{facilityName}}付近',
    saved: '場所を保存しました',
    deleted: '場所を削除しました',
    delete: 'この場所を削除',
    deleteTitle: 'この場所を削除しますか？',
    deleteMessage: '「{{label}}」の情報は届かなくなります。',
  },
};
