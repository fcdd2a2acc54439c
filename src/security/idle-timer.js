// The two clocks drift apart slightly, and network time corrects the device clock in small steps.
const CLOCK_TOLERANCE_MS = 5_000;

const readClocks = () => ({ deviceMs: Date.now(), monotonicMs: performance.now() });

/** Calls `onTimeout` once, after `delayMs` without activity or as soon as the device clock is seen to have moved back. */
export function startIdleTimer({ delayMs, onTimeout }) {
  let lastActivity = readClocks();
  let timerId = null;
  let isStopped = false;

  // The monotonic clock can pause while the device sleeps, so it is only a lower bound on the elapsed time.
  function getRemainingMs() {
    const now = readClocks();
    const elapsedMs = now.deviceMs - lastActivity.deviceMs;
    const minimumElapsedMs = now.monotonicMs - lastActivity.monotonicMs - CLOCK_TOLERANCE_MS;
    const hasClockMovedBack = elapsedMs < Math.max(0, minimumElapsedMs);
    return hasClockMovedBack ? 0 : delayMs - elapsedMs;
  }

  function stop() {
    isStopped = true;
    clearTimeout(timerId);
  }

  /** Timers do not run in the background, so call this on return to the foreground. */
  function checkTimeout() {
    if (isStopped) {
      return;
    }
    const remainingMs = getRemainingMs();
    if (remainingMs > 0) {
      clearTimeout(timerId);
      timerId = setTimeout(checkTimeout, remainingMs);
    } else {
      stop();
      onTimeout();
    }
  }

  function recordActivity() {
    checkTimeout();
    lastActivity = readClocks();
  }

  checkTimeout();
  return { checkTimeout, recordActivity, stop };
}
