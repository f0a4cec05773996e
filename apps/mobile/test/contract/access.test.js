import { TEST_PIN } from '../support/createTestFamily';
import { SERVERS } from './servers';

const WRONG_PIN_HASH = '0'.repeat(64);

describe.each(SERVERS)('access on %s', (_name, createFamily) => {
  const createServices = async options => (await createFamily(options)).device.services;

  test("an invite gives the family's name", async () => {
    const { invites } = await createServices({ name: 'The Parks' });

    const { code } = await invites.createInvite();

    expect(await invites.getInviteFamily(code)).toEqual({ familyName: 'The Parks' });
  });

  test('the current invite is reused', async () => {
    const { invites } = await createServices();

    const invite = await invites.getOrCreateInvite();

    expect(await invites.getOrCreateInvite()).toEqual(invite);
  });

  test('a new invite voids the previous one', async () => {
    const { invites } = await createServices();
    const { code } = await invites.createInvite();

    await invites.createInvite();

    await expect(invites.getInviteFamily(code)).rejects.toThrow('invite_revoked');
  });

  test('an unknown invite is not found', async () => {
    const { invites } = await createServices();

    await expect(invites.getInviteFamily('a'.repeat(32))).rejects.toThrow('invite_not_found');
  });

  test('a removed device is told so, and wipes itself', async () => {
    const { device, joinDevice } = await createFamily();
    const tablet = await joinDevice();

    await device.services.devices.removeDevice(tablet.getState().deviceId);
    const { exitReason } = await tablet.waitForState(state => state.status === 'no_family');

    expect(exitReason).toBe('device_removed');
  });

  test('the last device cannot leave without deleting the family', async () => {
    const { session } = await createServices();

    await expect(session.leaveFamily()).rejects.toThrow('last_device');
  });

  test('deleting the family needs its name', async () => {
    const { session } = await createServices({ name: 'Home' });

    const deletion = session.deleteFamily({ familyName: 'House' });

    await expect(deletion).rejects.toThrow('family_name_mismatch');
  });

  test('the credentials of a deleted family are invalid', async () => {
    const { api } = await createServices({ name: 'Home' });

    await api.deleteFamily({ familyName: ' home ' });

    await expect(api.getChanges({})).rejects.toThrow('invalid_credentials');
  });

  test('a wrong PIN is refused with the attempts left', async () => {
    const { api } = await createServices();

    await expect(api.startParentMode({ pinHash: WRONG_PIN_HASH })).rejects.toMatchObject({
      code: 'pin_incorrect',
      details: { attemptsLeft: 4 },
    });
  });

  test('the fifth wrong PIN locks', async () => {
    const { api } = await createServices();

    const results = await Promise.allSettled(
      Array.from({ length: 5 }, () => api.startParentMode({ pinHash: WRONG_PIN_HASH }))
    );

    expect(results.map(result => result.reason.code)).toContain('pin_locked');
  });

  test('the old PIN is refused after a change', async () => {
    const { parentMode } = await createServices();

    await parentMode.changePin({ currentPin: TEST_PIN, pin: '5678' });

    await expect(parentMode.unlock(TEST_PIN)).rejects.toThrow('pin_incorrect');
  });

  test('a recovery code works only once', async () => {
    const { recovery } = await createServices();
    const recoveryCode = await recovery.createRecoveryCode(TEST_PIN);
    await recovery.resetPin({ recoveryCode, pin: '5678' });

    const secondReset = recovery.resetPin({ recoveryCode, pin: '9999' });

    await expect(secondReset).rejects.toThrow('recovery_code_invalid');
  });
});
