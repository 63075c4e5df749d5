import type { JapaneseTranslation } from '../../translationTypes';
import type { weather as english } from '../en/weather';

export const weather: JapaneseTranslation<typeof english> = {
  title: '12時間の天気',
  sources: { position: '現在地付近', cityHall: '市役所付近', previous: '前回取得した場所' },
  fetchedAt: '{{time}} 時点',
  stale: '最新ではない可能性あり',
  spokenHour:
    '{{time}}、{{symbol}}、気温{{tempC}}度、降水量{{precipMm}}ミリ、風速{{windMs}}メートル',
  symbols: {
    clear: '晴れ',
    partly_cloudy: '晴れ間',
    cloudy: 'くもり',
    fog: '霧',
    rain: '雨',
    heavy_rain: '大雨',
    thunder: '雷',
    sleet: 'みぞれ',
    snow: '雪',
  },
  unavailable: {
    loading: '天気予報を取得しています…',
    offline: '通信が戻ると、天気予報を表示します。',
    notPublished: 'この付近の天気予報は、配信されていません。',
    failed: '天気予報を取得できません。自動で再試行します。',
  },
};
