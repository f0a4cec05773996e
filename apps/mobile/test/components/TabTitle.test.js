import { fireEvent, render, screen } from '@testing-library/react-native';

import { TabTitle } from '../../src/components/TabTitle';
import { setWindow } from '../support/window';

function renderTitle({ width, fontScale = 1 }) {
  setWindow({ fontScale });
  render(<TabTitle title="The Henderson family" />);
  fireEvent(screen.getByRole('heading'), 'layout', { nativeEvent: { layout: { width } } });
  return screen.getByRole('heading');
}

test.each([
  [300, 1, 28],
  [320, 2, 22],
  [250, 1, 22],
  [200, 1, 18],
])('in %i dp at font scale %i the font size is %i', (width, fontScale, expectedFontSize) => {
  expect(renderTitle({ width, fontScale })).toHaveStyle({ fontSize: expectedFontSize });
});

test('at the smallest size the title wraps instead of shrinking further', () => {
  const { props } = renderTitle({ width: 120 });

  expect(props).toMatchObject({ numberOfLines: 2, adjustsFontSizeToFit: false });
});
