import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import type { RouteOption } from '@/hooks/guidance/useWalkingRoute';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useTheme } from '@/hooks/useTheme';
import { radius, spacing } from '@/theme';

const ROUTE_OPTIONS: RouteOption[] = ['shortest', 'flood', 'sediment'];
const OPTION_ICONS: Record<RouteOption, IconName> = {
  shortest: 'walk',
  flood: 'flood',
  sediment: 'sediment',
};
/** Below this width at 100% text, three labels of body size do not fit in one row. */
const MIN_WIDTH_FOR_BODY_TEXT = 350;

interface RouteOptionsProps {
  selectedOption: RouteOption;
  onSelect: (option: RouteOption) => void;
}

/**
 * The options share one row, for which each icon is above its label. With large text they wrap
 * and have no icons, so that none is out of view.
 */
export function RouteOptions({ selectedOption, onSelect }: RouteOptionsProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const variant = width / fontScale < MIN_WIDTH_FOR_BODY_TEXT ? 'caption' : 'body';
  const selectedStyle = { backgroundColor: colors.primaryTint, borderColor: colors.primary };

  return (
    <View role="radiogroup" aria-label={t('guidance.route.optionsLabel')} style={styles.group}>
      {ROUTE_OPTIONS.map((option) => {
        const label = t(`guidance.route.options.${option}`);
        const isSelected = option === selectedOption;
        const color = isSelected ? 'primary' : 'text';
        return (
          <Touchable
            key={option}
            role="radio"
            accessibilityLabel={label}
            aria-checked={isSelected}
            onPress={() => onSelect(option)}
            style={[
              styles.option,
              isSelected ? selectedStyle : { borderColor: colors.controlBorder },
            ]}>
            {!isLargeText && <Icon name={OPTION_ICONS[option]} color={color} />}
            <Typography variant={variant} color={color} isBold={isSelected}>
              {label}
            </Typography>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  option: {
    minWidth: '26%',
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xxs,
    paddingVertical: spacing.xxs,
    borderRadius: radius.control,
    borderWidth: 1,
  },
});
