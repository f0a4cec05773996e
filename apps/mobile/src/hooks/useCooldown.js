import { useMemo, useRef } from 'react';

import { useServices } from './useServices';

/**
 * @param {number} durationMs
 * @returns {{start: (event?: object) => void, isActive: (event?: object) => boolean}} `isActive` is
 *   true for `durationMs` after `start`. With a press `event`, both use the time of the touch: a
 *   slow render can delay the second handler of a double tap by more than `durationMs`.
 */
export function useCooldown(durationMs) {
  const { clock } = useServices();
  const startedAt = useRef(-Infinity);

  return useMemo(() => {
    // A press by keyboard or screen reader has no touch timestamp.
    const getTime = event =>
      event ? (event.nativeEvent.timestamp ?? event.timeStamp) : clock.now();

    return {
      start(event) {
        startedAt.current = getTime(event);
      },
      // The absolute value ends the cooldown when the clock is set back.
      isActive: event => Math.abs(getTime(event) - startedAt.current) < durationMs,
    };
  }, [clock, durationMs]);
}
