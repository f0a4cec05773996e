/**
 * A clock that moves only when the test moves it.
 *
 * @param {string | number} [startTime] An ISO 8601 timestamp or epoch milliseconds.
 */
export function createTestClock(startTime = Date.now()) {
  let nowMs = new Date(startTime).getTime();

  return {
    now: () => nowMs,
    setTime(time) {
      nowMs = new Date(time).getTime();
    },
    advanceBy(durationMs) {
      nowMs += durationMs;
    },
  };
}
