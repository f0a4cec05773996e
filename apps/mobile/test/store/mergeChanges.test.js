import { combinePages } from '../../src/store/reducers/combinePages';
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
const RECENT = '2027-01-20T08:00:00.000Z';
const OLD = '2027-01-02T08:00:00.000Z';

const mergeRows = (rows, previousRows) =>
  mergeChanges(buildData({ family, ...previousRows }), buildChanges(rows));

test.each([
  ['keeps an old unsettled entry', { status: 'today', loggedAt: OLD }, true],
  ['keeps a recently settled entry', { status: 'settled', loggedAt: RECENT }, true],
  ['drops an old settled entry', { status: 'settled', loggedAt: OLD }, false],
  ['drops a deleted entry', { status: 'deleted', loggedAt: RECENT }, false],
])('%s', (_title, fields, isKept) => {
  const entry = buildEntry();

  const data = mergeRows({ entries: [{ ...entry, ...fields }] }, { entries: [entry] });

  expect(entry.id in data.entries).toBe(isKept);
});

test.each([
  ['keeps an old pending request', { status: 'pending', resolvedAt: null }, true],
  ['keeps a recently answered request', { status: 'declined', resolvedAt: RECENT }, true],
  ['drops a request answered long ago', { status: 'approved', resolvedAt: OLD }, false],
])('%s', (_title, fields, isKept) => {
  const request = buildRewardRequest({ requestedAt: OLD, ...fields });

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
  const correction = buildEntry({ status: 'settled', loggedAt: OLD, correctedEntryId: 'original' });

  expect(mergeRows({ entries: [correction] }).correctionIds).toEqual({ original: correction.id });
});

test('keeps a field that the app does not know', () => {
  const card = buildCard({ sticker: 'gold' });

  expect(mergeRows({ cards: [card] }).cards[card.id].sticker).toBe('gold');
});

describe('combinePages', () => {
  test('keeps only the latest version of a row', () => {
    const card = buildCard();
    const editedCard = { ...card, title: 'Edited' };
    const pages = [buildChanges({ cards: [card] }), buildChanges({ cards: [editedCard] })];

    expect(combinePages(pages).cards).toEqual([editedCard]);
  });

  test('keeps a family that only an earlier page has', () => {
    expect(combinePages([buildChanges({ family }), buildChanges()]).family).toBe(family);
  });
});
