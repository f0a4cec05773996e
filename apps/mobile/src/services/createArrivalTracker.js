import pickBy from 'lodash/pickBy';

import { UNDO_WINDOW_MS } from '../config/limits';

/**
 * Times the undo window of other devices' entries from their arrival on this device, because
 * `loggedAt` and `receivedAt` come from other clocks.
 *
 * @param {object} dependencies The `store`, `clock` and `sync` service.
 */
export function createArrivalTracker({ store, clock, sync }) {
  let arrivalTimesById = {};
  let lastPullAt = -Infinity;

  /** 0 once `UNDO_WINDOW_MS` has passed since `startedAt`, or the clock was set back before it. */
  function getRemainingMs(startedAt) {
    const elapsedMs = clock.now() - startedAt;
    return elapsedMs < 0 ? 0 : Math.max(0, UNDO_WINDOW_MS - elapsedMs);
  }

  function recordArrivals(changes) {
    // An idle poll returns within the undo window. After a longer gap, entries can be of any age.
    const isCatchUp = getRemainingMs(lastPullAt) === 0;
    lastPullAt = clock.now();
    if (isCatchUp) return;

    const { data, deviceId } = store.getState();
    arrivalTimesById = pickBy(arrivalTimesById, arrivedAt => getRemainingMs(arrivedAt) > 0);
    for (const entry of changes.entries) {
      if (entry.deviceId !== deviceId && !data.entries[entry.id]) {
        arrivalTimesById[entry.id] = lastPullAt;
      }
    }
  }

  sync.addChangesListener(recordArrivals);
  sync.addErrorListener(() => {
    lastPullAt = -Infinity;
  });

  return {
    /** 0 for this device's own entries, and for those that arrived in a catch-up. */
    getRemainingUndoMs: entryId => getRemainingMs(arrivalTimesById[entryId] ?? -Infinity),
  };
}
