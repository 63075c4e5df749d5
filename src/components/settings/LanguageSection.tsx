import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Section } from '@/components/layout/Section';
import { Icon } from '@/components/ui/Icon';
import { ListCard } from '@/components/ui/ListCard';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useLanguage } from '@/hooks/useLanguage';
import { useStoreDispatch } from '@/redux/hooks';
import { updateSettings } from '@/redux/slices/settingsSlice';
import { spacing } from '@/theme';
import type { Language } from '@/types/device';

const LANGUAGES: Language[] = ['ja', 'en'];

export function LanguageSection(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const currentLanguage = useLanguage();

  return (
    <Section title={t('settings.language.title')}>
      <View role="radiogroup" aria-label={t('settings.language.title')}>
        <ListCard>
          {LANGUAGES.map((language) => {
            const name = t(`settings.language.names.${language}`);
            const isSelected = language === currentLanguage;
            return (
              <Touchable
                key={language}
                role="radio"
                accessibilityLabel={name}
                accessibilityLanguage={language}
                aria-checked={isSelected}
                onPress={() => dispatch(updateSettings({ language }))}
                style={styles.row}>
                <Icon
                  name={isSelected ? 'radio-button-on' : 'radio-button-off'}
                  size={22}
                  color={isSelected ? 'primary' : 'textSecondary'}
                />
                <Typography language={language} isBold={isSelected}>
                  {name}
                </Typography>
              </Touchable>
            );
          })}
        </ListCard>
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
});
