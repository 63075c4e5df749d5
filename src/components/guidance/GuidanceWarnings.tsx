import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/ui/Callout';
import type { IconName } from '@/components/ui/Icon';
import type { GuidanceWarning } from '@/domain/guidance/warnings';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useLanguage } from '@/hooks/useLanguage';
import { formatRecentTime } from '@/i18n/dateFormat';
import type { PositionFix } from '@/types/device';

const WARNING_ICONS: Record<GuidanceWarning, IconName> = {
  staleFix: 'time',
  lowAccuracy: 'locate',
  calibrateSensor: 'infinite',
  noSensor: 'compass',
};

interface GuidanceWarningsProps {
  warnings: GuidanceWarning[];
  fix: PositionFix;
}

export function GuidanceWarnings({ warnings, fix }: GuidanceWarningsProps): ReactElement[] {
  const { t } = useTranslation();
  const time = formatRecentTime(fix.timestampMs, useLanguage(), useCurrentTime());

  return warnings.map((warning) => (
    <Callout
      key={warning}
      tone="caution"
      icon={WARNING_ICONS[warning]}
      title={t(`guidance.warnings.${warning}.title`)}
      message={t(`guidance.warnings.${warning}.message`, { time })}
    />
  ));
}
