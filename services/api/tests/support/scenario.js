import { randomUUID } from 'node:crypto';
import { getSuccessBody } from './client.js';
import { dumpFamilyData } from './database.js';
import {
  createFamily,
  createInviteCode,
  createRecoveryCode,
  joinDevice,
  joinParent,
} from './families.js';
import { addSettledEntry } from './ledger.js';
import { createPendingMedia, createUploadedPhoto, listStoredAndPartialFiles } from './media.js';
import { createCard, createChild, createReward, requestReward, tapCard } from './ops.js';
import { pullState } from './sync.js';

/** Creates a family with a row of every kind, on which every operation and op can succeed. */
export async function createScenario(api) {
  const parent = await createFamily(api);
  const removedDevice = await joinParent(parent);
  await getSuccessBody(parent.delete(`/devices/${removedDevice.deviceId}`));
  const child = await createChild(parent);
  const card = await createCard(parent);
  const reward = await createReward(parent);
  return {
    parent,
    removedDevice,
    child,
    card,
    reward,
    lockedDevice: await joinDevice(parent),
    unusedCard: await createCard(parent),
    settledEntry: await addSettledEntry(parent, { points: 999, childId: child.id }),
    entry: await tapCard(parent, card, { mediaId: randomUUID() }),
    pendingMedia: await createPendingMedia(parent),
    uploadedMedia: await createUploadedPhoto(parent),
    request: await requestReward(parent, reward, { childId: child.id }),
    inviteCode: await createInviteCode(parent),
    recoveryCode: await createRecoveryCode(parent),
    state: await pullState(parent),
  };
}

/** Returns the rows and files of a scenario that a refused request must leave as they are. */
export async function takeSnapshot({ parent }) {
  return {
    rows: await dumpFamilyData(parent.api.database, parent.familyId),
    files: await listStoredAndPartialFiles(parent),
  };
}
