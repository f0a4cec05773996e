import { jest } from '@jest/globals';
import { setUpStorage, startApi } from '../support/api.js';
import { countOutcomes, createClient } from '../support/client.js';
import { createFamily, enterPin, NEW_FAMILY, NEW_PIN } from '../support/families.js';

const RECOVERY = { recoveryCode: 'A'.repeat(24), deviceLabel: 'Phone', ...NEW_PIN };

// One test sends 1,200 requests in sequence.
jest.setTimeout(10 * 60_000);

const storage = setUpStorage();
let api;

// A window must not end during a test, however slow the machine is.
beforeEach(() => {
  const realTimers = ['setTimeout', 'clearTimeout', 'setImmediate', 'clearImmediate'];
  jest.useFakeTimers({ doNotFake: [...realTimers, 'nextTick', 'queueMicrotask'] });
});

afterEach(async () => {
  jest.useRealTimers();
  await api.stop();
});

async function runSerially(count, action) {
  const responses = [];
  for (let index = 0; index < count; index += 1) responses.push(await action(index));
  return responses;
}

function createFamilyFrom(address) {
  return createClient(api).post('/families', NEW_FAMILY, { 'X-Forwarded-For': address });
}

describe('behind one proxy', () => {
  beforeEach(async () => {
    api = await startApi(storage, { RATE_LIMIT_MULTIPLIER: '1', TRUST_PROXY: '1' });
  });

  test('an address creates 20 families an hour', async () => {
    const responses = await runSerially(21, () => createFamilyFrom('192.0.2.1'));

    expect(countOutcomes(responses)).toEqual({ ok: 20, rate_limited: 1 });
  });

  test('a refusal says when to retry', async () => {
    const responses = await runSerially(21, () => createFamilyFrom('192.0.2.1'));

    expect(responses.at(-1).body.retryAfterSeconds).toBe(3600);
  });

  test('one address does not use up the limit of another', async () => {
    await runSerially(21, () => createFamilyFrom('192.0.2.1'));

    expect((await createFamilyFrom('192.0.2.2')).status).toBe(201);
  });

  test.each(['192.0.2.1', '[2001:db8::1]'])('%s is one address on any port', async address => {
    const responses = await runSerially(21, index =>
      createFamilyFrom(`${address}:${5000 + index}`)
    );

    expect(responses.at(-1).body.code).toBe('rate_limited');
  });

  test('addresses that the client itself forwards do not count', async () => {
    const responses = await runSerially(21, index =>
      createFamilyFrom(`198.51.100.${index}, 192.0.2.1`)
    );

    expect(responses.at(-1).body.code).toBe('rate_limited');
  });
});

describe('without a proxy', () => {
  beforeEach(async () => {
    api = await startApi(storage, { RATE_LIMIT_MULTIPLIER: '1' });
  });

  test.each([
    [120, 'invite look-ups', device => device.get(`/invites/${'x'.repeat(32)}`)],
    [10, 'family recoveries', device => device.post('/recovery/join', RECOVERY)],
    [10, 'PIN recoveries', device => device.post('/recovery/pin', RECOVERY)],
    [120, 'PIN checks', enterPin],
    [1199, 'calls beyond the first download', device => device.get('/invites/current')],
  ])('refuses the request after %i %s', async (allowedCount, _, sendRequest) => {
    const parent = await createFamily(api);

    const responses = await runSerially(allowedCount + 1, () => sendRequest(parent));

    expect(responses.findIndex(({ body }) => body.code === 'rate_limited')).toBe(allowedCount);
  });

  test('one device does not use up the limit of another at its address', async () => {
    const [parent, otherParent] = [await createFamily(api), await createFamily(api)];
    await runSerially(11, () => parent.post('/recovery/pin', RECOVERY));

    expect((await otherParent.post('/recovery/pin', RECOVERY)).body.code).toBe(
      'recovery_code_invalid'
    );
  });
});
