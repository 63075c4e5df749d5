import { useTranslation } from 'react-i18next';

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

interface WarningText {
  icon: IconName;
  title: string;
  message: string;
}

export function useWarningTexts(warnings: GuidanceWarning[], fix: PositionFix): WarningText[] {
  const { t } = useTranslation();
  const time = formatRecentTime(fix.timestampMs, useLanguage(), useCurrentTime());

  return warnings.map((warning) => ({
    icon: WARNING_ICONS[warning],
    title: t(`guidance.warnings.${warning}.title`),
    message: t(`guidance.warnings.${warning}.message`, { time }),
  }));
}
