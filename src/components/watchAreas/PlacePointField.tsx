import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FieldError } from '@/components/form/FieldError';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Typography } from '@/components/ui/Typography';
import { useDataPack } from '@/hooks/dataPack/useDataPack';
import { usePositionStatus } from '@/hooks/usePositionStatus';
import type { WatchPlaceControl } from '@/hooks/watchAreas/useWatchPlaceForm';
import { useAppStore } from '@/redux/hooks';
import { selectCoarsePosition, selectPositionFix } from '@/redux/slices/locationSlice';
import { spacing } from '@/theme';
import type { Coordinate } from '@/types/api';
import type { FormErrorKey } from '@/validations/form.schemas';

import { ChosenPointCard } from './ChosenPointCard';
import { PlaceMap } from './PlaceMap';
import { PlaceSearch } from './PlaceSearch';

interface PlacePointFieldProps {
  control: WatchPlaceControl;
}

/** Three ways to choose a point, two of which need no map. */
export function PlacePointField({ control }: PlacePointFieldProps): ReactElement {
  const { t } = useTranslation();
  const { getState } = useAppStore();
  const pack = useDataPack();
  const hasCurrentPosition = usePositionStatus() === 'current';
  const { field, fieldState } = useController({ control, name: 'point' });
  const { value: point, onChange: setPoint } = field;
  const errorKey = fieldState.error?.message as FormErrorKey | undefined;
  // A tap on the map moves only the pin; the other two ways also move the map.
  const [mapCenter, setMapCenter] = useState(() => point ?? selectCoarsePosition(getState()));

  function moveToPoint({ lat, lon }: Coordinate): void {
    setPoint({ lat, lon });
    setMapCenter({ lat, lon });
  }

  function moveToCurrentPosition(): void {
    const fix = selectPositionFix(getState());
    if (fix) moveToPoint(fix);
  }

  return (
    <View style={styles.field}>
      <Typography role="heading" variant="caption" color="textSecondary" isBold>
        {t('watchAreas.form.location')}
      </Typography>
      <FieldError message={errorKey && t(errorKey)} />
      {pack ? (
        <>
          <PlaceSearch
            facilityIndex={pack.facilityIndex}
            origin={mapCenter ?? pack.manifest.cityHall}
            onSelect={moveToPoint}
          />
          <PlaceMap center={mapCenter ?? pack.manifest.cityHall} point={point} onPress={setPoint} />
        </>
      ) : (
        <Callout tone="neutral" message={t('watchAreas.form.noPack')} />
      )}
      {point && <ChosenPointCard point={point} />}
      {hasCurrentPosition && (
        <Button
          variant="secondary"
          icon="locate-outline"
          isCompact
          label={t('watchAreas.form.useCurrentPosition')}
          onPress={moveToCurrentPosition}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
});
