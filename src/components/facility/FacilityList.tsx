import { useNavigation } from '@react-navigation/native';
import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
  type ListRenderItem,
} from '@shopify/flash-list';
import { type ReactElement, type Ref, useCallback } from 'react';

import { Divider } from '@/components/ui/Divider';
import type { FacilityListItem } from '@/domain/facilities/facilityList';
import { SCREEN_INSET, spacing } from '@/theme';
import type { Facility } from '@/types/api';

import { FacilityRow } from './FacilityRow';
import { UnlistedFavouriteRow } from './UnlistedFavouriteRow';

/** A reordered list must stay at its top, not follow the row that was first. */
const NO_SCROLL_ANCHOR = { disabled: true };

interface FacilityListProps extends Pick<
  FlashListProps<FacilityListItem>,
  | 'ListHeaderComponent'
  | 'ListEmptyComponent'
  | 'ListFooterComponent'
  | 'renderScrollComponent'
  | 'onScroll'
> {
  ref?: Ref<FlashListRef<FacilityListItem>>;
  items: FacilityListItem[];
  /** The height of whatever covers the bottom of the list. */
  bottomInset: number;
}

/** Keyed by id, FlashList would move rows on screen but keep their old focus order. */
function getItemKey(_item: FacilityListItem, index: number): string {
  return String(index);
}

/** Rows that open Facility Detail. */
export function FacilityList({
  items,
  bottomInset,
  ...listProps
}: FacilityListProps): ReactElement {
  const navigation = useNavigation();
  const openDetail = useCallback(
    ({ id }: Facility) => navigation.navigate('FacilityDetail', { facilityId: id }),
    [navigation],
  );
  const renderItem = useCallback<ListRenderItem<FacilityListItem>>(
    ({ item }) =>
      'facility' in item ? (
        <FacilityRow {...item} onPress={openDetail} />
      ) : (
        <UnlistedFavouriteRow favourite={item} />
      ),
    [openDetail],
  );

  return (
    <FlashList
      {...listProps}
      data={items}
      keyExtractor={getItemKey}
      renderItem={renderItem}
      ItemSeparatorComponent={Divider}
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        paddingHorizontal: SCREEN_INSET,
        paddingBottom: bottomInset + spacing.md,
      }}
    />
  );
}
