import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Illustration, type IllustrationName } from '@/components/illustrations/Illustration';
import { Typography } from '@/components/ui/Typography';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { spacing } from '@/theme';

interface IllustratedMessageProps {
  illustration: IllustrationName;
  title: string;
  /** Says what to do next. */
  message: string;
  /** Uses a smaller illustration, for a card or a sheet. A short window does so too. */
  isCompact?: boolean;
  /** The actions. */
  children?: ReactNode;
}

/** An empty, error or permission-denied state. */
export function IllustratedMessage({
  illustration,
  title,
  message,
  isCompact = false,
  children,
}: IllustratedMessageProps): ReactElement {
  const isSmall = useIsShortWindow() || isCompact;

  return (
    <View style={[styles.container, !isCompact && styles.fullSize]}>
      <Illustration name={illustration} size={isSmall ? 96 : 152} />
      <Typography
        role="heading"
        variant={isSmall ? 'subheading' : 'heading'}
        style={[styles.text, styles.title]}>
        {title}
      </Typography>
      <Typography color="textSecondary" style={styles.text}>
        {message}
      </Typography>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  fullSize: { flexGrow: 1, paddingVertical: spacing.xl, paddingHorizontal: spacing.xs },
  title: { marginTop: spacing.xs },
  text: { textAlign: 'center', flexShrink: 0 },
  actions: { alignSelf: 'stretch', gap: spacing.xs, marginTop: spacing.xs },
});
