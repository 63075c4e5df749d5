import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { useLanguage } from '@/hooks/useLanguage';
import { formatAedHoursDetail } from '@/i18n/aedHoursFormat';

import { PublishedTextRow } from './PublishedTextRow';

interface AedHoursRowProps {
  aedHours: string | null;
}

/** A remark that cannot be translated follows the translated hours, in Japanese. */
export function AedHoursRow({ aedHours }: AedHoursRowProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const label = t('facility.detail.aedHours');
  const detail = aedHours === null ? null : formatAedHoursDetail(aedHours, language);
  if (!detail?.translatedSchedule) {
    return <PublishedTextRow icon="time-outline" label={label} text={aedHours} />;
  }

  return (
    <>
      <ListRow
        icon="time-outline"
        label={label}
        value={detail.translatedSchedule}
        description={detail.translatedRemark ?? undefined}
      />
      {detail.publishedText !== null && (
        <PublishedTextRow
          icon="calendar-outline"
          label={t('facility.detail.aedHoursRemark')}
          text={detail.publishedText}
        />
      )}
    </>
  );
}
