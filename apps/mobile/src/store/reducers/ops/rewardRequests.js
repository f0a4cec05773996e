import { NO_CHANGES, updateRow } from './rows';

function createRequest(data, payload, { deviceId, createdAt }) {
  const isDuplicate = Object.values(data.rewardRequests).some(
    ({ id, status, childId, rewardId }) =>
      id === payload.id ||
      (status === 'pending' && childId === payload.childId && rewardId === payload.rewardId)
  );
  if (isDuplicate) return NO_CHANGES;
  const defaults = { status: 'pending', requestedAt: createdAt, resolvedAt: null, deviceId };
  return { rewardRequests: [{ ...defaults, ...payload }] };
}

function resolveRequest(data, id, status, resolvedAt) {
  if (data.rewardRequests[id]?.status !== 'pending') return NO_CHANGES;
  return updateRow(data, 'rewardRequests', id, { status, resolvedAt });
}

export const REWARD_REQUEST_REDUCERS = {
  'request.create': createRequest,
  'request.cancel': (data, { id }, { createdAt }) =>
    resolveRequest(data, id, 'cancelled', createdAt),
  'request.decline': (data, { id }, { createdAt }) =>
    resolveRequest(data, id, 'declined', createdAt),
};
