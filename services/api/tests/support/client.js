import supertest from 'supertest';
import { assertDocumentedResponse } from './contract.js';

/**
 * Creates a client for /v1 that checks every response against the OpenAPI file.
 *
 * @param {{deviceId?: string, deviceSecret?: string}} identity Its fields are copied to the client.
 */
export function createClient(api, identity = {}) {
  const { deviceId, deviceSecret } = identity;
  const credentials = deviceId ? { 'X-Device-Id': deviceId, 'X-Device-Secret': deviceSecret } : {};

  async function send(method, path, body, headers = {}) {
    const request = supertest(api.url)[method](`/v1${path}`);
    if (Buffer.isBuffer(body)) request.type('application/octet-stream');
    const response = await request.send(body).set({ ...credentials, ...headers });
    assertDocumentedResponse(method, `/v1${path}`, response);
    return response;
  }

  return {
    ...identity,
    api,
    credentials,
    send,
    get: (path, headers) => send('get', path, undefined, headers),
    post: (path, body, headers) => send('post', path, body, headers),
    put: (path, body, headers) => send('put', path, body, headers),
    delete: path => send('delete', path),
  };
}

/** Resolves to the body of a request that a test's arrangement depends on. */
export async function getSuccessBody(request) {
  const response = await request;
  if (!response.ok) throw new Error(`Expected success, got ${response.status} ${response.text}.`);
  return response.body;
}

/** Counts responses by error code, or under `ok`. */
export function countOutcomes(responses) {
  const counts = {};
  for (const response of responses) {
    const outcome = response.ok ? 'ok' : response.body.code;
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

/** Starts `count` calls of `action(index)` at once. */
export function runConcurrently(count, action) {
  return Promise.all(Array.from({ length: count }, (_, index) => action(index)));
}
