import { render, screen, userEvent } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { Platform } from 'react-native';

import { PinField } from '../../src/components/pinForm/PinField';

function PinForm({ onComplete }) {
  const { control } = useForm({ defaultValues: { pin: '' } });
  return <PinField control={control} name="pin" label="PIN" onComplete={onComplete} />;
}

const getInput = () => screen.getByLabelText('PIN');

beforeEach(() => jest.useFakeTimers());

test('keeps only the digits of its text', async () => {
  render(<PinForm />);

  await userEvent.type(getInput(), '1,2 3');

  expect(getInput()).toHaveDisplayValue('123');
});

test('a digit typed after a complete PIN starts a new one', async () => {
  render(<PinForm />);
  await userEvent.type(getInput(), '1234');

  await userEvent.type(getInput(), '86');

  expect(getInput()).toHaveDisplayValue('86');
});

test.each([
  ['123', 0],
  ['1234', 1],
])('typing %s calls onComplete %i times', async (text, expectedCallCount) => {
  const onComplete = jest.fn();
  render(<PinForm onComplete={onComplete} />);

  await userEvent.type(getInput(), text);

  expect(onComplete).toHaveBeenCalledTimes(expectedCallCount);
});

test('opens a number pad that types ASCII digits', () => {
  const expectedTypes = { ios: 'ascii-capable-number-pad', android: 'number-pad' };

  render(<PinForm />);

  expect(getInput()).toHaveProp('keyboardType', expectedTypes[Platform.OS]);
});
