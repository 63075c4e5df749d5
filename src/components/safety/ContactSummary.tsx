import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Pill } from '@/components/ui/Pill';
import { Typography } from '@/components/ui/Typography';
import { getContactInitial } from '@/domain/safety/contactInitial';
import { formatPhoneNumber } from '@/domain/safety/phoneNumber';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useLanguage } from '@/hooks/useLanguage';
import { useTheme } from '@/hooks/useTheme';
import { detectTextLanguage } from '@/i18n/textLanguage';
import { radius, spacing } from '@/theme';
import type { CheckResult, FamilyContact } from '@/types/safety';

import { RESULT_APPEARANCE } from './resultAppearance';

const AVATAR_SIZE = 44;

interface ContactSummaryProps {
  contact: FamilyContact;
  /** Follows the relationship. By default the phone number. */
  detail?: string;
  result?: CheckResult;
}

export function ContactSummary({
  contact,
  detail = formatPhoneNumber(contact.phone),
  result,
}: ContactSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const language = useLanguage();
  const nameLanguage = detectTextLanguage(contact.name, language);

  return (
    <View style={styles.summary}>
      {!isLargeText && (
        <View aria-hidden style={[styles.avatar, { backgroundColor: colors.primaryTint }]}>
          <Typography color="primary" isBold language={nameLanguage}>
            {getContactInitial(contact.name)}
          </Typography>
        </View>
      )}
      <View style={styles.texts}>
        <View style={styles.wrappingRow}>
          <Typography variant="subheading" language={nameLanguage}>
            {contact.name}
          </Typography>
          {result && <Pill {...RESULT_APPEARANCE[result]} label={t(`safety.results.${result}`)} />}
        </View>
        <View style={styles.wrappingRow}>
          {contact.relation ? (
            <Typography
              variant="caption"
              color="textSecondary"
              isBold
              language={detectTextLanguage(contact.relation, language)}>
              {contact.relation}
            </Typography>
          ) : null}
          <Typography variant="caption" color="textSecondary">
            {detail}
          </Typography>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  avatar: {
    minWidth: AVATAR_SIZE,
    minHeight: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  texts: { flex: 1, gap: 2 },
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
    rowGap: 2,
  },
});
