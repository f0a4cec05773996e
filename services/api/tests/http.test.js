import supertest from 'supertest';
import { setUpApi } from './support/api.js';
import { createClient } from './support/client.js';
import { createFamily } from './support/families.js';

const PREVIEW_ORIGIN = 'http://localhost:8082';
const JSON_HEADERS = { 'Content-Type': 'application/json' };

const api = setUpApi({ CORS_ORIGINS: PREVIEW_ORIGIN });

test('reports health without credentials', async () => {
  const response = await supertest(api.url).get('/health');

  expect([response.status, response.body]).toEqual([200, { status: 'ok' }]);
});

test.each([
  ['get', '/'],
  ['get', '/v1/unknown'],
  ['patch', '/v1/ops'],
  ['post', '/V1/families'],
  ['post', '/v1/FAMILIES'],
])('answers %s %s with not_found', async (method, path) => {
  const response = await supertest(api.url)[method](path);

  expect([response.status, response.body.code]).toEqual([404, 'not_found']);
});

test('validates a path with a trailing slash', async () => {
  expect((await createClient(api).post('/families/', {})).body.code).toBe('invalid_request');
});

test.each([
  ['truncated JSON', '{"name":', JSON_HEADERS, 'invalid_request'],
  [
    'deeply nested JSON',
    '['.repeat(100_000) + ']'.repeat(100_000),
    JSON_HEADERS,
    'invalid_request',
  ],
  ['corrupt gzip', '{}', { ...JSON_HEADERS, 'Content-Encoding': 'gzip' }, 'invalid_request'],
  ['plain text', 'Home', { 'Content-Type': 'text/plain' }, 'unsupported_media_type'],
])('refuses a body of %s', async (_, body, headers, expectedCode) => {
  expect((await createClient(api).post('/families', body, headers)).body.code).toBe(expectedCode);
});

test('refuses a malformed percent-encoding', async () => {
  expect((await createClient(api).get('/invites/%E0%A4')).body.code).toBe('invalid_request');
});

test.each([
  [PREVIEW_ORIGIN, PREVIEW_ORIGIN],
  ['https://other.example', undefined],
])('answers a preflight from %s with the allowed origin %s', async (origin, expectedOrigin) => {
  const headers = { Origin: origin, 'Access-Control-Request-Method': 'POST' };

  const response = await supertest(api.url).options('/v1/ops').set(headers);

  expect(response.headers['access-control-allow-origin']).toBe(expectedOrigin);
});

test('links an invite to the origin of the request when PUBLIC_URL is not set', async () => {
  const parent = await createFamily(api);

  const { body: invite } = await parent.post('/invites');

  expect(invite.url).toBe(`${api.url}/join/${invite.code}`);
});
