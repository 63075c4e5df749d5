import { type ComponentType, type ReactElement, useEffect, useSyncExternalStore } from 'react';

import type { CameraViewProps } from '@/services/platformServices';

import type { FakeDevice } from '../../fakes/fakeDevice';
import { StreetScene } from './StreetScene';

export function createStreetCamera(device: FakeDevice): ComponentType<CameraViewProps> {
  return function StreetCamera({ onError }: CameraViewProps): ReactElement | null {
    const hasCamera = useSyncExternalStore(device.subscribe, () => device.getState().hasCamera);

    useEffect(() => {
      if (!hasCamera) onError();
    }, [hasCamera, onError]);

    return hasCamera ? <StreetScene /> : null;
  };
}
