import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Callout } from '@/components/ui/Callout';
import { useTargetWarning } from '@/hooks/alerts/useTargetWarning';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { useScreenReaderAnnouncement } from '@/hooks/useScreenReaderAnnouncement';
import type { Facility } from '@/types/api';

interface TargetWarningProps {
  facility: Facility;
  /** Says which facility is meant, on a screen that shows several. */
  heading?: string;
}

/** Warns when `facility` is closed, full or not listed for an active hazard. */
export function TargetWarning({ facility, heading }: TargetWarningProps): ReactElement | null {
  const isShortWindow = useIsShortWindow();
  const warning = useTargetWarning(facility);
  const isFocused = useIsFocused();
  useScreenReaderAnnouncement(isFocused ? warning : null);
  if (warning === null) return null;

  return (
    <View accessible role="alert">
      <Callout
        tone="danger"
        title={heading ?? warning}
        message={heading && warning}
        isCompact={isShortWindow}
      />
    </View>
  );
}
