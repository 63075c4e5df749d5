import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/ui/Pill';
import { useLanguage } from '@/hooks/useLanguage';
import { formatLevelLabel } from '@/i18n/noticeText';
import type { NoticeColors } from '@/theme/alertLevelColors';
import type { PublishedNotice } from '@/types/api';

interface LevelPillsProps {
  notice: PublishedNotice;
  /** The colours of the surface under the pills, which the level pill inverts. */
  surfaceColors: NoticeColors;
}

export function LevelPills({ notice, surfaceColors }: LevelPillsProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();

  return (
    <>
      {notice.isDrill && <Pill tone="info" label={t('notices.drill')} />}
      <Pill
        label={formatLevelLabel(notice, language)}
        fixedColors={{
          foreground: surfaceColors.inverseText ?? surfaceColors.background,
          background: surfaceColors.foreground,
        }}
      />
    </>
  );
}
