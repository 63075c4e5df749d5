import { useEffect, useState } from 'react';

import { useServices } from '@/hooks/useServices';

/** True until the availability check resolves, so that no error shows while it is pending. */
export function useHasMagnetometer(): boolean {
  const { sensors } = useServices();
  const [hasMagnetometer, setHasMagnetometer] = useState(true);

  useEffect(() => {
    sensors.hasMagnetometer().then(setHasMagnetometer, () => setHasMagnetometer(false));
  }, [sensors]);

  return hasMagnetometer;
}
