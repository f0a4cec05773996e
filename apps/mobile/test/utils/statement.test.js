import { getDefaultDay, getTotals, summarizeDays } from '../../src/utils/statement';
import { buildEntry } from '../support/rowFactories';

describe('summarizeDays', () => {
  test('files a tap at 23:56 in New York under the New York date', () => {
    const entry = buildEntry({ loggedAt: '2026-07-01T03:56:00.000Z', utcOffsetMinutes: -240 });

    expect(Object.keys(summarizeDays([entry]))).toEqual(['2026-06-30']);
  });

  test('orders taps at 01:45 and, after clocks go back, 01:15 as they happened', () => {
    const earlier = buildEntry({ loggedAt: '2026-11-01T05:45:00.000Z', utcOffsetMinutes: -240 });
    const later = buildEntry({ loggedAt: '2026-11-01T06:15:00.000Z', utcOffsetMinutes: -300 });

    const days = summarizeDays([later, earlier]);

    expect(days['2026-11-01'].entries).toEqual([later, earlier]);
  });

  test("sums a day's net", () => {
    const entries = [buildEntry({ points: 15 }), buildEntry({ kind: 'fee', points: -5 })];

    expect(summarizeDays(entries)['2027-01-13'].net).toBe(10);
  });

  test("lists each of a day's kinds once, in a fixed order", () => {
    const entries = ['redemption', 'deposit', 'deposit'].map(kind => buildEntry({ kind }));

    expect(summarizeDays(entries)['2027-01-13'].kinds).toEqual(['deposit', 'redemption']);
  });
});

test('getTotals sums each kind and the net', () => {
  const entries = [
    buildEntry({ points: 40 }),
    buildEntry({ points: 15 }),
    buildEntry({ kind: 'fee', points: -5 }),
    buildEntry({ kind: 'redemption', points: -30 }),
    buildEntry({ kind: 'correction', points: 5 }),
  ];

  expect(getTotals(entries)).toEqual({
    deposit: 55,
    fee: -5,
    redemption: -30,
    correction: 5,
    net: 25,
  });
});

test.each([
  ['the latest settled day', '2027-01', ['2027-01-12', '2027-01-03'], '2027-01-12'],
  ['today in an empty current month', '2027-01', [], '2027-01-13'],
  ['the first day of another empty month', '2026-12', [], '2026-12-01'],
])('getDefaultDay returns %s', (description, month, settledDays, expected) => {
  expect(getDefaultDay({ month, settledDays, today: '2027-01-13' })).toBe(expected);
});
