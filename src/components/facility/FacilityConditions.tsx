import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FirstLineIcon } from '@/components/ui/FirstLineIcon';
import { Typography } from '@/components/ui/Typography';
import { parseFloorCondition } from '@/domain/facilities/floorCondition';
import { useLanguage } from '@/hooks/useLanguage';
import { spacing } from '@/theme';
import type { Facility } from '@/types/api';

interface FacilityConditionsProps {
  facility: Facility;
}

/** `localizedText` is in the app's language, and `publishedText` is the city's Japanese. */
function renderCondition(localizedText: string | null, publishedText?: string): ReactElement {
  return (
    <View key={publishedText ?? localizedText} style={styles.condition}>
      <FirstLineIcon name="alert-circle" color="caution" />
      <View style={styles.texts}>
        {localizedText !== null && <Typography color="caution">{localizedText}</Typography>}
        {publishedText !== undefined && (
          <Typography color="caution" language="ja">
            {publishedText}
          </Typography>
        )}
      </View>
    </View>
  );
}

/** Who may come and on what conditions. Renders nothing for a facility without any. */
export function FacilityConditions({ facility }: FacilityConditionsProps): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const conditions = facility.conditions.split('\n').filter((condition) => condition !== '');
  if (!facility.isRestricted && conditions.length === 0) return null;

  function translateCondition(condition: string): string | null {
    const floorCondition = parseFloorCondition(condition);
    if (language === 'ja' || floorCondition === null) return null;
    const { hazardType, minFloor } = floorCondition;
    return t('facility.floorCondition', {
      hazard: t(`facility.hazardTypes.${hazardType}`),
      minFloor,
    });
  }

  return (
    <View style={styles.list}>
      {facility.isRestricted && renderCondition(t('facility.restrictionExplanation'))}
      {conditions.map((condition) => renderCondition(translateCondition(condition), condition))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.xxs },
  condition: { flexDirection: 'row', gap: spacing.xs },
  texts: { flexShrink: 1 },
});
