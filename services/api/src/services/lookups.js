import { listChildren } from '../db/children.js';
import { findDevice } from '../db/devices.js';
import { findEntry } from '../db/entries.js';
import { findRewardRequest } from '../db/rewardRequests.js';
import { findReward } from '../db/rewards.js';
import { ApiError } from '../errors.js';

/** @throws {ApiError} `child_not_found`. */
export async function requireChild(transaction, id) {
  const children = await listChildren(transaction);
  const child = children.find(candidate => candidate.id === id);
  if (!child) throw new ApiError('child_not_found');
  return child;
}

/** @throws {ApiError} `device_not_found`. */
export async function requireDevice(transaction, id) {
  const device = await findDevice(transaction, id);
  if (!device) throw new ApiError('device_not_found');
  return device;
}

/** @throws {ApiError} `entry_not_found`, also for a deleted entry. */
export async function requireEntry(transaction, id) {
  const entry = await findEntry(transaction, id);
  if (!entry || entry.status === 'deleted') throw new ApiError('entry_not_found');
  return entry;
}

/** @throws {ApiError} `reward_not_found` or `reward_deleted`. */
export async function requireReward(transaction, id) {
  const reward = await findReward(transaction, id);
  if (!reward) throw new ApiError('reward_not_found');
  if (reward.deleted) throw new ApiError('reward_deleted');
  return reward;
}

/** @throws {ApiError} `request_not_found` or `request_resolved`. */
export async function requirePendingRequest(transaction, id) {
  const request = await findRewardRequest(transaction, id);
  if (!request) throw new ApiError('request_not_found');
  if (request.status !== 'pending') throw new ApiError('request_resolved');
  return request;
}
