import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { NOTICE_CATEGORIES } from '@/constants/notices';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { NoticeCategory } from '@/types/api';

interface CategoryChipsProps {
  /** Null selects every category. */
  selectedCategory: NoticeCategory | null;
  onSelect: (category: NoticeCategory | null) => void;
}

export function CategoryChips({ selectedCategory, onSelect }: CategoryChipsProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();

  return (
    <ChipRow>
      {[null, ...NOTICE_CATEGORIES].map((category) => (
        <Chip
          key={category ?? 'all'}
          role="radio"
          label={category ? t(`notices.categories.${category}`) : t('alerts.list.allCategories')}
          isSelected={category === selectedCategory}
          isCompact={isLargeText}
          onPress={() => onSelect(category)}
        />
      ))}
    </ChipRow>
  );
}
