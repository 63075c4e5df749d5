import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { useFavouriteActions } from '@/hooks/facilities/useFavouriteActions';
import { useStoreSelector } from '@/redux/hooks';
import { selectIsFavourite } from '@/redux/slices/favouritesSlice';
import type { Facility } from '@/types/api';

interface FavouriteButtonProps {
  facility: Facility;
  isFloating: boolean;
}

export function FavouriteButton({ facility, isFloating }: FavouriteButtonProps): ReactElement {
  const { t } = useTranslation();
  const { saveFavourite, deleteFavourite } = useFavouriteActions();
  const isFavourite = useStoreSelector((state) => selectIsFavourite(state, facility.id));
  return (
    <IconButton
      isFloating={isFloating}
      icon={isFavourite ? 'star' : 'star-outline'}
      isChecked={isFavourite}
      accessibilityLabel={t('facility.favourite.save')}
      onPress={() => (isFavourite ? deleteFavourite(facility.id) : saveFavourite(facility))}
    />
  );
}
