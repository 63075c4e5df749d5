import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { TextField } from '@/components/form/TextField';
import { Callout } from '@/components/ui/Callout';
import { ListCard } from '@/components/ui/ListCard';
import { Typography } from '@/components/ui/Typography';
import type { FacilityIndex, MeasuredFacility } from '@/domain/facilities/facilityIndex';
import { searchFacilities } from '@/domain/facilities/facilitySearch';
import type { Coordinate, Facility } from '@/types/api';

import { PlaceSearchRow } from './PlaceSearchRow';

const MAX_RESULT_COUNT = 8;

interface PlaceSearchProps {
  facilityIndex: FacilityIndex;
  /** Results are ordered by distance from here. */
  origin: Coordinate;
  onSelect: (point: Coordinate) => void;
}

/** A site that is both a shelter and an AED location is one landmark. */
function listSites(matches: MeasuredFacility[]): Facility[] {
  const sites = new Map(
    matches.map(({ facility }) => [`${facility.name} ${facility.address}`, facility]),
  );
  return [...sites.values()].slice(0, MAX_RESULT_COUNT);
}

/** The app has no geocoder, so a place is found through the name or address of a facility near it. */
export function PlaceSearch({ facilityIndex, origin, onSelect }: PlaceSearchProps): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());
  const results = useMemo(
    () => listSites(searchFacilities(facilityIndex, origin, deferredQuery)),
    [deferredQuery, facilityIndex, origin],
  );

  function selectFacility(facility: Facility): void {
    Keyboard.dismiss();
    setQuery('');
    onSelect(facility);
  }

  return (
    <>
      <TextField
        role="searchbox"
        label={t('watchAreas.form.search')}
        isLabelHidden
        placeholder={t('watchAreas.form.searchPlaceholder')}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        value={query}
        onChangeText={setQuery}
      />
      {results.length > 0 && (
        <>
          <Typography variant="caption" color="textSecondary">
            {t('watchAreas.form.searchHint')}
          </Typography>
          <ListCard>
            {results.map((facility) => (
              <PlaceSearchRow key={facility.id} facility={facility} onPress={selectFacility} />
            ))}
          </ListCard>
        </>
      )}
      {results.length === 0 && deferredQuery !== '' && (
        <Callout tone="neutral" message={t('watchAreas.form.noResults')} />
      )}
    </>
  );
}
