import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FirstLineIcon } from '@/components/ui/FirstLineIcon';
import { Typography } from '@/components/ui/Typography';
import { useLanguage } from '@/hooks/useLanguage';
import { listConditionTexts } from '@/i18n/facilityFormat';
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
  const conditions = listConditionTexts(facility, language);
  if (!facility.isRestricted && conditions.length === 0) return null;
  const untranslatedLabel = language === 'ja' ? null : t('facility.untranslatedCondition');

  return (
    <View style={styles.list}>
      {facility.isRestricted && renderCondition(t('facility.restrictionExplanation'))}
      {conditions.map(({ translatedText, publishedText }) =>
        renderCondition(translatedText ?? untranslatedLabel, publishedText),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.xxs },
  condition: { flexDirection: 'row', gap: spacing.xs },
  texts: { flexShrink: 1 },
});
