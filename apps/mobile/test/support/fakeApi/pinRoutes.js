import { randomBytes } from 'node:crypto';

import { ApiError, assertAllowed } from './apiError';
import { commitChanges } from './familyRecord';

const PARENT_MODE_SECONDS = 300;
const ATTEMPTS_PER_LOCK = 5;

export function startParentMode({ member, now }) {
  member.parentModeUntil = now + PARENT_MODE_SECONDS * 1000;
  member.unlockedPinHash = member.record.pinHash;
  return { expiresInSeconds: PARENT_MODE_SECONDS };
}

export function isParentMode({ member, record, now }) {
  return member.parentModeUntil > now && member.unlockedPinHash === record.pinHash;
}

function assertNotLocked({ member, now }) {
  const retryAfterSeconds = Math.ceil((member.lockedUntil - now) / 1000);
  assertAllowed(retryAfterSeconds <= 0, 429, 'pin_locked', { retryAfterSeconds });
}

export function verifyPin(request, pinHash) {
  const { member, record, now } = request;
  assertNotLocked(request);
  if (pinHash === record.pinHash) {
    member.failureCount = 0;
    return;
  }
  member.failureCount += 1;
  if (member.failureCount % ATTEMPTS_PER_LOCK === 0) {
    member.lockedUntil = now + (member.failureCount >= 20 ? 15 * 60_000 : 60_000);
  }
  assertNotLocked(request);
  const attemptsLeft = ATTEMPTS_PER_LOCK - (member.failureCount % ATTEMPTS_PER_LOCK);
  throw new ApiError(403, 'pin_incorrect', { attemptsLeft });
}

/** The code that rejects the parent ops of a batch, or null when they are authorized. */
export function getParentOpRejection(request) {
  const { body, record } = request;
  if (isParentMode(request)) return null;
  if (!body.pinHash) return 'parent_mode_required';
  assertNotLocked(request);
  return body.pinHash === record.pinHash ? null : 'pin_changed';
}

export function setPin(record, { pinHash, pinSalt }) {
  record.pinHash = pinHash;
  commitChanges(record, { family: { pinSalt } });
}

export function setRecoveryCode(record, recoveryCode) {
  record.recoveryCode = recoveryCode;
  commitChanges(record, { family: { hasRecoveryCode: recoveryCode !== null } });
}

function unlock(request) {
  verifyPin(request, request.body.pinHash);
  return startParentMode(request);
}

function lock({ member }) {
  member.parentModeUntil = 0;
}

function changePin(request) {
  const { body, record } = request;
  const isRepeat = body.pinSalt === record.data.family.pinSalt;
  verifyPin(request, isRepeat ? body.pinHash : body.currentPinHash);
  setPin(record, body);
  request.member.unlockedPinHash = record.pinHash;
}

function createRecoveryCode(request) {
  verifyPin(request, request.body.pinHash);
  const recoveryCode = randomBytes(12).toString('hex').toUpperCase();
  setRecoveryCode(request.record, recoveryCode);
  return { recoveryCode };
}

function resetPin(request) {
  const { body, record, member } = request;
  if (body.pinHash !== record.pinHash) {
    assertAllowed(body.recoveryCode === record.recoveryCode, 403, 'recovery_code_invalid');
    setRecoveryCode(record, null);
    setPin(record, body);
  }
  Object.assign(member, { failureCount: 0, lockedUntil: 0 });
  return startParentMode(request);
}

export const pinRoutes = {
  'POST /parent-mode': { access: 'device', handle: unlock },
  'DELETE /parent-mode': { access: 'device', handle: lock },
  'PUT /pin': { access: 'parent', handle: changePin },
  'POST /recovery-code': { access: 'device', status: 201, handle: createRecoveryCode },
  'POST /recovery/pin': { access: 'device', handle: resetPin },
};
