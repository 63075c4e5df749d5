import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TargetWarning } from '@/components/alerts/TargetWarning';
import { GuidanceNotes } from '@/components/guidance/GuidanceNotes';
import { BackButton } from '@/components/layout/BackButton';
import { FocusedStatusBar } from '@/components/layout/FocusedStatusBar';
import type { PositionStatus } from '@/domain/geo/positionStatus';
import { listGuidanceWarnings } from '@/domain/guidance/warnings';
import { useArView } from '@/hooks/guidance/useArView';
import { useScreenWakeLock } from '@/hooks/guidance/useScreenWakeLock';
import { useWarningNotes } from '@/hooks/guidance/useWarningNotes';
import { ThemeContext } from '@/hooks/useTheme';
import { spacing } from '@/theme';
import { arColors, guidanceTheme } from '@/theme/guidanceColors';
import type { Facility } from '@/types/api';
import type { DataPack } from '@/types/dataPack';
import type { PositionFix } from '@/types/device';

import { ArHint } from './ArHint';
import { ArLabelField } from './ArLabelField';
import { ArTargetPointer } from './ArTargetPointer';
import { HeadingStrip } from './HeadingStrip';

interface ArOverlayProps {
  pack: DataPack;
  fix: PositionFix;
  positionStatus: PositionStatus;
  target?: Facility;
}

/** Everything that is drawn over the camera's feed. */
export function ArOverlay({ pack, fix, positionStatus, target }: ArOverlayProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { content, hasFacilitiesInRange, animatedHeadingDeg, sensorWarning } = useArView(
    pack,
    fix,
    target,
  );
  const notes = useWarningNotes(listGuidanceWarnings(fix, positionStatus, sensorWarning), fix);
  useScreenWakeLock();

  return (
    <View
      style={[
        styles.overlay,
        { paddingTop: insets.top + spacing.xs, paddingBottom: Math.max(insets.bottom, spacing.sm) },
      ]}>
      <FocusedStatusBar contentColor="light" />
      <LinearGradient
        colors={arColors.statusBarScrim}
        style={[styles.scrim, { height: insets.top + spacing.xxl }]}
      />
      <View style={styles.header}>
        <BackButton isFloating />
        <ThemeContext value={guidanceTheme}>
          <HeadingStrip headingDeg={animatedHeadingDeg} compassPoint={content?.compassPoint} />
        </ThemeContext>
      </View>
      {target && <TargetWarning facility={target} heading={t('guidance.ar.targetWarning')} />}
      <GuidanceNotes notes={notes} />
      <ArLabelField
        sites={content?.sites ?? []}
        headingDeg={animatedHeadingDeg}
        targetId={target?.id}
      />
      {content?.target && <ArTargetPointer {...content.target} />}
      <ThemeContext value={guidanceTheme}>
        <ArHint content={content} hasFacilitiesInRange={hasFacilitiesInRange} />
      </ThemeContext>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, gap: spacing.xs, paddingHorizontal: spacing.sm },
  scrim: { position: 'absolute', top: 0, left: 0, right: 0 },
  header: { flexDirection: 'row', gap: spacing.xs },
});
