import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowContent } from '@/components/ui/RowContent';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { MAX_WATCH_PLACE_COUNT } from '@/redux/slices/watchAreasSlice';

interface AddWatchPlaceRowProps {
  placeCount: number;
}

export function AddWatchPlaceRow({ placeCount }: AddWatchPlaceRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const counts = { placeCount, maxCount: MAX_WATCH_PLACE_COUNT };
  const countText = t('watchAreas.placeCount', counts);

  if (placeCount >= MAX_WATCH_PLACE_COUNT) {
    return (
      <RowContent
        icon="checkmark-circle-outline"
        label={t('watchAreas.allPlacesSaved', counts)}
        description={t('watchAreas.limitReached')}
      />
    );
  }
  return (
    <Touchable
      accessibilityLabel={t('watchAreas.addPlace')}
      accessibilityHint={countText}
      onPress={() => navigation.navigate('WatchPlaceForm', {})}>
      <RowContent
        icon="add"
        label={t('watchAreas.addPlace')}
        trailing={
          <Typography variant="caption" color="textSecondary">
            {countText}
          </Typography>
        }
      />
    </Touchable>
  );
}
