import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Illustration, type IllustrationName } from '@/components/illustrations/Illustration';

const MIN_SIZE = 88;
const MAX_SIZE = 280;

interface OnboardingIllustrationProps {
  name: IllustrationName;
}

/** Takes the height that the text leaves, so that the text fits on a small phone. */
export function OnboardingIllustration({ name }: OnboardingIllustrationProps): ReactElement {
  const [size, setSize] = useState(MIN_SIZE);

  return (
    <View
      onLayout={({ nativeEvent: { layout } }) =>
        setSize(Math.min(layout.width, layout.height, MAX_SIZE))
      }
      style={styles.container}>
      <View style={[StyleSheet.absoluteFill, styles.illustration]}>
        <Illustration name={name} size={size} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, minHeight: MIN_SIZE, maxHeight: MAX_SIZE + 40 },
  illustration: { alignItems: 'center', justifyContent: 'center' },
});
