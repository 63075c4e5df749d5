import type { ReactElement } from 'react';

import { Typography } from '@/components/ui/Typography';
import { useLanguage } from '@/hooks/useLanguage';
import { formatHeadline, getPublishedText } from '@/i18n/noticeText';
import type { PublishedNotice } from '@/types/api';

interface NoticeHeadlineProps {
  notice: PublishedNotice;
  hasEnded: boolean;
  role?: 'heading';
}

/** The headline, and the Japanese title where the headline had to be composed. */
export function NoticeHeadline({ notice, hasEnded, role }: NoticeHeadlineProps): ReactElement {
  const language = useLanguage();
  const text = getPublishedText(notice, language);
  const isBold = role === 'heading' || !hasEnded;
  const color = hasEnded ? 'textSecondary' : 'text';

  return (
    <>
      <Typography role={role} variant="subheading" color={color} isBold={isBold}>
        {formatHeadline(notice, language)}
      </Typography>
      {text.language !== language && (
        <Typography color={color} language={text.language}>
          {text.title}
        </Typography>
      )}
    </>
  );
}
