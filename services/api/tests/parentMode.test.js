import { setUpApi } from './support/api.js';
import { countOutcomes, runConcurrently } from './support/client.js';
import {
  changePin,
  createFamily,
  derivePin,
  enterPin,
  enterWrongPins,
  isInParentMode,
  joinDevice,
  NEW_PIN,
  WRONG_PIN_HASH,
} from './support/families.js';
import { redeemReward } from './support/ledger.js';
import { buildCard, buildOp, createReward, pushOps } from './support/ops.js';
import { pullState } from './support/sync.js';

const api = setUpApi();
let parent;
let tablet;

beforeEach(async () => {
  parent = await createFamily(api);
  tablet = await joinDevice(parent);
});

describe('parent mode', () => {
  test('reports its duration', async () => {
    expect((await enterPin(tablet)).body).toEqual({ expiresInSeconds: 300 });
  });

  test.each([
    [299, true],
    [300, false],
  ])('%i seconds after the PIN is %s', async (seconds, expected) => {
    await enterPin(tablet);

    api.clock.advanceSeconds(seconds);

    expect(await isInParentMode(tablet)).toBe(expected);
  });

  test('ends on request, on that device only', async () => {
    await enterPin(tablet);

    await tablet.delete('/parent-mode');

    expect([await isInParentMode(tablet), await isInParentMode(parent)]).toEqual([false, true]);
  });

  test('does not start with a wrong PIN', async () => {
    await enterPin(tablet, WRONG_PIN_HASH);

    expect(await isInParentMode(tablet)).toBe(false);
  });
});

describe('the lockout', () => {
  test.each([
    [1, { code: 'pin_incorrect', attemptsLeft: 4 }],
    [4, { code: 'pin_incorrect', attemptsLeft: 1 }],
    [5, { code: 'pin_locked', retryAfterSeconds: 60 }],
  ])('answers wrong PIN number %i with %j', async (count, expected) => {
    expect((await enterWrongPins(tablet, count)).body).toMatchObject(expected);
  });

  test('refuses the right PIN with the time left', async () => {
    await enterWrongPins(tablet, 5);
    api.clock.advanceSeconds(45);

    expect((await enterPin(tablet)).body).toMatchObject({
      code: 'pin_locked',
      retryAfterSeconds: 15,
    });
  });

  test('ends after 60 seconds', async () => {
    await enterWrongPins(tablet, 5);
    api.clock.advanceSeconds(60);

    expect((await enterPin(tablet)).status).toBe(200);
  });

  test('lasts 15 minutes from 20 wrong PINs in a row', async () => {
    const lockDurations = [];

    for (let round = 0; round < 5; round += 1) {
      const { body } = await enterWrongPins(tablet, 5);
      lockDurations.push(body.retryAfterSeconds);
      api.clock.advanceSeconds(body.retryAfterSeconds);
    }

    expect(lockDurations).toEqual([60, 60, 60, 900, 900]);
  });

  test('counts from zero after the right PIN', async () => {
    await enterWrongPins(tablet, 4);
    await enterPin(tablet);

    expect((await enterWrongPins(tablet, 1)).body.attemptsLeft).toBe(4);
  });

  test('does not lock the other devices', async () => {
    await enterWrongPins(tablet, 5);

    expect((await enterPin(parent)).status).toBe(200);
  });

  test('allows concurrent requests no extra attempts', async () => {
    const responses = await runConcurrently(12, () => enterPin(tablet, WRONG_PIN_HASH));

    expect(countOutcomes(responses)).toEqual({ pin_incorrect: 4, pin_locked: 8 });
  });

  test('is shared by every route that verifies a PIN', async () => {
    await redeemReward(parent, await createReward(parent), { pinHash: WRONG_PIN_HASH });
    await changePin(parent, { currentPinHash: WRONG_PIN_HASH });
    await parent.post('/recovery-code', { pinHash: WRONG_PIN_HASH });
    await parent.delete('/parent-mode');
    await pushOps(parent, [buildOp(parent, 'card.save', buildCard(parent))], WRONG_PIN_HASH);

    expect((await enterWrongPins(parent, 1)).body.code).toBe('pin_locked');
  });
});

describe('changing the PIN', () => {
  test('makes the new PIN work', async () => {
    await changePin(parent);

    expect((await enterPin(tablet, NEW_PIN.pinHash)).status).toBe(200);
  });

  test('makes the old PIN incorrect', async () => {
    await changePin(parent);

    expect((await enterPin(tablet)).body.code).toBe('pin_incorrect');
  });

  test('syncs the new salt', async () => {
    const { cursor } = await pullState(tablet);

    await changePin(parent);

    expect((await pullState(tablet, cursor)).family.pinSalt).toBe(NEW_PIN.pinSalt);
  });

  test('ends parent mode on the other devices only', async () => {
    await enterPin(tablet);

    await changePin(parent);

    expect([await isInParentMode(tablet), await isInParentMode(parent)]).toEqual([false, true]);
  });

  test('needs the current PIN', async () => {
    const response = await changePin(parent, { currentPinHash: WRONG_PIN_HASH });

    expect(response.body.code).toBe('pin_incorrect');
  });

  test('succeeds when repeated after a lost reply', async () => {
    await changePin(parent);

    expect((await changePin(parent)).status).toBe(204);
  });

  test('counts a repeat with another hash as a wrong PIN', async () => {
    await changePin(parent);

    expect((await changePin(parent, { pinHash: WRONG_PIN_HASH })).body.attemptsLeft).toBe(4);
  });

  test('succeeds on only one of two devices at once', async () => {
    await enterPin(tablet);

    const responses = await Promise.all([changePin(parent), changePin(tablet, derivePin('9999'))]);

    expect(countOutcomes(responses).ok).toBe(1);
  });
});
