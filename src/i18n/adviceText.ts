import { narrowHazardReport } from '@/domain/alerts/adviceHazards';
import type { EvacuationAdvice } from '@/types/alerts';
import type { Language } from '@/types/device';
import type { HazardReportState } from '@/types/hazards';

import { formatRequiredAction } from './alertText';
import { formatDateTime } from './dateFormat';
import { formatHazardTypes, listConditionTexts } from './facilityFormat';
import { formatHazardSummary } from './hazardFormat';
import { getTranslator } from './index';
import { formatHeadline, formatLevelLabel, getPublishedText } from './noticeText';

/** The predicted hazard at the advice's place. The card names a saved place above this text. */
export function formatAdviceHazard(
  { hazardTypes, place }: EvacuationAdvice,
  state: HazardReportState,
  language: Language,
): string {
  const t = getTranslator(language);
  // No layer maps tsunami, so "outside the mapped zones" would be read as a reason to stay.
  if (hazardTypes.includes('tsunami')) return t('alerts.advice.tsunamiNotMapped');
  const narrowedState =
    state.status === 'ready'
      ? { ...state, report: narrowHazardReport(state.report, hazardTypes) }
      : state;
  const hazard = formatHazardSummary(t, narrowedState);
  return t(`alerts.advice.${place.useCurrent ? 'positionHazard' : 'placeHazard'}`, { hazard });
}

export function formatDestinationCaption(
  { steps, hazardTypes }: EvacuationAdvice,
  language: Language,
): string {
  const t = getTranslator(language);
  return steps.includes('upperFloorNow')
    ? t('alerts.advice.onlyIfPossible')
    : t('alerts.advice.destinationFor', { hazards: formatHazardTypes(hazardTypes, t) });
}

function listDestinationLines(advice: EvacuationAdvice, language: Language): string[] {
  if (advice.destination === null) return [];
  const { facility } = advice.destination;
  return [
    formatDestinationCaption(advice, language),
    facility.name,
    facility.address,
    ...listConditionTexts(facility, language).map(
      ({ translatedText, publishedText }) => translatedText ?? publishedText,
    ),
  ];
}

/** Plain text that a relative can act on without the app. It holds no coordinates. */
export function composeAdviceMessage(advice: EvacuationAdvice, language: Language): string {
  const t = getTranslator(language);
  const { notice, steps } = advice;
  const facts = [
    formatLevelLabel(notice, language),
    getPublishedText(notice, language).areaName,
    formatDateTime(notice.issuedAt, language),
  ];
  const noticeLines = [
    formatHeadline(notice, language),
    facts.join(t('common.factSeparator')),
    formatRequiredAction(notice, language),
  ];
  const stepParagraphs = steps
    // The required action above is already this instruction.
    .filter((step) => step !== 'highGround')
    .map((step) =>
      step === 'facility'
        ? listDestinationLines(advice, language)
        : [t(`alerts.advice.instructions.${step}`)],
    );
  return [noticeLines, ...stepParagraphs]
    .map((lines) => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}
