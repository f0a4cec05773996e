import { formatTimestamp } from './sql.js';

export const REWARD_REQUEST_COLUMNS = `
  id, child_id AS "childId", reward_id AS "rewardId", status,
  ${formatTimestamp('requested_at')} AS "requestedAt",
  ${formatTimestamp('resolved_at')} AS "resolvedAt", device_id AS "deviceId"`;

/** Finds a reward request in any status. */
export async function findRewardRequest(transaction, id) {
  const [request] = await transaction.query(
    `SELECT ${REWARD_REQUEST_COLUMNS} FROM reward_requests WHERE family_id = $1 AND id = $2`,
    [transaction.familyId, id]
  );
  return request;
}

/** Lists the pending requests for one reward: at most one for each child. */
export function listPendingRequests(transaction, rewardId) {
  return transaction.query(
    `SELECT ${REWARD_REQUEST_COLUMNS} FROM reward_requests
     WHERE family_id = $1 AND reward_id = $2 AND status = 'pending'`,
    [transaction.familyId, rewardId]
  );
}

/** Inserts a pending request. */
export async function insertRewardRequest(transaction, request) {
  const { id, childId, rewardId, deviceId, requestedAt } = request;
  await transaction.query(
    `INSERT INTO reward_requests (family_id, id, child_id, reward_id, device_id, status,
       requested_at, revision)
     VALUES ($1, $2, $3, $4, $5, 'pending', $6, $7)`,
    [
      transaction.familyId,
      id,
      childId,
      rewardId,
      deviceId,
      requestedAt,
      transaction.allocateRevision(),
    ]
  );
}

/** `status` is 'approved', 'declined' or 'cancelled'. */
export async function resolveRewardRequest(transaction, { id, status, resolvedAt }) {
  await transaction.query(
    `UPDATE reward_requests SET status = $3, resolved_at = $4, revision = $5
     WHERE family_id = $1 AND id = $2`,
    [transaction.familyId, id, status, resolvedAt, transaction.allocateRevision()]
  );
}
