const WEEKDAY_LETTERS = '月火水木金土日';
const WEEKDAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
// prettier-ignore
const MONTH_NAMES = [
  'Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec',
];

const DAY_TERMS = new Map([
  ['毎日', 'daily'],
  ['平日', 'weekdays'],
  ['祝', 'public holidays'],
  ['祝日', 'public holidays'],
  ['年末年始', 'New Year holidays'],
]);

/** Whole sentences that recur in published AED lists. */
const FIXED_SENTENCES = new Map([
  ['全日・全時間帯使用可', 'daily, 24 hours'],
  ['終日利用可能', 'available all day'],
  ['通年利用可能', 'available all year'],
  ['利用不可', 'not available'],
  ['開所日のみ', 'only on days when the facility is open'],
  ['開館日のみ利用可', 'only on days when the facility is open'],
  ['開館時間内', 'during opening hours'],
  ['開園時間中利用可', 'during opening hours'],
  ['開館日・開館時間帯使用可', 'during opening hours'],
  ['開園日・開園時間帯使用可', 'during opening hours'],
  ['開所日・開所時間帯使用可', 'during opening hours'],
  ['学校開校日に随時', 'on school days'],
  ['学校開校時使用可', 'while the school is open'],
  ['体育館使用時使用可', 'while the gym is in use'],
]);

const TIME = String.raw`\d\d?:\d\d`;
const SCHEDULE_PATTERN = new RegExp(`^(.*?) ?(24時間|${TIME}~${TIME})?$`);
const DAY_HOURS_PATTERN = new RegExp(`^(.+)は(${TIME})(?:~(${TIME})|まで)$`);
const EXCEPTION_PATTERN = /^(.+)を除く$/;
const CLOSED_DAYS_PATTERN = /^休[館園場]日\((.+)\)$/;
const WEEKDAYS_PATTERN = /^(?:毎週)?([月火水木金土日]+)(?:曜日?)?$/;

/** Folds full-width digits and punctuation, and both wave dashes, to ASCII. */
function normalizeText(text: string): string {
  return text.normalize('NFKC').replaceAll('〜', '~').trim();
}

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Null if any part is null: a partial translation could omit a restriction. */
function joinTranslations(parts: (string | null)[], separator: string): string | null {
  return parts.includes(null) ? null : parts.join(separator);
}

/** `月水木金` is `Mon, Wed–Fri`: three or more consecutive days form a range. */
function translateWeekdays(letters: string): string {
  const runs: string[][] = [[]];
  WEEKDAY_NAMES.forEach((name, index) => {
    if (letters.includes(WEEKDAY_LETTERS.charAt(index))) runs.at(-1)?.push(name);
    else runs.push([]);
  });
  return runs.flatMap((run) => (run.length > 2 ? `${run[0]}–${run.at(-1)}` : run)).join(', ');
}

/** Reads `12/29` as month and day. */
function translateDate(text: string): string | null {
  const [, month, day] = /^(\d\d?)\/(\d\d?)$/.exec(text) ?? [];
  const monthName = MONTH_NAMES[Number(month) - 1];
  return monthName ? `${Number(day)}\u00a0${monthName}` : null;
}

function translateDayTerm(text: string): string | null {
  const letters = WEEKDAYS_PATTERN.exec(text)?.[1];
  return DAY_TERMS.get(text) ?? (letters ? translateWeekdays(letters) : translateDate(text));
}

/** A list of days and ranges of days, such as `土日、祝日、12/29~1/3`. */
function translateDays(text: string): string | null {
  const items = text
    .split(/[、・,]|及び/)
    .map((item) => joinTranslations(item.split('~').map(translateDayTerm), '–'));
  if (items.length === 1) return joinTranslations(items, '');
  return joinTranslations(
    [joinTranslations(items.slice(0, -1), ', '), ...items.slice(-1)],
    ' and ',
  );
}

function translateSchedule(text: string): string | null {
  const [, days, time] = SCHEDULE_PATTERN.exec(text) ?? [];
  const timeText = time === '24時間' ? '24 hours' : time?.replace('~', '–');
  if (!days) return timeText ?? null;
  if (!timeText) return translateDays(days);
  return joinTranslations([translateDays(days), timeText], time === '24時間' ? ', ' : ' ');
}

function translateSentence(text: string): string | null {
  const exceptedDays = EXCEPTION_PATTERN.exec(text)?.[1];
  if (exceptedDays) return joinTranslations(['except', translateDays(exceptedDays)], ' ');

  const closedDays = CLOSED_DAYS_PATTERN.exec(text)?.[1];
  if (closedDays) return joinTranslations(['closed', translateDays(closedDays)], ' ');

  const [, days, time, endTime] = DAY_HOURS_PATTERN.exec(text) ?? [];
  if (days) {
    const timeText = endTime ? `${time}–${endTime}` : `until ${time}`;
    return joinTranslations([translateDays(days), timeText], ' ');
  }
  return FIXED_SENTENCES.get(text) ?? translateSchedule(text);
}

/**
 * Translates an AED's schedule or remark from a closed vocabulary of days, dates, times and fixed
 * sentences. Returns null unless all of `publishedText` is in that vocabulary.
 */
export function translateAedHoursText(publishedText: string): string | null {
  const sentences = normalizeText(publishedText)
    // A comma after a time ends the sentence; any other comma separates days.
    .replace(/(:\d\d|まで)、/g, '$1。')
    .split('。')
    .filter((sentence) => sentence !== '')
    .map(translateSentence)
    .map((sentence) => sentence && capitalizeText(sentence));
  return joinTranslations(sentences, '. ') || null;
}
