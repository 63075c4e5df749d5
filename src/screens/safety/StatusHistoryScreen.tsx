import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IllustratedMessage } from '@/components/common/IllustratedMessage';
import { StorageFaultCallout } from '@/components/common/StorageFaultCallout';
import { StackScreenLayout } from '@/components/layout/StackScreenLayout';
import { StatusRecordCard } from '@/components/safety/StatusRecordCard';
import { Button } from '@/components/ui/Button';
import { useStoreSelector } from '@/redux/hooks';
import { selectSafetyStatuses } from '@/redux/slices/safetyStatusesSlice';
import type { RootScreenProps } from '@/types/navigation';

export function StatusHistoryScreen({
  navigation,
}: RootScreenProps<'StatusHistory'>): ReactElement {
  const { t } = useTranslation();
  const records = useStoreSelector(selectSafetyStatuses);
  const isUnreadable = useStoreSelector((state) => state.storageFaults.safetyStatuses === 'read');

  return (
    <StackScreenLayout title={t('safety.history.title')}>
      <StorageFaultCallout />
      {records.map((record) => (
        <StatusRecordCard key={record.id} record={record} />
      ))}
      {records.length === 0 && !isUnreadable && (
        <IllustratedMessage
          illustration="history"
          title={t('safety.history.emptyTitle')}
          message={t('safety.history.emptyMessage')}>
          <Button label={t('safety.history.emptyAction')} onPress={navigation.goBack} />
        </IllustratedMessage>
      )}
    </StackScreenLayout>
  );
}
