import type { TFunction } from 'i18next';

import { romanizeReading } from '@/domain/facilities/romanization';
import { getCompassPoint } from '@/domain/geo/angles';
import type { GuidanceCue } from '@/domain/guidance/announcementScheduler';
import type { CompassCourse } from '@/domain/guidance/compassCourse';
import type { RelativeDirection } from '@/domain/guidance/relativeDirection';
import type { GuidanceWarning } from '@/domain/guidance/warnings';
import type { Facility } from '@/types/api';
import type { Language } from '@/types/device';

import { listConditionTexts } from './facilityFormat';
import { getDistanceParts } from './numberFormat';

export interface Quantity {
  value: string;
  unit: string;
}

interface CueInput {
  facility: Facility;
  course: CompassCourse;
  direction: RelativeDirection | null;
  warnings: GuidanceWarning[];
  /** Reasons not to walk to the facility, one sentence on each line. */
  targetWarning: string | null;
}

/** Hours and minutes, without a part that is zero. The minimum is one minute. */
export function getDurationParts(t: TFunction, durationS: number): Quantity[] {
  const minuteCount = Math.max(1, Math.round(durationS / 60));
  return [
    { value: String(Math.floor(minuteCount / 60)), unit: t('guidance.route.hourUnit') },
    { value: String(minuteCount % 60), unit: t('guidance.route.minuteUnit') },
  ].filter(({ value }) => value !== '0');
}

/** Names the compass point of `bearingDeg` when `direction` is unknown. */
export function formatDirection(
  t: TFunction,
  direction: RelativeDirection | null,
  bearingDeg: number,
): string {
  if (direction) return t(`guidance.compass.directions.${direction}`);
  const compassPoint = t(`common.compassPoints.${getCompassPoint(bearingDeg)}`);
  return t('guidance.compass.absoluteDirection', { compassPoint });
}

/** Spells the unit out: speech engines read "m" as "minutes" or as a letter. */
export function formatSpokenDistance(t: TFunction, distanceM: number): string {
  const { value, unit } = getDistanceParts(distanceM);
  return t(`guidance.speech.${unit}`, { count: Number(value) });
}

/** A Japanese voice often misreads the kanji of a place name, and an English voice skips them. */
function formatSpokenName(t: TFunction, language: Language, facility: Facility): string {
  if (language === 'ja') return facility.nameKana || facility.name;
  return romanizeReading(facility.nameKana) || t(`facility.types.${facility.type}`);
}

function listSpokenConditions(t: TFunction, language: Language, facility: Facility): string[] {
  const texts: string[] = facility.isRestricted ? [t('guidance.speech.restricted')] : [];
  const conditions = listConditionTexts(facility, language).map(
    ({ translatedText, publishedText }) =>
      language === 'ja' ? publishedText : (translatedText ?? t('guidance.speech.hasConditions')),
  );
  return [...texts, ...new Set(conditions)];
}

export function formatSentence(t: TFunction, text: string): string {
  return t('guidance.speech.sentence', { text });
}

export function composeCompassCue(
  t: TFunction,
  language: Language,
  { facility, course, direction, warnings, targetWarning }: CueInput,
): GuidanceCue {
  const { mode, bearingDeg, distanceM, nextTurn } = course;
  const directionText = formatDirection(t, direction, bearingDeg);
  const distance = formatSpokenDistance(t, distanceM);
  const instructions: string[] = [
    t('guidance.speech.instruction', { direction: directionText, distance }),
  ];
  if (nextTurn) {
    const turnDistance = formatSpokenDistance(t, nextTurn.distanceM);
    instructions.push(t(`guidance.compass.turns.${nextTurn.side}`, { distance: turnDistance }));
  }
  const contextTexts = [
    t(`guidance.speech.modes.${mode}`, { name: formatSpokenName(t, language, facility) }),
    ...(mode === 'arrived' ? listSpokenConditions(t, language, facility) : []),
    ...warnings.map((warning) => t(`guidance.warnings.${warning}.title`)),
  ];

  return {
    actionKey: mode === 'arrived' ? mode : [directionText, nextTurn?.side].join(),
    isFinal: mode === 'arrived',
    instructions: instructions.map((text) => formatSentence(t, text)),
    contextSentences: [
      ...contextTexts.map((text) => formatSentence(t, text)),
      ...(targetWarning?.split('\n') ?? []),
    ],
  };
}
