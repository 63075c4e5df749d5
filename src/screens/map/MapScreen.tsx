import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TabScreenLayout } from '@/components/layout/TabScreenLayout';
import { MapBannerCard } from '@/components/map/MapBannerCard';
import { MapListLayout } from '@/components/map/MapListLayout';
import { MapSheetLayout } from '@/components/map/MapSheetLayout';
import { MissingPackView } from '@/components/map/MissingPackView';
import { useDataPack } from '@/hooks/dataPack/useDataPack';
import { useStoreSelector } from '@/redux/hooks';

export function MapScreen(): ReactElement {
  const { t } = useTranslation();
  const pack = useDataPack();
  const isScreenReaderEnabled = useStoreSelector((state) => state.device.isScreenReaderEnabled);

  if (pack === null) {
    return (
      <TabScreenLayout title={t('common.tabs.Map')}>
        <MapBannerCard />
        <MissingPackView />
      </TabScreenLayout>
    );
  }
  return isScreenReaderEnabled ? <MapListLayout pack={pack} /> : <MapSheetLayout pack={pack} />;
}
