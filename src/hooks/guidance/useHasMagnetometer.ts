import { useEffect, useState } from 'react';

import { useServices } from '@/hooks/useServices';

/** True until the OS says otherwise, so that the usual phone shows no error while it is asked. */
export function useHasMagnetometer(): boolean {
  const { sensors } = useServices();
  const [hasMagnetometer, setHasMagnetometer] = useState(true);

  useEffect(() => {
    sensors.hasMagnetometer().then(setHasMagnetometer, () => setHasMagnetometer(false));
  }, [sensors]);

  return hasMagnetometer;
}
