import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/ListCard';
import { RowContent } from '@/components/ui/RowContent';
import { Typography } from '@/components/ui/Typography';
import { useStoreDispatch, useStoreSelector } from '@/redux/hooks';
import { selectIsCurrentPositionWatched } from '@/redux/slices/watchAreasSlice';
import { enableBackgroundWatching } from '@/redux/thunks/watchAreaThunks';
import { spacing } from '@/theme';

/** Gives the reason for background location before the OS asks. Hidden while it has no use. */
export function BackgroundLocationCard(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const isPositionWatched = useStoreSelector(selectIsCurrentPositionWatched);
  const { location, backgroundLocation } = useStoreSelector((state) => state.device.permissions);
  const isGranted = backgroundLocation === 'granted';

  if (!isPositionWatched || location !== 'granted') return null;
  return (
    <ListCard>
      <View>
        <RowContent
          icon={isGranted ? 'checkmark-circle' : 'navigate-outline'}
          label={t(
            isGranted
              ? 'watchAreas.backgroundLocation.enabled'
              : 'watchAreas.backgroundLocation.label',
          )}
          description={t('watchAreas.backgroundLocation.reason')}
        />
        {!isGranted && (
          <View style={styles.action}>
            <Button
              variant="secondary"
              isCompact
              label={t('watchAreas.backgroundLocation.action')}
              onPress={() => void dispatch(enableBackgroundWatching())}
            />
            {backgroundLocation === 'denied' && (
              <Typography variant="caption" color="textSecondary">
                {t('watchAreas.backgroundLocation.settingsHint')}
              </Typography>
            )}
          </View>
        )}
      </View>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  action: { gap: spacing.xs, paddingBottom: spacing.sm },
});
