import { createHttpClient } from './createHttpClient';

/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * One method for each operation of the OpenAPI file, which describes every `body`. Each resolves
 * with the response body or rejects with an `AppError`.
 *
 * @param {object} options
 * @param {string} options.apiUrl The server's address, without `/v1`.
 * @param {import('axios').AxiosAdapter} [options.httpAdapter]
 */
export function createApiClient({ apiUrl, httpAdapter }) {
  const baseUrl = `${apiUrl.replace(/\/+$/, '')}/v1`;
  const sendHttpRequest = createHttpClient({ baseUrl, httpAdapter });
  let authHeaders = {};

  function sendRequest(method, url, config) {
    return sendHttpRequest({ method, url, headers: authHeaders, ...config });
  }

  function postJson(url, data, expectedField) {
    return sendRequest('POST', url, { data, expectedField });
  }

  const getInvitePath = code => `/invites/${encodeURIComponent(code)}`;

  return {
    /** @param {Schemas['Credentials'] | null} credentials Sent with every later request. */
    setCredentials(credentials) {
      authHeaders = credentials
        ? { 'X-Device-Id': credentials.deviceId, 'X-Device-Secret': credentials.deviceSecret }
        : {};
    },

    /** @returns {Promise<Schemas['Credentials']>} */
    createFamily: body => postJson('/families', body, 'deviceSecret'),
    deleteFamily: body => postJson('/family/delete', body),
    removeDevice: deviceId => sendRequest('DELETE', `/devices/${deviceId}`),

    /** @returns {Promise<Schemas['Invite']>} */
    createInvite: () => sendRequest('POST', '/invites', { expectedField: 'expiresAt' }),
    /** @returns {Promise<Schemas['Invite']>} */
    getCurrentInvite: () => sendRequest('GET', '/invites/current', { expectedField: 'expiresAt' }),
    getInviteFamily: code =>
      sendRequest('GET', getInvitePath(code), { expectedField: 'familyName' }),
    /** @returns {Promise<Schemas['Credentials']>} */
    joinFamily: (code, body) => postJson(`${getInvitePath(code)}/join`, body, 'deviceSecret'),

    /** @returns {Promise<{results: Schemas['OpResult'][]}>} */
    pushOps: (body, { signal } = {}) =>
      sendRequest('POST', '/ops', { data: body, signal, expectedField: 'results' }),
    /** @returns {Promise<Schemas['Changes']>} */
    getChanges: (params, { signal } = {}) =>
      sendRequest('GET', '/changes', { params, signal, expectedField: 'cursor' }),

    startParentMode: body => postJson('/parent-mode', body, 'expiresInSeconds'),
    endParentMode: () => sendRequest('DELETE', '/parent-mode'),
    changePin: body => sendRequest('PUT', '/pin', { data: body }),

    /** @returns {Promise<{settlement: Schemas['Settlement']}>} */
    createSettlement: body => postJson('/settlements', body, 'settlement'),
    /** @returns {Promise<{entry: Schemas['Entry'], settlement: Schemas['Settlement']}>} */
    createRedemption: body => postJson('/redemptions', body, 'settlement'),
    /** @returns {Promise<{entry: Schemas['Entry'], settlement: Schemas['Settlement']}>} */
    createCorrection: body => postJson('/corrections', body, 'settlement'),

    createRecoveryCode: body => postJson('/recovery-code', body, 'recoveryCode'),
    resetPin: body => postJson('/recovery/pin', body, 'expiresInSeconds'),
    /** @returns {Promise<Schemas['Credentials']>} */
    recoverFamily: body => postJson('/recovery/join', body, 'deviceSecret'),

    /** @returns {Promise<{media: Schemas['Media']}>} */
    createMedia: body => postJson('/media', body, 'media'),
    /**
     * Native modules transfer the bytes, so they need the address and the credentials.
     *
     * @param {string} mediaId
     * @param {'content' | 'thumbnail'} variant
     * @returns {{uri: string, headers: Record<string, string>}} For both GET and PUT.
     */
    getMediaSource: (mediaId, variant) => ({
      uri: `${baseUrl}/media/${mediaId}/${variant}`,
      headers: authHeaders,
    }),
  };
}
