import { createSelector } from 'reselect';

/** The family, or null until the first download has finished. */
export const selectFamily = state => state.data.family;

/** This device's row, or null until the first download has finished. */
export const selectCurrentDevice = state => state.data.devices[state.deviceId] ?? null;

/** The devices that have not been removed, in the order they joined. */
export const selectActiveDevices = createSelector([state => state.data.devices], devices =>
  Object.values(devices)
    .filter(device => !device.removed)
    .sort((first, second) => Date.parse(first.joinedAt) - Date.parse(second.joinedAt))
);
