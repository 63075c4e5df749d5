import { getColorLevel } from '@/domain/alerts/appearance';
import { useTheme } from '@/hooks/useTheme';
import { type Tone, TONE_COLORS } from '@/theme';
import { ALERT_LEVEL_COLORS, type NoticeColors } from '@/theme/alertLevelColors';
import type { NoticeLevel, PublishedNotice } from '@/types/api';
import type { NoticeState } from '@/types/notices';

const LEVEL_TONES: Record<NoticeLevel, Tone> = {
  info: 'info',
  advisory: 'caution',
  warning: 'danger',
  emergency: 'danger',
};

/** Only an active notice takes an official colour. */
export function useNoticeColors(notice: PublishedNotice, state: NoticeState): NoticeColors {
  const { colors } = useTheme();

  function getToneColors(tone: Tone): NoticeColors {
    const background = colors[TONE_COLORS[tone].background];
    return { foreground: colors[TONE_COLORS[tone].foreground], background, border: background };
  }

  if (state === 'cancellation') return getToneColors('info');
  if (state !== 'active') return { ...getToneColors('neutral'), border: colors.controlBorder };
  const colorLevel = getColorLevel(notice);
  return colorLevel ? ALERT_LEVEL_COLORS[colorLevel] : getToneColors(LEVEL_TONES[notice.level]);
}
