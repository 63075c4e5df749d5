import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/theme';
import type { CheckResult } from '@/types/safety';

export const RESULT_APPEARANCE: Record<CheckResult, { icon: IconName; tone: Tone }> = {
  safe: { icon: 'checkmark-circle', tone: 'success' },
  need_help: { icon: 'hand-left', tone: 'danger' },
  injured: { icon: 'bandage', tone: 'caution' },
  evacuated: { icon: 'shelter', tone: 'info' },
  unknown: { icon: 'help-circle', tone: 'neutral' },
  unreachable: { icon: 'close-circle', tone: 'neutral' },
};
