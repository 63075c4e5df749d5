import type { NoticeInput } from '../notices/noticeInput.schemas.js';
import { getNoticeLevel } from '../notices/noticeRules.js';
import type { JmaReport } from './parseJmaReport.js';
import type { LocalizedText, WarningFamily, WarningSeverity } from './warningFamilies.js';
import type { WarningChange } from './warningTransitions.js';

export interface WeatherNoticeSubject {
  report: JmaReport;
  family: WarningFamily;
  change: WarningChange;
  areaCode: string;
  areaName: LocalizedText;
}

const ADVICE_BY_ALERT_LEVEL: Record<WarningSeverity, LocalizedText> = {
  2: {
    ja: 'ハザードマップで、避難先と避難経路を確認してください。',
    en: 'Check the hazard map for where and how you would evacuate.',
  },
  3: {
    ja: 'レベル3相当の情報です。高齢の方など避難に時間のかかる方は、危険な場所から避難してください。市の避難情報も確認してください。',
    en: "This is equivalent to Level 3. Older people and others who need more time should leave dangerous places. Also check the city's evacuation information.",
  },
  4: {
    ja: 'レベル4相当の情報です。危険な場所にいる方は、全員避難してください。市の避難情報も確認してください。',
    en: "This is equivalent to Level 4. Everyone should leave dangerous places. Also check the city's evacuation information.",
  },
  5: {
    ja: 'レベル5相当の情報です。命の危険が迫っています。建物の上の階や近くの頑丈な建物に移動し、直ちに身の安全を確保してください。',
    en: 'This is equivalent to Level 5. Your life is in danger. Move now to an upper floor or a sturdy building nearby.',
  },
};

const ADVISORY_ADVICE = {
  ja: '今後の気象情報に注意してください。',
  en: 'Keep checking the weather information.',
};
const WARNING_ADVICE = {
  ja: '重大な災害が起こるおそれがあります。不要な外出を控え、危険な場所には近づかないでください。',
  en: 'Serious damage is possible. Avoid going out, and keep away from dangerous places.',
};
const EMERGENCY_ADVICE = {
  ja: '重大な災害の危険が迫っています。直ちに命を守る行動をとってください。',
  en: 'A serious disaster is imminent. Act now to protect your life.',
};
const LIFT_ADVICE = {
  ja: '市の避難情報が出ている場合は、引き続きその内容に従ってください。',
  en: 'If an evacuation notice from the city is still in force, keep following it.',
};
const WITHDRAWAL_ADVICE = {
  ja: 'これは解除のお知らせではありません。最新の気象情報と市の避難情報を確認してください。',
  en: "This is not an all-clear. Check the latest weather information and the city's evacuation information.",
};

function getAdvice({ family, change }: WeatherNoticeSubject): LocalizedText {
  const { severity } = change.warning;
  if (change.kind === 'lift') return LIFT_ADVICE;
  if (change.kind === 'withdrawal') return WITHDRAWAL_ADVICE;
  if (family.hasAlertLevel) return ADVICE_BY_ALERT_LEVEL[severity];
  if (severity === 2) return ADVISORY_ADVICE;
  return severity === 3 ? WARNING_ADVICE : EMERGENCY_ADVICE;
}

/** `action` is the predicate of a sentence whose subject is JMA. */
function describeChange(change: WarningChange): { title: LocalizedText; action: LocalizedText } {
  const { ja, en } = change.warning.name;
  switch (change.kind) {
    case 'issue':
      return { title: { ja, en }, action: { ja: `に${ja}を発表しました`, en: `issued the ${en}` } };
    case 'upgrade':
    case 'downgrade': {
      const previousName = change.previousWarning.name;
      const verb = change.kind === 'upgrade' ? 'Raised' : 'Lowered';
      return {
        title: { ja: `${ja}に切り替え`, en: `${verb} to ${en}` },
        action: {
          ja: `の${previousName.ja}を${ja}に切り替えました`,
          en: `replaced the ${previousName.en} with the ${en}`,
        },
      };
    }
    case 'lift':
      return {
        title: { ja: `【解除】${ja}`, en: `Lifted: ${en}` },
        action: { ja: `の${ja}を解除しました`, en: `lifted the ${en}` },
      };
    case 'withdrawal':
      return {
        title: { ja: `【発表取消】${ja}`, en: `Report withdrawn: ${en}` },
        action: { ja: `の${ja}の発表を取り消しました`, en: `withdrew its report of the ${en}` },
      };
  }
}

function getLevels({
  family,
  change,
}: WeatherNoticeSubject): Pick<NoticeInput, 'level' | 'alertLevel'> {
  if (change.kind === 'lift') return { level: 'info' };
  // A withdrawal leaves the danger unknown, so it stays active instead of reading as a lift.
  if (change.kind === 'withdrawal') return { level: 'advisory' };
  const { severity } = change.warning;
  return { level: getNoticeLevel(severity), alertLevel: family.hasAlertLevel ? severity : null };
}

function formatJapanTime(time: Date, locale: string): string {
  return time.toLocaleString(locale, {
    timeZone: 'Asia/Tokyo',
    month: 'long',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
  });
}

/** The id is deterministic, so that a report replayed after a database restore repeats it. */
export function buildWeatherNotice(subject: WeatherNoticeSubject): NoticeInput {
  const { family, change, areaCode, areaName } = subject;
  const { createdAt, reportedAt } = subject.report;
  const { title, action } = describeChange(change);
  const advice = getAdvice(subject);
  return {
    id: `jma-${areaCode}-${family.id}-${createdAt.toISOString()}`,
    category: 'weather',
    ...getLevels(subject),
    title: title.ja,
    body: `気象庁は、${areaName.ja}${action.ja}（${formatJapanTime(reportedAt, 'ja-JP')}時点）。\n${advice.ja}`,
    areaName: areaName.ja,
    hazardTypes: family.hazardTypes,
    isCancellation: change.kind === 'lift',
    translations: {
      en: {
        title: title.en,
        body: `The Japan Meteorological Agency ${action.en} for ${areaName.en} (as of ${formatJapanTime(reportedAt, 'en-GB')} JST).\n${advice.en}`,
        areaName: areaName.en,
      },
    },
  };
}
