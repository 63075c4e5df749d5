import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Section } from '@/components/layout/Section';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useDataPack } from '@/hooks/dataPack/useDataPack';
import { useDataPackStatus } from '@/hooks/dataPack/useDataPackStatus';
import { useDataPackUpdate } from '@/hooks/dataPack/useDataPackUpdate';
import { useLanguage } from '@/hooks/useLanguage';
import { formatFullDate } from '@/i18n/dateFormat';
import { formatFileSize } from '@/i18n/numberFormat';
import { spacing } from '@/theme';

import { DataPackDownloadActions } from './DataPackDownloadActions';
import { DataPackUpdateRow } from './DataPackUpdateRow';
import { DataPackUpdateStatus } from './DataPackUpdateStatus';

export function DataPackSettingsSection(): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const pack = useDataPack();
  const status = useDataPackStatus();
  const { phase, isPending, isInstalling, isWifiOnly, setWifiOnly } = useDataPackUpdate();
  if (status === 'loading') return null;

  const unavailableText = t(
    `dataPack.settings.${status === 'damaged' ? 'unreadable' : 'notInstalled'}`,
  );

  return (
    <Section
      title={t('dataPack.settings.title')}
      footnote={pack && isPending ? t('dataPack.settings.currentDataKept') : undefined}>
      <ListCard>
        <ListRow
          icon="map-outline"
          label={t('dataPack.settings.contents')}
          value={pack ? formatFileSize(pack.sizeBytes) : unavailableText}
        />
        {pack && (
          <ListRow
            icon="calendar-outline"
            label={t('dataPack.settings.date')}
            value={formatFullDate(pack.manifest.date, language)}
          />
        )}
        {(!pack || isPending || phase === 'failed') && (
          <View style={styles.status}>
            <DataPackUpdateStatus />
            {!pack && <DataPackDownloadActions />}
          </View>
        )}
        {pack && !isInstalling && <DataPackUpdateRow />}
        <SwitchRow
          icon="wifi"
          label={t('dataPack.settings.wifiOnly')}
          description={isWifiOnly ? t('dataPack.settings.wifiOnlyDescription') : undefined}
          isChecked={isWifiOnly}
          onChange={setWifiOnly}
        />
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  status: { gap: spacing.xs, paddingVertical: spacing.sm },
});
