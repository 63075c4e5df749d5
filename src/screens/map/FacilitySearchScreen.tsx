import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useDeferredValue, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IllustratedMessage } from '@/components/common/IllustratedMessage';
import { FacilityList } from '@/components/facility/FacilityList';
import { FacilitySearchField } from '@/components/facility/FacilitySearchField';
import { ScreenContainer } from '@/components/layout/ScreenContainer';
import { ScrollEdge } from '@/components/layout/ScrollEdge';
import { StackHeader } from '@/components/layout/StackHeader';
import { OriginNote } from '@/components/nearby/OriginNote';
import { Typography } from '@/components/ui/Typography';
import type { FacilityListItem } from '@/domain/facilities/facilityList';
import { SEARCH_RESULT_LIMIT, searchFacilities } from '@/domain/facilities/facilitySearch';
import { useDataPack } from '@/hooks/dataPack/useDataPack';
import { useIsScrolled } from '@/hooks/useIsScrolled';
import { useStoreSelector } from '@/redux/hooks';
import { selectNearbyOrigin } from '@/redux/selectors/mapSelectors';
import { SCREEN_INSET, spacing } from '@/theme';

export function FacilitySearchScreen(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const pack = useDataPack();
  const origin = useStoreSelector(
    (state) => pack && selectNearbyOrigin(state, pack.manifest.cityHall).point,
  );
  const [typedText, setTypedText] = useState('');
  const query = useDeferredValue(typedText.trim());
  const results = useMemo(
    () => (pack && origin ? searchFacilities(pack.facilityIndex, origin, query) : []),
    [origin, pack, query],
  );
  const listRef = useRef<FlashListRef<FacilityListItem>>(null);
  const [isScrolled, handleScroll] = useIsScrolled();

  // The scroll offset of the previous query would hide the nearest results.
  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [query]);

  const resultHeader = (
    <View style={styles.resultHeader}>
      <OriginNote />
      <Typography variant="caption" color="textSecondary" aria-live="polite">
        {results.length === SEARCH_RESULT_LIMIT
          ? t('map.search.resultLimit', { limit: SEARCH_RESULT_LIMIT })
          : t('map.search.resultCount', { count: results.length })}
      </Typography>
    </View>
  );
  const emptyMessage =
    query === '' ? (
      <IllustratedMessage
        illustration="search"
        title={t('map.search.promptTitle')}
        message={t('map.search.promptMessage')}
      />
    ) : (
      <IllustratedMessage
        illustration="noFacilities"
        title={t('map.search.noResultsTitle')}
        message={t('map.search.noResultsMessage')}
      />
    );

  return (
    <ScreenContainer>
      <StackHeader title={t('map.search.title')} />
      <View style={styles.field}>
        <FacilitySearchField autoFocus value={typedText} onChangeText={setTypedText} />
      </View>
      <ScrollEdge isVisible={isScrolled} />
      <FacilityList
        onScroll={handleScroll}
        ref={listRef}
        items={results}
        bottomInset={insets.bottom}
        ListHeaderComponent={results.length > 0 ? resultHeader : null}
        ListEmptyComponent={emptyMessage}
      />
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SCREEN_INSET, paddingBottom: spacing.xs },
  resultHeader: { gap: spacing.xs },
});
