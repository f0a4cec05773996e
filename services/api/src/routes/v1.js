import zlib from 'node:zlib';
import compression from 'compression';
import { Router } from 'express';
import { createFamiliesController } from '../controllers/families.controller.js';
import { createInvitesController } from '../controllers/invites.controller.js';
import { createLedgerController } from '../controllers/ledger.controller.js';
import { createMediaController } from '../controllers/media.controller.js';
import { createPinController } from '../controllers/pin.controller.js';
import { createRecoveryController } from '../controllers/recovery.controller.js';
import { createSyncController } from '../controllers/sync.controller.js';
import { createAccessLevels } from '../middleware/access.js';

// A smaller body fits in the first TCP window, so compressing it would only add latency.
const COMPRESSION_THRESHOLD_BYTES = 4096;

/** The operations of openapi/v1.yaml, each with its permission. */
export function createV1Router({ services, rateLimits, publicUrl }) {
  const { anyone, device, parent } = createAccessLevels({ services, rateLimits });
  const compress = compression({
    threshold: COMPRESSION_THRESHOLD_BYTES,
    level: zlib.constants.Z_BEST_SPEED,
  });
  const router = Router({ caseSensitive: true });

  const sync = createSyncController(services);
  router.post('/ops', device, sync.pushOps);
  router.get('/changes', device, compress, sync.getChanges);

  const families = createFamiliesController(services);
  router.post('/families', rateLimits.newFamilies, anyone, families.createFamily);
  router.post('/family/delete', parent, families.deleteFamily);
  router.delete('/devices/:id', parent, families.removeDevice);

  const invites = createInvitesController(services, publicUrl);
  router.post('/invites', parent, invites.createInvite);
  router.get('/invites/current', parent, invites.getCurrentInvite);
  router.get('/invites/:code', rateLimits.invites, anyone, invites.previewInvite);
  router.post('/invites/:code/join', rateLimits.invites, anyone, invites.joinFamily);

  const pin = createPinController(services);
  router.post('/parent-mode', device, pin.startParentMode);
  router.delete('/parent-mode', device, pin.endParentMode);
  router.put('/pin', parent, pin.changePin);

  const recovery = createRecoveryController(services);
  router.post('/recovery-code', device, recovery.createRecoveryCode);
  router.post('/recovery/pin', device, rateLimits.pinRecovery, recovery.recoverPin);
  router.post('/recovery/join', rateLimits.familyRecovery, anyone, recovery.recoverFamily);

  const ledger = createLedgerController(services);
  router.post('/settlements', parent, ledger.createSettlement);
  router.post('/redemptions', device, ledger.createRedemption);
  router.post('/corrections', parent, ledger.createCorrection);

  const media = createMediaController(services);
  router.post('/media', device, media.createMedia);
  router.put('/media/:id/content', device, media.uploadContent);
  router.put('/media/:id/thumbnail', device, media.uploadThumbnail);
  router.get('/media/:id/content', device, media.getContent);
  router.get('/media/:id/thumbnail', device, media.getThumbnail);

  return router;
}
