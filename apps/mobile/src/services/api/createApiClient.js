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
  const sendRequest = createHttpClient({ baseUrl, httpAdapter });
  let authHeaders = {};

  function request(method, url, config) {
    return sendRequest({ method, url, headers: authHeaders, ...config });
  }

  function post(url, data, expectedField) {
    return request('POST', url, { data, expectedField });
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
    createFamily: body => post('/families', body, 'deviceSecret'),
    deleteFamily: body => post('/family/delete', body),
    removeDevice: deviceId => request('DELETE', `/devices/${deviceId}`),

    /** @returns {Promise<Schemas['Invite']>} */
    createInvite: () => request('POST', '/invites', { expectedField: 'expiresAt' }),
    /** @returns {Promise<Schemas['Invite']>} */
    getCurrentInvite: () => request('GET', '/invites/current', { expectedField: 'expiresAt' }),
    getInviteFamily: code => request('GET', getInvitePath(code), { expectedField: 'familyName' }),
    /** @returns {Promise<Schemas['Credentials']>} */
    joinFamily: (code, body) => post(`${getInvitePath(code)}/join`, body, 'deviceSecret'),

    /** @returns {Promise<{results: Schemas['OpResult'][]}>} */
    pushOps: (body, { signal } = {}) =>
      request('POST', '/ops', { data: body, signal, expectedField: 'results' }),
    /** @returns {Promise<Schemas['Changes']>} */
    getChanges: (params, { signal } = {}) =>
      request('GET', '/changes', { params, signal, expectedField: 'cursor' }),

    startParentMode: body => post('/parent-mode', body, 'expiresInSeconds'),
    endParentMode: () => request('DELETE', '/parent-mode'),
    changePin: body => request('PUT', '/pin', { data: body }),

    /** @returns {Promise<{settlement: Schemas['Settlement']}>} */
    createSettlement: body => post('/settlements', body, 'settlement'),
    /** @returns {Promise<{entry: Schemas['Entry'], settlement: Schemas['Settlement']}>} */
    createRedemption: body => post('/redemptions', body, 'settlement'),
    /** @returns {Promise<{entry: Schemas['Entry'], settlement: Schemas['Settlement']}>} */
    createCorrection: body => post('/corrections', body, 'settlement'),

    createRecoveryCode: body => post('/recovery-code', body, 'recoveryCode'),
    resetPin: body => post('/recovery/pin', body, 'expiresInSeconds'),
    /** @returns {Promise<Schemas['Credentials']>} */
    recoverFamily: body => post('/recovery/join', body, 'deviceSecret'),

    /** @returns {Promise<{media: Schemas['Media']}>} */
    createMedia: body => post('/media', body, 'media'),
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
