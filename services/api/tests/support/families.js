import { hash } from 'node:crypto';
import { createClient, getSuccessBody } from './client.js';
import { pullState } from './sync.js';

/** Returns what the app derives from a PIN, with a salt that is fixed for each PIN. */
export function derivePin(digits) {
  const pinSalt = digits.repeat(8);
  return { pinSalt, pinHash: hash('sha256', pinSalt + digits) };
}

export const PIN = derivePin('1234');
export const NEW_PIN = derivePin('5678');
export const WRONG_PIN_HASH = derivePin('0000').pinHash;
export const NEW_FAMILY = { name: 'Home', deviceLabel: 'Phone', ...PIN };

/** Makes the first call with `credentials`. The client's `childId` is the first child. */
export async function activateDevice(api, credentials) {
  const { children } = await pullState(createClient(api, credentials));
  const firstChild = children.find(child => child.sortOrder === 0);
  return createClient(api, { ...credentials, childId: firstChild.id });
}

/** Returns the first device of a new family, in parent mode. */
export async function createFamily(api, fields) {
  const request = createClient(api).post('/families', { ...NEW_FAMILY, ...fields });
  return activateDevice(api, await getSuccessBody(request));
}

/** Returns the code of a new invite. */
export async function createInviteCode(parent) {
  return (await getSuccessBody(parent.post('/invites'))).code;
}

/** Requests credentials with an invite code. */
export function requestJoin(api, code, deviceLabel = 'Tablet') {
  return createClient(api).post(`/invites/${code}/join`, { deviceLabel });
}

/** Returns a new member device, which is not in parent mode. */
export async function joinDevice(parent) {
  const request = requestJoin(parent.api, await createInviteCode(parent));
  return activateDevice(parent.api, await getSuccessBody(request));
}

/** Requests parent mode. */
export function enterPin(device, pinHash = PIN.pinHash) {
  return device.post('/parent-mode', { pinHash });
}

/** Returns a new member device in parent mode. */
export async function joinParent(parent) {
  const device = await joinDevice(parent);
  await getSuccessBody(enterPin(device));
  return device;
}

/** Returns the response to the last of `count` wrong PINs. */
export async function enterWrongPins(device, count) {
  let response;
  for (let index = 0; index < count; index += 1) response = await enterPin(device, WRONG_PIN_HASH);
  return response;
}

/** Requests a change from PIN to NEW_PIN. */
export function changePin(parent, fields) {
  return parent.put('/pin', { currentPinHash: PIN.pinHash, ...NEW_PIN, ...fields });
}

/** Probes with a parent route that changes nothing. */
export async function isInParentMode(device) {
  const response = await device.get('/invites/current');
  return response.ok || response.body.code === 'invite_not_found';
}

/** Returns a new recovery code. */
export async function createRecoveryCode(device) {
  const request = device.post('/recovery-code', { pinHash: PIN.pinHash });
  return (await getSuccessBody(request)).recoveryCode;
}
