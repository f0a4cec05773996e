import { randomUUID } from 'node:crypto';

const MAX_OPS_PER_BATCH = 200;

/**
 * A device without the app: it calls the public API, and rejects when anything is refused.
 *
 * @param {string} apiUrl
 * @param {{familyId: string, deviceId: string, deviceSecret: string}} [credentials]
 */
export function createApiClient(apiUrl, credentials) {
  const headers = {
    'Content-Type': 'application/json',
    ...(credentials && {
      'X-Device-Id': credentials.deviceId,
      'X-Device-Secret': credentials.deviceSecret,
    }),
  };

  async function sendRequest(method, path, body) {
    const response = await fetch(`${apiUrl}/v1${path}`, {
      method,
      headers,
      body: JSON.stringify(body),
    });
    const responseBody = response.status === 204 ? null : await response.json();
    if (!response.ok) {
      const message = `${method} ${path} returned ${response.status} ${JSON.stringify(responseBody)}`;
      throw Object.assign(new Error(message), { code: responseBody.code });
    }
    return responseBody;
  }

  async function sendOps(ops) {
    for (let startIndex = 0; startIndex < ops.length; startIndex += MAX_OPS_PER_BATCH) {
      const batch = ops
        .slice(startIndex, startIndex + MAX_OPS_PER_BATCH)
        .map(op => ({ opId: randomUUID(), createdAt: new Date().toISOString(), ...op }));
      const { results } = await sendRequest('POST', '/ops', { ops: batch });
      const index = results.findIndex(result => result.status !== 'applied');
      if (index !== -1) {
        throw new Error(`Op rejected with ${results[index].code}: ${JSON.stringify(batch[index])}`);
      }
    }
  }

  // Resolves to `family` and one array of rows per table.
  async function fetchState() {
    const pages = [await sendRequest('GET', '/changes')];
    while (pages.at(-1).hasMore) {
      const query = new URLSearchParams({ cursor: pages.at(-1).cursor });
      pages.push(await sendRequest('GET', `/changes?${query}`));
    }
    const tableNames = Object.keys(pages[0]).filter(key => Array.isArray(pages[0][key]));
    return {
      family: pages.findLast(page => page.family).family,
      ...Object.fromEntries(tableNames.map(name => [name, pages.flatMap(page => page[name])])),
    };
  }

  const createInvite = () => sendRequest('POST', '/invites');

  const getOrCreateInvite = () => sendRequest('GET', '/invites/current').catch(createInvite);

  async function joinDevice(deviceLabel) {
    const { code } = await getOrCreateInvite();
    const joinedCredentials = await sendRequest('POST', `/invites/${code}/join`, { deviceLabel });
    const joinedDevice = createApiClient(apiUrl, joinedCredentials);
    // A device is a member from its first authenticated call.
    await joinedDevice.sendRequest('DELETE', '/parent-mode');
    return joinedDevice;
  }

  return {
    credentials,
    sendRequest,
    sendOps,
    fetchState,
    createInvite,
    getOrCreateInvite,
    joinDevice,
  };
}
