import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Callout } from '@/components/ui/Callout';
import { useTargetWarning } from '@/hooks/alerts/useTargetWarning';
import { useScreenReaderAnnouncement } from '@/hooks/useScreenReaderAnnouncement';
import type { Facility } from '@/types/api';

interface TargetWarningProps {
  facility: Facility;
}

/** Warns when `facility` is closed, full or not listed for an active hazard. */
export function TargetWarning({ facility }: TargetWarningProps): ReactElement | null {
  const warning = useTargetWarning(facility);
  const isFocused = useIsFocused();
  useScreenReaderAnnouncement(isFocused ? warning : null);
  if (warning === null) return null;

  return (
    <View accessible role="alert">
      <Callout tone="danger" message={warning} />
    </View>
  );
}
