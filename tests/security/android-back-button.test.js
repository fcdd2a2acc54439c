import { renderHook } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { useBlockHiddenInput } from '@/security/use-block-hidden-input';

afterEach(() => jest.restoreAllMocks());

test('under the lock, the back button leaves the app and reaches no hidden screen', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const exitApp = jest.spyOn(BackHandler, 'exitApp');
  await renderHook(useBlockHiddenInput);
  const [, handleBackPress] = addEventListener.mock.lastCall;

  const isHandled = handleBackPress();

  expect(isHandled).toBe(true);
  expect(exitApp).toHaveBeenCalledTimes(1);
});
