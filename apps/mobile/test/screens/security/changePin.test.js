import { screen } from '@testing-library/react-native';

import { enterPin, fillField, fillNewPin, pressButton } from '../../support/actions';
import { TEST_PIN } from '../../support/createTestFamily';
import { setOffline } from '../../support/deviceEvents';
import { findButton } from '../../support/queries';
import { renderSetting } from '../../support/settings';
import { skipTime } from '../../support/time';

const NEW_PIN = '8642';

let device;

beforeEach(async () => {
  jest.useFakeTimers();
  ({ device } = await renderSetting('Change PIN'));
  await fillNewPin(NEW_PIN);
});

async function submitCurrentPin(currentPin) {
  await fillField('Current PIN', currentPin);
  await pressButton('Save new PIN');
}

test('the new PIN unlocks parent mode', async () => {
  await submitCurrentPin(TEST_PIN);
  await pressButton('Lock parent mode');

  await pressButton('Unlock parent mode');
  await enterPin(NEW_PIN);

  expect(await findButton('Lock parent mode')).toBeOnTheScreen();
});

test('refuses a wrong current PIN', async () => {
  await submitCurrentPin('0000');

  expect(await screen.findByRole('alert')).toHaveTextContent('Wrong PIN. 4 tries left.');
});

describe('the fifth wrong current PIN', () => {
  beforeEach(async () => {
    for (const attemptsLeft of [4, 3, 2, 1]) {
      await submitCurrentPin('0000');
      await screen.findByText(new RegExp(`Wrong PIN. ${attemptsLeft}`));
    }
    await submitCurrentPin('0000');
    await screen.findByText(/Too many wrong tries. Try again in/);
  });

  test('disables saving during the lockout', () => {
    expect(screen.getByRole('button', { name: 'Save new PIN' })).toBeDisabled();
  });

  test('is cleared, so that it cannot use up a try after the lockout', async () => {
    await skipTime(60_000);

    expect(screen.getByLabelText('Current PIN')).toHaveDisplayValue('');
  });
});

test('needs a connection', async () => {
  await setOffline(device, true);

  await submitCurrentPin(TEST_PIN);

  expect(await screen.findByRole('alert')).toHaveTextContent('Needs connection');
});
