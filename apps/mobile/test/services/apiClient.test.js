import { createApiClient } from '../../src/services/api/createApiClient';

const CREDENTIALS = { deviceId: 'device', deviceSecret: 'secret' };
const AUTH_HEADERS = { 'X-Device-Id': 'device', 'X-Device-Secret': 'secret' };

function createApi(response = { status: 204, data: '' }) {
  const httpAdapter = jest.fn(async () => ({ headers: {}, ...response }));
  const api = createApiClient({ apiUrl: 'https://kudojar.test/', httpAdapter });
  api.setCredentials(CREDENTIALS);
  return { api, httpAdapter };
}

test('a request carries the credentials', async () => {
  const { api, httpAdapter } = createApi();

  await api.endParentMode();

  expect(httpAdapter.mock.calls[0][0].headers).toMatchObject(AUTH_HEADERS);
});

test('a request times out after 10 seconds', async () => {
  const { api, httpAdapter } = createApi();

  await api.endParentMode();

  expect(httpAdapter.mock.calls[0][0].timeout).toBe(10_000);
});

test("an error keeps the server's code and details", async () => {
  const data = { code: 'insufficient_balance', message: 'Too low', missingPoints: 20 };
  const { api } = createApi({ status: 422, data });

  await expect(api.createRedemption({})).rejects.toMatchObject({
    code: 'insufficient_balance',
    details: { missingPoints: 20 },
  });
});

describe.each([
  ['HTML with status 200', { status: 200, data: '<html>Sign in</html>' }],
  ['HTML with status 403', { status: 403, data: '<html>Forbidden</html>' }],
  ['an empty 502', { status: 502, data: '' }],
  ['foreign JSON with status 200', { status: 200, data: '{"login":true}' }],
  ['foreign JSON with status 401', { status: 401, data: '{"code":401,"message":"Denied"}' }],
  ['truncated JSON', { status: 200, data: '{"cursor":"a' }],
])('%s', (_title, response) => {
  test('counts as offline when a body is expected', async () => {
    await expect(createApi(response).api.getChanges({})).rejects.toThrow('offline');
  });

  test('counts as offline when no body is expected', async () => {
    await expect(createApi(response).api.removeDevice('device')).rejects.toThrow('offline');
  });
});

test('a media source has its address and the credentials', () => {
  expect(createApi().api.getMediaSource('photo', 'thumbnail')).toEqual({
    uri: 'https://kudojar.test/v1/media/photo/thumbnail',
    headers: AUTH_HEADERS,
  });
});
