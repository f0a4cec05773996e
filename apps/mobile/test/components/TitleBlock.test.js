import { render, screen } from '@testing-library/react-native';

import { EmptyState } from '../../src/components/common/EmptyState';
import { SheetHeading } from '../../src/components/common/SheetHeading';

describe.each([
  ['EmptyState', EmptyState],
  ['SheetHeading', SheetHeading],
])('in %s', (_, Component) => {
  beforeEach(() => {
    render(
      <Component illustration={false} title="No rewards yet" message="Add one in Settings." />
    );
  });

  test('the title is the only heading', () => {
    expect(screen.getByRole('heading')).toHaveTextContent('No rewards yet');
  });

  test('the message shows', () => {
    expect(screen.getByText('Add one in Settings.')).toBeOnTheScreen();
  });
});
