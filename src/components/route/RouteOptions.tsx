import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import type { RouteOption } from '@/hooks/guidance/useWalkingRoute';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useLanguage } from '@/hooks/useLanguage';
import { spacing } from '@/theme';
import type { Language } from '@/types/device';

const ROUTE_OPTIONS: RouteOption[] = ['shortest', 'flood', 'sediment'];
/** Below this width at 100% text, icons would push the last chip off the screen. */
const MIN_WIDTH_FOR_ICONS: Record<Language, number> = { ja: 375, en: 410 };

interface RouteOptionsProps {
  selectedOption: RouteOption;
  onSelect: (option: RouteOption) => void;
}

export function RouteOptions({ selectedOption, onSelect }: RouteOptionsProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const isLargeText = useIsLargeText();
  const { width, fontScale } = useWindowDimensions();
  const hasIcons = width / fontScale >= MIN_WIDTH_FOR_ICONS[language];

  const group = (
    <View role="radiogroup" aria-label={t('guidance.route.optionsLabel')} style={styles.group}>
      {ROUTE_OPTIONS.map((option) => (
        <Chip
          key={option}
          role="radio"
          icon={hasIcons && option !== 'shortest' ? option : undefined}
          label={t(`guidance.route.options.${option}`)}
          isSelected={option === selectedOption}
          onPress={() => onSelect(option)}
        />
      ))}
    </View>
  );

  // Large chips wrap, because a scrolling row would hide the last one even when it is selected.
  return isLargeText ? group : <ChipRow>{group}</ChipRow>;
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
});
