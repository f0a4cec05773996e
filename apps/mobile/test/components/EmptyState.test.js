import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { EmptyState } from '../../src/components/common/EmptyState';
import { setWindow } from '../support/window';

test.each([
  ['shows in a short window', { height: 568, fontScale: 1 }, 1],
  ['shows with large text in a tall window', { height: 844, fontScale: 2 }, 1],
  ['is left out with large text in a short window', { height: 568, fontScale: 2 }, 0],
])('the illustration %s', (_, window, expectedCount) => {
  setWindow(window);

  render(<EmptyState illustration={<Text>Jar</Text>} title="No rewards yet" />);

  expect(screen.queryAllByText('Jar')).toHaveLength(expectedCount);
});
