import { getRewardStatus } from '../../src/utils/rewards';

const reward = { cost: 30 };

test('a balance equal to the cost affords the reward', () => {
  expect(getRewardStatus(reward, { balance: 30, unsettledNet: 0 }).isAffordable).toBe(true);
});

test('unsettled points do not count toward the balance', () => {
  expect(getRewardStatus(reward, { balance: 10, unsettledNet: 50 })).toMatchObject({
    isAffordable: false,
    missingPoints: 20,
  });
});

test('a negative balance adds to the missing points', () => {
  expect(getRewardStatus(reward, { balance: -5, unsettledNet: 0 }).missingPoints).toBe(35);
});

test.each([
  { balance: 10, unsettledNet: 20, expected: true },
  { balance: 10, unsettledNet: 19, expected: false },
  { balance: 30, unsettledNet: 20, expected: false },
])(
  'isCoveredAfterSettlement is $expected at balance $balance with $unsettledNet unsettled',
  ({ expected, ...savings }) => {
    expect(getRewardStatus(reward, savings).isCoveredAfterSettlement).toBe(expected);
  }
);
