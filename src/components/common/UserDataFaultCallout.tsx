import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/ui/Callout';
import { useAppStore, useStoreSelector } from '@/redux/hooks';
import { selectHasStorageFault } from '@/redux/slices/storageFaultsSlice';

/** The slices that hold what the user entered. The others refill or have usable defaults. */
const USER_SLICE_NAMES = [
  'family',
  'safetyStatuses',
  'favourites',
  'watchAreas',
  'settings',
] as const;

export function UserDataFaultCallout(): ReactElement | null {
  const { t } = useTranslation();
  const { persistence } = useAppStore();
  const hasReadFault = useStoreSelector((state) => selectHasStorageFault(state, 'read'));
  const hasWriteFault = useStoreSelector((state) => selectHasStorageFault(state, 'write'));
  const resetSliceNames = useStoreSelector((state) => state.resetSliceNames);
  const lostDataNames = USER_SLICE_NAMES.filter((name) => resetSliceNames.includes(name)).map(
    (name) => t(`common.storageReset.names.${name}`),
  );

  if (hasReadFault || hasWriteFault) {
    const fault = hasReadFault ? 'read' : 'write';
    return (
      <Callout
        tone="danger"
        title={t(`common.storageFault.${fault}.title`)}
        message={t(`common.storageFault.${fault}.message`)}
        titleAction={{
          label: t('common.retry'),
          icon: 'refresh',
          onPress: () => void persistence.retryFailedSlices(),
        }}
      />
    );
  }
  if (lostDataNames.length === 0) return null;
  return (
    <Callout
      tone="danger"
      title={t('common.storageReset.title')}
      message={t('common.storageReset.message', {
        names: lostDataNames.join(t('common.listSeparator')),
      })}
      titleAction={{
        label: t('common.close'),
        icon: 'close',
        onPress: () => void persistence.acknowledgeResets(),
      }}
    />
  );
}
