import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/layout/Section';
import { Callout } from '@/components/ui/Callout';
import type { IconName } from '@/components/ui/Icon';
import { ListCard } from '@/components/ui/ListCard';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { NOTICE_CATEGORIES } from '@/constants/notices';
import { useStoreDispatch, useStoreSelector } from '@/redux/hooks';
import { setCategoryEnabled } from '@/redux/slices/settingsSlice';
import type { NoticeCategory } from '@/types/api';

const CATEGORY_ICONS: Record<NoticeCategory, IconName> = {
  evacuation: 'megaphone-outline',
  weather: 'rainy-outline',
  sediment_alert: 'sediment',
  general: 'business-outline',
};

export function NotificationCategoriesSection(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const categories = useStoreSelector((state) => state.settings.categories);

  return (
    <Section
      title={t('watchAreas.categories.title')}
      footnote={t('watchAreas.categories.footnote')}>
      <ListCard>
        {NOTICE_CATEGORIES.map((category) => (
          <SwitchRow
            key={category}
            icon={CATEGORY_ICONS[category]}
            label={t(`watchAreas.categories.labels.${category}`)}
            isChecked={categories[category]}
            onChange={(isEnabled) => dispatch(setCategoryEnabled({ category, isEnabled }))}
          />
        ))}
      </ListCard>
      {!categories.evacuation && (
        <Callout tone="caution" message={t('watchAreas.categories.evacuationOff')} />
      )}
    </Section>
  );
}
