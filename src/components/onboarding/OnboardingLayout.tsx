import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { StorageFaultCallout } from '@/components/common/StorageFaultCallout';
import type { IllustrationName } from '@/components/illustrations/Illustration';
import { ScreenContainer } from '@/components/layout/ScreenContainer';
import { ScrollEdge } from '@/components/layout/ScrollEdge';
import { Typography } from '@/components/ui/Typography';
import type { OnboardingStep } from '@/constants/onboardingSteps';
import { SCROLL_EVENT_INTERVAL_MS } from '@/constants/scroll';
import { useIsScrolled } from '@/hooks/useIsScrolled';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { useTheme } from '@/hooks/useTheme';
import { SCREEN_INSET, spacing } from '@/theme';

import { OnboardingHeader } from './OnboardingHeader';
import { OnboardingIllustration } from './OnboardingIllustration';

interface OnboardingLayoutProps {
  step: OnboardingStep;
  illustration: IllustrationName;
  title: string;
  message: string;
  actions: ReactNode;
  children: ReactNode;
}

export function OnboardingLayout({
  step,
  illustration,
  title,
  message,
  actions,
  children,
}: OnboardingLayoutProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isCompact = useIsShortWindow();
  const [isScrolled, handleScroll] = useIsScrolled();
  const paddingHorizontal = isCompact ? SCREEN_INSET : spacing.xl;
  const paddingBottom = Math.max(insets.bottom, spacing.sm);
  // Fades out text that continues below, as above the tab bar.
  const boxShadow = `0 0 6px 6px ${colors.background}`;

  return (
    <ScreenContainer>
      <View style={{ paddingHorizontal, paddingTop: insets.top }}>
        <OnboardingHeader step={step} />
      </View>
      <ScrollEdge isVisible={isScrolled} />
      <ScrollView
        onScroll={handleScroll}
        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
        contentContainerStyle={[styles.content, { paddingHorizontal }]}>
        {/* Unreadable settings also lead here, which would otherwise look like a loss of all data. */}
        <StorageFaultCallout />
        <OnboardingIllustration name={illustration} />
        <View style={styles.texts}>
          <Typography role="heading" variant={isCompact ? 'heading' : 'title'}>
            {title}
          </Typography>
          <Typography
            variant={isCompact ? 'body' : 'subheading'}
            isBold={false}
            color="textSecondary">
            {message}
          </Typography>
          <View style={!isCompact && styles.details}>{children}</View>
        </View>
      </ScrollView>
      <View style={[styles.actions, { paddingHorizontal, paddingBottom, boxShadow }]}>
        {actions}
      </View>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.xxs, paddingBottom: spacing.sm },
  texts: { gap: spacing.sm },
  details: { marginTop: spacing.xs },
  actions: { gap: spacing.xxs, paddingTop: spacing.xs },
});
