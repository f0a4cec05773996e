import { randomBytes, randomUUID } from 'node:crypto';

import { buildChild, buildDevice, buildFamily } from '../rowFactories';
import { assertAllowed } from './apiError';
import { commitChanges, createFamilyRecord } from './familyRecord';
import { setPin, setRecoveryCode, startParentMode } from './pinRoutes';

const INVITE_DURATION_MS = 24 * 60 * 60_000;

const countActiveDevices = record =>
  Object.values(record.data.devices).filter(device => !device.removed).length;

function addMember({ database, body, now, timestamp }, record, { isParent }) {
  const device = buildDevice({
    label: body.deviceLabel,
    joinedAt: timestamp,
    lastSeenAt: timestamp,
  });
  const credentials = { deviceId: device.id, deviceSecret: randomUUID() };
  const member = {
    ...credentials,
    record,
    parentModeUntil: 0,
    failureCount: 0,
    lockedUntil: 0,
    entryCreationTimes: {},
  };
  database.members.set(device.id, member);
  commitChanges(record, { devices: [device] });
  if (isParent) startParentMode({ member, now });
  return { familyId: record.data.family.id, ...credentials };
}

function createFamily(request) {
  const { database, body, timestamp } = request;
  const record = createFamilyRecord();
  database.families.add(record);
  commitChanges(record, {
    family: buildFamily({ name: body.name.trim(), createdAt: timestamp }),
    children: [buildChild({ updatedAt: timestamp })],
  });
  setPin(record, body);
  return addMember(request, record, { isParent: true });
}

function recoverFamily(request) {
  const { database, body } = request;
  const record = [...database.families].find(item => item.recoveryCode === body.recoveryCode);
  assertAllowed(record, 403, 'recovery_code_invalid');
  setRecoveryCode(record, null);
  setPin(record, body);
  return addMember(request, record, { isParent: true });
}

function deleteFamily({ database, record, body }) {
  const normalizeName = name => name.trim().normalize('NFC').toLowerCase();
  const isSameName = normalizeName(body.familyName) === normalizeName(record.data.family.name);
  assertAllowed(countActiveDevices(record) === 1, 409, 'not_last_device');
  assertAllowed(isSameName, 422, 'family_name_mismatch');
  record.inviteCode = null;
  database.families.delete(record);
  Object.keys(record.data.devices).forEach(deviceId => database.members.delete(deviceId));
}

function removeDevice({ record, pathParameter }) {
  const device = record.data.devices[pathParameter];
  assertAllowed(device, 404, 'device_not_found');
  assertAllowed(device.removed || countActiveDevices(record) > 1, 409, 'last_device');
  record.inviteCode = null;
  commitChanges(record, { devices: [{ ...device, removed: true }] });
}

function createInvite({ database, record, now, apiUrl }) {
  const code = randomBytes(16).toString('hex');
  const expiresAt = new Date(now + INVITE_DURATION_MS).toISOString();
  const invite = { code, url: `${apiUrl}/join/${code}`, expiresAt };
  database.invites.set(code, { invite, record });
  record.inviteCode = code;
  return invite;
}

function getCurrentInvite({ database, record, timestamp }) {
  const invite = database.invites.get(record.inviteCode)?.invite;
  assertAllowed(invite?.expiresAt > timestamp, 404, 'invite_not_found');
  return invite;
}

function getInvitingRecord({ database, pathParameter: code, timestamp }) {
  assertAllowed(database.invites.has(code), 404, 'invite_not_found');
  const { invite, record } = database.invites.get(code);
  assertAllowed(record.inviteCode === code, 410, 'invite_revoked');
  assertAllowed(invite.expiresAt > timestamp, 410, 'invite_expired');
  return record;
}

const previewInvite = request => ({ familyName: getInvitingRecord(request).data.family.name });
const joinFamily = request => addMember(request, getInvitingRecord(request), { isParent: false });

export const membershipRoutes = {
  'POST /families': { access: 'anyone', status: 201, handle: createFamily },
  'POST /recovery/join': { access: 'anyone', status: 201, handle: recoverFamily },
  'POST /family/delete': { access: 'parent', handle: deleteFamily },
  'DELETE /devices/:id': { access: 'parent', handle: removeDevice },
  'POST /invites': { access: 'parent', status: 201, handle: createInvite },
  'GET /invites/current': { access: 'parent', handle: getCurrentInvite },
  'GET /invites/:code': { access: 'anyone', handle: previewInvite },
  'POST /invites/:code/join': { access: 'anyone', status: 201, handle: joinFamily },
};
