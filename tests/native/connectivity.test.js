import NetInfo from '@react-native-community/netinfo';

import { connectivity } from '@/services/native/connectivity';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), addEventListener: jest.fn() }));

test.each([
  [true, true],
  [false, false],
  [null, true],
])('isConnected %p is reported as isOnline %p', (isConnected, expectedIsOnline) => {
  const handler = jest.fn();
  NetInfo.addEventListener.mockImplementation((listener) => listener({ isConnected, isInternetReachable: false }));

  connectivity.subscribe(handler);

  expect(handler).toHaveBeenCalledWith(expectedIsOnline);
});

test('the third-party reachability request is disabled', () => {
  const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;

  expect(reachabilityShouldRun()).toBe(false);
});
