import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Typography } from '@/components/ui/Typography';
import { spacing } from '@/theme';
import type { Facility } from '@/types/api';
import type { Language } from '@/types/device';

interface FacilityConditionsProps {
  facility: Facility;
}

function renderCondition(text: string, language?: Language): ReactElement {
  return (
    <View key={text} style={styles.condition}>
      <Icon name="alert-circle" color="caution" style={styles.icon} />
      <Typography color="caution" language={language}>
        {text}
      </Typography>
    </View>
  );
}

/** Who may come and on what conditions. Renders nothing for a facility without any. */
export function FacilityConditions({ facility }: FacilityConditionsProps): ReactElement | null {
  const { t } = useTranslation();
  const conditions = facility.conditions.split('\n').filter((condition) => condition !== '');
  if (!facility.isRestricted && conditions.length === 0) return null;

  return (
    <View style={styles.list}>
      {facility.isRestricted && renderCondition(t('facility.restrictionExplanation'))}
      {conditions.map((condition) => renderCondition(condition, 'ja'))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.xxs },
  condition: { flexDirection: 'row', gap: spacing.xs },
  icon: { marginTop: 2 },
});
