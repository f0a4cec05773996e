import { getHabitEntries, getMostFrequent, getWeeklyTotals } from '../../src/utils/insights';
import { buildEntry } from '../support/rowFactories';

const buildHabitEntry = (day, fields) =>
  buildEntry({ day, loggedAt: `${day}T12:00:00.000Z`, sourceId: 'card', ...fields });

describe('getHabitEntries', () => {
  const filter = { childId: 'maya', correctionIds: { reversed: 'correction' } };

  test.each(['deposit', 'fee'])('keeps a %s, with its day', kind => {
    const entry = buildEntry({ childId: 'maya', kind });

    expect(getHabitEntries([entry], filter)).toEqual([{ ...entry, day: '2027-01-13' }]);
  });

  test.each([
    ["a sibling's entry", { childId: 'leo' }],
    ['a redemption', { kind: 'redemption' }],
    ['a correction', { kind: 'correction' }],
    ['a reversed entry', { id: 'reversed' }],
  ])('omits %s', (description, fields) => {
    expect(getHabitEntries([buildEntry({ childId: 'maya', ...fields })], filter)).toEqual([]);
  });
});

describe('getWeeklyTotals', () => {
  const options = { lastDay: '2027-01-13', firstWeekdayIndex: 1 };

  test.each([
    ['Sunday', 0, '2027-01-10'],
    ['Monday', 1, '2027-01-04'],
    ['Saturday', 6, '2027-01-09'],
  ])('starts the week on %s where the device does', (name, firstWeekdayIndex, expected) => {
    const weeks = getWeeklyTotals([], { lastDay: '2027-01-10', firstWeekdayIndex });

    expect(weeks.at(-1).firstDay).toBe(expected);
  });

  test('nets each of six weeks, also one that spans two years', () => {
    const entries = [
      buildHabitEntry('2026-12-28', { points: 10 }),
      buildHabitEntry('2027-01-03', { points: 15 }),
      buildHabitEntry('2027-01-04', { kind: 'fee', points: -5 }),
    ];

    expect(getWeeklyTotals(entries, options).map(week => week.net)).toEqual([0, 0, 0, 25, -5, 0]);
  });
});

describe('getMostFrequent', () => {
  const options = { kind: 'deposit', lastDay: '2027-01-13' };

  test('ranks by count, not by points', () => {
    const entries = [
      buildHabitEntry('2027-01-01', { sourceId: 'rare', points: 100 }),
      buildHabitEntry('2027-01-02', { sourceId: 'frequent', points: 1 }),
      buildHabitEntry('2027-01-03', { sourceId: 'frequent', points: 1 }),
    ];

    expect(getMostFrequent(entries, options).map(({ key }) => key)).toEqual(['frequent', 'rare']);
  });

  test('compares an unfinished month with the same days of the month before', () => {
    const entries = ['2026-12-13', '2026-12-14', '2027-01-02'].map(day => buildHabitEntry(day));

    expect(getMostFrequent(entries, options)).toMatchObject([{ count: 1, previousCount: 1 }]);
  });

  test('compares a finished month with all of a longer month before', () => {
    const entries = ['2027-01-31', '2027-02-28'].map(day => buildHabitEntry(day));

    expect(getMostFrequent(entries, { ...options, lastDay: '2027-02-28' })).toMatchObject([
      { count: 1, previousCount: 1 },
    ]);
  });

  test('has no previousCount when the month before has no entries', () => {
    const entries = [buildHabitEntry('2027-01-02')];

    expect(getMostFrequent(entries, options)).toMatchObject([{ previousCount: null }]);
  });

  test('has a previousCount of 0 when the month before has only other entries', () => {
    const entries = [buildHabitEntry('2026-12-30', { kind: 'fee' }), buildHabitEntry('2027-01-02')];

    expect(getMostFrequent(entries, options)).toMatchObject([{ previousCount: 0 }]);
  });

  test('counts a renamed card once, under its latest title', () => {
    const entries = [
      buildHabitEntry('2027-01-05', { titleSnapshot: 'Tidy bedroom' }),
      buildHabitEntry('2027-01-02', { titleSnapshot: 'Tidy room' }),
    ];

    expect(getMostFrequent(entries, options)).toMatchObject([{ title: 'Tidy bedroom', count: 2 }]);
  });

  test('counts one-off points with different reasons separately', () => {
    const entries = ['Helped Gran', 'Washed the car'].map(titleSnapshot =>
      buildHabitEntry('2027-01-05', { sourceId: null, titleSnapshot })
    );

    expect(getMostFrequent(entries, options)).toHaveLength(2);
  });

  test('lists a fee that has stopped since the month before', () => {
    const entries = [buildHabitEntry('2026-12-05', { kind: 'fee' })];

    expect(getMostFrequent(entries, { ...options, kind: 'fee' })).toMatchObject([
      { count: 0, previousCount: 1 },
    ]);
  });
});
