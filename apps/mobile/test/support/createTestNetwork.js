const createNetworkError = () => new Error('Network Error');

/**
 * Wraps an axios adapter so that a test can break the connection. A `route` is a method and a path
 * prefix, such as 'POST /ops' or 'DELETE /devices'; '' matches every request.
 *
 * @param {import('axios').AxiosAdapter} serverAdapter
 */
export function createTestNetwork(serverAdapter) {
  const interceptors = new Set();
  const openRequests = new Set();
  const requests = [];
  let isOffline = false;

  function httpAdapter(config) {
    const route = `${config.method.toUpperCase()} ${config.url}`;
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const request = { route, params: config.params, body };
    requests.push(request);
    if (isOffline) return Promise.reject(createNetworkError());
    const forwardRequest = () => serverAdapter(config);
    const interceptor = [...interceptors].find(candidate => route.startsWith(candidate.route));
    const getResponse = async () =>
      (interceptor?.handler ?? forwardRequest)(forwardRequest, request);

    return new Promise((resolve, reject) => {
      openRequests.add(reject);
      getResponse()
        .then(response => resolve({ headers: {}, config, ...response }), reject)
        .finally(() => openRequests.delete(reject));
    });
  }

  /**
   * @param {string} route
   * @param {(forwardRequest: Function, request: object) => object} handler Returns the
   *   `{status, data}` to answer with, or throws to break the connection.
   * @returns {() => void} Removes the interceptor.
   */
  function intercept(route, handler) {
    const interceptor = { route, handler };
    interceptors.add(interceptor);
    return () => interceptors.delete(interceptor);
  }

  function interceptOnce(route, handler) {
    const removeInterceptor = intercept(route, (...args) => {
      removeInterceptor();
      return handler(...args);
    });
  }

  return {
    httpAdapter,
    intercept,
    interceptOnce,
    removeInterceptors: () => interceptors.clear(),

    /** Every attempted request to `route`, as `{route, params, body}`. */
    getRequests: (route = '') => requests.filter(request => request.route.startsWith(route)),

    /** Going offline also breaks the open requests. */
    setOffline(value) {
      isOffline = value;
      if (isOffline) openRequests.forEach(reject => reject(createNetworkError()));
    },

    /** Answers the next request to `route` with a Kudojar error, without reaching the server. */
    failNextRequest(route, { status = 500, code = 'internal_error', ...details } = {}) {
      interceptOnce(route, () => ({ status, data: { code, message: code, ...details } }));
    },

    /** The server handles the next request to `route`, but its reply is lost. */
    dropNextReply(route) {
      interceptOnce(route, async forwardRequest => {
        await forwardRequest();
        throw createNetworkError();
      });
    },
  };
}
