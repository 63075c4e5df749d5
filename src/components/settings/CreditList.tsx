import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Typography } from '@/components/ui/Typography';

interface CreditListProps {
  credits: { subject: string; lines: string[] }[];
}

export function CreditList({ credits }: CreditListProps): ReactElement {
  return (
    <Card>
      {credits.map(({ subject, lines }) => (
        <View key={subject}>
          <Typography variant="caption" isBold>
            {subject}
          </Typography>
          <Typography variant="caption" color="textSecondary" language="ja">
            {lines.join('\n')}
          </Typography>
        </View>
      ))}
    </Card>
  );
}
