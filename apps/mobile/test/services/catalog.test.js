import { createTestClock } from '../support/createTestClock';
import { createTestFamily, TEST_PIN } from '../support/createTestFamily';

const getCard = (device, { id }) => device.getState().data.cards[id];

test('saving a card without an id resolves with the id of a new card', async () => {
  const { device } = await createTestFamily();
  const fields = { title: 'Be kind', kind: 'deposit', points: 5, icon: '💛' };

  const id = await device.services.catalog.saveCard(fields);

  expect(getCard(device, { id })).toMatchObject({ ...fields, archived: false, childIds: [] });
});

test('an edit keeps the fields that it leaves out', async () => {
  const { device, cards } = await createTestFamily({ cards: [{ dailyLimit: 2 }] });

  await device.services.catalog.saveCard({ id: cards[0].id, archived: true });
  await device.syncNow();

  expect(getCard(device, cards[0])).toMatchObject({ archived: true, dailyLimit: 2 });
});

test('an edit keeps a field that it gives as undefined', async () => {
  const { device, cards } = await createTestFamily({ cards: [{ archived: true }] });

  await device.services.catalog.saveCard({ id: cards[0].id, archived: undefined });

  expect(getCard(device, cards[0]).archived).toBe(true);
});

test('an edit from a device with a slow clock wins over the version that it edits', async () => {
  const { cards, joinDevice } = await createTestFamily({ cards: [{}] });
  const tablet = await joinDevice({ clock: createTestClock('2020-01-01T00:00:00Z') });
  await tablet.services.parentMode.unlock(TEST_PIN);

  await tablet.services.catalog.saveCard({ ...cards[0], title: 'Edited' });
  await tablet.syncNow();

  expect(getCard(tablet, cards[0]).title).toBe('Edited');
});

test('the later of two edits wins, even when it arrives first', async () => {
  const clock = createTestClock();
  const { device, cards, joinDevice } = await createTestFamily({ clock, cards: [{}] });
  const tablet = await joinDevice();
  await tablet.services.parentMode.unlock(TEST_PIN);
  tablet.setOffline(true);
  await tablet.services.catalog.saveCard({ ...cards[0], title: 'Earlier' });
  clock.advanceBy(1000);
  await device.services.catalog.saveCard({ ...cards[0], title: 'Later' });
  await device.syncNow();

  tablet.setOffline(false);
  await tablet.syncNow();

  expect(getCard(tablet, cards[0]).title).toBe('Later');
});
