import type { NoticeCategory, NoticeLevel, PublishedNotice } from '@/types/api';

import { getTranslator } from './index';

/** The official English names of city orders and of JMA's warnings. */
const ALERT_LEVEL_SUBJECTS: Partial<Record<NoticeCategory, Record<number, string>>> = {
  evacuation: {
    3: 'Evacuation of the Elderly, etc.',
    4: 'Evacuation Instruction',
    5: 'Emergency Safety Measures',
  },
  weather: { 4: 'Weather Urgent Warning', 5: 'Weather Emergency Warning' },
};

const LEVEL_SUBJECTS: Record<NoticeCategory, Record<NoticeLevel, string>> = {
  evacuation: {
    info: 'Evacuation information',
    advisory: 'Evacuation information',
    warning: 'Urgent evacuation information',
    emergency: 'Urgent evacuation information',
  },
  weather: {
    info: 'Weather information',
    advisory: 'Weather Advisory',
    warning: 'Weather Warning',
    emergency: 'Weather emergency',
  },
  sediment_alert: {
    info: 'Landslide information',
    advisory: 'Rising landslide risk',
    warning: 'High landslide risk',
    emergency: 'Very high landslide risk',
  },
  general: {
    info: 'Notice from the city',
    advisory: 'Advisory from the city',
    warning: 'Warning from the city',
    emergency: 'Emergency notice from the city',
  },
};

const CANCELLATION_SUBJECTS: Record<NoticeCategory, string> = {
  evacuation: 'Evacuation notice lifted',
  weather: 'Weather alert lifted',
  sediment_alert: 'Landslide alert lifted',
  general: 'Notice withdrawn',
};

function getSubject({ category, level, alertLevel, isCancellation }: PublishedNotice): string {
  if (isCancellation) return CANCELLATION_SUBJECTS[category];
  return ALERT_LEVEL_SUBJECTS[category]?.[alertLevel ?? 0] ?? LEVEL_SUBJECTS[category][level];
}

/** The headline of a notice that was published without English text. */
export function composeEnglishHeadline(notice: PublishedNotice): string {
  const subject = getSubject(notice);
  // The subject of a sediment alert already names its hazard.
  if (notice.category === 'sediment_alert' || notice.hazardTypes.length === 0) return subject;
  const t = getTranslator('en');
  const hazardNames = notice.hazardTypes.map((type) => t(`facility.hazardTypes.${type}`));
  return `${subject} (${hazardNames.join(', ').toLowerCase()})`;
}
