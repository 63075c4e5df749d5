import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Callout } from '@/components/ui/Callout';
import { Typography } from '@/components/ui/Typography';
import type { GuidanceWarning } from '@/domain/guidance/warnings';
import { useWarningTexts } from '@/hooks/guidance/useWarningTexts';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import type { PositionFix } from '@/types/device';

interface CompassWarningsProps {
  warnings: GuidanceWarning[];
  fix: PositionFix;
  /** The dial and the readout. */
  children: ReactNode;
}

/** In a short window only the titles precede `children`, so that the arrow stays in view. */
export function CompassWarnings({ warnings, fix, children }: CompassWarningsProps): ReactElement {
  const texts = useWarningTexts(warnings, fix);
  const isShortWindow = useIsShortWindow();

  return (
    <>
      {texts.map(({ icon, title, message }) =>
        isShortWindow ? (
          <Callout key={title} tone="caution" icon={icon} message={title} />
        ) : (
          <Callout key={title} tone="caution" icon={icon} title={title} message={message} />
        ),
      )}
      {children}
      {isShortWindow && texts.length > 0 && (
        <Typography variant="caption" color="caution" style={styles.messages}>
          {texts.map(({ message }) => message).join('\n')}
        </Typography>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  messages: { textAlign: 'center' },
});
