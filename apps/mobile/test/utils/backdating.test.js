import { getBackdatedTimestamp, isBackdated } from '../../src/utils/backdating';
import { getUtcOffsetMinutes } from '../../src/utils/dates';

const NEW_YORK_NOON = { loggedAt: '2027-01-12T17:00:00.000Z', utcOffsetMinutes: -300 };

test.each([
  ['an ordinary day', '2027-01-12'],
  ['the day that the clocks change in the United States', '2027-03-14'],
  ['the day that the clocks change in Europe', '2027-10-31'],
])('recognizes an unsent entry that was added for %s', (_, day) => {
  const timestamp = getBackdatedTimestamp(day);
  const entry = {
    loggedAt: new Date(timestamp).toISOString(),
    utcOffsetMinutes: getUtcOffsetMinutes(timestamp),
    receivedAt: null,
  };

  expect(isBackdated(entry)).toBe(true);
});

test('recognizes an entry from another time zone that was added just after midnight', () => {
  expect(isBackdated({ ...NEW_YORK_NOON, receivedAt: '2027-01-13T05:00:01.000Z' })).toBe(true);
});

test.each([
  ['a tap at exactly noon', { receivedAt: '2027-01-12T17:00:00.080Z' }],
  ['a future time that the server clamped to noon', { receivedAt: NEW_YORK_NOON.loggedAt }],
  ['an unsent tap just after noon', { loggedAt: '2027-01-12T17:00:00.001Z', receivedAt: null }],
])('does not mistake %s for a backdated entry', (_, fields) => {
  expect(isBackdated({ ...NEW_YORK_NOON, ...fields })).toBe(false);
});
