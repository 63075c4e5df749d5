import type { JapaneseTranslation } from '../../translationTypes';
import type { onboarding as english } from '../en/onboarding';

export const onboarding: JapaneseTranslation<typeof english> = {
  step: 'ステップ{{stepNumber}}（全{{stepCount}}ステップ）',
  otherLanguage: 'English',
  skip: 'スキップ',
  later: 'あとで',
  continueToApp: '先に進む',
  location: {
    title: '最寄りの避難先へ\nご案内します',
    message: '位置情報から、近くの避難所やAED、現在地の危険を調べます。',
    note: '市はあなたの移動を記録しません。',
    allow: '位置情報を許可する',
  },
  camera: {
    title: 'カメラをかざして\n避難先を探せます',
    message: 'まわりの景色に重ねて、避難先の方角と距離を表示します。',
    note: '映像を保存・送信することはありません。',
    allow: 'カメラを許可する',
  },
  notifications: {
    title: '避難が必要なとき\nお知らせします',
    message: '避難や気象、土砂災害の情報が届きます。',
    note: 'アプリを閉じている間は、通知が15分以上遅れる場合があります。緊急速報メールやテレビ、ラジオもご確認ください。',
    allow: '通知を許可する',
  },
  download: {
    title: '電波がなくても\n地図を使えます',
    message: '地図と避難所の情報を端末に保存します。',
    progressMessage: '先に進んでも、ダウンロードは続きます。',
  },
  ready: {
    title: '準備ができました',
    message: '電波がないときも、地図や避難所、ハザードマップを確認できます。',
    note: '保存済み（{{size}}）',
  },
};
