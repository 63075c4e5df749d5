import type { ComponentProps, ReactElement } from 'react';

import { Typography } from '@/components/ui/Typography';
import { usePlaceHazards } from '@/hooks/alerts/usePlaceHazards';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useLanguage } from '@/hooks/useLanguage';
import { formatAdviceHazard } from '@/i18n/adviceText';
import type { EvacuationAdvice } from '@/types/alerts';

const LABEL_END_PATTERN = /([:：]) ?/;

interface PlaceHazardTextProps extends ComponentProps<typeof Typography> {
  advice: EvacuationAdvice;
}

/** With large text the hazard starts a line, so that the wrap does not split its name and value. */
export function PlaceHazardText({ advice, ...textProps }: PlaceHazardTextProps): ReactElement {
  const language = useLanguage();
  const isLargeText = useIsLargeText();
  const text = formatAdviceHazard(advice, usePlaceHazards(advice.place), language);

  return (
    <Typography {...textProps}>
      {isLargeText ? text.replace(LABEL_END_PATTERN, '$1\n') : text}
    </Typography>
  );
}
