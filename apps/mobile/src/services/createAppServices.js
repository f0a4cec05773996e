import { createAppStore } from '../store/createAppStore';
import { createApiClient } from './api/createApiClient';
import { createArrivalTracker } from './createArrivalTracker';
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
  const dependencies = { store, api, apiUrl, jsonFiles, platformAdapters, clock };

  const pinCache = createPinCache(dependencies);
  const history = createHistoryService(dependencies);
  const preferences = createPreferencesService(dependencies);
  const sync = createSyncService({ ...dependencies, pinCache, history });
  const parentMode = createParentModeService({ ...dependencies, pinCache, sync });
  const session = createSessionService({
    ...dependencies,
    pinCache,
    sync,
    parentMode,
    preferences,
  });
  const coreServices = { ...dependencies, history, preferences, sync, parentMode, session };

  return {
    ...coreServices,
    entries: createEntryService(coreServices),
    arrivals: createArrivalTracker(coreServices),
    catalog: createCatalogService(coreServices),
    children: createChildService(coreServices),
    devices: createDeviceService(coreServices),
    rewardRequests: createRewardRequestService(coreServices),
    ledger: createLedgerService(coreServices),
    media: createMediaService(coreServices),
    statementExport: createStatementExport(coreServices),
    invites: createInviteService(coreServices),
    recovery: createRecoveryService({ ...coreServices, pinCache }),
  };
}
