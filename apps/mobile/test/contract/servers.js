import { connectToRealApi } from '../support/connectToRealApi';
import { createTestFamily } from '../support/createTestFamily';
import { createFakeApi } from '../support/fakeApi/createFakeApi';

/** Rows for `describe.each`: a server's name, and `createTestFamily` bound to that server. */
export const SERVERS = [
  ['the fake API', options => createTestFamily({ ...options, server: createFakeApi() })],
  ['the real server', options => createTestFamily({ ...options, server: connectToRealApi() })],
];
