import type { JapaneseTranslation } from '../../translationTypes';
import type { dataPack as english } from '../en/dataPack';

export const dataPack: JapaneseTranslation<typeof english> = {
  missing: {
    title: 'オフラインデータが必要です',
    message: '保存すると、電波がなくても地図と避難所を確認できます。',
  },
  damaged: {
    title: 'オフラインデータを読み込めません',
    message: '再ダウンロードが必要です。',
  },
  download: 'ダウンロードする',
  downloadWhenOnline: 'ダウンロードを予約',
  useMobileData: 'モバイル通信で開始',
  waitForWifi: 'Wi-Fiを待つ',
  downloadSize: 'データ量：{{size}}',
  unknownDownloadSize: 'データ量：最大40 MB程度',
  stages: { downloading: 'ダウンロード中…', unpacking: '端末に保存中…' },
  receivedSize: '{{received}} / {{total}}',
  waitingForWifi: {
    title: 'Wi-Fiの接続待ち',
    message: 'アプリを開いていれば、接続後に自動で取得します。',
  },
  offline: {
    title: '通信できません',
    message: 'Wi-Fiや電波の状況をご確認ください。',
    pendingMessage: '通信が戻ると、ダウンロードが自動で始まります。',
  },
  failures: {
    network: {
      title: 'ダウンロードできません',
      message: '通信状況をご確認ください。あとで自動でやり直します。',
    },
    storage: {
      title: '空き容量が足りません',
      message: '不要な写真やアプリを削除してください。',
    },
    corrupt: {
      title: '正しく受信できません',
      message: '受信したデータは使わず、しばらくすると自動でやり直します。',
    },
    unsupportedFormat: {
      title: 'アプリを更新してください',
      message: '市の最新データを使うには、新しいバージョンのアプリが必要です。',
    },
  },
  settings: {
    title: 'オフラインデータ',
    date: '公開日',
    notInstalled: '未ダウンロード',
    unreadable: '読み込めません',
    contents: '地図と避難所',
    checkForUpdate: '更新を確認する',
    checking: '確認中…',
    upToDate: '最新です',
    updateNow: '今すぐ更新する',
    newRelease: '{{date}}版（{{size}}）',
    wifiOnly: 'Wi-Fiでのみ更新',
    wifiOnlyDescription: '市外の地図には、モバイル通信を少し使います。',
    currentDataKept: '更新が終わるまで、いまのデータを使えます。',
  },
};
