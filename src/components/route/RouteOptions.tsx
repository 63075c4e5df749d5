import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import type { RouteOption } from '@/hooks/guidance/useWalkingRoute';
import { spacing } from '@/theme';

const ROUTE_OPTIONS: RouteOption[] = ['shortest', 'flood', 'sediment'];

interface RouteOptionsProps {
  selectedOption: RouteOption;
  onSelect: (option: RouteOption) => void;
}

export function RouteOptions({ selectedOption, onSelect }: RouteOptionsProps): ReactElement {
  const { t } = useTranslation();

  return (
    <ChipRow>
      <View role="radiogroup" aria-label={t('guidance.route.optionsLabel')} style={styles.group}>
        {ROUTE_OPTIONS.map((option) => (
          <Chip
            key={option}
            role="radio"
            icon={option === 'shortest' ? undefined : option}
            label={t(`guidance.route.options.${option}`)}
            isSelected={option === selectedOption}
            onPress={() => onSelect(option)}
          />
        ))}
      </View>
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', gap: spacing.xs },
});
