import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TargetWarning } from '@/components/alerts/TargetWarning';
import { NoPositionAction } from '@/components/guidance/NoPositionAction';
import { TargetCard } from '@/components/guidance/TargetCard';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { useSampledFix } from '@/hooks/guidance/useSampledFix';
import { useScreenWakeLock } from '@/hooks/guidance/useScreenWakeLock';
import { spacing } from '@/theme';
import type { Coordinate, Facility } from '@/types/api';

import { CompassActions } from './CompassActions';
import { CompassGuidance } from './CompassGuidance';
import { CompassLayout } from './CompassLayout';
import { CompassNoPosition } from './CompassNoPosition';

interface CompassViewProps {
  facility: Facility;
  declinationDeg: number;
  routePath?: Coordinate[];
}

export function CompassView({
  facility,
  declinationDeg,
  routePath,
}: CompassViewProps): ReactElement {
  const { fix, positionStatus } = useSampledFix();
  const isShortWindow = useIsShortWindow();
  useScreenWakeLock();

  return (
    <CompassLayout
      footer={fix ? <CompassActions facilityId={facility.id} /> : <NoPositionAction />}>
      <View style={styles.target}>
        <TargetCard facility={facility} isCompact={isShortWindow} />
        <TargetWarning facility={facility} />
      </View>
      {fix ? (
        <CompassGuidance
          facility={facility}
          fix={fix}
          positionStatus={positionStatus}
          declinationDeg={declinationDeg}
          routePath={routePath}
        />
      ) : (
        <CompassNoPosition />
      )}
    </CompassLayout>
  );
}

const styles = StyleSheet.create({
  target: { gap: spacing.xxs },
});
