import { UNDO_WINDOW_MS } from '../../src/config/limits';
import { createTestClock } from '../support/createTestClock';
import { createTestFamily } from '../support/createTestFamily';

let family;
let tablet;
let tabletClock;

const getRemainingUndoMs = entryId => tablet.services.arrivals.getRemainingUndoMs(entryId);
const waitForEntry = entryId => tablet.waitForState(state => entryId in state.data.entries);

async function sendEntry(device = family.device) {
  const entryId = await family.logCard(device);
  await device.syncNow();
  return entryId;
}

beforeEach(async () => {
  family = await createTestFamily({ clock: createTestClock('2027-01-13T12:00:00'), cards: [{}] });
  // An hour ahead of the server and of the other device.
  tabletClock = createTestClock('2027-01-13T13:00:00');
  tablet = await family.joinDevice({ clock: tabletClock });
});

test("counts down from the arrival of another device's entry", async () => {
  const entryId = await sendEntry();
  await waitForEntry(entryId);

  tabletClock.advanceBy(2000);

  expect(getRemainingUndoMs(entryId)).toBe(UNDO_WINDOW_MS - 2000);
});

test('does not restart the window when the entry is edited', async () => {
  const entryId = await sendEntry();
  await waitForEntry(entryId);
  tabletClock.advanceBy(2000);

  await family.device.services.entries.annotateEntry(entryId, 'Well done');
  await tablet.waitForState(state => state.data.entries[entryId].note === 'Well done');

  expect(getRemainingUndoMs(entryId)).toBe(UNDO_WINDOW_MS - 2000);
});

test("has no window for this device's own entry", async () => {
  expect(getRemainingUndoMs(await sendEntry(tablet))).toBe(0);
});

test('has no window for an entry that arrives at start-up', async () => {
  tablet.platformAdapters.lifecycle.setForeground(false);
  const entryId = await sendEntry();

  await tablet.restart();
  await waitForEntry(entryId);

  expect(getRemainingUndoMs(entryId)).toBe(0);
});

test('has no window for an older entry that arrives on resume', async () => {
  tablet.platformAdapters.lifecycle.setForeground(false);
  const entryId = await sendEntry();
  tabletClock.advanceBy(UNDO_WINDOW_MS);

  tablet.platformAdapters.lifecycle.setForeground(true);
  await waitForEntry(entryId);

  expect(getRemainingUndoMs(entryId)).toBe(0);
});

test('has no window for an entry that arrives after reconnecting', async () => {
  tablet.setOffline(true);
  await tablet.waitForState(state => state.isOffline);
  const entryId = await sendEntry();

  tablet.setOffline(false);
  await waitForEntry(entryId);

  expect(getRemainingUndoMs(entryId)).toBe(0);
});
