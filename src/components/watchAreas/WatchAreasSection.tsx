import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/layout/Section';
import { ListCard } from '@/components/ui/ListCard';
import { useStoreSelector } from '@/redux/hooks';
import { selectWatchPlaces } from '@/redux/slices/watchAreasSlice';

import { AddWatchPlaceRow } from './AddWatchPlaceRow';
import { BackgroundLocationCard } from './BackgroundLocationCard';
import { CurrentPositionRow } from './CurrentPositionRow';
import { WatchAreaWarning } from './WatchAreaWarning';
import { WatchPlaceRow } from './WatchPlaceRow';

export function WatchAreasSection(): ReactElement {
  const { t } = useTranslation();
  const places = useStoreSelector(selectWatchPlaces);

  return (
    <Section title={t('watchAreas.title')} footnote={t('watchAreas.footnote')}>
      <ListCard>
        <CurrentPositionRow />
        {places.map((place) => (
          <WatchPlaceRow key={place.id} place={place} />
        ))}
        <AddWatchPlaceRow placeCount={places.length} />
      </ListCard>
      <WatchAreaWarning />
      <BackgroundLocationCard />
    </Section>
  );
}
