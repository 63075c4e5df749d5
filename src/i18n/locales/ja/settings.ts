import type { JapaneseTranslation } from '../../translationTypes';
import type { settings as english } from '../en/settings';

export const settings: JapaneseTranslation<typeof english> = {
  readiness: {
    ready: '準備完了です',
    checking: '設定を確認中です',
    fixCount_other: '確認が必要：{{count}}件',
    lastContactAt: '市との最終通信 {{time}}',
    noContact: '市との通信履歴なし',
    items: {
      offlineData: 'オフラインデータ',
      notifications: '通知',
      backgroundLocation: '位置情報の常時利用',
      pushConnection: '速報の受信',
      lastContact: '最新のお知らせ',
    },
    fixes: {
      offlineData: '取得',
      notifications: '許可',
      backgroundLocation: '許可',
      pushConnection: '再接続',
      lastContact: '再取得',
    },
    fixLabel: '{{item}}：{{fix}}',
    problems: {
      offlineData: '地図と避難所の表示に必要です。',
      notifications: '許可がないと、音やバナーが出ません。',
      evacuationOff: '避難情報の通知がオフです。',
      backgroundLocation: 'アプリを閉じても移動先の情報が届きます。',
      pushConnection: '市に接続できていません。',
      offline: '通信状況をご確認ください。',
      lastContact: '未受信の可能性があります。',
    },
    enabled: 'オン',
    connected: '接続済み',
    connecting: '接続しています…',
    preparing: '準備しています…',
    contactSucceeded: '最新のお知らせを取得しました',
    contactFailed: '市に接続できませんでした。通信状況をご確認ください。',
    fixFailed: '変更できませんでした。端末の設定から変更してください。',
    backgroundDelay:
      'アプリを終了したときや省電力中は、15分以上遅れる場合があります。緊急速報メールもオンにしてください。',
  },
  testNotification: {
    action: 'テスト通知を送る',
    title: 'テスト通知',
    body: 'これはテストです。市からの防災情報は、このように表示されます。',
    failed: '通知を表示できませんでした。端末の設定で通知を許可してください。',
  },
  language: { title: '言語 / Language', names: { ja: '日本語', en: 'English' } },
  appSection: 'アプリの情報',
  about: {
    title: 'アプリについて',
    version: 'バージョン {{version}}',
    summary: '市の防災アプリです。圏外でも、避難所やハザードマップを確認できます。',
    disclaimer:
      '想定を超える災害も起こります。地図だけに頼らず、市の指示と周囲の状況に従ってください。',
    dataTitle: '地図と施設のデータ',
    city: '自治体',
    dataVersion: 'データの版',
    baseMap: '地図・徒歩ルート',
    facilities: '避難所・AED',
    sampleData: 'サンプルデータです。実際の避難には使えません。',
    noPack: 'オフラインデータを取得すると、出典が表示されます。',
    fontsTitle: 'フォントとアイコン',
  },
  privacy: {
    title: 'プライバシー',
    headline: '記録はこの端末だけに保存します',
    summary: 'アカウント登録、利用状況の解析、広告はありません。',
    sentTitle: '市に送信する情報',
    sent: {
      token: {
        title: '通知用の識別番号（トークン）',
        body: '通知を届けるために自動で割り当てる番号です。お名前や電話番号とは無関係です。',
      },
      meshes: {
        title: '約1km四方の区画（メッシュ）',
        body: '通知を受け取る場所の区画と、受信した情報のうち発令中のものの対象区画です。市は識別番号とともに保管します。市外では、地図の取得にも現在地の区画を使います。',
      },
      weather: {
        title: '天気：区画の中心点',
        body: '天気予報は、正確な現在地ではなく、約1km四方の区画の中心点で取得します。',
      },
      route: {
        title: 'ルート：出発地と目的地',
        body: '正確な現在地と目的地は、ルート画面を開いている間だけ送信します。識別番号は付けず、記録も保存もしません。',
      },
    },
    keptTitle: '端末の中だけで扱う情報',
    kept: {
      records: {
        title: 'ご自身の記録',
        body: '安否の状況、家族の連絡先、確認の記録、お気に入り、場所の名前です。バックアップには含まれず、ご自身で共有や書き出しをしない限り、端末の外には出ません。',
      },
      position: {
        title: '検索・コンパス・カメラ',
        body: '周辺の検索、危険度の確認、コンパスは端末の中で処理します。カメラの映像は保存も送信もしません。',
      },
      categories: {
        title: '通知する情報の設定',
        body: '通知の振り分けは端末の中で行います。設定の内容や、どのお知らせを読んだかは、市に伝わりません。',
      },
    },
    otherTitle: 'あわせてご確認ください',
    other: {
      mapComponent: {
        title: '端末の地図表示機能',
        body: '市の地図の表示に、iPhoneではAppleのマップ（MapKit）、AndroidではGoogle Maps SDKを使います。これらは各社のプライバシーポリシーに基づき、AppleやGoogleと通信することがあります。',
      },
      otherApps: {
        title: '電話・SMS・災害用伝言板',
        body: 'いずれもこのアプリの外で開きます。伝言板で確認するときは、電話番号をクリップボードにコピーします。',
      },
      deletion: {
        title: 'データの削除',
        body: '設定の「全データを削除」で、端末の記録と、市が保管する識別番号を削除します。オフラインのときは、市に接続できるまで識別番号だけを残します。',
      },
    },
  },
  deleteAll: {
    action: '全データを削除',
    title: '全データを削除しますか？',
    message:
      '安否の記録、連絡先、お気に入り、場所、お知らせ、地図を削除します。元には戻せません。再設定するまで通知も届きません。',
    progress: 'データを削除中です',
    progressMessage: '閉じずにお待ちください。\n完了後、初期設定に戻ります。',
    succeeded: 'すべてのデータを削除しました',
    failed: '一部のデータを削除できませんでした。設定から、もう一度削除してください。',
  },
};
