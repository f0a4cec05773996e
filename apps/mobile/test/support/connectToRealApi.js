import { getAdapter } from 'axios';

// With redirects on, axios uses follow-redirects, whose timeout timer outlives an aborted request
// and keeps the Jest worker alive.
const httpAdapter = config => getAdapter('http')({ ...config, maxRedirects: 0 });

/** The server that the `integration` Jest project starts, in the shape of `createFakeApi`. */
export function connectToRealApi() {
  return { apiUrl: process.env.TEST_API_URL, httpAdapter };
}
