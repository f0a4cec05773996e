import { setUpApi } from './support/api.js';
import { createClient } from './support/client.js';
import { dumpFamily } from './support/database.js';
import { createFamily, isInParentMode, joinDevice, NEW_FAMILY, PIN } from './support/families.js';
import { pullState, startIdlePoll } from './support/sync.js';

const api = setUpApi();

describe('creating a family', () => {
  test('starts with a zero balance, one unnamed child and one device', async () => {
    const { body: credentials } = await createClient(api).post('/families', NEW_FAMILY);

    expect(await pullState(createClient(api, credentials))).toMatchObject({
      family: { id: credentials.familyId, name: 'Home', balance: 0, pinSalt: PIN.pinSalt },
      children: [{ name: '', icon: '🦊', color: 'peach', balance: 0 }],
      devices: [{ id: credentials.deviceId, label: 'Phone', removed: false }],
      cards: [],
    });
  });

  test('starts the device in parent mode', async () => {
    const parent = await createFamily(api);

    expect(await isInParentMode(parent)).toBe(true);
  });

  test('trims the name, then measures it in code points', async () => {
    const name = '🦊'.repeat(40);

    const parent = await createFamily(api, { name: `  ${name}\n` });

    expect((await pullState(parent)).family.name).toBe(name);
  });

  test.each([
    ['name', '   '],
    ['name', 'a'.repeat(41)],
    ['name', 'Ho\0me'],
    ['deviceLabel', ''],
    ['pinHash', '1234'],
    ['pinSalt', undefined],
  ])('names the field when %s is %j', async (field, value) => {
    const response = await createClient(api).post('/families', { ...NEW_FAMILY, [field]: value });

    expect(response.body).toEqual({
      code: 'invalid_request',
      message: expect.stringContaining(field),
    });
  });

  test('stores neither the PIN hash nor the device secret', async () => {
    const parent = await createFamily(api);

    const storedText = JSON.stringify(await dumpFamily(api.database, parent.familyId));

    expect(storedText).not.toContain(PIN.pinHash);
    expect(storedText).not.toContain(parent.deviceSecret);
  });
});

describe('deleting a family', () => {
  test('ignores case, outer spaces and Unicode form in the typed name', async () => {
    const parent = await createFamily(api, { name: 'Mu\u00f1oz' });

    const response = await parent.post('/family/delete', { familyName: ' MUN\u0303OZ ' });

    expect(response.status).toBe(204);
  });

  test('is refused for another name', async () => {
    const parent = await createFamily(api);

    const response = await parent.post('/family/delete', { familyName: 'House' });

    expect(response.body.code).toBe('family_name_mismatch');
  });

  test('is refused while another device is a member', async () => {
    const parent = await createFamily(api);
    await joinDevice(parent);

    const response = await parent.post('/family/delete', { familyName: 'Home' });

    expect(response.body.code).toBe('not_last_device');
  });

  test('answers a waiting poll with invalid_credentials', async () => {
    const parent = await createFamily(api);
    const poll = await startIdlePoll(parent);

    await parent.post('/family/delete', { familyName: 'Home' });

    expect((await poll.response).body.code).toBe('invalid_credentials');
  });
});
