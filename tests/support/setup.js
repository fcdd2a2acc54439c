import { cleanup, configure } from '@testing-library/react-native/pure';

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('react-native-pager-view', () => ({ __esModule: true, default: require('./fake-pager-view').FakePagerView }));

// The default of one second is too short for a whole-app render on a busy machine.
configure({ asyncUtilTimeout: 10_000 });

// This runs before Testing Library's own hook, which yields to the event loop while the app is still mounted, so that
// its timers and pending replies would update state outside `act`.
afterEach(async () => {
  await cleanup();
  jest.restoreAllMocks();
  jest.useRealTimers();
});
