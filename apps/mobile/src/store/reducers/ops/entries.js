import { NO_CHANGES, updateRow } from './rows';

function markCardUsed(data, cardId) {
  const card = data.cards[cardId];
  if (!card || card.isUsed) return NO_CHANGES;
  // An entry needs its card, so a deleted card becomes an archived one.
  const archived = card.archived || card.deleted;
  return updateRow(data, 'cards', cardId, { isUsed: true, deleted: false, archived });
}

function addEntry(data, payload, { deviceId }) {
  if (data.entries[payload.id]) return NO_CHANGES;
  const entry = {
    deviceId,
    status: 'today',
    receivedAt: null,
    settlementId: null,
    mediaId: null,
    note: null,
    correctedEntryId: null,
    ...payload,
  };
  return { entries: [entry], ...markCardUsed(data, entry.sourceId) };
}

function updateUnsettledEntry(data, { id, ...fields }) {
  if (data.entries[id]?.status !== 'today') return NO_CHANGES;
  return updateRow(data, 'entries', id, fields);
}

function deleteEntry(data, { id }) {
  return updateUnsettledEntry(data, { id, status: 'deleted' });
}

function failMedia(data, { id }) {
  if (data.media[id]?.uploadState === 'uploaded') return NO_CHANGES;
  return updateRow(data, 'media', id, { uploadState: 'failed' });
}

export const ENTRY_REDUCERS = {
  'entry.log': addEntry,
  'entry.add': addEntry,
  'entry.undo': deleteEntry,
  'entry.delete': deleteEntry,
  'entry.annotate': updateUnsettledEntry,
  'entry.move': updateUnsettledEntry,
  'media.fail': failMedia,
};
