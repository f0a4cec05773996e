import { createEmptyData } from '../../src/store/tables';
import { summarizeRejectedOps } from '../../src/utils/rejectedOps';

const DATA = { ...createEmptyData(), entries: { entry1: { titleSnapshot: 'Tidy room' } } };

const buildRejection = (type, payload, code, details = {}) => ({
  op: { type, payload },
  code,
  details,
});

describe('summarizeRejectedOps', () => {
  test('names the change and the reason', () => {
    const rejection = buildRejection('entry.undo', { id: 'entry1' }, 'entry_settled');

    expect(summarizeRejectedOps([rejection], DATA)).toMatchObject([
      { change: 'Undo “Tidy room”', reason: 'It was already settled.', count: 1 },
    ]);
  });

  test.each([
    ['cards', 500, 'A family can have up to 500 cards.'],
    ['rewards', 500, 'A family can have up to 500 rewards.'],
    ['children', 12, 'A family can have up to 12 children.'],
    ['unsettledEntries', 200, "Today's Log holds up to 200 entries. Settle it first."],
    ['aFutureLimit', 3, 'Your family has reached its limit.'],
  ])('explains the %s limit', (limit, maximum, expected) => {
    const rejection = buildRejection('card.reorder', {}, 'limit_exceeded', { limit, maximum });

    expect(summarizeRejectedOps([rejection], DATA)[0].reason).toBe(expected);
  });

  test('counts identical rejections in one item', () => {
    const rejection = buildRejection('card.save', { title: 'Be kind' }, 'pin_changed');

    expect(summarizeRejectedOps([rejection, rejection], DATA)).toMatchObject([{ count: 2 }]);
  });

  test('keeps different reasons for the same change apart', () => {
    const rejections = ['pin_changed', 'card_deleted'].map(code =>
      buildRejection('card.save', { title: 'Be kind' }, code)
    );

    expect(summarizeRejectedOps(rejections, DATA)).toHaveLength(2);
  });

  test.each([
    ['entry.delete', 'Delete an entry'],
    ['card.delete', 'Delete a card'],
    ['device.configure', 'Set up a device'],
    ['request.cancel', 'Cancel the request for a reward'],
    ['future.op', 'A change from this device'],
  ])('describes %s without its row', (type, expected) => {
    const rejection = buildRejection(type, { id: 'missing' }, 'invalid_op');

    expect(summarizeRejectedOps([rejection], DATA)[0].change).toBe(expected);
  });
});
