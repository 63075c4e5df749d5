import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { assessReadiness } from '@/domain/readiness/readiness';
import { useDataPack } from '@/hooks/dataPack/useDataPack';
import { useReadinessActions } from '@/hooks/settings/useReadinessActions';
import { useReadinessInputs } from '@/hooks/settings/useReadinessInputs';
import { useLanguage } from '@/hooks/useLanguage';
import { formatShortDate } from '@/i18n/dateFormat';
import { formatFileSize } from '@/i18n/numberFormat';

import { ReadinessRow } from './ReadinessRow';
import { ReadinessSummary } from './ReadinessSummary';

export function ReadinessCard(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const pack = useDataPack();
  const inputs = useReadinessInputs();
  const { sendTestNotification } = useReadinessActions();
  const readiness = assessReadiness(inputs);
  const problems = t('settings.readiness.problems', { returnObjects: true });
  const packFacts = pack
    ? [formatFileSize(pack.sizeBytes), formatShortDate(pack.manifest.date, language)]
    : [];

  return (
    <ListCard>
      <ReadinessSummary
        readiness={readiness}
        lastContactAt={inputs.lastContactAt}
        nowMs={inputs.nowMs}
      />
      <ReadinessRow
        item="offlineData"
        state={readiness.offlineData}
        texts={{
          ready: packFacts.join(t('common.factSeparator')),
          pending: t('settings.readiness.preparing'),
          needsFix: problems.offlineData,
        }}
      />
      <ReadinessRow
        item="notifications"
        state={readiness.notifications}
        texts={{
          ready: t('settings.readiness.enabled'),
          needsFix: inputs.areNotificationsAllowed
            ? problems.evacuationOff
            : problems.notifications,
        }}
      />
      <ReadinessRow
        item="backgroundLocation"
        state={readiness.backgroundLocation}
        texts={{ ready: t('settings.readiness.enabled'), needsFix: problems.backgroundLocation }}
      />
      <ReadinessRow
        item="pushConnection"
        state={readiness.pushConnection}
        texts={{
          ready: t('settings.readiness.connected'),
          pending: t('settings.readiness.connecting'),
          needsFix: inputs.isOnline ? problems.pushConnection : problems.offline,
        }}
      />
      {readiness.lastContact === 'needsFix' && (
        <ReadinessRow
          item="lastContact"
          state="needsFix"
          texts={{ needsFix: problems.lastContact }}
        />
      )}
      <ListRow
        icon="volume-high-outline"
        label={t('settings.testNotification.action')}
        onPress={sendTestNotification}
      />
      <ListRow
        icon="hourglass-outline"
        label={t('watchAreas.setup.delayTitle')}
        description={t(
          inputs.isWatchingInBackground
            ? 'settings.readiness.backgroundDelay'
            : 'watchAreas.setup.delayMessage',
        )}
      />
    </ListCard>
  );
}
