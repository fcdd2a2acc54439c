import { focusManager, onlineManager } from '@tanstack/react-query';
import { useLayoutEffect } from 'react';

import { useServices } from '@/services/services-context';

/** Feeds react-query the device's connectivity and foreground state, which trigger its refetches. */
export function useQueryManagers() {
  const { appState, connectivity } = useServices();

  useLayoutEffect(() => {
    onlineManager.setEventListener((setOnline) => connectivity.subscribe(setOnline));
    focusManager.setEventListener((setFocused) => {
      setFocused(appState.getState() === 'active');
      return appState.subscribe((state) => setFocused(state === 'active'));
    });
  }, [appState, connectivity]);
}
