import type { JapaneseTranslation } from '../../translationTypes';
import type { dataPack as english } from '../en/dataPack';

export const dataPack: JapaneseTranslation<typeof english> = {
  missing: {
    title: 'オフラインデータが必要です',
    message: 'ダウンロードすると、電波がなくても地図や避難所、危険な場所を確認できます。',
  },
  damaged: {
    title: 'オフラインデータを読み込めません',
    message: '端末のデータが壊れている可能性があります。もう一度ダウンロードしてください。',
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
    title: 'Wi-Fiを待っています',
    message: 'アプリを開いている間にWi-Fiにつながると、自動で始まります。',
  },
  offline: {
    title: '通信できません',
    message: 'Wi-Fiかモバイル通信に接続してください。',
    pendingMessage: '通信が戻ると、自動でダウンロードが始まります。',
  },
  failures: {
    network: {
      title: '受信できませんでした',
      message: '通信状況をご確認ください。しばらくすると自動でやり直します。',
    },
    storage: {
      title: '端末の空き容量が足りません',
      message: '不要な写真やアプリを削除して、もう一度お試しください。',
    },
    corrupt: {
      title: '正しく受信できませんでした',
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
    newRelease: '{{date}}公開の新しいデータ（{{size}}）',
    wifiOnly: 'Wi-Fi接続時のみ更新',
    wifiOnlyDescription: '市外の周辺地図（少量）は、モバイル通信でも受信します。',
    currentDataKept: '更新が終わるまでは、いまのデータをそのまま使えます。',
  },
};
