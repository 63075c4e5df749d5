import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/ui/Callout';
import { useStoreDispatch, useStoreSelector } from '@/redux/hooks';
import { selectIsCurrentPositionWatched, selectWatchPlaces } from '@/redux/slices/watchAreasSlice';
import { enablePermission } from '@/redux/thunks/deviceThunks';

/** Says so when the current position cannot be watched, or when no area is watched at all. */
export function WatchAreaWarning(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const isPositionWatched = useStoreSelector(selectIsCurrentPositionWatched);
  const hasPlaces = useStoreSelector((state) => selectWatchPlaces(state).length > 0);
  const locationStatus = useStoreSelector((state) => state.device.permissions.location);

  if (isPositionWatched && locationStatus !== 'granted') {
    return (
      <Callout
        tone="caution"
        title={t('watchAreas.location.label')}
        message={t(hasPlaces ? 'watchAreas.location.reason' : 'watchAreas.nothingWatched')}
        action={{
          label: t('common.allowLocation'),
          onPress: () => void dispatch(enablePermission('location')),
        }}
      />
    );
  }
  if (isPositionWatched || hasPlaces) return null;
  return <Callout tone="caution" message={t('watchAreas.nothingWatched')} />;
}
