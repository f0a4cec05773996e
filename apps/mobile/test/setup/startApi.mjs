import { startTestApi } from '../../../../scripts/lib/apiServer.js';

export default async function startApi() {
  globalThis.testApi = await startTestApi();
  process.env.TEST_API_URL = globalThis.testApi.apiUrl;
  process.env.TEST_DATABASE_URL = globalThis.testApi.databaseUrl;
}
