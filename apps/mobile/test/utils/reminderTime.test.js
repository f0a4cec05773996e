import { addMinutes, formatTimeOfDay } from '../../src/utils/reminderTime';

test.each([
  [{ hour: 19, minute: 45 }, 15, { hour: 20, minute: 0 }],
  [{ hour: 23, minute: 45 }, 15, { hour: 0, minute: 0 }],
  [{ hour: 0, minute: 0 }, -15, { hour: 23, minute: 45 }],
])('%j plus %d minutes is %j', (time, minuteCount, expected) => {
  expect(addMinutes(time, minuteCount)).toEqual(expected);
});

test.each([
  ['HH:mm', '19:30'],
  ['h:mm A', '7:30 PM'],
])('formats a time of day as %s', (timeFormat, expected) => {
  expect(formatTimeOfDay({ hour: 19, minute: 30 }, timeFormat)).toBe(expected);
});
