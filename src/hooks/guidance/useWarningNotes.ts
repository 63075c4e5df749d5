import { useTranslation } from 'react-i18next';

import type { GuidanceNote } from '@/components/guidance/GuidanceNoteRow';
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

export function useWarningNotes(warnings: GuidanceWarning[], fix: PositionFix): GuidanceNote[] {
  const { t } = useTranslation();
  const time = formatRecentTime(fix.timestampMs, useLanguage(), useCurrentTime());

  return warnings.map((warning) => ({
    icon: WARNING_ICONS[warning],
    isWarning: true,
    title: t(`guidance.warnings.${warning}.title`),
    message: t(`guidance.warnings.${warning}.message`, { time }),
  }));
}
