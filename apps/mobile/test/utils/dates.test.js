import {
  addDays,
  formatEntryTime,
  formatRelativeDay,
  getEntryDay,
  getEntryMonth,
  getIsoWeekday,
  getLocalDay,
} from '../../src/utils/dates';

const LATE_NEW_YORK_ENTRY = { loggedAt: '2026-09-01T03:56:00.000Z', utcOffsetMinutes: -240 };

test.each([
  ['23:56 in New York', LATE_NEW_YORK_ENTRY.loggedAt, -240, '2026-08-31'],
  ['00:00 in Madrid', '2026-08-31T22:00:00.000Z', 120, '2026-09-01'],
  ['00:00 in Kathmandu', '2026-08-31T18:15:00.000Z', 345, '2026-09-01'],
])('dates an entry from %s by its own offset', (_, loggedAt, utcOffsetMinutes, expected) => {
  expect(getEntryDay({ loggedAt, utcOffsetMinutes })).toBe(expected);
});

test('files an entry under the month where it was logged', () => {
  expect(getEntryMonth(LATE_NEW_YORK_ENTRY)).toBe('2026-08');
});

test.each([
  ['HH:mm', '23:56'],
  ['h:mm A', '11:56 PM'],
])('formats the time where an entry was logged as %s', (timeFormat, expected) => {
  expect(formatEntryTime(LATE_NEW_YORK_ENTRY, timeFormat)).toBe(expected);
});

test("changes the local day at the device's midnight", () => {
  const midnight = new Date(2027, 1, 1).getTime();

  expect([midnight - 1, midnight].map(getLocalDay)).toEqual(['2027-01-31', '2027-02-01']);
});

test.each([
  ['2027-01-31', 1, '2027-02-01'],
  ['2027-01-01', -1, '2026-12-31'],
  ['2028-02-28', 1, '2028-02-29'],
])('%s plus %d days is %s', (day, dayCount, expected) => {
  expect(addDays(day, dayCount)).toBe(expected);
});

test.each([
  ['Monday', 1, '2027-01-11'],
  ['Sunday', 7, '2027-01-17'],
])('numbers %s as weekday %d', (_, expected, day) => {
  expect(getIsoWeekday(day)).toBe(expected);
});

test.each([
  ['2027-01-13', 'Today'],
  ['2027-01-12', 'Yesterday'],
  ['2027-01-11', 'Monday, 11 January'],
  ['2026-12-31', 'Thursday, 31 December 2026'],
])('formats %s as "%s" on 13 January 2027', (day, expected) => {
  expect(formatRelativeDay(day, '2027-01-13')).toBe(expected);
});
