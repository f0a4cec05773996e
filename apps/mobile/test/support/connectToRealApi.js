import { getAdapter } from 'axios';

/** The server that the `integration` Jest project starts, in the shape of `createFakeApi`. */
export function connectToRealApi() {
  return { apiUrl: process.env.TEST_API_URL, httpAdapter: getAdapter('http') };
}
