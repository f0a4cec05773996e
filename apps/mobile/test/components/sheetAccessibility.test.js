import { fireEvent, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { ConfirmSheet } from '../../src/components/common/ConfirmSheet';
import { renderSheet } from '../support/renderSheet';

const TITLE = 'Delete this card?';

const getNativeModal = () => screen.UNSAFE_getByType(Modal);

let onClose;

beforeEach(async () => {
  jest.useFakeTimers();
  onClose = jest.fn();
  await renderSheet(
    <ConfirmSheet
      isVisible
      icon="trash"
      title={TITLE}
      message="It goes from every device."
      confirmLabel="Delete"
      onClose={onClose}
    />
  );
});

// Both platforms move the screen reader's focus to the first element of a native modal.
test('the first element that a screen reader finds in the native modal is the heading', () => {
  const [firstElement] = within(getNativeModal()).getAllByRole(/./);

  expect(firstElement).toBe(screen.getByRole('heading', { name: TITLE }));
});

test('a screen reader reads the consequence before the buttons', () => {
  const texts = screen.getAllByText(/./).map(text => text.props.children);

  expect(texts).toEqual([TITLE, 'It goes from every device.', 'Delete', 'Cancel']);
});

test('the sheet is marked modal, which hides its background from VoiceOver', () => {
  expect(screen.getByLabelText(TITLE)).toHaveProp('accessibilityViewIsModal', true);
});

test('screen readers skip the backdrop', () => {
  const backdrop = screen.getByTestId('sheet-backdrop', { includeHiddenElements: true });

  expect(backdrop).toHaveProp('accessible', false);
});

test('the escape gesture calls onClose', () => {
  fireEvent(screen.getByRole('heading'), 'accessibilityEscape');

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('hardware back calls onClose', () => {
  fireEvent(getNativeModal(), 'requestClose');

  expect(onClose).toHaveBeenCalledTimes(1);
});
