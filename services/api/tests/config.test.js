import { loadConfig } from '../src/config.js';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://kudojar:secret@db.example/kudojar',
  MEDIA_DIRECTORY: '/srv/media',
};

test('defaults to production settings', () => {
  expect(loadConfig(REQUIRED_VARIABLES)).toMatchObject({
    port: 4000,
    trustProxy: false,
    corsOrigins: [],
    rateLimitMultiplier: 1,
    mediaQuotaBytes: 5_000_000_000,
  });
});

test('names every missing variable', () => {
  expect(() => loadConfig({ DATABASE_URL: '' })).toThrow(
    'Invalid configuration: DATABASE_URL is not set; MEDIA_DIRECTORY is not set.'
  );
});

test.each([
  ['DATABASE_URL', 'mysql://db.example/kudojar'],
  ['DATABASE_URL', 'postgres://db.example'],
  ['PORT', '65536'],
  ['PORT', '80a'],
  ['PUBLIC_URL', 'kudojar.example'],
  ['TRUST_PROXY', 'true'],
  ['CORS_ORIGINS', '*'],
  ['DATABASE_POOL_SIZE', '0'],
  ['MEDIA_QUOTA_BYTES', '5GB'],
  ['LOG_LEVEL', 'verbose'],
])('refuses %s=%s', (name, value) => {
  expect(() => loadConfig({ ...REQUIRED_VARIABLES, [name]: value })).toThrow(name);
});

test.each([
  [{ TRUST_PROXY: '2' }, { trustProxy: 2 }],
  [{ TRUST_PROXY: 'loopback, 10.0.0.0/8' }, { trustProxy: ['loopback', '10.0.0.0/8'] }],
  [{ PUBLIC_URL: 'https://Kudojar.example/api/' }, { publicUrl: 'https://kudojar.example/api' }],
  [
    { CORS_ORIGINS: 'http://a.example/, http://b.example' },
    { corsOrigins: ['http://a.example', 'http://b.example'] },
  ],
])('parses %j', (variables, expected) => {
  expect(loadConfig({ ...REQUIRED_VARIABLES, ...variables })).toMatchObject(expected);
});
