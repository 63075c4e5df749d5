import type { JapaneseTranslation } from '../../translationTypes';
import type { guidance as english } from '../en/guidance';

export const guidance: JapaneseTranslation<typeof english> = {
  arrived: '到着しました',
  openCompass: 'コンパスで案内',
  location: {
    denied: {
      title: '位置情報の許可が必要です',
      message: '現在地からのご案内に使います。',
    },
    unavailable: {
      title: '現在地が不明です',
      message: '端末の設定で、位置情報をオンにしてください。',
    },
    searching: {
      title: '現在地を確認中',
      message: '屋外や窓の近くでは、早く確認できます。',
    },
  },
  warnings: {
    staleFix: {
      title: '位置情報が古いままです',
      message: '{{time}} 時点の位置です。',
    },
    lowAccuracy: {
      title: '位置の精度が低下中',
      message: '標識もご確認ください。',
    },
    calibrateSensor: {
      title: 'センサーの調整が必要',
      message: '金属を避け、端末を8の字に動かしてください。',
    },
    noSensor: {
      title: '方位を測定できません',
      message: '歩き出すまで北が上です。',
    },
  },
  compass: {
    title: '避難コンパス',
    voice: '音声案内',
    arrow: '進む方向の矢印',
    directions: {
      ahead: 'まっすぐ前です',
      aheadRight: '右ななめ前です',
      right: '右です',
      behindRight: '右ななめ後ろです',
      behind: '後ろです',
      behindLeft: '左ななめ後ろです',
      left: '左です',
      aheadLeft: '左ななめ前です',
    },
    absoluteDirection: '{{compassPoint}}の方角です',
    turns: { left: '{{distance}} 先を左へ', right: '{{distance}} 先を右へ' },
    modes: {
      straight: '直線距離',
      onRoute: 'ルートに沿って案内中',
      offRoute: '目的地までの距離',
    },
    accuracy: '誤差 ±{{distance}}',
    offRoute: { title: 'ルートを外れています', message: '矢印に従うと戻れます。' },
  },
  speech: {
    sentence: '{{text}}。',
    instruction: '{{direction}}。あと{{distance}}',
    m_other: '{{count}}メートル',
    km_other: '{{count}}キロメートル',
    modes: {
      straight: '{{name}}の方向を、直線でご案内します',
      onRoute: '{{name}}まで、ルートに沿ってご案内します',
      offRoute: '{{name}}へのルートに戻る方向をご案内します',
      arrived: '{{name}}に到着しました',
    },
    restricted: '受け入れの対象が限られた施設です',
    hasConditions: '利用の条件を画面でご確認ください',
  },
  route: {
    title: 'ルート',
    loading: 'ルートを検索中…',
    finish: '案内を終了する',
    hourUnit: '時間',
    minuteUnit: '分',
    walkingDistance: '徒歩 {{distance}}',
    straightDistance: '直線距離',
    optionsLabel: 'ルートの種類',
    options: { shortest: '最短', flood: '浸水を避ける', sediment: '土砂を避ける' },
    exposure: {
      inundation: '浸水想定区域を {{distance}}\u00a0通ります',
      sediment_warning: '土砂災害警戒区域を {{distance}}\u00a0通ります',
      sediment_special: '土砂災害特別警戒区域を {{distance}}\u00a0通ります',
    },
    actualConditions: '冠水や通行止めに注意して進んでください。',
    failures: {
      offline: 'オフラインです',
      notFound: 'ルートが見つかりません',
      requestFailed: 'ルートを取得できません',
    },
    straightLineWarning: '点線は道ではありません。\n川や線路にご注意ください。',
    checkingZones: '危険な区域を通るか確認しています…',
    uncheckedPart: '危険度が不明な区間があります。',
    previousRoute: '「{{option}}」のルートを表示しています。',
    offRoute: 'ルートを外れています。\nコンパスで戻れます。',
  },
  ar: {
    title: 'AR表示',
    facing: '{{compassPoint}}を向いています',
    targetWarning: '目的地の状況',
    targetSides: { left: '左の方向', inView: 'この方向', right: '右の方向' },
    hints: {
      standStill: '立ち止まって周囲をご確認ください',
      holdUpright: '端末を立てて、前に向けてください',
      emptyDirection: 'この方向に施設はありません。\nゆっくり向きを変えてください。',
      emptyRange: '1 km以内に施設はありません',
      moreFacilities: 'この先に、ほか{{facilityCount}}件',
    },
    allowCamera: 'カメラを許可する',
    cameraDenied: {
      title: 'カメラの許可が必要です',
      message: '映像に近くの施設を重ねて表示します。\n映像の保存や送信はしません。',
    },
    cameraFailed: {
      title: 'カメラを起動できません',
      message: 'カメラを使っているほかのアプリを閉じてから、お試しください。',
    },
    noSensor: {
      title: 'この端末ではARを使えません',
      message: '方位センサーがないため、カメラの向きを確認できません。',
    },
  },
};
