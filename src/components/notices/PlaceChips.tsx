import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import type { UserPlace } from '@/types/notices';

interface PlaceChipsProps {
  places: UserPlace[];
  selectedPlace: UserPlace;
  onSelect: (place: UserPlace) => void;
}

export function PlaceChips({ places, selectedPlace, onSelect }: PlaceChipsProps): ReactElement {
  const { t } = useTranslation();

  return (
    <ChipRow fadeColor="surface">
      {places.map((place, index) => (
        <Chip
          key={index}
          role="radio"
          label={place.useCurrent ? t('notices.places.here') : place.label}
          isSelected={place === selectedPlace}
          onPress={() => onSelect(place)}
        />
      ))}
    </ChipRow>
  );
}
