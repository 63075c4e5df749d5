import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useRomanizedName } from '@/hooks/facilities/useRomanizedName';
import { spacing } from '@/theme';
import type { Facility } from '@/types/api';

interface PlaceSearchRowProps {
  facility: Facility;
  onPress: (facility: Facility) => void;
}

/** Shows a facility as a landmark: its address matters here, and its type and status do not. */
export function PlaceSearchRow({ facility, onPress }: PlaceSearchRowProps): ReactElement {
  const details = [useRomanizedName(facility), facility.address].filter(Boolean);

  return (
    <Touchable
      accessibilityLabel={[facility.name, ...details].join(', ')}
      onPress={() => onPress(facility)}
      style={styles.row}>
      <Typography language="ja" isBold>
        {facility.name}
      </Typography>
      {details.map((detail) => (
        <Typography key={detail} language="ja" variant="caption" color="textSecondary">
          {detail}
        </Typography>
      ))}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
});
