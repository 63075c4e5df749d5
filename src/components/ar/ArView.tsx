import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NoPositionAction } from '@/components/guidance/NoPositionAction';
import { NoPositionMessage } from '@/components/guidance/NoPositionMessage';
import { StackScreenLayout } from '@/components/layout/StackScreenLayout';
import { useHasMagnetometer } from '@/hooks/guidance/useHasMagnetometer';
import { useIsScreenActive } from '@/hooks/guidance/useIsScreenActive';
import { useSampledFix } from '@/hooks/guidance/useSampledFix';
import { useServices } from '@/hooks/useServices';
import { useStoreDispatch, useStoreSelector } from '@/redux/hooks';
import { enablePermission } from '@/redux/thunks/deviceThunks';
import { guidanceTheme } from '@/theme/guidanceColors';
import type { Facility } from '@/types/api';
import type { DataPack } from '@/types/dataPack';

import { ArOverlay } from './ArOverlay';
import { ArUnavailable } from './ArUnavailable';

interface ArViewProps {
  pack: DataPack;
  target?: Facility;
}

export function ArView({ pack, target }: ArViewProps): ReactElement {
  const { t } = useTranslation();
  const { CameraView } = useServices();
  const dispatch = useStoreDispatch();
  const isActive = useIsScreenActive();
  const hasMagnetometer = useHasMagnetometer();
  const { fix, positionStatus } = useSampledFix();
  const permission = useStoreSelector((state) => state.device.permissions.camera);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);

  if (permission !== 'granted') {
    const action = {
      icon: permission === 'denied' ? 'settings-outline' : 'camera-outline',
      label: t(permission === 'denied' ? 'common.openSettings' : 'guidance.ar.allowCamera'),
      onPress: () => void dispatch(enablePermission('camera')),
    } as const;
    return <ArUnavailable reason="cameraDenied" targetId={target?.id} action={action} />;
  }
  if (!hasMagnetometer) return <ArUnavailable reason="noSensor" targetId={target?.id} />;
  if (hasCameraFailed) {
    const action = {
      icon: 'refresh',
      label: t('common.retry'),
      onPress: () => setHasCameraFailed(false),
    } as const;
    return <ArUnavailable reason="cameraFailed" targetId={target?.id} action={action} />;
  }
  if (fix === null) {
    return (
      <StackScreenLayout title={t('guidance.ar.title')} footer={<NoPositionAction />}>
        <NoPositionMessage />
      </StackScreenLayout>
    );
  }

  return (
    <View style={styles.screen}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        {isActive && <CameraView onError={() => setHasCameraFailed(true)} />}
      </View>
      <ArOverlay pack={pack} fix={fix} positionStatus={positionStatus} target={target} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: guidanceTheme.colors.background },
});
