import { useEffect } from 'react';

import { useServices } from '@/hooks/useServices';

import { useIsScreenActive } from './useIsScreenActive';

export function useScreenWakeLock(): void {
  const { system } = useServices();
  const isActive = useIsScreenActive();

  useEffect(() => (isActive ? system.keepScreenAwake() : undefined), [isActive, system]);
}
