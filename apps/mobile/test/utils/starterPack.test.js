import {
  createAgeRestrictionWrites,
  createOffers,
  createOfferWrite,
  formatItemCounts,
  getAcceptedOffers,
} from '../../src/utils/starterPack';
import { buildCard } from '../support/rowFactories';

const TIDY_ROOM = { title: 'Tidy room', points: 10 };
const GET_DRESSED = { title: 'Get dressed', points: 5 };

test.each([
  ['new', 'has another title', { title: 'Be kind' }],
  ['added', 'has the title in another case', { title: 'tidy ROOM' }],
  ['added', 'is for this child', { title: 'Tidy room', childIds: ['leo'] }],
  ['shareable', 'is for a sibling', { title: 'Tidy room', childIds: ['mia'] }],
  ['archived', 'is archived', { title: 'Tidy room', archived: true }],
])("an offer is %s when the family's card %s", (expected, _, fields) => {
  const [offer] = createOffers([TIDY_ROOM], [buildCard(fields)], 'leo');

  expect(offer.status).toBe(expected);
});

test('does not accept an offer that is unticked', () => {
  const offers = createOffers([TIDY_ROOM, GET_DRESSED], [], 'leo');

  expect(getAcceptedOffers(offers, ['Tidy room'])).toEqual([{ item: GET_DRESSED, status: 'new' }]);
});

test.each(['added', 'archived'])('does not accept an offer that is %s', status => {
  expect(getAcceptedOffers([{ item: TIDY_ROOM, status }], [])).toEqual([]);
});

test.each([
  ['everyone when the child has no siblings', false, []],
  ['the chosen child when there are siblings', true, ['leo']],
])('saves a new item for %s', (_, hasSiblings, childIds) => {
  const write = createOfferWrite(
    { item: TIDY_ROOM, status: 'new' },
    { childId: 'leo', hasSiblings }
  );

  expect(write).toEqual({ ...TIDY_ROOM, childIds });
});

test("shares a sibling's item instead of copying it", () => {
  const item = buildCard({ childIds: ['mia'] });

  const write = createOfferWrite(
    { item, status: 'shareable' },
    { childId: 'leo', hasSiblings: true }
  );

  expect(write).toEqual({ id: item.id, childIds: ['mia', 'leo'] });
});

describe('createAgeRestrictionWrites', () => {
  const options = {
    allStarterItems: [TIDY_ROOM, GET_DRESSED],
    packItems: [TIDY_ROOM],
    siblingIds: ['mia'],
  };

  test("keeps another age group's starter item from a new child", () => {
    const card = buildCard(GET_DRESSED);

    const writes = createAgeRestrictionWrites({ ...options, familyItems: [card] });

    expect(writes).toEqual([{ id: card.id, childIds: ['mia'] }]);
  });

  test.each([
    ["is in the new child's pack", TIDY_ROOM],
    ['the family wrote', { title: 'Feed the hamster' }],
    ['is already for chosen children', { ...GET_DRESSED, childIds: ['ava'] }],
  ])('does not change an item that %s', (_, fields) => {
    expect(createAgeRestrictionWrites({ ...options, familyItems: [buildCard(fields)] })).toEqual(
      []
    );
  });
});

test.each([
  [9, 1, '9 cards and 1 reward'],
  [0, 2, '2 rewards'],
  [0, 0, ''],
])('formats %d cards and %d rewards as "%s"', (cardCount, rewardCount, expected) => {
  expect(formatItemCounts(cardCount, rewardCount)).toBe(expected);
});
