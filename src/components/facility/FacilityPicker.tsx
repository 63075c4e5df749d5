import { type ReactElement, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IllustratedMessage } from '@/components/common/IllustratedMessage';
import { Section } from '@/components/layout/Section';
import { MissingPackView } from '@/components/map/MissingPackView';
import { Callout } from '@/components/ui/Callout';
import { ListCard } from '@/components/ui/ListCard';
import { FACILITY_TYPES } from '@/domain/facilities/facilityFilter';
import { usePickerSections } from '@/hooks/facilities/usePickerSections';
import { useStoreSelector } from '@/redux/hooks';
import { selectHasPosition } from '@/redux/selectors/mapSelectors';
import { spacing } from '@/theme';
import type { Facility, FacilityType } from '@/types/api';

import { FacilityRow } from './FacilityRow';
import { FacilitySearchField } from './FacilitySearchField';

interface FacilityPickerProps {
  /** A constant array of the types on offer. */
  types?: FacilityType[];
  onSelect: (facility: Facility) => void;
}

/** Search, favourites and the nearest facilities. The parent must scroll. */
export function FacilityPicker({
  types = FACILITY_TYPES,
  onSelect,
}: FacilityPickerProps): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const sections = usePickerSections(useDeferredValue(query), types);
  const hasPosition = useStoreSelector(selectHasPosition);
  if (sections === null) return <MissingPackView />;

  return (
    <View style={styles.picker}>
      <FacilitySearchField value={query} onChangeText={setQuery} />
      {!hasPosition && <Callout tone="neutral" message={t('map.origin.cityHall')} />}
      {sections.map(({ title, items }) => (
        <Section key={title} title={title}>
          <ListCard>
            {items.map((item) => (
              <FacilityRow key={item.facility.id} {...item} onPress={onSelect} />
            ))}
          </ListCard>
        </Section>
      ))}
      {sections.length === 0 && (
        <IllustratedMessage
          isCompact
          illustration="noFacilities"
          title={t('map.search.noResultsTitle')}
          message={t('map.search.noResultsMessage')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.sm },
});
