import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { TitleRow } from '@/components/layout/TitleRow';
import { ArButton } from '@/components/map/ArButton';
import { IconButton } from '@/components/ui/IconButton';
import { WeatherSummary } from '@/components/weather/WeatherSummary';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { useStoreDispatch, useStoreSelector } from '@/redux/hooks';
import { selectSheetView, setSheetView } from '@/redux/slices/mapSlice';
import { spacing } from '@/theme';

/** Below this width at 100% text the summary would wrap the row; the strip still shows the weather. */
const MIN_WIDTH_WITH_WEATHER = 360;

export function NearbyTitle(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useStoreDispatch();
  const { width, fontScale } = useWindowDimensions();
  const isShortWindow = useIsShortWindow();
  const { kind } = useStoreSelector(selectSheetView);
  const showNearby = useCallback(() => dispatch(setSheetView({ kind: 'nearby' })), [dispatch]);
  useHardwareBack(kind !== 'nearby', showNearby);

  const actions =
    kind === 'nearby' ? (
      <>
        {isShortWindow ? (
          <ArButton />
        ) : (
          width / fontScale >= MIN_WIDTH_WITH_WEATHER && <WeatherSummary />
        )}
        <IconButton
          icon="search"
          color="primary"
          accessibilityLabel={t('map.search.title')}
          onPress={() => navigation.navigate('FacilitySearch')}
        />
        <IconButton
          icon="star-outline"
          color="primary"
          accessibilityLabel={t('map.favourites.title')}
          onPress={() => dispatch(setSheetView({ kind: 'favourites' }))}
        />
      </>
    ) : (
      <>
        {isShortWindow && <ArButton />}
        <IconButton
          icon="close"
          accessibilityLabel={t('map.nearby.backToNearby')}
          onPress={showNearby}
        />
      </>
    );

  return (
    <TitleRow
      variant="heading"
      title={t(`map.${kind}.title`)}
      accessory={<View style={styles.actions}>{actions}</View>}
    />
  );
}

const styles = StyleSheet.create({
  // The negative margin aligns the last icon, not its touch target, with the rows.
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: 'auto',
    marginRight: -spacing.sm,
  },
});
