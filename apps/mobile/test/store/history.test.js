import {
  createEmptyMonth,
  groupChangesByMonth,
  mergeMonthChanges,
} from '../../src/store/reducers/history';
import {
  buildChanges,
  buildData,
  buildEntry,
  buildMedia,
  buildSettlement,
} from '../support/rowFactories';

const groupRows = (rows, previousRows) =>
  groupChangesByMonth(buildChanges(rows), buildData(previousRows));

test('files an entry under the month of the place where it was logged', () => {
  const entry = buildEntry({
    status: 'settled',
    loggedAt: '2027-02-01T04:56:00.000Z',
    utcOffsetMinutes: -300,
  });

  expect(Object.keys(groupRows({ entries: [entry] }))).toEqual(['2027-01']);
});

test('files a settlement under the month of each of its entries', () => {
  const settlement = buildSettlement();
  const entries = ['2027-01-31T12:00:00.000Z', '2027-02-01T12:00:00.000Z'].map(loggedAt =>
    buildEntry({ status: 'settled', settlementId: settlement.id, loggedAt })
  );

  expect(groupRows({ entries, settlements: [settlement] })).toMatchObject({
    '2027-01': { settlements: [settlement] },
    '2027-02': { settlements: [settlement] },
  });
});

test('files neither an unsettled entry nor its media', () => {
  const entry = buildEntry();

  expect(groupRows({ entries: [entry], media: [buildMedia({ entryId: entry.id })] })).toEqual({});
});

test('files the media of an entry when that entry is settled', () => {
  const media = buildMedia();
  const entry = buildEntry({ id: media.entryId, mediaId: media.id });

  const changesByMonth = groupRows(
    { entries: [{ ...entry, status: 'settled' }] },
    { entries: [entry], media: [media] }
  );

  expect(changesByMonth['2027-01'].media).toEqual([media]);
});

test('files media that arrives after its entry has moved to history', () => {
  const media = buildMedia({ day: '2026-12-24' });

  expect(groupRows({ media: [media] })['2026-12'].media).toEqual([media]);
});

test('merging the same changes twice gives the same month', () => {
  const changes = { entries: [buildEntry()], settlements: [buildSettlement()], media: [] };
  const monthData = mergeMonthChanges(createEmptyMonth(), changes);

  expect(mergeMonthChanges(monthData, changes)).toEqual(monthData);
});
