import { act } from '@testing-library/react-native';

// Longer than a screen transition, a list's batch interval and the cache's write interval.
const SETTLE_DURATION_MS = 2_000;
const STEP_MS = 100;

/** Fakes every timer but `performance`, which React's profiler reads. */
export function installClock() {
  beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-13T18:00:00Z'), doNotFake: ['performance'] }));
  afterEach(() => jest.useRealTimers());
}

export const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Advances in steps, because React applies the updates of one `act` only when it ends. */
export async function finishPendingWork() {
  for (let elapsedMs = 0; elapsedMs < SETTLE_DURATION_MS; elapsedMs += STEP_MS) {
    await advanceTime(STEP_MS);
  }
}
