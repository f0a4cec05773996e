import { CATALOG_REDUCERS } from './ops/catalog';
import { ENTRY_REDUCERS } from './ops/entries';
import { MEMBER_REDUCERS } from './ops/members';
import { REWARD_REQUEST_REDUCERS } from './ops/rewardRequests';
import { NO_CHANGES } from './ops/rows';

/**
 * Each reducer predicts what the server will do with one type of op. It takes the current data, the
 * op's payload and `{ deviceId, createdAt }`, and returns the changed rows by table name.
 */
const OP_REDUCERS = {
  ...CATALOG_REDUCERS,
  ...ENTRY_REDUCERS,
  ...MEMBER_REDUCERS,
  ...REWARD_REQUEST_REDUCERS,
};

/**
 * @param {import('../tables').FamilyData} data
 * @param {import('../tables').Schemas['Op']} op
 * @param {string} deviceId The device that created `op`.
 * @returns {Record<string, object[]>} The rows that `op` changes, by table name.
 */
export function getOpChanges(data, { type, payload, createdAt }, deviceId) {
  const reducer = OP_REDUCERS[type];
  // The child's own op may have been rejected, or lost in a restore of the server.
  const hasUnknownChild = payload.childId && !data.children[payload.childId];
  if (!reducer || hasUnknownChild) return NO_CHANGES;
  return reducer(data, payload, { deviceId, createdAt });
}
