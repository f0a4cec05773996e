import { createTestClock } from './createTestClock';
import { createTestFamily, settleLog } from './createTestFamily';

/** Adds a 1-point entry on each of `days` and settles them. Resolves with their ids. */
export async function settleDays({ device, child }, days) {
  const fields = { childId: child.id, kind: 'deposit', title: 'Helped', icon: '⭐', points: 1 };
  const entryIds = await Promise.all(
    days.map(day => device.services.entries.addEntry({ ...fields, day }))
  );
  await settleLog(device);
  return entryIds;
}

/** Like `createTestFamily`, with its `clock` and the `entryIds` of `settleDays`. */
export async function createFamilyWithHistory(days = ['2026-11-05', '2027-01-05']) {
  const clock = createTestClock('2027-01-13T12:00:00Z');
  const family = await createTestFamily({ clock, cards: [{}] });
  return { ...family, clock, entryIds: await settleDays(family, days) };
}

/** Resolves with the ids of the settled entries of `month`. */
export async function readEntryIds(device, month) {
  const { entries } = await device.services.history.readMonth(month);
  return Object.keys(entries);
}
