import { AppState } from 'react-native';

import { appState } from '@/services/native/app-state';

test.each([
  ['active', 'active'],
  ['background', 'background'],
  ['inactive', 'inactive'],
  ['unknown', 'inactive'],
  [null, 'inactive'],
])('getState maps %p to %p', (nativeState, expectedState) => {
  AppState.currentState = nativeState;

  expect(appState.getState()).toBe(expectedState);
});

test('a subscriber receives state changes', () => {
  const handler = jest.fn();
  appState.subscribe(handler);
  const [, listener] = AppState.addEventListener.mock.lastCall;

  listener('background');

  expect(handler).toHaveBeenCalledWith('background');
});
