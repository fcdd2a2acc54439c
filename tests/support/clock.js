import { act } from '@testing-library/react-native';

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

/** Starts each test at Wednesday, January 13, 2027, 1:00 PM in New York. In Tokyo it is already January 14. */
export function installClock(timerOptions = { advanceTimers: true }) {
  beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-13T18:00:00Z'), ...timerOptions }));
}

export const advanceTime = (durationMs = 0) => act(() => jest.advanceTimersByTimeAsync(durationMs));
