import { combinePages } from '../../src/store/reducers/combinePages';
import { buildCard, buildChanges, buildFamily } from '../support/rowFactories';

test('keeps only the latest version of a row', () => {
  const card = buildCard();
  const editedCard = { ...card, title: 'Edited' };
  const pages = [buildChanges({ cards: [card] }), buildChanges({ cards: [editedCard] })];

  expect(combinePages(pages).cards).toEqual([editedCard]);
});

test('keeps a family that only an earlier page has', () => {
  const family = buildFamily();

  expect(combinePages([buildChanges({ family }), buildChanges()]).family).toBe(family);
});
