import { useEffect, useReducer } from 'react';

import { getLocalDay } from '../utils/dates';
import { useServices } from './useServices';

const TICK_INTERVAL_MS = 500;

/**
 * @template {string | number | boolean} T
 * @param {(now: number) => T} getValue
 * @returns {T} The current value. The component renders again only when it changes.
 */
export function useClockValue(getValue) {
  const { clock } = useServices();
  const [, requestRender] = useReducer(renderCount => renderCount + 1, 0);
  const value = getValue(clock.now());

  // `useSyncExternalStore` needs two consecutive reads to agree, which a clock cannot guarantee.
  useEffect(() => {
    const timer = setInterval(() => {
      if (getValue(clock.now()) !== value) requestRender();
    }, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock, getValue, value]);

  return value;
}

/** @returns {string} This device's current day; it changes at midnight. */
export function useToday() {
  return useClockValue(getLocalDay);
}

/**
 * @param {(now: number) => number} getRemainingMs
 * @returns {number} Whole seconds, rounded up.
 */
export function useRemainingSeconds(getRemainingMs) {
  return useClockValue(now => Math.max(0, Math.ceil(getRemainingMs(now) / 1000)));
}
