import { createInitialState } from '../../src/store/createAppStore';
import { createEmptyMonth } from '../../src/store/reducers/history';
import {
  selectActiveCards,
  selectAllCards,
  selectChildCards,
} from '../../src/store/selectors/catalog';
import { selectHasSiblings, selectSelectedChild } from '../../src/store/selectors/children';
import { selectDailyCount } from '../../src/store/selectors/dailyCounts';
import {
  selectEntry,
  selectEntryMedia,
  selectUnsettledEntries,
  selectUnsettledNet,
} from '../../src/store/selectors/entries';
import { selectActiveDevices } from '../../src/store/selectors/family';
import {
  buildCard,
  buildChild,
  buildData,
  buildDevice,
  buildEntry,
  buildMedia,
} from '../support/rowFactories';

const buildState = (rows, fields) => ({
  ...createInitialState(),
  data: buildData(rows),
  ...fields,
});
const getIds = rows => rows.map(row => row.id);

describe('children', () => {
  const children = [
    buildChild({ id: 'archived', sortOrder: 0, archived: true }),
    buildChild({ id: 'first', sortOrder: 1 }),
    buildChild({ id: 'second', sortOrder: 2 }),
    buildChild({ id: 'third', sortOrder: 3 }),
  ];

  test.each([
    ['the first active child by default', null, undefined, 'first'],
    ['the chosen child', null, 'second', 'second'],
    ['the assigned child over the chosen one', 'third', 'second', 'third'],
    ['the first child when the chosen one is archived', null, 'archived', 'first'],
    ['the chosen child when the assigned one is archived', 'archived', 'second', 'second'],
  ])('selects %s', (_title, childId, selectedChildId, expectedId) => {
    const device = buildDevice({ childId });
    const state = buildState(
      { children, devices: [device] },
      { deviceId: device.id, preferences: { selectedChildId } }
    );

    expect(selectSelectedChild(state).id).toBe(expectedId);
  });

  test('an archived child is not a sibling', () => {
    expect(selectHasSiblings(buildState({ children: children.slice(0, 2) }))).toBe(false);
  });
});

describe('cards', () => {
  const state = buildState({
    children: [buildChild({ id: 'child' })],
    cards: [
      buildCard({ id: 'own', sortOrder: 4, childIds: ['child'] }),
      buildCard({ id: 'sibling', sortOrder: 3, childIds: ['sibling'] }),
      buildCard({ id: 'deleted', sortOrder: 2, deleted: true }),
      buildCard({ id: 'archived', sortOrder: 1, archived: true }),
      buildCard({ id: 'shared', sortOrder: 0 }),
    ],
  });

  test('all cards are in display order, without deleted ones', () => {
    expect(getIds(selectAllCards(state))).toEqual(['shared', 'archived', 'sibling', 'own']);
  });

  test('active cards leave out archived ones', () => {
    expect(getIds(selectActiveCards(state))).toEqual(['shared', 'sibling', 'own']);
  });

  test("a child's cards leave out those of a sibling", () => {
    expect(getIds(selectChildCards(state))).toEqual(['shared', 'own']);
  });
});

describe('entries', () => {
  const state = buildState({
    entries: [
      buildEntry({ id: 'late', childId: 'mia', points: 15, loggedAt: '2027-01-13T18:00:00.000Z' }),
      buildEntry({ id: 'early', childId: 'leo', points: -5 }),
      buildEntry({ id: 'settled', childId: 'mia', status: 'settled' }),
      buildEntry({ id: 'undone', childId: 'mia', status: 'deleted' }),
    ],
  });

  test('the log has the unsettled entries, newest first', () => {
    expect(getIds(selectUnsettledEntries(state))).toEqual(['late', 'early']);
  });

  test.each([
    ['mia', 15],
    ['leo', -5],
    [undefined, 10],
  ])('the unsettled net for childId %s is %i', (childId, expectedNet) => {
    expect(selectUnsettledNet(state, childId)).toBe(expectedNet);
  });

  test('an undone entry is not found', () => {
    expect(selectEntry(state, 'undone')).toBeNull();
  });
});

describe('a loaded month', () => {
  const media = buildMedia();
  const entry = buildEntry({ id: media.entryId, mediaId: media.id, status: 'settled' });
  const monthData = {
    ...createEmptyMonth(),
    entries: { [entry.id]: entry },
    media: { [media.id]: media },
  };
  const state = buildState({}, { loadedMonths: { '2027-01': monthData } });

  test('supplies an older entry', () => {
    expect(selectEntry(state, entry.id, '2027-01')).toBe(entry);
  });

  test('supplies the media of an older entry', () => {
    expect(selectEntryMedia(state, entry)).toBe(media);
  });
});

test('active devices are in the order they joined, without removed ones', () => {
  const devices = [
    buildDevice({ id: 'second', joinedAt: '2027-01-14T08:00:00.000Z' }),
    buildDevice({ id: 'removed', removed: true }),
    buildDevice({ id: 'first', joinedAt: '2027-01-12T08:00:00.000Z' }),
  ];

  expect(getIds(selectActiveDevices(buildState({ devices })))).toEqual(['first', 'second']);
});

describe('daily count', () => {
  test.each([
    ['the first minute of the day at UTC+14', '2027-01-12T10:00:00.000Z', 840, 1],
    ['the last minute of the day at UTC-12', '2027-01-14T11:59:00.000Z', -720, 1],
    ['the last minute of the day before', '2027-01-12T23:59:00.000Z', 0, 0],
  ])(
    'goes by the local day of a tap in %s',
    (_title, loggedAt, utcOffsetMinutes, expectedCount) => {
      const entry = buildEntry({ loggedAt, utcOffsetMinutes });
      const scope = { cardId: entry.sourceId, childId: entry.childId, day: '2027-01-13' };

      expect(selectDailyCount(buildState({ entries: [entry] }), scope)).toBe(expectedCount);
    }
  );
});
