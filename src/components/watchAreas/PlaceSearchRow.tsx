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
  const romanizedName = useRomanizedName(facility);

  return (
    <Touchable
      accessibilityLabel={[facility.name, romanizedName, facility.address]
        .filter(Boolean)
        .join(', ')}
      onPress={() => onPress(facility)}
      style={styles.row}>
      <Typography language="ja" isBold>
        {facility.name}
      </Typography>
      {romanizedName ? <Typography variant="caption">{romanizedName}</Typography> : null}
      {facility.address ? (
        <Typography language="ja" variant="caption" color="textSecondary">
          {facility.address}
        </Typography>
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
});
