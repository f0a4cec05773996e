import { setUpApi } from './support/api.js';
import { countOutcomes, createClient, runConcurrently } from './support/client.js';
import { dumpFamily } from './support/database.js';
import {
  activateDevice,
  changePin,
  createFamily,
  createRecoveryCode,
  derivePin,
  enterPin,
  enterWrongPins,
  isInParentMode,
  joinDevice,
  NEW_PIN,
  WRONG_PIN_HASH,
} from './support/families.js';
import { pullState } from './support/sync.js';

const api = setUpApi();
let parent;
let recoveryCode;

beforeEach(async () => {
  parent = await createFamily(api);
  recoveryCode = await createRecoveryCode(parent);
});

function recoverPin(device, fields) {
  return device.post('/recovery/pin', { recoveryCode, ...NEW_PIN, ...fields });
}

function recoverFamily(fields) {
  const body = { recoveryCode, deviceLabel: 'New phone', ...NEW_PIN, ...fields };
  return createClient(api).post('/recovery/join', body);
}

describe('a recovery code', () => {
  test('needs the PIN even in parent mode', async () => {
    const response = await parent.post('/recovery-code', { pinHash: WRONG_PIN_HASH });

    expect(response.body.code).toBe('pin_incorrect');
  });

  test('syncs as hasRecoveryCode', async () => {
    expect((await pullState(parent)).family.hasRecoveryCode).toBe(true);
  });

  test('is stored only as a hash', async () => {
    const dump = await dumpFamily(api.database, parent.familyId);

    expect(JSON.stringify(dump)).not.toContain(recoveryCode);
  });

  test('is replaced by the next one', async () => {
    await createRecoveryCode(parent);

    expect((await recoverPin(parent)).body.code).toBe('recovery_code_invalid');
  });
});

describe('recovering the PIN', () => {
  test('sets a new PIN on a device that is locked out', async () => {
    await enterWrongPins(parent, 5);

    await recoverPin(parent);

    expect((await enterPin(parent, NEW_PIN.pinHash)).status).toBe(200);
  });

  test('moves parent mode to the recovering device', async () => {
    const tablet = await joinDevice(parent);

    await recoverPin(tablet);

    expect([await isInParentMode(tablet), await isInParentMode(parent)]).toEqual([true, false]);
  });

  test('uses up the code', async () => {
    await recoverPin(parent);

    expect((await recoverPin(parent, derivePin('9999'))).body.code).toBe('recovery_code_invalid');
  });

  test('succeeds when repeated after a lost reply', async () => {
    await recoverPin(parent);

    expect((await recoverPin(parent)).body).toEqual({ expiresInSeconds: 300 });
  });

  test('gives nothing for the used code and the synced salt without the PIN', async () => {
    await recoverPin(parent);

    const response = await recoverPin(parent, { pinHash: WRONG_PIN_HASH });

    expect(response.body.code).toBe('recovery_code_invalid');
  });

  test('cannot be repeated after the PIN has changed again', async () => {
    await recoverPin(parent);
    await changePin(parent, { currentPinHash: NEW_PIN.pinHash, ...derivePin('9999') });

    expect((await recoverPin(parent)).body.code).toBe('recovery_code_invalid');
  });
});

describe('recovering the family', () => {
  test('adds a device to the family, in parent mode', async () => {
    const newPhone = await activateDevice(api, (await recoverFamily()).body);

    expect(newPhone.familyId).toBe(parent.familyId);
    expect(await isInParentMode(newPhone)).toBe(true);
  });

  test('sets the new PIN', async () => {
    await recoverFamily();

    expect((await enterPin(parent, NEW_PIN.pinHash)).status).toBe(200);
  });

  test('can be retried after a lost reply', async () => {
    await recoverFamily();

    const newPhone = await activateDevice(api, (await recoverFamily()).body);

    expect((await pullState(newPhone)).devices).toHaveLength(2);
  });

  test('uses up the code at the first call of the new device', async () => {
    await activateDevice(api, (await recoverFamily()).body);

    expect((await recoverFamily()).body.code).toBe('recovery_code_invalid');
  });

  test('admits only one of several devices that presented the code', async () => {
    const joins = await runConcurrently(3, () => recoverFamily());

    const responses = await Promise.all(
      joins.map(({ body }) => createClient(api, body).get('/changes'))
    );

    expect(countOutcomes(responses)).toEqual({ ok: 1, invalid_credentials: 2 });
  });

  test('is refused for an unknown code', async () => {
    const response = await recoverFamily({ recoveryCode: 'A'.repeat(24) });

    expect(response.body.code).toBe('recovery_code_invalid');
  });
});
