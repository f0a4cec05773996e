import { mergeChanges } from '../../src/store/reducers/mergeChanges';
import {
  buildCard,
  buildChanges,
  buildData,
  buildEntry,
  buildFamily,
  buildMedia,
  buildRewardRequest,
} from '../support/rowFactories';

const family = buildFamily({ lastSettledAt: '2027-01-20T20:00:00.000Z' });
const RECENT_TIME = '2027-01-20T08:00:00.000Z';
const OLD_TIME = '2027-01-02T08:00:00.000Z';

const mergeRows = (rows, previousRows) =>
  mergeChanges(buildData({ family, ...previousRows }), buildChanges(rows));

test.each([
  ['keeps an old unsettled entry', { status: 'today', loggedAt: OLD_TIME }, true],
  ['keeps a recently settled entry', { status: 'settled', loggedAt: RECENT_TIME }, true],
  ['drops an old settled entry', { status: 'settled', loggedAt: OLD_TIME }, false],
  ['drops a deleted entry', { status: 'deleted', loggedAt: RECENT_TIME }, false],
])('%s', (_title, fields, isKept) => {
  const entry = buildEntry();

  const data = mergeRows({ entries: [{ ...entry, ...fields }] }, { entries: [entry] });

  expect(entry.id in data.entries).toBe(isKept);
});

test.each([
  ['keeps an old pending request', { status: 'pending', resolvedAt: null }, true],
  ['keeps a recently answered request', { status: 'declined', resolvedAt: RECENT_TIME }, true],
  ['drops a request answered long ago', { status: 'approved', resolvedAt: OLD_TIME }, false],
])('%s', (_title, fields, isKept) => {
  const request = buildRewardRequest({ requestedAt: OLD_TIME, ...fields });

  const data = mergeRows({ rewardRequests: [request] });

  expect(request.id in data.rewardRequests).toBe(isKept);
});

test('drops the media of a deleted entry', () => {
  const entry = buildEntry();
  const previousRows = { entries: [entry], media: [buildMedia({ entryId: entry.id })] };

  const data = mergeRows({ entries: [{ ...entry, status: 'deleted' }] }, previousRows);

  expect(data.media).toEqual({});
});

test('indexes a correction of any age by the entry that it corrects', () => {
  const correction = buildEntry({
    status: 'settled',
    loggedAt: OLD_TIME,
    correctedEntryId: 'original',
  });

  expect(mergeRows({ entries: [correction] }).correctionIds).toEqual({ original: correction.id });
});

test('keeps a field that the app does not know', () => {
  const card = buildCard({ sticker: 'gold' });

  expect(mergeRows({ cards: [card] }).cards[card.id].sticker).toBe('gold');
});
