import { reuseUnchangedRows } from '../../src/store/reducers/reuseUnchangedRows';
import { buildCard, buildData } from '../support/rowFactories';

const card = buildCard({ weekdays: [1, 2] });
const otherCard = buildCard();
const previousData = buildData({ cards: [card, otherCard] });

const reuseCards = cards => reuseUnchangedRows(previousData, buildData({ cards })).cards;

test('returns the previous data when nothing has changed', () => {
  const copy = JSON.parse(JSON.stringify(previousData));

  expect(reuseUnchangedRows(previousData, copy)).toBe(previousData);
});

test('reuses an equal row in a table that has changed', () => {
  const cards = reuseCards([{ ...card }, { ...otherCard, title: 'Edited' }]);

  expect(cards[card.id]).toBe(card);
});

test('takes the new row when an array field has changed', () => {
  const cards = reuseCards([{ ...card, weekdays: [1, 3] }, otherCard]);

  expect(cards[card.id].weekdays).toEqual([1, 3]);
});

test('drops a row that is gone', () => {
  expect(Object.keys(reuseCards([card]))).toEqual([card.id]);
});
