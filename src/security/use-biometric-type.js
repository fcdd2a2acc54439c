import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/services/services-context';

/** `biometricType` is `null` when none is enrolled or the sensor is unavailable. */
export function useBiometricType() {
  const { biometrics } = useServices();
  const { data = null, isPending } = useQuery({
    queryKey: ['biometric-type'],
    queryFn: () => biometrics.getType(),
    networkMode: 'always',
    // Enrollment can change in the system settings at any time.
    staleTime: 0,
    meta: { persist: false },
  });
  return { biometricType: data, isPending };
}
