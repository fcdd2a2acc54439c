import { advanceTime, installClock } from '../support/clock';

// Longer than a screen transition, a list's batch interval and the cache's write interval.
const SETTLE_DURATION_MS = 2_000;
const STEP_MS = 100;

/** Fakes every timer but `performance`, which React's profiler reads. */
export function installManualClock() {
  installClock({ doNotFake: ['performance'] });
}

/** Advances in steps, because React applies the updates of one `act` only when it ends. */
export async function finishPendingWork() {
  for (let elapsedMs = 0; elapsedMs < SETTLE_DURATION_MS; elapsedMs += STEP_MS) {
    await advanceTime(STEP_MS);
  }
}
