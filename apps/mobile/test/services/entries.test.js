import { selectUnsettledEntries } from '../../src/store/selectors/entries';
import { formatEntryTime, getEntryDay } from '../../src/utils/dates';
import { createTestClock } from '../support/createTestClock';
import { createTestFamily, settleLog, TEST_PIN } from '../support/createTestFamily';

const NEW_YORK_SUMMER_OFFSET = -240;
const NEW_YORK_WINTER_OFFSET = -300;
const TOKYO_OFFSET = 540;

afterEach(() => jest.restoreAllMocks());

function setUtcOffset(utcOffsetMinutes) {
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-utcOffsetMinutes);
}

const formatDayAndTime = entry => formatEntryTime(entry, 'YYYY-MM-DD HH:mm');
const getLog = device => selectUnsettledEntries(device.getState());

async function createFamilyAt(time) {
  const clock = createTestClock(time);
  return { clock, ...(await createTestFamily({ clock, cards: [{}] })) };
}

test('a fee card logs negative points', async () => {
  const { device, logCard } = await createTestFamily({ cards: [{ kind: 'fee', points: 5 }] });

  await logCard();

  expect(getLog(device)).toMatchObject([{ kind: 'fee', points: -5 }]);
});

test('an entry keeps the title that its card had at the tap', async () => {
  const { device, cards, logCard } = await createTestFamily({ cards: [{ title: 'Be kind' }] });
  await logCard();

  await device.services.catalog.saveCard({ ...cards[0], title: 'Share toys' });
  await device.syncNow();

  expect(getLog(device)[0].titleSnapshot).toBe('Be kind');
});

test('logging the same entryId again queues nothing', async () => {
  const { device, logCard } = await createTestFamily({ cards: [{}] });
  device.setOffline(true);
  const entryId = await logCard();

  await logCard(device, { entryId });

  expect(device.getState().pendingOps).toHaveLength(1);
});

test('an entry for an earlier day falls on that day', async () => {
  const { device, child, cards } = await createFamilyAt('2027-01-13T12:00:00Z');

  await device.services.entries.addEntry({ ...cards[0], childId: child.id, day: '2027-01-10' });

  expect(getLog(device).map(getEntryDay)).toEqual(['2027-01-10']);
});

test('a tap at 23:56 in New York keeps its date and time on a device in Tokyo', async () => {
  setUtcOffset(NEW_YORK_SUMMER_OFFSET);
  const { device, clock, logCard, joinDevice } = await createFamilyAt('2026-08-01T03:56:00Z');
  await logCard();
  clock.setTime('2026-08-01T12:00:00Z');
  await device.services.parentMode.unlock(TEST_PIN);
  await settleLog(device);

  setUtcOffset(TOKYO_OFFSET);
  const tablet = await joinDevice();
  const { entries } = await tablet.services.history.readMonth('2026-07');

  expect(Object.values(entries).map(formatDayAndTime)).toEqual(['2026-07-31 23:56']);
});

test('taps before and after the clocks go back stay in the order they happened', async () => {
  setUtcOffset(NEW_YORK_SUMMER_OFFSET);
  const { device, clock, logCard } = await createFamilyAt('2026-11-01T05:45:00Z');
  await logCard();

  setUtcOffset(NEW_YORK_WINTER_OFFSET);
  clock.setTime('2026-11-01T06:15:00Z');
  await logCard();

  expect(getLog(device).map(formatDayAndTime)).toEqual(['2026-11-01 01:15', '2026-11-01 01:45']);
});

test('a tap after midnight falls on the new day, and the earlier entry keeps its date', async () => {
  setUtcOffset(TOKYO_OFFSET);
  const { device, clock, logCard } = await createFamilyAt('2027-01-31T23:59:00+09:00');
  await logCard();

  clock.advanceBy(2 * 60_000);
  await logCard();

  expect(getLog(device).map(getEntryDay)).toEqual(['2027-02-01', '2027-01-31']);
});
