import { fireEvent, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';

import { enterPin, pressButton } from '../support/actions';
import { createTestFamily } from '../support/createTestFamily';
import { restartApp } from '../support/deviceEvents';
import { findButton, findHeading, waitForSheetToClose } from '../support/queries';
import { renderApp } from '../support/renderApp';
import { skipTime } from '../support/time';

jest.mock('expo-haptics');

const TITLE = 'Enter parent PIN';

let device;

beforeEach(async () => {
  jest.useFakeTimers();
  const family = await createTestFamily();
  device = await family.joinDevice();
  await renderApp(device);
  await pressButton('Unlock parent mode');
  jest.clearAllMocks();
});

async function enterWrongPins(tryCount) {
  for (let index = 0; index < tryCount; index += 1) {
    await enterPin('0000');
    await screen.findByLabelText('0 of 4 digits entered');
  }
}

test('starts parent mode and its countdown on the correct PIN', async () => {
  await enterPin();

  const chip = await findButton('Lock parent mode');
  expect(chip).toHaveTextContent(/Parent · (5:00|4:59)/);
});

test('shows the tries left after a wrong PIN', async () => {
  await enterWrongPins(1);

  expect(await screen.findByRole('alert', { name: 'Wrong PIN. 4 tries left.' })).toBeVisible();
});

test('deletes a mistyped digit', async () => {
  await enterPin('19');

  await pressButton('Delete digit');
  await enterPin('234');

  expect(await findButton('Lock parent mode')).toBeVisible();
});

test('locks with a countdown on the fifth wrong try, even across a restart', async () => {
  await enterWrongPins(4);
  await restartApp(device);
  await pressButton('Unlock parent mode');

  await enterWrongPins(1);

  expect(await screen.findByText(/Try again in (1:00|0:59)/)).toBeVisible();
  expect(screen.getByRole('button', { name: '1' })).toBeDisabled();
});

test('accepts the PIN again after the 60 s lockout', async () => {
  await enterWrongPins(5);
  await skipTime(60_000);

  await enterPin();

  expect(await findButton('Lock parent mode')).toBeVisible();
});

test('needs a connection on a device that has never been unlocked', async () => {
  device.network.setOffline(true);

  await enterPin();

  expect(await screen.findByRole('alert', { name: 'Needs connection' })).toBeVisible();
});

test('shows no error once the lockout has ended', async () => {
  await enterWrongPins(5);

  await skipTime(60_000);

  expect(screen.queryByText(/Too many wrong tries/)).not.toBeOnTheScreen();
});

test('closes on hardware back without starting parent mode', async () => {
  fireEvent(await findHeading(TITLE), 'requestClose');

  await waitForSheetToClose(TITLE);
  expect(await findButton('Unlock parent mode')).toBeOnTheScreen();
});

describe('haptic feedback', () => {
  test('follows each digit', async () => {
    await enterPin('12');

    expect(Haptics.selectionAsync).toHaveBeenCalledTimes(2);
  });

  test('follows the deletion of a digit', async () => {
    await enterPin('1');
    Haptics.selectionAsync.mockClear();

    await pressButton('Delete digit');

    expect(Haptics.selectionAsync).toHaveBeenCalledTimes(1);
  });

  test('signals a wrong PIN', async () => {
    await enterWrongPins(1);

    expect(Haptics.notificationAsync).toHaveBeenCalledWith(Haptics.NotificationFeedbackType.Error);
  });
});

describe('a screen reader', () => {
  const LOCKOUT_MESSAGE = 'Too many wrong tries. Wait a little and try again.';
  const getAnnouncements = () => AccessibilityInfo.announceForAccessibility.mock.calls.flat();

  test('announces the digit count, and not the digits', async () => {
    await enterPin('97');

    expect(getAnnouncements()).toEqual(['1 of 4 digits entered', '2 of 4 digits entered']);
  });

  test('announces a wrong PIN last, so that nothing interrupts it', async () => {
    await enterWrongPins(1);

    await screen.findByRole('alert');
    expect(getAnnouncements().at(-1)).toBe('Wrong PIN. 4 tries left.');
  });

  test('announces the lockout once while its countdown runs', async () => {
    await enterWrongPins(5);

    await skipTime(10_000);

    expect(getAnnouncements().filter(text => text.startsWith('Too many'))).toEqual([
      LOCKOUT_MESSAGE,
    ]);
  });

  test('announces the lockout when the prompt opens during it', async () => {
    await enterWrongPins(5);
    await pressButton('Cancel');
    await waitForSheetToClose(TITLE);
    AccessibilityInfo.announceForAccessibility.mockClear();

    await pressButton('Unlock parent mode');

    await findHeading(TITLE);
    expect(getAnnouncements()).toEqual([LOCKOUT_MESSAGE]);
  });
});
