import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IllustratedMessage } from '@/components/common/IllustratedMessage';
import { useNoPositionReason } from '@/hooks/guidance/useNoPositionReason';

interface NoPositionMessageProps {
  isCompact?: boolean;
}

export function NoPositionMessage({ isCompact }: NoPositionMessageProps): ReactElement {
  const { t } = useTranslation();
  const reason = useNoPositionReason();

  return (
    <IllustratedMessage
      illustration={reason === 'searching' ? 'location' : 'noLocation'}
      title={t(`guidance.location.${reason}.title`)}
      message={t(`guidance.location.${reason}.message`)}
      isCompact={isCompact}
    />
  );
}
