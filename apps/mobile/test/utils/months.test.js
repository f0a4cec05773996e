import { getLastDayOfMonth, listMonths } from '../../src/utils/months';

test('listMonths includes both ends across a new year', () => {
  expect(listMonths('2026-11', '2027-01')).toEqual(['2026-11', '2026-12', '2027-01']);
});

test.each([
  ['2027-01', '2027-01-31'],
  ['2027-02', '2027-02-28'],
  ['2028-02', '2028-02-29'],
])('the last day of %s is %s', (month, expected) => {
  expect(getLastDayOfMonth(month)).toBe(expected);
});
