import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ArrivalConditions } from '@/components/guidance/ArrivalConditions';
import { Icon } from '@/components/ui/Icon';
import { Typography } from '@/components/ui/Typography';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { spacing } from '@/theme';
import type { Facility } from '@/types/api';

interface RouteArrivalProps {
  facility: Facility;
}

export function RouteArrival({ facility }: RouteArrivalProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();

  return (
    <>
      <View style={styles.heading}>
        <Icon name="checkmark-circle" size={36} color="success" />
        <Typography role="heading" variant={isLargeText ? 'heading' : 'title'} color="success">
          {t('guidance.arrived')}
        </Typography>
      </View>
      <ArrivalConditions facility={facility} />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
