import { MAX_TITLE_LENGTH } from '../../src/config/limits';
import { STARTER_PACKS } from '../../src/config/starterPacks';
import { getTextLength } from '../../src/utils/text';

const ALL_ITEMS = STARTER_PACKS.flatMap(pack => [...pack.cards, ...pack.rewards]);

function getWeeklyPoints({ points, dailyLimit, weekdays }) {
  return points * dailyLimit * (weekdays.length || 7);
}

describe.each(STARTER_PACKS)('the pack for ages $ageRange', ({ cards, rewards }) => {
  const deposits = cards.filter(card => card.kind === 'deposit');

  test('is at least three quarters deposits', () => {
    expect(deposits.length / cards.length).toBeGreaterThanOrEqual(0.75);
  });

  test('uses each icon once', () => {
    const icons = [...cards, ...rewards].map(item => item.icon);

    expect([...new Set(icons)]).toEqual(icons);
  });

  test("prices every reward within two thirds of a week's deposits", () => {
    const weeklyPoints = deposits.reduce((total, card) => total + getWeeklyPoints(card), 0);

    const highestCost = Math.max(...rewards.map(reward => reward.cost));

    expect(highestCost).toBeLessThanOrEqual((weeklyPoints * 2) / 3);
  });
});

test('defines each title once across the packs', () => {
  expect(new Set(ALL_ITEMS.map(item => item.title)).size).toBe(new Set(ALL_ITEMS).size);
});

test('keeps every title within the length limit', () => {
  expect(ALL_ITEMS.filter(item => getTextLength(item.title) > MAX_TITLE_LENGTH)).toEqual([]);
});
