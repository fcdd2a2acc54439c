import { useSyncExternalStore } from 'react';

import { useServices } from '@/services/services-context';

/** @returns {import('@/services/interfaces').AppStateValue} */
export function useAppState() {
  const { appState } = useServices();
  return useSyncExternalStore(appState.subscribe, appState.getState);
}
