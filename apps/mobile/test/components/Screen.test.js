import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { Text } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { Screen } from '../../src/components/common/Screen';
import { LANDSCAPE_PHONE_WINDOW, PHONE_WINDOW, setWindow, TABLET_WINDOW } from '../support/window';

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

describe('with an aside', () => {
  const getColumn = () => within(screen.UNSAFE_getByType(KeyboardAwareScrollView));

  beforeEach(() => {
    setWindow(PHONE_WINDOW);
    render(
      <Screen aside={<Text>Preview</Text>}>
        <Text>Form</Text>
      </Screen>
    );
  });

  test('the aside scrolls with the column on a phone', () => {
    expect(getColumn().getByText('Preview')).toBeOnTheScreen();
  });

  test('the aside moves out of the column in a wide window', () => {
    act(() => setWindow(TABLET_WINDOW));

    expect(screen.getByText('Preview')).toBeOnTheScreen();
    expect(getColumn().queryByText('Preview')).not.toBeOnTheScreen();
  });

  test('the children stay mounted when the window widens', () => {
    const form = screen.getByText('Form');

    act(() => setWindow(TABLET_WINDOW));

    expect(form).toBeOnTheScreen();
  });
});
