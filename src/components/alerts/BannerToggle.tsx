import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { spacing } from '@/theme';

interface BannerToggleProps {
  hiddenCount: number;
  isExpanded: boolean;
  onPress: () => void;
}

export function BannerToggle({
  hiddenCount,
  isExpanded,
  onPress,
}: BannerToggleProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Touchable
      accessibilityLabel={
        isExpanded ? t('alerts.banner.showFewer') : t('alerts.banner.showMore', { hiddenCount })
      }
      aria-expanded={isExpanded}
      onPress={() => onPress()}
      style={styles.toggle}>
      {!isExpanded && (
        <Typography variant="caption" isBold>
          {t('alerts.banner.hiddenCount', { hiddenCount })}
        </Typography>
      )}
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="text" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toggle: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.xxs },
});
