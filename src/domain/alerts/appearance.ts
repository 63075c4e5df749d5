import { ALERT_LEVELS } from '@/constants/notices';
import type { AlertLevel, EndedNoticeState } from '@/types/alerts';
import type { NoticeLevel, PublishedNotice } from '@/types/api';
import type { NoticeState } from '@/types/notices';

/** JMA colours a warning that has no alert level, such as one for wind, by its name. */
const WEATHER_COLOR_LEVELS: Partial<Record<NoticeLevel, AlertLevel>> = {
  advisory: 2,
  warning: 3,
  emergency: 5,
};

/** The alert level whose official colour `notice` takes while it is active, if any. */
export function getColorLevel(notice: PublishedNotice): AlertLevel | null {
  if (notice.isCancellation) return null;
  const weatherLevel = notice.category === 'weather' ? WEATHER_COLOR_LEVELS[notice.level] : null;
  return ALERT_LEVELS.find((level) => level === notice.alertLevel) ?? weatherLevel ?? null;
}

/** An ended notice is greyed. A cancellation is current news, so it is not. */
export function hasNoticeEnded(state: NoticeState): state is EndedNoticeState {
  return state !== 'active' && state !== 'cancellation';
}
