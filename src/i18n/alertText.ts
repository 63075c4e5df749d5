import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import { hasNoticeEnded } from '@/domain/alerts/appearance';
import { isTsunamiAlert } from '@/domain/alerts/localAlerts';
import { isEvacuationOrder } from '@/domain/notices/urgency';
import type { PublishedNotice } from '@/types/api';
import type { Language } from '@/types/device';
import type { NoticeState } from '@/types/notices';

import { formatShortDate, formatTime } from './dateFormat';
import { getTranslator } from './index';
import { formatLevelAction, formatLevelLabel } from './noticeText';

const ORDER_LEVELS = [3, 4, 5] as const;
const MINUTES_PER_HOUR = 60;

/** The official name of an order, or the hazard of another alert. It is shorter than any title. */
export function formatBannerSubject(notice: PublishedNotice, language: Language): string {
  const t = getTranslator(language);
  const orderLevel = ORDER_LEVELS.find((level) => level === notice.alertLevel);
  if (!orderLevel || !isEvacuationOrder(notice))
    return t(`alerts.banner.subjects.${isTsunamiAlert(notice) ? 'tsunami' : 'sediment'}`);

  const orderName = t(`alerts.banner.subjects.level${orderLevel}`);
  // The hazard banner below shows the flood depth, so a tsunami order could be read as a flood order.
  return isTsunamiAlert(notice) ? t('alerts.banner.tsunamiOrder', { orderName }) : orderName;
}

/** What an active notice asks of people. In a tsunami nobody waits for a higher level. */
export function formatRequiredAction(notice: PublishedNotice, language: Language): string | null {
  return isTsunamiAlert(notice)
    ? getTranslator(language)('alerts.advice.instructions.highGround')
    : formatLevelAction(notice, language);
}

/** The level of a notice that still applies, and otherwise how it ended. */
export function formatStateLabel(
  notice: PublishedNotice,
  state: NoticeState,
  language: Language,
): string {
  return hasNoticeEnded(state)
    ? getTranslator(language)(`notices.states.${state}`)
    : formatLevelLabel(notice, language);
}

export function formatNoticeAge(issuedAt: string, language: Language, nowMs: number): string {
  const t = getTranslator(language);
  const minuteCount = differenceInMinutes(nowMs, issuedAt);
  if (minuteCount === 0) return t('alerts.list.justNow');
  // A negative age means that the device's clock is slow, so the time itself is shown.
  if (minuteCount > 0 && minuteCount < MINUTES_PER_HOUR)
    return t('alerts.list.minutesAgo', { minuteCount });

  const dayCount = differenceInCalendarDays(nowMs, issuedAt);
  const time = formatTime(issuedAt);
  if (dayCount === 0) return time;
  return dayCount === 1
    ? t('alerts.list.yesterday', { time })
    : formatShortDate(issuedAt, language);
}
