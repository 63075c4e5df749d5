import { useTranslation } from 'react-i18next';

import type { ListNoteProps } from '@/components/nearby/ListNote';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useLanguage } from '@/hooks/useLanguage';
import { usePositionStatus } from '@/hooks/usePositionStatus';
import { useServices } from '@/hooks/useServices';
import { formatRecentTime } from '@/i18n/dateFormat';
import { useStoreDispatch, useStoreSelector } from '@/redux/hooks';
import { recenterMap, selectMarkedPoint } from '@/redux/slices/mapSlice';
import { enablePermission } from '@/redux/thunks/deviceThunks';

/** Says where distances are measured from. Null when that is the user's current position. */
export function useOriginNote(): ListNoteProps | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const { permissions } = useServices();
  const dispatch = useStoreDispatch();
  const nowMs = useCurrentTime();
  const markedPoint = useStoreSelector(selectMarkedPoint);
  const status = usePositionStatus();
  const staleFixTimeMs = useStoreSelector(({ location }) =>
    status === 'stale' ? location.fix?.timestampMs : undefined,
  );

  if (markedPoint) {
    return {
      tone: 'info',
      icon: 'locate',
      message: t('map.origin.markedPoint'),
      action: {
        label: t('map.origin.clear'),
        accessibilityLabel: t('map.origin.clearMarkedPoint'),
        onPress: () => dispatch(recenterMap()),
      },
    };
  }
  switch (status) {
    case 'current':
      return null;
    case 'searching':
      return {
        tone: 'info',
        icon: 'navigate-circle-outline',
        message: t('map.origin.searching'),
        detail: t('map.origin.cityHall'),
      };
    case 'stale': {
      const time = formatRecentTime(staleFixTimeMs ?? nowMs, language, nowMs);
      return { tone: 'caution', icon: 'time-outline', message: t('map.origin.stale', { time }) };
    }
    case 'denied':
      return {
        tone: 'caution',
        icon: 'business-outline',
        message: t('map.origin.denied'),
        detail: t('map.origin.cityHall'),
        action: {
          label: t('map.origin.allow'),
          accessibilityLabel: t('common.allowLocation'),
          onPress: () => void dispatch(enablePermission('location')),
        },
      };
    case 'unavailable':
      return {
        tone: 'caution',
        icon: 'business-outline',
        message: t('map.origin.unavailable'),
        detail: t('map.origin.cityHall'),
        action: {
          label: t('map.origin.settings'),
          accessibilityLabel: t('common.openSettings'),
          onPress: () => void permissions.openSystemSettings(),
        },
      };
  }
}
