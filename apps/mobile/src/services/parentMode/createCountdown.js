const CHECK_INTERVAL_MS = 1000;

/**
 * A countdown that no change of the device's clock can extend. The wall clock can be set back and
 * the monotonic clock can pause while the device sleeps, so it follows whichever advanced further.
 *
 * @param {object} options
 * @param {{now: () => number}} options.clock
 * @param {() => void} options.onEnd Called when the countdown reaches zero, but not by `stop`.
 */
export function createCountdown({ clock, onEnd }) {
  const readClocks = () => ({ wallMs: clock.now(), monotonicMs: Math.round(performance.now()) });
  let remainingMs = 0;
  let lastReading = readClocks();
  let timer;

  function getRemainingMs() {
    const reading = readClocks();
    const elapsedMs = Math.max(
      0,
      reading.wallMs - lastReading.wallMs,
      reading.monotonicMs - lastReading.monotonicMs
    );
    lastReading = reading;
    remainingMs = Math.max(0, remainingMs - elapsedMs);
    return remainingMs;
  }

  function scheduleCheck() {
    timer = setTimeout(checkRemainingTime, Math.min(remainingMs, CHECK_INTERVAL_MS));
  }

  function checkRemainingTime() {
    if (getRemainingMs() > 0) {
      scheduleCheck();
    } else {
      onEnd();
    }
  }

  return {
    getRemainingMs,

    start(durationMs) {
      clearTimeout(timer);
      remainingMs = durationMs;
      lastReading = readClocks();
      scheduleCheck();
    },

    stop() {
      clearTimeout(timer);
      remainingMs = 0;
    },
  };
}
