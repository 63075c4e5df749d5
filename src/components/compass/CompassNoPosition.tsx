import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NoPositionMessage } from '@/components/guidance/NoPositionMessage';
import { useAnnouncements } from '@/hooks/guidance/useAnnouncements';
import { useNoPositionReason } from '@/hooks/guidance/useNoPositionReason';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { formatSentence } from '@/i18n/guidanceFormat';

/** Also announces the message: without an announcement, a listener would keep walking. */
export function CompassNoPosition(): ReactElement {
  const { t } = useTranslation();
  const reason = useNoPositionReason();
  const isShortWindow = useIsShortWindow();
  useAnnouncements({
    actionKey: reason,
    isFinal: true,
    contextSentences: [formatSentence(t, t(`guidance.location.${reason}.title`))],
    instructions: [t(`guidance.location.${reason}.message`)],
  });

  return (
    <View style={styles.container}>
      <NoPositionMessage isCompact={isShortWindow} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center' },
});
