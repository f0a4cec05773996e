import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { FramedInput } from '../../src/components/common/FramedInput';
import { lightColors } from '../../styles';

test('the frame shows focus', () => {
  render(<FramedInput aria-label="Title" />);

  fireEvent(screen.getByLabelText('Title'), 'focus');

  expect(screen.root).toHaveStyle({ borderColor: lightColors.link });
});

test('the frame of an invalid input keeps the error colour while it has focus', () => {
  render(<FramedInput aria-label="Title" isInvalid />);

  fireEvent(screen.getByLabelText('Title'), 'focus');

  expect(screen.root).toHaveStyle({ borderColor: lightColors.fee });
});

test('the selection has a background colour on Android and a tint colour on iOS', () => {
  render(<FramedInput aria-label="Title" />);

  expect(screen.getByLabelText('Title')).toHaveProp(
    'selectionColor',
    Platform.select({ ios: lightColors.link, android: lightColors.primaryEdge })
  );
});
