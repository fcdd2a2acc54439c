import { useSyncExternalStore } from 'react';

import { createEmitter } from '../fakes/emitter';

const STORAGE_KEY = 'phone-state';
const INITIAL_STATE = {
  isAirplaneMode: false,
  appState: 'active',
  notificationPermission: 'granted',
  biometrics: 'accept',
  deliveredPushes: [],
  openedPush: null,
};

const changes = createEmitter();
const readState = () => ({ ...INITIAL_STATE, ...JSON.parse(localStorage.getItem(STORAGE_KEY)) });
let state = readState();

function reloadState() {
  state = readState();
  changes.emit();
}

addEventListener('storage', (event) => {
  if (event.key === STORAGE_KEY) {
    reloadState();
  }
});

/** What the simulated phone's operating system holds. It survives a reload and is shared with the panel's document. */
export const phoneState = {
  get: () => state,
  subscribe: changes.subscribe,
  update(values) {
    localStorage.setItem(STORAGE_KEY, JSON.stringify({ ...state, ...values }));
    reloadState();
  },
};

export function usePhoneState() {
  return useSyncExternalStore(phoneState.subscribe, phoneState.get);
}
