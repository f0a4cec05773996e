import { createTestFamily, TEST_PIN } from '../support/createTestFamily';

/** The server handles the next request to `route`, and the device is wiped before the reply. */
function wipeBeforeReply(device, route) {
  device.network.interceptOnce(route, async forwardRequest => {
    const response = await forwardRequest();
    await device.services.session.startOver();
    return response;
  });
}

test.each([
  ['an unlock', 'POST /parent-mode', ({ parentMode }) => parentMode.unlock(TEST_PIN)],
  ['a wrong PIN', 'POST /parent-mode', ({ parentMode }) => parentMode.unlock('0000')],
  [
    'a PIN change',
    'PUT /pin',
    ({ parentMode }) => parentMode.changePin({ currentPin: TEST_PIN, pin: '5678' }),
  ],
  [
    'a redemption',
    'POST /redemptions',
    ({ ledger }, { child, rewards }) =>
      ledger.redeem({ childId: child.id, reward: rewards[0], pin: TEST_PIN }),
  ],
])('%s that is answered after a wipe stores nothing', async (_title, route, sendRequest) => {
  const family = await createTestFamily({ balance: 40, rewards: [{}] });
  wipeBeforeReply(family.device, route);

  await Promise.allSettled([sendRequest(family.device.services, family)]);

  expect(family.device.storage.getStoredKeys()).toEqual([]);
});

test('dismissing refusals after a wipe does not write the waiting taps again', async () => {
  const { device, logCard } = await createTestFamily({ cards: [{}] });
  device.setOffline(true);
  await logCard();
  await device.services.session.startOver();

  await device.services.sync.dismissRejectedOps();

  expect(device.storage.getStoredKeys()).toEqual([]);
});

test('a family that is created after a wipe is saved', async () => {
  const { device } = await createTestFamily();
  await device.services.session.startOver();
  await device.services.session.createFamily({ name: 'Second home', pin: TEST_PIN });
  await device.syncNow();

  device.setOffline(true);
  await device.restart();

  expect(device.getState().data.family.name).toBe('Second home');
});
