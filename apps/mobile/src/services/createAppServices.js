import { createAppStore } from '../store/createAppStore';
import { createApiClient } from './api/createApiClient';
import { createCatalogService } from './createCatalogService';
import { createChildService } from './createChildService';
import { createDeviceService } from './createDeviceService';
import { createEntryService } from './createEntryService';
import { createHistoryService } from './createHistoryService';
import { createInviteService } from './createInviteService';
import { createPreferencesService } from './createPreferencesService';
import { createRecoveryService } from './createRecoveryService';
import { createRewardRequestService } from './createRewardRequestService';
import { createStatementExport } from './export/createStatementExport';
import { createLedgerService } from './ledger/createLedgerService';
import { createMediaService } from './media/createMediaService';
import { createParentModeService } from './parentMode/createParentModeService';
import { createPinCache } from './parentMode/createPinCache';
import { createSessionService } from './session/createSessionService';
import { createJsonFiles } from './storage/createJsonFiles';
import { createSyncService } from './sync/createSyncService';

const systemClock = { now: () => Date.now() };

/**
 * Builds the store and every service. Nothing is read or sent before `session.start()`.
 *
 * @param {object} options
 * @param {object} options.platformAdapters See adapters/createNativeAdapters.js.
 * @param {string} options.apiUrl The server's address, without `/v1`.
 * @param {import('axios').AxiosAdapter} [options.httpAdapter] Replaces the network.
 * @param {{now: () => number}} [options.clock] Gives the time in epoch milliseconds.
 */
export function createAppServices({ platformAdapters, apiUrl, httpAdapter, clock = systemClock }) {
  const store = createAppStore();
  const api = createApiClient({ apiUrl, httpAdapter });
  const jsonFiles = createJsonFiles(platformAdapters.files);
  const base = { store, api, apiUrl, jsonFiles, platformAdapters, clock };

  const pinCache = createPinCache(base);
  const history = createHistoryService(base);
  const preferences = createPreferencesService(base);
  const sync = createSyncService({ ...base, pinCache, history });
  const parentMode = createParentModeService({ ...base, pinCache, sync });
  const session = createSessionService({ ...base, pinCache, sync, parentMode, preferences });
  const core = { ...base, history, preferences, sync, parentMode, session };

  return {
    ...core,
    entries: createEntryService(core),
    catalog: createCatalogService(core),
    children: createChildService(core),
    devices: createDeviceService(core),
    rewardRequests: createRewardRequestService(core),
    ledger: createLedgerService(core),
    media: createMediaService(core),
    statementExport: createStatementExport(core),
    invites: createInviteService(core),
    recovery: createRecoveryService({ ...core, pinCache }),
  };
}
