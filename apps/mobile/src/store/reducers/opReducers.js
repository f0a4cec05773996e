import { getSortedRows } from '../../utils/sorting';

/**
 * Each reducer predicts what the server will do with one type of op. It takes the current data, the
 * op's payload and `{ deviceId, createdAt }`, and returns the changed rows by table name.
 */

const NO_CHANGES = {};
const NEW_REWARD = { deleted: false, isUsed: false, childIds: [] };
const NEW_CARD = { ...NEW_REWARD, dailyLimit: null, weekdays: [] };
const NEW_CHILD = { balance: 0, goalRewardId: null };

function updateRow(data, tableName, id, fields) {
  const row = data[tableName][id];
  return row ? { [tableName]: [{ ...row, ...fields }] } : NO_CHANGES;
}

function getNextSortOrder(table) {
  return Object.values(table).reduce((next, row) => Math.max(next, row.sortOrder + 1), 0);
}

function saveRow(data, tableName, fields, defaults) {
  const row = data[tableName][fields.id];
  if (!row) {
    const sortOrder = getNextSortOrder(data[tableName]);
    return { [tableName]: [{ ...defaults, sortOrder, ...fields }] };
  }
  if (row.deleted || fields.updatedAt < row.updatedAt) {
    return NO_CHANGES;
  }
  return updateRow(data, tableName, fields.id, fields);
}

function deleteCard(data, { id }) {
  return data.cards[id]?.isUsed ? NO_CHANGES : updateRow(data, 'cards', id, { deleted: true });
}

function deleteReward(data, { id }, { createdAt }) {
  if (data.rewards[id]?.isUsed) {
    return NO_CHANGES;
  }
  return {
    ...updateRow(data, 'rewards', id, { deleted: true }),
    children: Object.values(data.children)
      .filter(child => child.goalRewardId === id)
      .map(child => ({ ...child, goalRewardId: null })),
    rewardRequests: Object.values(data.rewardRequests)
      .filter(request => request.rewardId === id && request.status === 'pending')
      .map(request => ({ ...request, status: 'declined', resolvedAt: createdAt })),
  };
}

/** The rows in `orderedIds` come first; the others follow in their current order. */
function reorderRows(data, tableName, orderedIds) {
  const table = data[tableName];
  const listedRows = orderedIds.map(id => table[id]).filter(Boolean);
  const orderedRows = [...new Set([...listedRows, ...getSortedRows(table)])];
  const movedRows = orderedRows.flatMap((row, sortOrder) =>
    row.sortOrder === sortOrder ? [] : [{ ...row, sortOrder }]
  );
  return { [tableName]: movedRows };
}

function markCardUsed(data, cardId) {
  const card = data.cards[cardId];
  if (!card || card.isUsed) {
    return NO_CHANGES;
  }
  // An entry needs its card, so a deleted card becomes an archived one.
  const archived = card.archived || card.deleted;
  return updateRow(data, 'cards', cardId, { isUsed: true, deleted: false, archived });
}

function addEntry(data, payload, { deviceId }) {
  if (data.entries[payload.id]) {
    return NO_CHANGES;
  }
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
  if (data.entries[id]?.status !== 'today') {
    return NO_CHANGES;
  }
  return updateRow(data, 'entries', id, fields);
}

function createRequest(data, payload, { deviceId, createdAt }) {
  const isDuplicate = Object.values(data.rewardRequests).some(
    ({ id, status, childId, rewardId }) =>
      id === payload.id ||
      (status === 'pending' && childId === payload.childId && rewardId === payload.rewardId)
  );
  if (isDuplicate) {
    return NO_CHANGES;
  }
  const defaults = { status: 'pending', requestedAt: createdAt, resolvedAt: null, deviceId };
  return { rewardRequests: [{ ...defaults, ...payload }] };
}

function resolveRequest(data, id, status, resolvedAt) {
  if (data.rewardRequests[id]?.status !== 'pending') {
    return NO_CHANGES;
  }
  return updateRow(data, 'rewardRequests', id, { status, resolvedAt });
}

const OP_REDUCERS = {
  'entry.log': addEntry,
  'entry.add': addEntry,
  'entry.undo': (data, { id }) => updateUnsettledEntry(data, { id, status: 'deleted' }),
  'entry.delete': (data, { id }) => updateUnsettledEntry(data, { id, status: 'deleted' }),
  'entry.annotate': updateUnsettledEntry,
  'entry.move': updateUnsettledEntry,
  'media.fail': (data, { id }) => updateRow(data, 'media', id, { uploadState: 'failed' }),
  'card.save': (data, card) => saveRow(data, 'cards', card, NEW_CARD),
  'card.delete': deleteCard,
  'card.reorder': (data, { orderedIds }) => reorderRows(data, 'cards', orderedIds),
  'reward.save': (data, reward) => saveRow(data, 'rewards', reward, NEW_REWARD),
  'reward.delete': deleteReward,
  'reward.reorder': (data, { orderedIds }) => reorderRows(data, 'rewards', orderedIds),
  'child.save': (data, child) => saveRow(data, 'children', child, NEW_CHILD),
  'goal.set': (data, { childId, rewardId }) =>
    updateRow(data, 'children', childId, { goalRewardId: rewardId }),
  'device.rename': (data, { id, ...fields }) => updateRow(data, 'devices', id, fields),
  'device.configure': (data, { id, ...fields }) => updateRow(data, 'devices', id, fields),
  'request.create': createRequest,
  'request.cancel': (data, { id }, { createdAt }) =>
    resolveRequest(data, id, 'cancelled', createdAt),
  'request.decline': (data, { id }, { createdAt }) =>
    resolveRequest(data, id, 'declined', createdAt),
};

/**
 * @param {import('../tables').FamilyData} data
 * @param {import('../tables').Schemas['Op']} op
 * @param {string} deviceId The device that created `op`.
 * @returns {Record<string, object[]>} The rows that `op` changes, by table name.
 */
export function getOpChanges(data, { type, payload, createdAt }, deviceId) {
  const reducer = OP_REDUCERS[type];
  return reducer ? reducer(data, payload, { deviceId, createdAt }) : NO_CHANGES;
}
