import {
  createCardFormValues,
  createRewardFormValues,
  parseCardFormValues,
  parseRewardFormValues,
} from '../../src/utils/catalogForms';

const CARD = {
  title: 'Piano',
  kind: 'deposit',
  points: 15,
  icon: '🎹',
  childIds: ['mia'],
  dailyLimit: 2,
  weekdays: [2, 4],
};

test('saves an unedited card unchanged', () => {
  expect(parseCardFormValues(createCardFormValues(CARD))).toEqual(CARD);
});

test('saves an unedited reward unchanged', () => {
  const reward = { title: 'Zoo trip', cost: 1200, icon: '🦁', childIds: [] };

  expect(parseRewardFormValues(createRewardFormValues(reward))).toEqual(reward);
});

test('gives a new card no restrictions', () => {
  expect(parseCardFormValues(createCardFormValues())).toMatchObject({
    childIds: [],
    dailyLimit: null,
    weekdays: [],
  });
});

test.each([
  ['a daily limit that is switched off', { hasDailyLimit: false }, { dailyLimit: null }],
  ['weekdays that are switched off', { hasWeekdays: false }, { weekdays: [] }],
  ['all seven weekdays', { weekdays: [1, 2, 3, 4, 5, 6, 7] }, { weekdays: [] }],
])('saves %s as no restriction', (_, edits, expected) => {
  expect(parseCardFormValues({ ...createCardFormValues(CARD), ...edits })).toMatchObject(expected);
});
