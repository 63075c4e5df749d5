import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NoPositionMessage } from '@/components/guidance/NoPositionMessage';
import { useAnnouncements } from '@/hooks/guidance/useAnnouncements';
import { useNoPositionReason } from '@/hooks/guidance/useNoPositionReason';
import { formatSentence } from '@/i18n/guidanceFormat';

/** Also announces the message: without an announcement, a listener would keep walking. */
export function CompassNoPosition(): ReactElement {
  const { t } = useTranslation();
  const reason = useNoPositionReason();
  useAnnouncements({
    actionKey: reason,
    isFinal: true,
    contextSentences: [formatSentence(t, t(`guidance.location.${reason}.title`))],
    instructions: [t(`guidance.location.${reason}.message`)],
  });

  return <NoPositionMessage />;
}
