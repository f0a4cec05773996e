import { formatWeekdays, getOrderedWeekdays } from '../../src/utils/weekdays';

test.each([
  ['Sunday', 0, [7, 1, 2, 3, 4, 5, 6]],
  ['Monday', 1, [1, 2, 3, 4, 5, 6, 7]],
  ['Saturday', 6, [6, 7, 1, 2, 3, 4, 5]],
])('orders a week that starts on %s', (_, firstWeekdayIndex, expected) => {
  expect(getOrderedWeekdays(firstWeekdayIndex)).toEqual(expected);
});

test.each([
  [[], 'Every day'],
  [[1, 2, 3, 4, 5], 'Mon–\u2060Fri'],
  [[7, 6], 'Weekends'],
  [[7, 1, 4], 'Mon, Thu, Sun'],
])('formats weekdays %j as "%s"', (weekdays, expected) => {
  expect(formatWeekdays(weekdays)).toBe(expected);
});
