import { findStreaks } from '../../src/utils/streaks';
import { buildCard } from '../support/rowFactories';

const WEDNESDAY = '2027-01-13';
const SCHOOL_DAYS = [1, 2, 3, 4, 5];

async function findDayCounts(loggedDays, { weekdays = [], today = WEDNESDAY } = {}) {
  const card = buildCard({ weekdays });
  const readEntries = async month =>
    loggedDays.filter(day => day.startsWith(month)).map(day => ({ day, sourceId: card.id }));
  const streaks = await findStreaks({ cards: [card], lastDay: today, today, readEntries });
  return streaks.map(streak => streak.dayCount);
}

test('counts consecutive days up to today', async () => {
  expect(await findDayCounts(['2027-01-11', '2027-01-12', WEDNESDAY])).toEqual([3]);
});

test('keeps a streak whose card has not been logged yet today', async () => {
  expect(await findDayCounts(['2027-01-11', '2027-01-12'])).toEqual([2]);
});

test('stops counting at a missed day', async () => {
  expect(await findDayCounts(['2027-01-10', '2027-01-12', WEDNESDAY])).toEqual([2]);
});

test('does not count several taps on one day as a streak', async () => {
  expect(await findDayCounts([WEDNESDAY, WEDNESDAY])).toEqual([]);
});

test('omits a streak that has ended', async () => {
  expect(await findDayCounts(['2027-01-09', '2027-01-10', '2027-01-11'])).toEqual([]);
});

test("continues a school-day card's streak over the weekend", async () => {
  const loggedDays = ['2027-01-08', '2027-01-11', '2027-01-12'];

  expect(await findDayCounts(loggedDays, { weekdays: SCHOOL_DAYS })).toEqual([3]);
});

test('continues a streak into an earlier month', async () => {
  const loggedDays = ['2026-12-30', '2026-12-31', '2027-01-01'];

  expect(await findDayCounts(loggedDays, { today: '2027-01-01' })).toEqual([3]);
});

test('reads no month before the one where the last streak ends', async () => {
  const readEntries = jest.fn(async () => []);

  await findStreaks({ cards: [buildCard()], lastDay: WEDNESDAY, today: WEDNESDAY, readEntries });

  expect(readEntries.mock.calls).toEqual([['2027-01']]);
});
