import { randomUUID } from 'node:crypto';
import { deserialize, serialize } from 'node:v8';

import { createTestNetwork } from '../createTestNetwork';
import { ApiError, assertAllowed } from './apiError';
import { ledgerRoutes } from './ledgerRoutes';
import { mediaRoutes } from './mediaRoutes';
import { membershipRoutes } from './membershipRoutes';
import { isParentMode, pinRoutes } from './pinRoutes';
import { syncRoutes } from './syncRoutes';

const FAKE_API_URL = 'https://kudojar.test';

const ROUTES = Object.entries({
  ...membershipRoutes,
  ...syncRoutes,
  ...pinRoutes,
  ...ledgerRoutes,
  ...mediaRoutes,
}).map(([name, route]) => ({
  ...route,
  pattern: new RegExp(`^${name.replace(/:\w+/g, '([^/]+)')}$`),
}));

function authenticate({ members }, headers) {
  const member = members.get(headers['X-Device-Id']);
  const isValid = member && member.deviceSecret === headers['X-Device-Secret'];
  assertAllowed(isValid, 401, 'invalid_credentials');
  assertAllowed(!member.record.data.devices[member.deviceId].removed, 403, 'device_removed');
  return member;
}

function handleRequest(database, now, { method, url, headers, params = {}, data }) {
  const routeName = `${method.toUpperCase()} ${url}`;
  const route = ROUTES.find(({ pattern }) => pattern.test(routeName));
  assertAllowed(route, 404, 'not_found');
  const member = route.access === 'anyone' ? null : authenticate(database, headers);
  const request = {
    database,
    member,
    record: member?.record,
    apiUrl: FAKE_API_URL,
    url,
    pathParameter: route.pattern.exec(routeName)[1],
    params,
    body: typeof data === 'string' ? JSON.parse(data) : data,
    now,
    timestamp: new Date(now).toISOString(),
  };
  assertAllowed(route.access !== 'parent' || isParentMode(request), 403, 'parent_mode_required');
  const body = route.handle(request);
  return body ? { status: route.status ?? 200, data: body } : { status: 204, data: '' };
}

/**
 * An in-memory Kudojar API behind an axios adapter. It has `createTestNetwork`'s offline flag and
 * forced errors, which apply to all devices. It does not validate input or enforce limits.
 * test/contract checks it against the real server.
 *
 * @param {{clock?: {now: () => number}}} [options]
 */
export function createFakeApi({ clock = { now: () => Date.now() } } = {}) {
  const database = { families: new Set(), members: new Map(), invites: new Map() };
  const waitingPolls = new Set();

  function getResponse(config) {
    try {
      const { status, data } = handleRequest(database, clock.now(), config);
      return { status, data: ArrayBuffer.isView(data) ? data : JSON.parse(JSON.stringify(data)) };
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      return { status: error.status, data: { message: error.message, ...error.body } };
    }
  }

  function waitForChanges(config) {
    return new Promise(resolve => {
      function endWait() {
        clearTimeout(timer);
        waitingPolls.delete(endWaitIfChanged);
        resolve();
      }
      function endWaitIfChanged() {
        if (getResponse(config).data.cursor !== config.params.cursor) endWait();
      }
      const timer = setTimeout(endWait, config.params.timeoutSeconds * 1000);
      config.signal?.addEventListener('abort', endWait);
      waitingPolls.add(endWaitIfChanged);
      endWaitIfChanged();
    });
  }

  const notifyPolls = () => waitingPolls.forEach(endWaitIfChanged => endWaitIfChanged());

  async function serveRequest(config) {
    if (config.params?.timeoutSeconds > 0) await waitForChanges(config);
    const response = getResponse(config);
    notifyPolls();
    return response;
  }

  return {
    ...createTestNetwork(serveRequest),
    apiUrl: FAKE_API_URL,

    /** The first family's tables, with all of its entries and settlements. */
    getFamilyData: () => [...database.families][0]?.data,

    /** Returns a function that restores every family's data to its present state. */
    createBackup() {
      const backups = [...database.families].map(record => [record, serialize(record)]);
      return function restoreBackup() {
        for (const [record, backup] of backups) {
          Object.assign(record, deserialize(backup), { epoch: randomUUID() });
        }
        notifyPolls();
      };
    },
  };
}
