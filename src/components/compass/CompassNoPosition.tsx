import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NoPositionMessage } from '@/components/guidance/NoPositionMessage';
import { useAnnouncements } from '@/hooks/guidance/useAnnouncements';
import { useNoPositionReason } from '@/hooks/guidance/useNoPositionReason';
import { joinSentences } from '@/i18n/guidanceFormat';

/** Also announces the message, because to a listener silence means "carry on". */
export function CompassNoPosition(): ReactElement {
  const { t } = useTranslation();
  const reason = useNoPositionReason();
  useAnnouncements({
    actionKey: reason,
    isFinal: true,
    context: joinSentences(t, [t(`guidance.location.${reason}.title`)]),
    instruction: t(`guidance.location.${reason}.message`),
  });

  return <NoPositionMessage />;
}
