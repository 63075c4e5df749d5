import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Typography } from '@/components/ui/Typography';
import { AR_RADIUS_M, type ViewSide } from '@/domain/guidance/arLabels';
import { useTheme } from '@/hooks/useTheme';
import { formatDistance } from '@/i18n/numberFormat';
import { radius, spacing } from '@/theme';
import type { Facility } from '@/types/api';

const SIDE_ICONS: Record<ViewSide, IconName> = {
  left: 'arrow-back',
  inView: 'arrow-up',
  right: 'arrow-forward',
};

interface ArTargetPointerProps {
  facility: Facility;
  distanceM: number;
  side: ViewSide;
}

/** The arrow toward a target that has no label, because it is out of view or out of range. */
export function ArTargetPointer({ facility, distanceM, side }: ArTargetPointerProps): ReactElement {
  const { t } = useTranslation();
  const { colors, shadows } = useTheme();
  const hasLabel = side === 'inView' && distanceM <= AR_RADIUS_M;
  const facts = [t(`guidance.ar.targetSides.${side}`), formatDistance(distanceM)];

  return (
    <View
      accessible={!hasLabel}
      role="img"
      aria-label={[facility.name, ...facts].join(', ')}
      aria-hidden={hasLabel}
      style={[
        styles.pointer,
        styles[side],
        { backgroundColor: colors.primary, boxShadow: shadows.floating },
        hasLabel && styles.hidden,
      ]}>
      <Icon name={SIDE_ICONS[side]} size={30} color="onPrimary" />
      <View style={styles.texts}>
        <Typography color="onPrimary" isBold language="ja" numberOfLines={1} ellipsizeMode="middle">
          {facility.name}
        </Typography>
        <Typography variant="caption" color="onPrimary">
          {facts.join(t('common.factSeparator'))}
        </Typography>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pointer: {
    maxWidth: '90%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radius.card,
  },
  left: { alignSelf: 'flex-start' },
  inView: { alignSelf: 'center' },
  right: { alignSelf: 'flex-end', flexDirection: 'row-reverse' },
  // It keeps its space, so that the labels above do not jump when the target enters the view.
  hidden: { opacity: 0 },
  texts: { flexShrink: 1 },
});
