import {
  countDailyEntries,
  findOverLimitEntryIds,
  getDailyCountKey,
  hasReachedDailyLimit,
  isCardScheduled,
} from '../../src/utils/cardLimits';
import { buildEntry } from '../support/rowFactories';

const WEDNESDAY = '2027-01-13';
const SCOPE = { cardId: 'card', childId: 'mia', day: WEDNESDAY };

const buildCardEntry = fields => buildEntry({ sourceId: 'card', childId: 'mia', ...fields });

describe('isCardScheduled', () => {
  test.each([
    { weekdays: [], expected: true },
    { weekdays: [1, 3], expected: true },
    { weekdays: [6, 7], expected: false },
  ])('returns $expected on a Wednesday for weekdays $weekdays', ({ weekdays, expected }) => {
    expect(isCardScheduled({ weekdays }, WEDNESDAY)).toBe(expected);
  });
});

describe('hasReachedDailyLimit', () => {
  test.each([
    { dailyLimit: null, dailyCount: 500, expected: false },
    { dailyLimit: 2, dailyCount: 1, expected: false },
    { dailyLimit: 2, dailyCount: 2, expected: true },
    { dailyLimit: 2, dailyCount: 3, expected: true },
  ])('returns $expected for $dailyCount of $dailyLimit', ({ dailyLimit, dailyCount, expected }) => {
    expect(hasReachedDailyLimit({ dailyLimit }, dailyCount)).toBe(expected);
  });
});

describe('countDailyEntries', () => {
  test('counts settled and unsettled entries together', () => {
    const counts = countDailyEntries([buildCardEntry(), buildCardEntry({ status: 'settled' })]);

    expect(counts[getDailyCountKey(SCOPE)]).toBe(2);
  });

  test.each([
    ['child', { childId: 'leo' }],
    ['card', { sourceId: 'other-card' }],
    ['local day', { loggedAt: '2027-01-13T04:56:00.000Z', utcOffsetMinutes: -300 }],
  ])('counts another %s separately', (_, fields) => {
    const counts = countDailyEntries([buildCardEntry(), buildCardEntry(fields)]);

    expect(counts[getDailyCountKey(SCOPE)]).toBe(1);
  });
});

describe('findOverLimitEntryIds', () => {
  const morningEntry = buildCardEntry({ loggedAt: '2027-01-13T07:00:00.000Z' });
  const eveningEntry = buildCardEntry({ loggedAt: '2027-01-13T19:00:00.000Z' });
  const cards = { card: { dailyLimit: 1 } };

  test('returns the entries logged after the limit was reached', () => {
    const entryIds = findOverLimitEntryIds([eveningEntry, morningEntry], cards);

    expect([...entryIds]).toEqual([eveningEntry.id]);
  });

  test('returns an earlier entry when a later one is already settled', () => {
    const entries = [morningEntry, { ...eveningEntry, status: 'settled' }];

    expect([...findOverLimitEntryIds(entries, cards)]).toEqual([morningEntry.id]);
  });

  test('gives each child a limit of their own', () => {
    const entries = [morningEntry, { ...eveningEntry, childId: 'leo' }];

    expect(findOverLimitEntryIds(entries, cards).size).toBe(0);
  });

  test('ignores one-off points', () => {
    const entries = [buildCardEntry({ sourceId: null }), buildCardEntry({ sourceId: null })];

    expect(findOverLimitEntryIds(entries, cards).size).toBe(0);
  });
});
