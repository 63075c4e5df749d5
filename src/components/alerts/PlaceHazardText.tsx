import type { ComponentProps, ReactElement } from 'react';

import { Typography } from '@/components/ui/Typography';
import { usePlaceHazards } from '@/hooks/alerts/usePlaceHazards';
import { useLanguage } from '@/hooks/useLanguage';
import { formatAdviceHazard } from '@/i18n/adviceText';
import type { EvacuationAdvice } from '@/types/alerts';

interface PlaceHazardTextProps extends ComponentProps<typeof Typography> {
  advice: EvacuationAdvice;
}

export function PlaceHazardText({ advice, ...textProps }: PlaceHazardTextProps): ReactElement {
  const language = useLanguage();
  const hazards = usePlaceHazards(advice.place);

  return <Typography {...textProps}>{formatAdviceHazard(advice, hazards, language)}</Typography>;
}
