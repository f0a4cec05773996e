import sortBy from 'lodash/sortBy';
import { createSelector } from 'reselect';

/** The family, or null until the first download has finished. */
export const selectFamily = state => state.data.family;

/** This device's row, or null until the first download has finished. */
export const selectCurrentDevice = state => state.data.devices[state.deviceId] ?? null;

/** The devices that have not been removed, in the order they joined. */
export const selectActiveDevices = createSelector([state => state.data.devices], devices =>
  sortBy(devices, 'joinedAt').filter(device => !device.removed)
);
