import { getChildName } from '../../src/utils/children';

test.each([
  ['Mia', 'Mia'],
  ['', 'My child'],
])('shows a child named "%s" as "%s"', (name, expected) => {
  expect(getChildName({ name })).toBe(expected);
});
