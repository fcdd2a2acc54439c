import { act } from '@testing-library/react-native';

export async function setAppState(services, state) {
  await act(async () => services.appState.setState(state));
}

export async function setOnline(services, isOnline) {
  await act(async () => services.connectivity.setOnline(isOnline));
}

/** Moves only the device clock, as timers are suspended in the background. Needs fake timers. */
export async function suspendApp(services, durationMs) {
  await setAppState(services, 'background');
  jest.setSystemTime(Date.now() + durationMs);
  await setAppState(services, 'active');
}

/** The app writes its store and its cache when it goes to the background. */
export async function flushStorage(services) {
  await setAppState(services, 'background');
  await setAppState(services, 'active');
}
