import { AppState } from 'react-native';

// React Native also reports null and 'unknown' during launch.
function toAppStateValue(state) {
  return state === 'active' || state === 'background' ? state : 'inactive';
}

/** @type {import('../interfaces').AppStateService} */
export const appState = {
  getState: () => toAppStateValue(AppState.currentState),

  subscribe(handler) {
    const subscription = AppState.addEventListener('change', (state) => handler(toAppStateValue(state)));
    return () => subscription.remove();
  },
};
