import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { Screen } from '../../src/components/common/Screen';
import { LANDSCAPE_PHONE_WINDOW, PHONE_WINDOW, setWindow } from '../support/window';

const FOOTER_HEIGHT = 100;

/** Returns the distance that the focused field keeps from the keyboard. */
function measureFieldOffset(window) {
  setWindow(window);
  render(<Screen footer={<Text>Save</Text>} />);
  fireEvent(screen.getByText('Save'), 'layout', {
    nativeEvent: { layout: { height: FOOTER_HEIGHT } },
  });
  return screen.UNSAFE_getByType(KeyboardAwareScrollView).props.bottomOffset;
}

test('the focused field scrolls clear of the footer on a portrait phone', () => {
  expect(measureFieldOffset(PHONE_WINDOW)).toBeGreaterThan(FOOTER_HEIGHT);
});

test('the focused field reserves no space for the footer on a landscape phone', () => {
  expect(measureFieldOffset(LANDSCAPE_PHONE_WINDOW)).toBeLessThan(FOOTER_HEIGHT);
});
