import { startIdleTimer } from '@/security/idle-timer';

function startTimer() {
  const onTimeout = jest.fn();
  return { onTimeout, idleTimer: startIdleTimer({ delayMs: 300_000, onTimeout }) };
}

const shiftDeviceClock = (offsetMs) => jest.setSystemTime(Date.now() + offsetMs);

beforeEach(() => jest.useFakeTimers());

test.each([
  [299_999, 0],
  [300_000, 1],
  [900_000, 1],
])('after %i ms without activity it has timed out %i times', (elapsedMs, expectedCallCount) => {
  const { onTimeout } = startTimer();

  jest.advanceTimersByTime(elapsedMs);

  expect(onTimeout).toHaveBeenCalledTimes(expectedCallCount);
});

test('activity restarts the delay', () => {
  const { idleTimer, onTimeout } = startTimer();
  jest.advanceTimersByTime(200_000);

  idleTimer.recordActivity();
  jest.advanceTimersByTime(299_999);

  expect(onTimeout).not.toHaveBeenCalled();
});

test('activity after a delay that passed while timers were suspended times out', () => {
  const { idleTimer, onTimeout } = startTimer();
  shiftDeviceClock(300_000);

  idleTimer.recordActivity();

  expect(onTimeout).toHaveBeenCalledTimes(1);
});

test('times out when the device clock is set to before the last activity', () => {
  const { idleTimer, onTimeout } = startTimer();
  shiftDeviceClock(-1_000);

  idleTimer.checkTimeout();

  expect(onTimeout).toHaveBeenCalledTimes(1);
});

test('times out when the device clock is set back to just after the last activity', () => {
  const { idleTimer, onTimeout } = startTimer();
  jest.advanceTimersByTime(240_000);
  shiftDeviceClock(-180_000);

  idleTimer.checkTimeout();

  expect(onTimeout).toHaveBeenCalledTimes(1);
});
