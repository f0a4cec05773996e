import {
  getReviewFlags,
  groupEntriesByDay,
  groupRepeatedEntries,
  isLateArrival,
  summarizeSettlement,
} from '../../src/utils/settlementReview';
import { buildChild, buildEntry } from '../support/rowFactories';

const loggedAt = '2027-01-13T08:00:00.000Z';

describe('isLateArrival', () => {
  test.each([
    [false, null],
    [false, '2027-01-13T08:10:00.000Z'],
    [true, '2027-01-13T08:10:01.000Z'],
  ])('returns %s for an 08:00 entry received at %s', (expected, receivedAt) => {
    expect(isLateArrival({ loggedAt, receivedAt })).toBe(expected);
  });
});

describe('groupEntriesByDay', () => {
  test('groups by the day where each entry was logged, newest day first', () => {
    const newYorkEntry = buildEntry({
      loggedAt: '2027-01-14T04:56:00.000Z',
      utcOffsetMinutes: -300,
    });
    const tokyoEntry = buildEntry({ loggedAt: '2027-01-14T01:00:00.000Z', utcOffsetMinutes: 540 });

    expect(groupEntriesByDay([newYorkEntry, tokyoEntry])).toEqual([
      { day: '2027-01-14', entries: [tokyoEntry] },
      { day: '2027-01-13', entries: [newYorkEntry] },
    ]);
  });
});

describe('groupRepeatedEntries', () => {
  const entry = buildEntry();

  test('collapses taps of one card', () => {
    const entries = [entry, { ...entry, id: 'repeat' }];

    expect(Object.values(groupRepeatedEntries(entries))).toEqual([entries]);
  });

  test.each([
    ['other points', { points: 20 }],
    ['another title', { titleSnapshot: 'Get up' }],
    ['evidence', { mediaId: 'media' }],
    ['a note', { note: 'Without an alarm' }],
  ])('keeps an entry with %s apart', (_, fields) => {
    const entries = [entry, { ...entry, id: 'repeat', ...fields }];

    expect(Object.values(groupRepeatedEntries(entries))).toHaveLength(2);
  });
});

describe('getReviewFlags', () => {
  const onTimeEntry = buildEntry({ loggedAt, receivedAt: loggedAt });
  const lateEntry = buildEntry({ loggedAt, receivedAt: '2027-01-14T08:00:00.000Z' });
  const overLimitEntryIds = new Set([lateEntry.id]);

  test('returns no flag for an ordinary entry', () => {
    expect(getReviewFlags([onTimeEntry], overLimitEntryIds)).toEqual([]);
  });

  test('returns flags without a count when they apply to every entry', () => {
    expect(getReviewFlags([lateEntry], overLimitEntryIds)).toEqual([
      'Arrived late',
      'Over daily limit',
    ]);
  });

  test('returns flags with a count when they apply to some entries', () => {
    expect(getReviewFlags([onTimeEntry, lateEntry], overLimitEntryIds)).toEqual([
      '1 arrived late',
      '1 over daily limit',
    ]);
  });
});

describe('summarizeSettlement', () => {
  const [mia, leo, ava] = [buildChild(), buildChild(), buildChild({ archived: true })];
  const entries = [
    buildEntry({ childId: ava.id, points: 10 }),
    buildEntry({ childId: mia.id, points: 15 }),
    buildEntry({ childId: mia.id, points: -20 }),
  ];

  test('totals the entries of every child', () => {
    expect(summarizeSettlement(entries, [mia, leo, ava])).toMatchObject({ net: 5, entryCount: 3 });
  });

  test('gives the net of each child with entries, in display order', () => {
    const { childSummaries } = summarizeSettlement(entries, [mia, leo, ava]);

    expect(childSummaries).toMatchObject([
      { child: mia, net: -5 },
      { child: ava, net: 10 },
    ]);
  });
});
