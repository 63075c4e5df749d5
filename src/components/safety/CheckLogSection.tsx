import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IllustratedMessage } from '@/components/common/IllustratedMessage';
import { Section } from '@/components/layout/Section';
import { Card } from '@/components/ui/Card';
import { Typography } from '@/components/ui/Typography';
import { useLanguage } from '@/hooks/useLanguage';
import { formatDateTime } from '@/i18n/dateFormat';
import { detectTextLanguage } from '@/i18n/textLanguage';
import { useStoreSelector } from '@/redux/hooks';
import { selectCheckLogs } from '@/redux/slices/familySlice';
import { deleteCheckLog } from '@/redux/thunks/familyThunks';

import { RecordCard } from './RecordCard';

interface CheckLogSectionProps {
  contactId: string;
}

export function CheckLogSection({ contactId }: CheckLogSectionProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const checkLogs = useStoreSelector(selectCheckLogs).filter(
    (checkLog) => checkLog.contactId === contactId,
  );

  return (
    <Section title={t('safety.checkLog.title')}>
      {checkLogs.map(({ id, result, note, checkedAt }) => (
        <RecordCard
          key={id}
          result={result}
          title={t(`safety.results.${result}`)}
          time={formatDateTime(checkedAt, language)}
          deletion={deleteCheckLog(id)}>
          {note ? (
            <Typography language={detectTextLanguage(note, language)}>{note}</Typography>
          ) : null}
        </RecordCard>
      ))}
      {checkLogs.length === 0 && (
        <Card>
          <IllustratedMessage
            isCompact
            illustration="history"
            title={t('safety.checkLog.emptyTitle')}
            message={t('safety.checkLog.emptyMessage')}
          />
        </Card>
      )}
    </Section>
  );
}
