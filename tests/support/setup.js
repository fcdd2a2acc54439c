import { configure } from '@testing-library/react-native';

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('react-native-pager-view', () => ({ __esModule: true, default: require('./fake-pager-view').FakePagerView }));

// The default of one second is too short for a whole-app render on a busy machine.
configure({ asyncUtilTimeout: 10_000 });
