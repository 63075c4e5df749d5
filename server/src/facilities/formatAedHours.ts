import { normalizeText } from '../tables/cellText.js';

export interface AedHoursCells {
  days: string;
  startTime: string;
  endTime: string;
  /** Both times in one cell, as lists without the standard columns give them. */
  timeRange: string;
  remark: string;
}

const MINUTES_PER_DAY = 24 * 60;

const DAY_RANGE_LABELS = new Map([
  ['月火水木金', '平日'],
  ['月火水木金土', '月～土'],
  ['月火水木金土日', '毎日'],
]);

function formatMinuteCount(minuteCount: number): string {
  // A spreadsheet's time can fall a millisecond short of its minute.
  const roundedCount = Math.round(minuteCount);
  return `${Math.floor(roundedCount / 60)}:${String(roundedCount % 60).padStart(2, '0')}`;
}

/** Reads `9:00`, `09:00:00`, and a spreadsheet's time as a day fraction or as a date near 1900. */
function formatTime(text: string): string {
  const timeText = normalizeText(text);
  if (/^0\.\d+$/.test(timeText)) return formatMinuteCount(Number(timeText) * MINUTES_PER_DAY);

  const match = /^(?:\d{4}-\d\d-\d\dT)?(\d\d?):(\d\d)(?::(\d\d)[\d.]*Z?)?$/.exec(timeText);
  if (!match) return text;
  const [, hours, minutes, seconds = 0] = match;
  return formatMinuteCount(Number(hours) * 60 + Number(minutes) + Number(seconds) / 60);
}

function formatTimeRange({ startTime, endTime, timeRange }: AedHoursCells): string {
  if (startTime === '' && endTime === '') return timeRange;
  const range = `${formatTime(startTime)}～${formatTime(endTime).replace(/^0:00$/, '24:00')}`;
  return range === '0:00～23:59' || range === '0:00～24:00' ? '24時間' : range;
}

/** Composes text such as `平日 8:30～17:15（祝日を除く）`, or null when the list states no hours. */
export function formatAedHours(cells: AedHoursCells): string | null {
  const days = DAY_RANGE_LABELS.get(cells.days) ?? cells.days;
  const schedule = `${days} ${formatTimeRange(cells)}`.trim();
  if (schedule === '') return cells.remark || null;
  return cells.remark === '' ? schedule : `${schedule}（${cells.remark}）`;
}
