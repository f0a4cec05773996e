import { formatHoursAndMinutes, formatMinutesAndSeconds } from '../../src/utils/durations';

test.each([
  [300, '5:00'],
  [61, '1:01'],
  [0, '0:00'],
])('formatMinutesAndSeconds formats %i as "%s"', (totalSeconds, expected) => {
  expect(formatMinutesAndSeconds(totalSeconds)).toBe(expected);
});

test.each([
  [1440, '24 h'],
  [1438, '23 h 58 min'],
  [5, '5 min'],
])('formatHoursAndMinutes formats %i as "%s"', (totalMinutes, expected) => {
  expect(formatHoursAndMinutes(totalMinutes)).toBe(expected);
});
