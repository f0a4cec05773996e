import { act } from '@testing-library/react-native';

/** A Wednesday evening in the time zone of the test process. */
export const WEDNESDAY_EVENING = new Date(2027, 0, 13, 19, 41);

/** Lets timers and the promises that they resolve run. Needs fake timers. */
export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Moves the clock without running the timers in between, then lets the app notice. */
export function skipTime(durationMs) {
  jest.setSystemTime(Date.now() + durationMs);
  return advanceTime(1000);
}
