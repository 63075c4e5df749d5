import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Illustration, type IllustrationName } from '@/components/illustrations/Illustration';
import { spacing } from '@/theme';

const VERTICAL_MARGIN = spacing.sm;
const MIN_SIZE = 64;
const MAX_SIZE = 280;

interface OnboardingIllustrationProps {
  name: IllustrationName;
}

/** Takes the height that the text leaves, and is omitted where that is less than `MIN_SIZE`. */
export function OnboardingIllustration({ name }: OnboardingIllustrationProps): ReactElement {
  const [size, setSize] = useState(MIN_SIZE);

  return (
    <View
      onLayout={({ nativeEvent: { layout } }) =>
        setSize(Math.min(layout.width, layout.height - 2 * VERTICAL_MARGIN, MAX_SIZE))
      }
      style={styles.container}>
      <View style={[StyleSheet.absoluteFill, styles.illustration]}>
        {size >= MIN_SIZE && <Illustration name={name} size={size} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, maxHeight: MAX_SIZE + 2 * spacing.xxl },
  illustration: { alignItems: 'center', justifyContent: 'center' },
});
