import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { FirstLineIcon } from '@/components/ui/FirstLineIcon';
import { Typography } from '@/components/ui/Typography';
import { spacing } from '@/theme';
import type { Language } from '@/types/device';

/** At 100% text. The limit grows with the text size, so that larger text shows no fewer districts. */
const MAX_LINE_COUNT = 4;

interface NoticePlaceProps {
  label: string;
  /** The language of the area name in `label`. */
  language?: Language;
}

/** A long list of districts is truncated here; the facts card of Notice Detail has all of it. */
export function NoticePlace({ label, language }: NoticePlaceProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.place}>
      <FirstLineIcon
        name="location-outline"
        size={15}
        color="textSecondary"
        textVariant="caption"
      />
      <Typography
        variant="caption"
        color="textSecondary"
        language={language}
        numberOfLines={Math.ceil(MAX_LINE_COUNT * fontScale)}>
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  place: { flexDirection: 'row', gap: spacing.xxs },
});
