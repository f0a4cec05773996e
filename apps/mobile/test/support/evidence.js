import { randomUUID } from 'node:crypto';

import { buildCapture } from './createMemoryMediaAdapters';
import { createTestFamily } from './createTestFamily';

/** Like `createTestFamily`, with the card "Tidy room" (+10). */
export function createFamilyWithCard(options) {
  return createTestFamily({ cards: [{ title: 'Tidy room', points: 10 }], ...options });
}

/** Saves a draft for the first card, as opening the camera does. Resolves with its `entryId`. */
export async function openDraft({ device, cards, child }) {
  const draft = { entryId: randomUUID(), cardId: cards[0].id, childId: child.id, evidence: null };
  await device.services.media.openDraft(draft);
  return draft.entryId;
}

/** Takes a photo or video without logging it. Resolves with `{entryId, mediaId}`. */
export async function captureEvidence(family, capture = buildCapture()) {
  const entryId = await openDraft(family);
  const evidence = await family.device.services.media.attachCapture(capture);
  return { entryId, mediaId: evidence.id };
}

/** Logs the first card with evidence and queues the upload. Resolves with `{entryId, mediaId}`. */
export async function logWithEvidence(family, capture) {
  const ids = await captureEvidence(family, capture);
  await family.logCard(family.device, ids);
  await family.device.services.media.closeDraft();
  return ids;
}

/** Resolves once `device` has no upload left and has finished deleting their files. */
export async function waitForEmptyUploadQueue(device) {
  await device.services.media.recoverDraft();
  await device.waitForState(state => Object.keys(state.uploads).length === 0);
  // Media calls run in order, so these two follow the initial load and the clean-up.
  await device.services.media.recoverDraft();
}

/** Logs the first card with a photo that the server refuses. Resolves with `{entryId, mediaId}`. */
export async function logWithFailedUpload(family) {
  const { device } = family;
  device.network.failNextRequest('POST /media', { status: 422, code: 'media_quota_exceeded' });
  const ids = await logWithEvidence(family);
  await device.waitForState(state => state.uploads[ids.mediaId].errorCode);
  await device.syncNow();
  return ids;
}
