import { getBackdatedTimestamp } from '../utils/backdating';
import { getLocalDay, getUtcOffsetMinutes } from '../utils/dates';
import { getSignedPoints } from '../utils/points';

/**
 * Queued writes to Today's Log. Each updates the store synchronously and resolves once it is saved.
 *
 * @param {object} dependencies The `store`, `platformAdapters`, `clock` and `sync` service.
 */
export function createEntryService({ store, platformAdapters, clock, sync }) {
  const { crypto } = platformAdapters;

  function createEntryFields({ kind, title, icon, points }, timestamp) {
    return {
      kind,
      titleSnapshot: title,
      iconSnapshot: icon,
      points: getSignedPoints({ kind, points }),
      loggedAt: new Date(timestamp).toISOString(),
      utcOffsetMinutes: getUtcOffsetMinutes(timestamp),
    };
  }

  function getTimestampOnDay(day) {
    const now = clock.now();
    return !day || day === getLocalDay(now) ? now : getBackdatedTimestamp(day);
  }

  return {
    /** Resolves with the entry's id. Repeating an `entryId` that is in the log adds nothing. */
    async logCard({ card, childId, entryId = crypto.createUuid(), mediaId }) {
      if (!store.getState().data.entries[entryId]) {
        await sync.enqueueOp('entry.log', {
          id: entryId,
          childId,
          sourceId: card.id,
          ...createEntryFields(card, clock.now()),
          ...(mediaId && { mediaId }),
        });
      }
      return entryId;
    },

    /**
     * Adds one-off points, or a card (`sourceId`) for an earlier `day` (YYYY-MM-DD). `points` is
     * unsigned. Resolves with the entry's id.
     */
    async addEntry({ childId, sourceId = null, kind, title, icon, points, day, note }) {
      const id = crypto.createUuid();
      await sync.enqueueOp('entry.add', {
        id,
        childId,
        sourceId,
        ...createEntryFields({ kind, title, icon, points }, getTimestampOnDay(day)),
        ...(note && { note }),
      });
      return id;
    },

    undoEntry: id => sync.enqueueOp('entry.undo', { id }),
    deleteEntry: id => sync.enqueueOp('entry.delete', { id }),
    annotateEntry: (id, note) => sync.enqueueOp('entry.annotate', { id, note: note || null }),
    moveEntry: (id, childId) => sync.enqueueOp('entry.move', { id, childId }),
  };
}
