import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';

interface PublishedTextRowProps {
  icon: IconName;
  label: string;
  text: string | null;
}

/**
 * Japanese free text from the city. In English the label says that it is Japanese, and the
 * text is selectable, so that it can be copied into a translator.
 */
export function PublishedTextRow({ icon, label, text }: PublishedTextRowProps): ReactElement {
  const { t } = useTranslation();
  if (!text) return <ListRow icon={icon} label={label} value={t('facility.detail.notStated')} />;

  return (
    <ListRow
      icon={icon}
      label={t('facility.publishedTextLabel', { label })}
      value={text}
      valueProps={{ language: 'ja', selectable: true }}
    />
  );
}
