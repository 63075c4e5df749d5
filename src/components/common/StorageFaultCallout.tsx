import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/ui/Callout';
import { useAppStore, useStoreSelector } from '@/redux/hooks';
import { selectHasStorageFault } from '@/redux/slices/storageFaultsSlice';

export function StorageFaultCallout(): ReactElement | null {
  const { t } = useTranslation();
  const { persistence } = useAppStore();
  const hasReadFault = useStoreSelector((state) => selectHasStorageFault(state, 'read'));
  const hasWriteFault = useStoreSelector((state) => selectHasStorageFault(state, 'write'));

  if (!hasReadFault && !hasWriteFault) return null;
  return (
    <Callout
      tone="danger"
      message={t(hasReadFault ? 'common.storageFault.read' : 'common.storageFault.write')}
      action={{ label: t('common.retry'), onPress: () => void persistence.retryFailedSlices() }}
    />
  );
}
