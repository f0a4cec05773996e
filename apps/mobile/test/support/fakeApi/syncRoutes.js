import { UNDO_WINDOW_MS } from '../../../src/config/limits';
import { needsParentMode } from '../../../src/services/sync/needsParentMode';
import { getOpChanges } from '../../../src/store/reducers/opReducers';
import { ApiError, assertAllowed } from './apiError';
import { commitChanges, readPage } from './familyRecord';
import { failMedia } from './mediaRoutes';
import { getParentOpRejection } from './pinRoutes';

const assertOp = (condition, code) => assertAllowed(condition, 422, code);

function checkNewEntry({ entries, children, cards }, { payload }) {
  assertOp(!entries[payload.id], 'duplicate_id');
  assertOp(children[payload.childId], 'child_not_found');
  assertOp(!payload.sourceId || cards[payload.sourceId], 'card_not_found');
}

function checkEntryEdit({ entries }, { payload }) {
  assertOp(entries[payload.id], 'entry_not_found');
  assertOp(entries[payload.id].status !== 'settled', 'entry_settled');
}

function checkUndo(data, op, { member, now }) {
  checkEntryEdit(data, op);
  const entry = data.entries[op.payload.id];
  const elapsedMs =
    entry.deviceId === member.deviceId
      ? Date.parse(op.createdAt) - Date.parse(member.entryCreationTimes[entry.id])
      : now - Date.parse(entry.receivedAt);
  assertOp(entry.status === 'deleted' || Math.abs(elapsedMs) <= UNDO_WINDOW_MS, 'undo_expired');
}

function checkChild({ children }, { payload }) {
  const isOtherActiveChild = child => child.id !== payload.id && !child.archived;
  assertOp(!payload.archived || Object.values(children).some(isOtherActiveChild), 'last_child');
}

function checkRequestEdit({ rewardRequests }, { payload }) {
  assertOp(rewardRequests[payload.id], 'request_not_found');
  assertOp(rewardRequests[payload.id].status === 'pending', 'request_resolved');
}

// The effect of an op comes from the app's own reducers; only the refusals are written here.
const OP_CHECKS = {
  'entry.log': checkNewEntry,
  'entry.add': checkNewEntry,
  'entry.undo': checkUndo,
  'entry.delete': checkEntryEdit,
  'entry.annotate': checkEntryEdit,
  'entry.move': checkEntryEdit,
  'card.save': ({ cards }, op) => assertOp(!cards[op.payload.id]?.deleted, 'card_deleted'),
  'card.delete': ({ cards }, op) => assertOp(!cards[op.payload.id]?.isUsed, 'card_in_use'),
  'reward.save': ({ rewards }, op) => assertOp(!rewards[op.payload.id]?.deleted, 'reward_deleted'),
  'reward.delete': ({ rewards }, op) => assertOp(!rewards[op.payload.id]?.isUsed, 'reward_in_use'),
  'child.save': checkChild,
  'request.create': (data, op) => assertOp(getOpChanges(data, op).rewardRequests, 'request_exists'),
  'request.cancel': checkRequestEdit,
  'request.decline': checkRequestEdit,
};

function applyOp(request, op) {
  const { record, member, timestamp } = request;
  OP_CHECKS[op.type]?.(record.data, op, request);
  if (op.type === 'media.fail') {
    failMedia(record, op.payload.id);
    return;
  }
  const payload = { ...op.payload };
  if (payload.loggedAt) {
    member.entryCreationTimes[payload.id] = op.createdAt;
    payload.loggedAt = payload.loggedAt > timestamp ? timestamp : payload.loggedAt;
    payload.receivedAt = timestamp;
  }
  commitChanges(record, getOpChanges(record.data, { ...op, payload }, member.deviceId));
}

function processOp(request, op, parentOpRejection) {
  const { record, member } = request;
  record.lastProcessedOpIds[member.deviceId] = op.opId;
  // An op without an effect must still take a revision, to wake the sender's poll.
  commitChanges(record, { family: {} });
  try {
    const isParentOp = needsParentMode(op, record.data.devices[member.deviceId]);
    assertOp(!isParentOp || !parentOpRejection, parentOpRejection);
    applyOp(request, op);
    return { opId: op.opId, status: 'applied' };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return { opId: op.opId, status: 'rejected', ...error.body };
  }
}

function pushOps(request) {
  const { opResults } = request.record;
  const parentOpRejection = getParentOpRejection(request);
  for (const op of request.body.ops) {
    if (!opResults.has(op.opId)) opResults.set(op.opId, processOp(request, op, parentOpRejection));
  }
  return { results: request.body.ops.map(op => opResults.get(op.opId)) };
}

const getChanges = ({ record, member, params }) => readPage(record, member.deviceId, params.cursor);

export const syncRoutes = {
  'POST /ops': { access: 'device', handle: pushOps },
  'GET /changes': { access: 'device', handle: getChanges },
};
