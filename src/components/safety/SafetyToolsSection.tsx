import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/layout/Section';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { useMessageBoard } from '@/hooks/safety/useMessageBoard';
import { useSafetyLogExport } from '@/hooks/safety/useSafetyLogExport';

export function SafetyToolsSection(): ReactElement {
  const { t } = useTranslation();
  const { dialVoiceBoard } = useMessageBoard();
  const { exportState, exportLog } = useSafetyLogExport();

  return (
    <Section title={t('safety.tools.title')}>
      <ListCard>
        <ListRow
          icon="mic-outline"
          label={t('safety.messageBoard.voice')}
          description={t('safety.messageBoard.voiceSteps')}
          onPress={dialVoiceBoard}
        />
        <ListRow
          icon="document-text-outline"
          label={t('safety.export.action')}
          description={t(`safety.export.states.${exportState}`)}
          onPress={exportState === 'ready' ? exportLog : undefined}
        />
      </ListCard>
    </Section>
  );
}
