import { formatHoursAndMinutes } from '../../src/utils/durations';

test.each([
  [1440, '24 h'],
  [1438, '23 h 58 min'],
  [5, '5 min'],
])('formatHoursAndMinutes formats %i as "%s"', (totalMinutes, expected) => {
  expect(formatHoursAndMinutes(totalMinutes)).toBe(expected);
});
