import { createChildNameRules, suggestAvatar } from '../../src/utils/childForms';

test('suggests an icon and a colour that no sibling has', () => {
  const siblings = [
    { icon: '🦊', color: 'peach' },
    { icon: '🐸', color: 'sky' },
  ];

  expect(suggestAvatar(siblings)).toEqual({ icon: '🐼', color: 'lilac' });
});

test('lets an only child stay unnamed', () => {
  expect(createChildNameRules([]).validate.length('')).toBe(true);
});

test('requires a name from a child with siblings', () => {
  expect(createChildNameRules([{ name: 'Mia' }]).validate.length('')).toBe('Enter a name.');
});

test.each([
  ["a sibling's name", [{ name: 'Mia' }], ''],
  ['the name being given to the first child', [{ name: '' }], 'Mia'],
])('rejects %s', (_, siblings, firstChildName) => {
  const { validate } = createChildNameRules(siblings);

  expect(validate.unique(' mia', { firstChildName })).toBe('Another child has this name.');
});
