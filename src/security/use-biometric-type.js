import { useEffect, useState } from 'react';

import { useServices } from '@/services/services-context';

/** `biometricType` is `null` when none is enrolled or the sensor is unavailable. */
export function useBiometricType() {
  const { biometrics } = useServices();
  const [biometricType, setBiometricType] = useState(undefined);

  useEffect(() => {
    biometrics.getType().then(setBiometricType, () => setBiometricType(null));
  }, [biometrics]);

  return { biometricType, isPending: biometricType === undefined };
}
