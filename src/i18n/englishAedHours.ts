const WEEKDAY_LETTERS = '月火水木金土日';
const WEEKDAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
// prettier-ignore
const MONTH_NAMES = [
  'Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec',
];

const MS_PER_DAY = 24 * 60 * 60 * 1000;
const LEAP_YEAR = 2024;
/** A longer range of dates can be the season in which the facility is open. */
const MAX_CLOSURE_DAY_COUNT = 10;

const HOLIDAY_TERMS = new Map([
  ['祝', 'public holidays'],
  ['祝日', 'public holidays'],
  ['年末年始', 'New Year holidays'],
]);

/** Whole sentences that recur in published AED lists. */
const FIXED_SENTENCES = new Map([
  ['全日・全時間帯使用可', 'daily, 24 hours'],
  ['終日利用可能', 'available all day'],
  ['通年利用可能', 'available all year'],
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

const TIME = String.raw`(?:[01]?\d|2[0-4]):[0-5]\d`;
const TIME_RANGES = `${TIME}~${TIME}(?:、${TIME}~${TIME})*`;
const SCHEDULE_PATTERN = new RegExp(String.raw`^(.*?) ?(?<!\d)(24時間|${TIME_RANGES})$`);
// The days have no comma: in `月~金、土曜日は17:00まで` the time applies to Saturday only.
const DAY_HOURS_PATTERN = new RegExp(`^([^、]+)は(?:(${TIME_RANGES})|(${TIME})まで)$`);
const EXCEPTION_PATTERN = /^(.+)を除く$/;
const CLOSED_DAYS_PATTERN = /^休[館園場]日\((.+)\)$/;
const WEEKDAYS_PATTERN = /^(?:毎週)?([月火水木金土日]+)(?:曜日?)?$/;
const DAY_SEPARATOR_PATTERN = /[、・]|及び/;
const WEEKLY_CLOSURE_PATTERN = /^(?:毎週)?(?:[月火水木金土日](?:曜日?)?|土日祝?)$/;
/** `偶数月第3木曜日`, or either item of `第1・第3火曜日`. */
const MONTHLY_CLOSURE_PATTERN = /^(?:毎月|[偶奇]数月)?(?:第[1-5]){1,2}(?:[月火水木金土日]曜日?)?$/;
const IRREGULAR_CLOSURE_TERMS = new Set(['友引', '臨時休業日']);

/** Folds width variants only: NFKC on the whole text would turn `①9:00` into `19:00`. */
function normalizeText(text: string): string {
  return text
    .replace(/[\u3000\uff01-\uff65]/g, (character) => character.normalize('NFKC'))
    .replaceAll('〜', '~')
    .replaceAll(',', '、')
    .trim();
}

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Null if any part is null: a partial translation could omit a restriction. */
function joinTranslations(parts: (string | null)[], separator: string): string | null {
  return parts.includes(null) ? null : parts.join(separator);
}

/** `月水木金` is `Mon, Wed–Fri`: three or more consecutive days form a range. */
function translateWeekdays(text: string): string | null {
  const letters = WEEKDAYS_PATTERN.exec(text)?.[1];
  if (!letters) return null;
  const runs: string[][] = [[]];
  WEEKDAY_NAMES.forEach((name, index) => {
    if (letters.includes(WEEKDAY_LETTERS.charAt(index))) runs.at(-1)?.push(name);
    else runs.push([]);
  });
  return runs.flatMap((run) => (run.length > 2 ? `${run[0]}–${run.at(-1)}` : run)).join(', ');
}

/** Reads `12/29` as month and day, in UTC. Null for a date that does not exist. */
function parseDate(text: string): Date | null {
  const [, month, day] = /^(\d\d?)\/(\d\d?)$/.exec(text) ?? [];
  const date = new Date(Date.UTC(LEAP_YEAR, Number(month) - 1, Number(day)));
  return date.getUTCMonth() === Number(month) - 1 ? date : null;
}

function translateDate(text: string): string | null {
  const date = parseDate(text);
  return date && `${date.getUTCDate()}\u00a0${MONTH_NAMES[date.getUTCMonth()]}`;
}

function translateRange(
  text: string,
  translateBound: (bound: string) => string | null,
): string | null {
  const bounds = text.split('~');
  return bounds.length > 2 ? null : joinTranslations(bounds.map(translateBound), '–');
}

function translateWeeklyItem(text: string): string | null {
  return text === '平日' ? 'weekdays' : translateRange(text, translateWeekdays);
}

function translateDayItem(text: string): string | null {
  return (
    HOLIDAY_TERMS.get(text) ?? translateWeeklyItem(text) ?? translateRange(text, translateDate)
  );
}

/** A list of days and ranges of days, such as `土日、祝日、12/29~1/3`. */
function translateDays(text: string, translateItem = translateDayItem): string | null {
  if (text === '毎日') return 'daily';
  const items = text.split(DAY_SEPARATOR_PATTERN).map(translateItem);
  if (items.length === 1) return joinTranslations(items, '');
  return joinTranslations(
    [joinTranslations(items.slice(0, -1), ', '), ...items.slice(-1)],
    ' and ',
  );
}

/** True for a holiday, a date or a short range of dates, none of which can be the open days. */
function isClosureItem(text: string): boolean {
  if (HOLIDAY_TERMS.has(text)) return true;
  const [start, end = start] = text.split('~').map(parseDate);
  if (!start || !end) return false;
  const dayCount = ((end.getTime() - start.getTime()) / MS_PER_DAY + 366) % 366;
  return dayCount < MAX_CLOSURE_DAY_COUNT;
}

/** In `月~金、祝日を除く` only the last item is excepted, in `祝日、1/1を除く` both are. */
function translateException(days: string): string | null {
  const leadingItems = days.split(DAY_SEPARATOR_PATTERN).slice(0, -1);
  if (!leadingItems.every(isClosureItem)) return null;
  return joinTranslations(['except', translateDays(days)], ' ');
}

function translateTimes(text: string): string {
  return text === '24時間' ? '24 hours' : text.replaceAll('~', '–').replaceAll('、', ' and ');
}

function translateSchedule(text: string): string | null {
  const [, days, times] = SCHEDULE_PATTERN.exec(text) ?? [];
  if (!times) return null;
  if (!days) return translateTimes(times);
  const separator = times === '24時間' ? ', ' : ' ';
  return joinTranslations([translateDays(days), translateTimes(times)], separator);
}

function translateQualifier(text: string): string | null {
  const exceptedDays = EXCEPTION_PATTERN.exec(text)?.[1];
  if (exceptedDays) return translateException(exceptedDays);

  const closedDays = CLOSED_DAYS_PATTERN.exec(text)?.[1];
  if (closedDays) return joinTranslations(['closed', translateDays(closedDays)], ' ');

  const [, days, times, endTime] = DAY_HOURS_PATTERN.exec(text) ?? [];
  if (days) {
    const timeText = times ? translateTimes(times) : `until ${endTime}`;
    return joinTranslations([translateDays(days), timeText], ' ');
  }
  return FIXED_SENTENCES.get(text) ?? null;
}

/** A comma after a time ends a sentence too, unless another time follows. */
function splitSentences(text: string): string[] {
  return text
    .replace(/(:\d\d|まで)、(?!\d\d?:)/g, '$1。')
    .split('。')
    .filter((sentence) => sentence !== '');
}

/** Forms that are unambiguous only as the whole text. Bare holidays or dates can be closed days. */
function translateStandaloneText(text: string): string | null {
  return text === '利用不可' ? 'not available' : translateDays(text, translateWeeklyItem);
}

/**
 * Translates an AED's hours from a closed vocabulary of days, dates, times and fixed
 * sentences. Returns null unless all of `publishedText` is in that vocabulary and has one reading.
 */
export function translateAedHoursText(publishedText: string): string | null {
  const text = normalizeText(publishedText);
  const standaloneTranslation = translateStandaloneText(text);
  if (standaloneTranslation) return capitalizeText(standaloneTranslation);

  const sentences = splitSentences(text)
    .map((sentence) => translateQualifier(sentence) ?? translateSchedule(sentence))
    .map((sentence) => sentence && capitalizeText(sentence));
  return joinTranslations(sentences, '. ') || null;
}

/**
 * Translates the remark that follows a schedule, without capitalising it. Returns null for bare
 * days or times, which can be the closed ones, as in `8:30～17:15（12:00～13:00）`.
 */
export function translateAedHoursRemark(remark: string): string | null {
  const sentences = splitSentences(normalizeText(remark));
  return joinTranslations(sentences.map(translateQualifier), '; ') || null;
}

function isOccasionalClosure(item: string): boolean {
  return (
    isClosureItem(item) || MONTHLY_CLOSURE_PATTERN.test(item) || IRREGULAR_CLOSURE_TERMS.has(item)
  );
}

/**
 * True if `remark` is `…を除く` or `休館日（…）` and lists only known closed days. At most one item
 * may be weekly, since several could exclude most of the week.
 */
export function isClosedDaysRemark(remark: string): boolean {
  const text = normalizeText(remark).replace(/。$/, '');
  const [, days = ''] = EXCEPTION_PATTERN.exec(text) ?? CLOSED_DAYS_PATTERN.exec(text) ?? [];
  const otherItems = days.split(DAY_SEPARATOR_PATTERN).filter((item) => !isOccasionalClosure(item));
  return otherItems.length <= 1 && otherItems.every((item) => WEEKLY_CLOSURE_PATTERN.test(item));
}
