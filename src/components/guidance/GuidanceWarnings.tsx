import type { ReactElement } from 'react';

import { Callout } from '@/components/ui/Callout';
import type { GuidanceWarning } from '@/domain/guidance/warnings';
import { useWarningTexts } from '@/hooks/guidance/useWarningTexts';
import type { PositionFix } from '@/types/device';

interface GuidanceWarningsProps {
  warnings: GuidanceWarning[];
  fix: PositionFix;
}

export function GuidanceWarnings({ warnings, fix }: GuidanceWarningsProps): ReactElement[] {
  const texts = useWarningTexts(warnings, fix);
  return texts.map((text) => <Callout key={text.title} tone="caution" {...text} />);
}
