import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Section } from '@/components/layout/Section';
import { FirstLineIcon } from '@/components/ui/FirstLineIcon';
import type { IconName } from '@/components/ui/Icon';
import { ListCard } from '@/components/ui/ListCard';
import { Typography } from '@/components/ui/Typography';
import { spacing } from '@/theme';

interface PrivacySectionProps<Topic extends string> {
  title: string;
  statements: Record<Topic, { title: string; body: string }>;
  /** Also sets the order of the statements. */
  icons: Record<Topic, IconName>;
}

export function PrivacySection<Topic extends string>({
  title,
  statements,
  icons,
}: PrivacySectionProps<Topic>): ReactElement {
  return (
    <Section title={title}>
      <ListCard>
        {(Object.keys(icons) as Topic[]).map((topic) => (
          <View key={topic} style={styles.statement}>
            <View style={styles.titleRow}>
              <FirstLineIcon name={icons[topic]} size={22} />
              <Typography isBold>{statements[topic].title}</Typography>
            </View>
            <Typography color="textSecondary">{statements[topic].body}</Typography>
          </View>
        ))}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  statement: { gap: spacing.xxs, paddingVertical: spacing.sm },
  titleRow: { flexDirection: 'row', gap: spacing.xs },
});
