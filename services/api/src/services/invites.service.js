import {
  findInvite,
  findUnrevokedInvite,
  incrementUsedCount,
  insertInvite,
  revokeInvite,
} from '../db/invites.js';
import { ApiError, LimitError } from '../errors.js';
import { LIMITS } from '../limits.js';
import { issueCredentials } from './membership.js';
import { generateInviteCode } from './secrets.js';
import { addSeconds } from './time.js';

const INVITE_LIFETIME_SECONDS = 24 * 60 * 60;

/** @returns {ApiError | null} Null when a device can join with `invite`. */
function getInviteError(invite, now) {
  if (!invite) return new ApiError('invite_not_found');
  if (invite.revoked) return new ApiError('invite_revoked');
  if (invite.expiresAt <= now) return new ApiError('invite_expired');
  if (invite.usedCount >= LIMITS.joinsPerInvite) {
    return new LimitError('joinsPerInvite', { code: 'invite_exhausted' });
  }
  return null;
}

/** Creates invites, and admits the devices that present one. */
export function createInvitesService({ database, writer, clock }) {
  async function requireUsableInvite(connection, code) {
    const invite = await findInvite(connection, code);
    const error = getInviteError(invite, clock.now());
    if (error) throw error;
    return invite;
  }

  function createInvite(device) {
    return writer.writeAsDevice(device, async transaction => {
      const expiresAt = addSeconds(transaction.now, INVITE_LIFETIME_SECONDS);
      const invite = { code: generateInviteCode(), expiresAt };
      await revokeInvite(transaction);
      await insertInvite(transaction, invite);
      return invite;
    });
  }

  async function getCurrentInvite(device) {
    const invite = await findUnrevokedInvite(database, device.familyId);
    if (getInviteError(invite, clock.now())) throw new ApiError('invite_not_found');
    return invite;
  }

  async function previewInvite(code) {
    const { familyName } = await requireUsableInvite(database, code);
    return { familyName };
  }

  async function joinFamily(code, deviceLabel) {
    const { familyId } = await requireUsableInvite(database, code);
    const target = { familyId, notFoundCode: 'invite_not_found' };
    return writer.writeUnauthenticated(target, async transaction => {
      // Another request may have revoked or exhausted it before the lock was granted.
      await requireUsableInvite(transaction, code);
      await incrementUsedCount(transaction, code);
      return issueCredentials(transaction, { label: deviceLabel });
    });
  }

  return { createInvite, getCurrentInvite, previewInvite, joinFamily };
}
