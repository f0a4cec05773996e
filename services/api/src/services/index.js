import { createChangesService } from './changes.service.js';
import { createCorrectionsService } from './corrections.service.js';
import { createDevicesService } from './devices.service.js';
import { createFamiliesService } from './families.service.js';
import { createFamilyWriter } from './familyWriter.js';
import { createFileCleanupService } from './fileCleanup.service.js';
import { createHealthService } from './health.service.js';
import { createInvitesService } from './invites.service.js';
import { createMediaService } from './media.service.js';
import { createOpsService } from './ops.service.js';
import { createPinService } from './pin.service.js';
import { createRecoveryService } from './recovery.service.js';
import { createRedemptionsService } from './redemptions.service.js';
import { createSettlementsService } from './settlements.service.js';
import { createUploadsService } from './uploads.service.js';

/** Creates every service, passing each its dependencies. */
export function createServices(dependencies) {
  const { config, logger, clock, pinHasher, database, mediaStore, notifier } = dependencies;
  const quotaBytes = config.mediaQuotaBytes;
  const fileCleanup = createFileCleanupService({ database, mediaStore, logger });
  const writer = createFamilyWriter({ database, notifier, fileCleanup, clock });
  const pin = createPinService({ writer, pinHasher, clock });
  return {
    fileCleanup,
    pin,
    changes: createChangesService({ database, notifier }),
    corrections: createCorrectionsService({ writer }),
    devices: createDevicesService({ database, writer, clock }),
    families: createFamiliesService({ writer, pinHasher }),
    health: createHealthService({ database }),
    invites: createInvitesService({ database, writer, clock }),
    media: createMediaService({ database, writer, mediaStore, quotaBytes }),
    ops: createOpsService({ writer, pin }),
    recovery: createRecoveryService({ database, writer, pin, pinHasher }),
    redemptions: createRedemptionsService({ pin }),
    settlements: createSettlementsService({ writer }),
    uploads: createUploadsService({ database, writer, mediaStore, quotaBytes }),
  };
}
