import { replayOps } from '../../src/store/reducers/replayOps';
import { getSortedRows } from '../../src/utils/sorting';
import {
  buildCard,
  buildChild,
  buildData,
  buildEntry,
  buildMedia,
  buildOp,
  buildReward,
  buildRewardRequest,
} from '../support/rowFactories';

const DEVICE_ID = 'this-device';

const replayOp = (data, type, payload) => replayOps(data, [buildOp(type, payload)], DEVICE_ID);

describe('entries', () => {
  test('a tap adds an unsettled entry from this device', () => {
    const data = replayOp(buildData(), 'entry.log', { id: 'entry', points: 15 });

    expect(data.entries.entry).toMatchObject({ status: 'today', deviceId: DEVICE_ID, points: 15 });
  });

  test('a tap that is already confirmed changes nothing', () => {
    const entry = buildEntry({ status: 'settled' });

    const data = replayOp(buildData({ entries: [entry] }), 'entry.log', { id: entry.id });

    expect(data.entries[entry.id]).toBe(entry);
  });

  test('a tap on a deleted card turns it into an archived one', () => {
    const card = buildCard({ deleted: true });

    const data = replayOp(buildData({ cards: [card] }), 'entry.log', {
      id: 'a',
      sourceId: card.id,
    });

    expect(data.cards[card.id]).toMatchObject({ deleted: false, archived: true, isUsed: true });
  });

  describe.each([
    ['entry.undo', {}, { status: 'deleted' }],
    ['entry.delete', {}, { status: 'deleted' }],
    ['entry.annotate', { note: 'Unprompted' }, { note: 'Unprompted' }],
    ['entry.move', { childId: 'sibling' }, { childId: 'sibling' }],
  ])('%s', (type, fields, expectedFields) => {
    const children = [buildChild({ id: 'sibling' })];

    test('changes an unsettled entry', () => {
      const entry = buildEntry();

      const data = replayOp(buildData({ children, entries: [entry] }), type, {
        id: entry.id,
        ...fields,
      });

      expect(data.entries[entry.id]).toEqual({ ...entry, ...expectedFields });
    });

    test('leaves a settled entry unchanged', () => {
      const entry = buildEntry({ status: 'settled' });

      const data = replayOp(buildData({ children, entries: [entry] }), type, {
        id: entry.id,
        ...fields,
      });

      expect(data.entries[entry.id]).toBe(entry);
    });
  });
});

describe('cards and rewards', () => {
  test('a new card goes last', () => {
    const cards = [buildCard({ sortOrder: 4 })];

    const data = replayOp(buildData({ cards }), 'card.save', { id: 'new' });

    expect(data.cards.new.sortOrder).toBe(5);
  });

  test.each([
    ['an earlier edit loses', '2027-01-13T07:59:59.999Z', 'Confirmed'],
    ['an edit with the same updatedAt wins', '2027-01-13T08:00:00.000Z', 'Edited'],
    ['a later edit wins', '2027-01-13T08:00:00.001Z', 'Edited'],
  ])('%s', (_title, updatedAt, expectedTitle) => {
    const card = buildCard({ title: 'Confirmed', updatedAt: '2027-01-13T08:00:00.000Z' });
    const edit = { id: card.id, title: 'Edited', updatedAt };

    const data = replayOp(buildData({ cards: [card] }), 'card.save', edit);

    expect(data.cards[card.id].title).toBe(expectedTitle);
  });

  test('a used card is not deleted', () => {
    const card = buildCard({ isUsed: true });

    const data = replayOp(buildData({ cards: [card] }), 'card.delete', { id: card.id });

    expect(data.cards[card.id].deleted).toBe(false);
  });

  test('a reorder puts the listed cards before the others', () => {
    const cards = ['a', 'b', 'c'].map((id, sortOrder) => buildCard({ id, sortOrder }));

    const data = replayOp(buildData({ cards }), 'card.reorder', { orderedIds: ['c', 'gone', 'b'] });

    expect(getSortedRows(data.cards).map(card => card.id)).toEqual(['c', 'b', 'a']);
  });

  test('deleting a reward clears the goal set on it', () => {
    const reward = buildReward();
    const child = buildChild({ goalRewardId: reward.id });
    const confirmedData = buildData({ rewards: [reward], children: [child] });

    const data = replayOp(confirmedData, 'reward.delete', { id: reward.id });

    expect(data.children[child.id].goalRewardId).toBeNull();
  });
});

describe('reward requests', () => {
  test.each([
    ['is not shown while the first is pending', 'pending', ['first']],
    ['is shown once the first is declined', 'declined', ['first', 'second']],
  ])('a second request for the same reward %s', (_title, status, expectedIds) => {
    const child = buildChild();
    const request = buildRewardRequest({ id: 'first', childId: child.id, status });
    const confirmedData = buildData({ children: [child], rewardRequests: [request] });
    const payload = { id: 'second', childId: child.id, rewardId: request.rewardId };

    const data = replayOp(confirmedData, 'request.create', payload);

    expect(Object.keys(data.rewardRequests)).toEqual(expectedIds);
  });

  test('an approved request cannot be cancelled', () => {
    const request = buildRewardRequest({ status: 'approved' });
    const confirmedData = buildData({ rewardRequests: [request] });

    const data = replayOp(confirmedData, 'request.cancel', { id: request.id });

    expect(data.rewardRequests[request.id].status).toBe('approved');
  });
});

test('media.fail leaves uploaded media unchanged', () => {
  const media = buildMedia({ uploadState: 'uploaded' });

  const data = replayOp(buildData({ media: [media] }), 'media.fail', { id: media.id });

  expect(data.media[media.id]).toBe(media);
});

test('an op of an unknown type changes nothing', () => {
  const confirmedData = buildData({ cards: [buildCard()] });

  expect(replayOp(confirmedData, 'badge.award', {})).toEqual(confirmedData);
});

test('a replay does not modify the confirmed data', () => {
  const confirmedData = buildData();

  replayOp(confirmedData, 'entry.log', { id: 'entry' });

  expect(confirmedData).toEqual(buildData());
});

test('each op sees the effect of the ops before it', () => {
  const ops = [buildOp('entry.log', { id: 'entry' }), buildOp('entry.undo', { id: 'entry' })];

  expect(replayOps(buildData(), ops, DEVICE_ID).entries.entry.status).toBe('deleted');
});
