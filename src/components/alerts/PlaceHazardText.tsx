import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Typography } from '@/components/ui/Typography';
import { usePlaceHazards } from '@/hooks/alerts/usePlaceHazards';
import { useLanguage } from '@/hooks/useLanguage';
import { formatAdviceHazard } from '@/i18n/adviceText';
import type { EvacuationAdvice } from '@/types/alerts';

interface PlaceHazardTextProps extends ComponentProps<typeof Typography> {
  advice: EvacuationAdvice;
}

/** Names the place that `advice` is for, and the hazard there. */
export function PlaceHazardText({ advice, ...textProps }: PlaceHazardTextProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { place } = advice;
  const hazards = usePlaceHazards(place);

  return (
    <Typography {...textProps}>
      {t('alerts.advice.placeHazard', {
        placeName: place.useCurrent ? t('hazards.pointLabels.currentPosition') : place.label,
        hazard: formatAdviceHazard(advice, hazards, language),
      })}
    </Typography>
  );
}
