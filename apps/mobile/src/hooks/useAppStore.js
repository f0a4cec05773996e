import { useStore } from 'zustand';

import { useServices } from './useServices';

/**
 * @template T
 * @param {(state: object) => T} selector Must return the same reference for the same state.
 * @returns {T}
 */
export function useAppStore(selector) {
  return useStore(useServices().store, selector);
}
