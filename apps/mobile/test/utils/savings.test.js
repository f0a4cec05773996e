import { describeSavings, getJarCapacity, getSavingsTarget } from '../../src/utils/savings';
import { buildChild, buildReward } from '../support/rowFactories';

const scooter = buildReward({ title: 'Scooter', cost: 900 });
const iceCream = buildReward({ title: 'Ice cream', cost: 60 });
const zooTrip = buildReward({ title: 'Zoo trip', cost: 200 });
const rewards = [scooter, iceCream, zooTrip];

describe('getSavingsTarget', () => {
  test("returns the child's goal", () => {
    expect(getSavingsTarget(buildChild({ goalRewardId: scooter.id }), rewards)).toBe(scooter);
  });

  test('returns the cheapest unaffordable reward without a goal', () => {
    expect(getSavingsTarget(buildChild({ balance: 60 }), rewards)).toBe(zooTrip);
  });

  test('ignores a goal that is no longer on offer', () => {
    expect(getSavingsTarget(buildChild({ goalRewardId: 'archived' }), rewards)).toBe(iceCream);
  });

  test('returns null when every reward is affordable', () => {
    expect(getSavingsTarget(buildChild({ balance: 900 }), rewards)).toBeNull();
  });
});

describe('getJarCapacity', () => {
  test("is the savings target's cost", () => {
    expect(getJarCapacity(buildChild({ balance: 145 }), rewards)).toBe(200);
  });

  test('equals the balance when every reward is affordable', () => {
    expect(getJarCapacity(buildChild({ balance: 950 }), rewards)).toBe(950);
  });

  test.each([
    [-20, 100],
    [0, 100],
    [100, 100],
    [101, 200],
  ])('without rewards, a balance of %i fills toward %i', (balance, expected) => {
    expect(getJarCapacity(buildChild({ balance }), [])).toBe(expected);
  });
});

describe('describeSavings', () => {
  test.each([
    ['55 more for Zoo trip', { balance: 145 }, rewards],
    ['Enough for Ice cream!', { balance: 145, goalRewardId: iceCream.id }, rewards],
    ['Enough for any reward!', { balance: 900 }, rewards],
    ['Every good habit fills the jar', { balance: 0 }, []],
    ['Good habits will fill it up again', { balance: -15 }, rewards],
  ])('returns "%s" for %j', (expected, childFields, childRewards) => {
    expect(describeSavings(buildChild(childFields), childRewards).message).toBe(expected);
  });
});
