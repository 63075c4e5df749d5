import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Typography } from '@/components/ui/Typography';
import { useLanguage } from '@/hooks/useLanguage';
import { detectTextLanguage } from '@/i18n/textLanguage';

interface CreditListProps {
  credits: { subject: string; lines: string[] }[];
}

export function CreditList({ credits }: CreditListProps): ReactElement {
  const language = useLanguage();

  return (
    <Card>
      {credits.map(({ subject, lines }) => (
        <View key={subject}>
          <Typography variant="caption" isBold>
            {subject}
          </Typography>
          {lines.map((line) => (
            <Typography
              key={line}
              variant="caption"
              color="textSecondary"
              language={detectTextLanguage(line, language)}>
              {line}
            </Typography>
          ))}
        </View>
      ))}
    </Card>
  );
}
