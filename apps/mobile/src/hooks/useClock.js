import { useSyncExternalStore } from 'react';

import { getLocalDay } from '../utils/dates';
import { useServices } from './useServices';

const TICK_INTERVAL_MS = 500;

function subscribeToTicks(listener) {
  const timer = setInterval(listener, TICK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/**
 * @template {string | number | boolean} T
 * @param {(now: number) => T} getValue
 * @returns {T} The current value. The component renders again only when it changes.
 */
export function useClockValue(getValue) {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToTicks, () => getValue(clock.now()));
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
