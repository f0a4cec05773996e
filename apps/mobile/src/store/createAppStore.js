import { createStore } from 'zustand/vanilla';

import { createEmptyData } from './tables';

/**
 * @typedef {object} AppState
 * @property {'loading' | 'load_failed' | 'no_family' | 'downloading' | 'ready'} status
 * @property {'device_removed' | null} exitReason Why the device is no longer in its family.
 * @property {string | null} deviceId
 * @property {number} downloadProgress From 0 to 1.
 * @property {boolean} isOffline
 * @property {string | null} pullErrorCode Why the latest pull failed; null when it succeeded.
 * @property {boolean} hasInvalidCredentials
 * @property {object[]} pendingOps The queued ops that no pull has covered yet.
 * @property {{op: object, code: string, details: object}[]} rejectedOps Kept until dismissed.
 * @property {boolean} isParentMode
 * @property {boolean} isPinLocked
 * @property {Record<string, unknown>} preferences
 * @property {import('./tables').FamilyData} data Confirmed state with `pendingOps` replayed.
 * @property {string[]} historyMonths The months (YYYY-MM) with settled entries, ascending.
 * @property {Record<string, import('./reducers/history').MonthData>} loadedMonths
 * @property {Record<string, object>} uploads
 */

/** @returns {AppState} */
export function createInitialState() {
  return {
    status: 'loading',
    exitReason: null,
    deviceId: null,
    downloadProgress: 0,
    isOffline: false,
    pullErrorCode: null,
    hasInvalidCredentials: false,
    pendingOps: [],
    rejectedOps: [],
    isParentMode: false,
    isPinLocked: false,
    preferences: {},
    data: createEmptyData(),
    historyMonths: [],
    loadedMonths: {},
    uploads: {},
  };
}

/** @returns {import('zustand').StoreApi<AppState>} Services write to it; screens only read. */
export function createAppStore() {
  return createStore(createInitialState);
}
