import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { enterPin, fillField, fillNewPin, pressButton } from '../../support/actions';
import { createTestFamily, TEST_PIN } from '../../support/createTestFamily';
import { findButton, findHeading, queryButton } from '../../support/queries';
import { renderApp } from '../../support/renderApp';
import { advanceTime } from '../../support/time';

const NEW_PIN = '8642';

let device;

beforeEach(async () => {
  jest.useFakeTimers();
  ({ device } = await createTestFamily());
  await device.services.parentMode.lock();
});

async function renderForgotPin() {
  await renderApp(device);
  await pressButton('Unlock parent mode');
  await pressButton('Forgot PIN?');
}

test('lists what is still possible when the family has no recovery code', async () => {
  await renderForgotPin();

  expect(await findHeading('What you can do')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Recovery code')).not.toBeOnTheScreen();
});

test('lists what is still possible when the recovery code is lost', async () => {
  await device.services.recovery.createRecoveryCode(TEST_PIN);
  await renderForgotPin();

  await pressButton("I can't find the code");

  expect(await findHeading('What you can do')).toBeOnTheScreen();
});

test('offers no Start over after an ordinary restart', async () => {
  await device.restart();

  await renderForgotPin();

  await findHeading('What you can do');
  expect(queryButton('Start over')).not.toBeOnTheScreen();
});

describe('after a reinstall that kept the keychain', () => {
  beforeEach(async () => {
    await device.services.session.stop();
    device.storage.files.clear();
    await device.restart();
    await device.waitForState(state => state.status === 'ready');
  });

  test('Start over leads to Welcome, also after a further restart', async () => {
    await device.restart();
    await renderForgotPin();

    await pressButton('Start over');
    await pressButton('Erase and start over');

    expect(await findButton('Create family')).toBeOnTheScreen();
  });

  test('does not advise another reinstall', async () => {
    await renderForgotPin();

    await findHeading('What you can do');
    expect(screen.queryByText(/reinstall/)).not.toBeOnTheScreen();
  });

  test('entering the PIN withdraws Start over', async () => {
    await device.services.parentMode.unlock(TEST_PIN);
    await device.services.parentMode.lock();

    await renderForgotPin();

    await findHeading('What you can do');
    expect(queryButton('Start over')).not.toBeOnTheScreen();
  });
});

describe('with a recovery code', () => {
  let recoveryCode;

  beforeEach(async () => {
    recoveryCode = await device.services.recovery.createRecoveryCode(TEST_PIN);
    await renderForgotPin();
    await fillNewPin(NEW_PIN);
  });

  async function submitForm() {
    await pressButton('Save new PIN');
    // TanStack Query publishes the result from a timer.
    await advanceTime(0);
  }

  async function submitCode(text) {
    await fillField('Recovery code', text);
    await submitForm();
  }

  test('sets a PIN that unlocks parent mode', async () => {
    await submitCode(` ${recoveryCode.toLowerCase()} `);
    await pressButton('Not now');
    await pressButton('Lock parent mode');

    await pressButton('Unlock parent mode');
    await enterPin(NEW_PIN);

    expect(await findButton('Lock parent mode')).toBeOnTheScreen();
  });

  test('announces the success to a screen reader', async () => {
    AccessibilityInfo.announceForAccessibility.mockClear();

    await submitCode(recoveryCode);

    await findButton('Create a new code');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Your new PIN is ready'
    );
  });

  test('offers a new code in place of the used one', async () => {
    await submitCode(recoveryCode);

    await pressButton('Create a new code');

    expect(await findHeading('A spare key for your family')).toBeOnTheScreen();
  });

  test('refuses a wrong code and keeps it in the field', async () => {
    const wrongCode = 'A'.repeat(24);

    await submitCode(wrongCode);

    expect(await screen.findByRole('alert')).toHaveTextContent(/That recovery code doesn't work/);
    expect(screen.getByLabelText('Recovery code')).toHaveDisplayValue(wrongCode);
  });

  test('refuses an incomplete code without a request', async () => {
    await submitCode(recoveryCode.slice(4));

    expect(await screen.findByRole('alert')).toHaveTextContent(/This one has 20/);
    expect(device.network.getRequests('POST /recovery/pin')).toEqual([]);
  });

  test('succeeds on a retry after the reply was lost', async () => {
    device.network.dropNextReply('POST /recovery/pin');
    await submitCode(recoveryCode);
    await screen.findByText('Needs connection');
    await act(() => device.syncNow());

    await submitForm();

    expect(await findHeading('Your new PIN is ready')).toBeOnTheScreen();
  });
});
