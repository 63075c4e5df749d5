import type { UnknownAction } from '@reduxjs/toolkit';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/common/ToastHost';
import { useAppStore } from '@/redux/hooks';
import { addFavourite, removeFavourite } from '@/redux/slices/favouritesSlice';
import type { Facility } from '@/types/api';

interface FavouriteActions {
  saveFavourite(facility: Facility): void;
  deleteFavourite(facilityId: string): void;
}

/** Each action is undone, with a message, if it cannot be stored. */
export function useFavouriteActions(): FavouriteActions {
  const { t } = useTranslation();
  const { persistence } = useAppStore();

  function saveChange(action: UnknownAction): void {
    persistence
      .saveChange('favourites', action)
      .catch(() => showToast('error', t('common.saveFailed')));
  }

  return {
    saveFavourite: ({ id, name }) =>
      saveChange(
        addFavourite({ facilityId: id, facilityName: name, addedAt: new Date().toISOString() }),
      ),
    deleteFavourite: (facilityId) => saveChange(removeFavourite(facilityId)),
  };
}
