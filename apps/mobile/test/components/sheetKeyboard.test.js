import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard, ScrollView, Text, TextInput } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Sheet } from '../../src/components/common/Sheet';
import { renderSheet } from '../support/renderSheet';
import { LANDSCAPE_PHONE_WINDOW, PHONE_WINDOW, setWindow } from '../support/window';

async function renderNoteSheet({ window = PHONE_WINDOW, isKeyboardVisible = false } = {}) {
  setWindow(window);
  useKeyboardState.mockImplementation(selector => selector({ isVisible: isKeyboardVisible }));
  await renderSheet(
    <Sheet label="Add a note" isVisible footer={<Text>Save</Text>}>
      <TextInput aria-label="Note" />
    </Sheet>
  );
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

test('opening a sheet dismisses the keyboard of the screen below', async () => {
  jest.spyOn(Keyboard, 'dismiss');

  await renderNoteSheet();

  expect(Keyboard.dismiss).toHaveBeenCalledTimes(1);
});

test.each([
  ['scrolls to its field when the keyboard shrinks it', true, 1],
  ['keeps its scroll position when it is resized without a keyboard', false, 0],
])('a sheet %s', async (_, isKeyboardVisible, expectedScrollCount) => {
  await renderNoteSheet({ isKeyboardVisible });

  fireEvent(screen.getByLabelText('Note'), 'layout', { nativeEvent: { layout: { height: 200 } } });

  expect(ScrollView.prototype.scrollToEnd).toHaveBeenCalledTimes(expectedScrollCount);
});

test('the footer stays above the keyboard on a portrait phone', async () => {
  await renderNoteSheet({ isKeyboardVisible: true });

  expect(screen.getByText('Save')).toBeOnTheScreen();
});

test('the footer leaves the space above the keyboard to the field on a landscape phone', async () => {
  await renderNoteSheet({ window: LANDSCAPE_PHONE_WINDOW, isKeyboardVisible: true });

  expect(screen.queryByText('Save')).toBeNull();
});
