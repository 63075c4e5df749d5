import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IllustratedMessage } from '@/components/common/IllustratedMessage';
import { Button } from '@/components/ui/Button';
import { useStoreDispatch, useStoreSelector } from '@/redux/hooks';
import {
  resetFacilityFilter,
  selectFacilityFilter,
  selectSheetView,
} from '@/redux/slices/mapSlice';
import { spacing } from '@/theme';

export function EmptyListMessage(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const view = useStoreSelector(selectSheetView);
  const { types } = useStoreSelector(selectFacilityFilter);

  if (view.kind === 'favourites') {
    return (
      <IllustratedMessage
        isCompact
        illustration="favourites"
        title={t('map.favourites.emptyTitle')}
        message={t('map.favourites.emptyMessage')}
      />
    );
  }
  return (
    <IllustratedMessage
      isCompact
      illustration="noFacilities"
      title={t('map.nearby.noMatchTitle')}
      message={t(types.length === 0 ? 'map.nearby.noTypeMessage' : 'map.nearby.noMatchMessage')}>
      <Button
        isCompact
        variant="secondary"
        label={t('map.nearby.resetFilter')}
        onPress={() => dispatch(resetFacilityFilter())}
        style={styles.resetButton}
      />
    </IllustratedMessage>
  );
}

const styles = StyleSheet.create({
  resetButton: { marginBottom: spacing.md },
});
