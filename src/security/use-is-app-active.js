import { useSelector } from 'react-redux';

import { useAppState } from '@/hooks/use-app-state';
import { selectIsLocked } from '@/store/lock-slice';

/** Whether the user can see the screens: the app is in the foreground and unlocked. */
export function useIsAppActive() {
  const appState = useAppState();
  const isLocked = useSelector(selectIsLocked);
  return appState === 'active' && !isLocked;
}
