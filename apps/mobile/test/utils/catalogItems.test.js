import {
  filterItemsByTitle,
  formatItemRestrictions,
  groupItemsByKind,
  moveItem,
} from '../../src/utils/catalogItems';

const DEPOSIT = { title: 'Tidy room', kind: 'deposit' };
const FEE = { title: 'Shouting', kind: 'fee' };

test('groups deposits before fees', () => {
  expect(groupItemsByKind([FEE, DEPOSIT])).toEqual([
    { title: 'Deposits', items: [DEPOSIT] },
    { title: 'Fees', items: [FEE] },
  ]);
});

test('filters by part of a title, ignoring case and spacing', () => {
  expect(filterItemsByTitle([DEPOSIT, FEE], ' ROOM ')).toEqual([DEPOSIT]);
});

test.each([
  [0, 1, ['b', 'a', 'c']],
  [0, 2, ['b', 'c', 'a']],
  [2, 0, ['c', 'a', 'b']],
])('moves an item from index %d to %d', (fromIndex, toIndex, expected) => {
  expect(moveItem(['a', 'b', 'c'], fromIndex, toIndex)).toEqual(expected);
});

test.each([
  [{ childIds: [], dailyLimit: null, weekdays: [] }, ''],
  [{ dailyLimit: 3 }, '3 times a day'],
  [{ childIds: ['leo'], dailyLimit: 1, weekdays: [6, 7] }, 'For Leo · Once a day · Weekends'],
])('formats the restrictions %j as "%s"', (item, expected) => {
  const children = [
    { id: 'mia', name: 'Mia' },
    { id: 'leo', name: 'Leo' },
  ];

  expect(formatItemRestrictions(item, children)).toBe(expected);
});
