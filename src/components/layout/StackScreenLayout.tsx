import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActionFooter } from './ActionFooter';
import { ScreenContainer } from './ScreenContainer';
import { ScrollContent } from './ScrollContent';
import { StackHeader } from './StackHeader';

interface StackScreenLayoutProps {
  title: string;
  headerAction?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** A pushed screen: a header with a back button, scrolling content and optional fixed actions. */
export function StackScreenLayout({
  title,
  headerAction,
  footer,
  children,
}: StackScreenLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <ScreenContainer>
      <StackHeader title={title} action={headerAction} />
      <ScrollContent bottomInset={footer ? 0 : insets.bottom}>{children}</ScrollContent>
      {footer ? <ActionFooter>{footer}</ActionFooter> : null}
    </ScreenContainer>
  );
}
