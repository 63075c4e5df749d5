import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PublishedTextRow } from '@/components/common/PublishedTextRow';
import { Divider } from '@/components/ui/Divider';
import { ListRow } from '@/components/ui/ListRow';
import { useLanguage } from '@/hooks/useLanguage';
import { translateAedHours } from '@/i18n/aedHoursFormat';

interface AedHoursRowProps {
  aedHours: string | null;
}

/** The city's Japanese follows a translation, so that it can be checked or shown to a passer-by. */
export function AedHoursRow({ aedHours }: AedHoursRowProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const label = t('facility.detail.aedHours');
  const translation = aedHours === null ? null : translateAedHours(aedHours, language);
  if (translation === null) {
    return <PublishedTextRow icon="time-outline" label={label} text={aedHours} />;
  }

  return (
    <>
      <ListRow
        icon="time-outline"
        label={label}
        value={translation.schedule}
        description={translation.remark ?? undefined}
      />
      <Divider />
      <PublishedTextRow
        icon="language-outline"
        label={t('facility.detail.publishedAedHours')}
        text={aedHours}
      />
    </>
  );
}
