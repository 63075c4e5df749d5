export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

export function subtractDays(date: Date, dayCount: number): Date {
  return new Date(date.getTime() - dayCount * DAY_MS);
}
