import { startTestDevice } from '../support/createTestDevice';
import { createTestFamily, TEST_PIN } from '../support/createTestFamily';

const NEW_PIN = '5678';

async function createFamilyWithCode() {
  const { server, device } = await createTestFamily({ balance: 40 });
  const recoveryCode = await device.services.recovery.createRecoveryCode(TEST_PIN);
  await device.services.parentMode.lock();
  return { server, device, recoveryCode };
}

test('the family shows that it has a code as soon as one is created', async () => {
  const { device } = await createFamilyWithCode();

  expect(device.getState().data.family.hasRecoveryCode).toBe(true);
});

test('resetting the PIN unlocks a device that is locked out', async () => {
  const { device, recoveryCode } = await createFamilyWithCode();
  const enterWrongPin = () => device.services.parentMode.unlock('0000');
  await Promise.allSettled(Array.from({ length: 5 }, enterWrongPin));

  await device.services.recovery.resetPin({ recoveryCode, pin: NEW_PIN });

  expect(device.getState()).toMatchObject({ isParentMode: true, isPinLocked: false });
});

test('resetting the PIN can be repeated after a lost reply', async () => {
  const { device, recoveryCode } = await createFamilyWithCode();
  const resetPin = () => device.services.recovery.resetPin({ recoveryCode, pin: NEW_PIN });
  device.network.dropNextReply('POST /recovery/pin');
  await Promise.allSettled([resetPin()]);
  await device.syncNow();

  await resetPin();

  expect(device.getState().isParentMode).toBe(true);
});

test('a new device recovers the family in parent mode', async () => {
  const { server, recoveryCode } = await createFamilyWithCode();
  const newDevice = await startTestDevice({ server });

  await newDevice.services.recovery.recoverFamily({ recoveryCode, pin: NEW_PIN });
  const state = await newDevice.waitForState(({ status }) => status === 'ready');

  expect(state).toMatchObject({ isParentMode: true, data: { family: { balance: 40 } } });
});
