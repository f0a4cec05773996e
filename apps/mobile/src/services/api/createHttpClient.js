import { create as createAxios } from 'axios';

import { AppError } from '../AppError';

const REQUEST_TIMEOUT_MS = 10_000;

function isExpectedResponse({ status, data }, expectedField) {
  if (!expectedField) return status === 204;
  return status >= 200 && status < 300 && data?.[expectedField] !== undefined;
}

/**
 * @param {{status: number, data: unknown}} response Any response but the expected one.
 * @returns {AppError} The server's error, or `offline` when a proxy or a captive portal answered.
 */
export function createResponseError({ status, data }) {
  if (status < 400 || typeof data?.code !== 'string' || typeof data.message !== 'string') {
    return new AppError('offline');
  }
  const { code, message, ...details } = data;
  return new AppError(code, details, { cause: message });
}

/**
 * @param {object} options
 * @param {string} options.baseUrl
 * @param {import('axios').AxiosAdapter} [options.httpAdapter]
 * @returns {(config: import('axios').AxiosRequestConfig & {expectedField?: string}) => Promise<any>}
 *   Sends a request and returns the response body, which must have `expectedField`. Without
 *   `expectedField` the status must be 204. Rejects with an `AppError`.
 */
export function createHttpClient({ baseUrl, httpAdapter }) {
  const client = createAxios({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    adapter: httpAdapter,
    validateStatus: () => true,
  });

  return async function sendRequest({ expectedField, ...config }) {
    const response = await client.request(config).catch(cause => {
      throw new AppError(config.signal?.aborted ? 'aborted' : 'offline', {}, { cause });
    });
    if (!isExpectedResponse(response, expectedField)) throw createResponseError(response);
    return response.data;
  };
}
