import { act, screen } from '@testing-library/react-native';

import { pressButton } from '../../support/actions';
import { restartApp, setOffline } from '../../support/deviceEvents';
import { getLogRowNames, renderHome, tapCard } from '../../support/home';
import { findHeading } from '../../support/queries';

const TITLE = 'Kudojar needs a restart';

let device;

beforeEach(async () => {
  jest.useFakeTimers();
  ({ device } = await renderHome());
  await setOffline(device, true);
  await tapCard('Tidy room');
});

describe('after a render error', () => {
  beforeEach(async () => {
    // React logs the error that the boundary catches.
    const errorSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
    // The navigator has no screen for this status, so rendering it throws.
    await act(async () => device.services.store.setState({ status: 'invalid' }));
    await findHeading(TITLE);
    errorSpy.mockRestore();
  });

  test('Restart restarts the app', async () => {
    await pressButton('Restart');

    expect(device.platformAdapters.device.restartApp).toHaveBeenCalledTimes(1);
  });

  test('the queue survives the restart', async () => {
    await pressButton('Restart');
    await restartApp(device);

    expect(await screen.findByText('Offline — 1 change waiting')).toBeOnTheScreen();
    expect(getLogRowNames()).toEqual([expect.stringMatching(/^Tidy room/)]);
  });
});

test('a failed keychain read offers a restart and keeps the queue', async () => {
  device.storage.setKeychainLocked(true);
  await restartApp(device);
  await findHeading(TITLE);

  device.storage.setKeychainLocked(false);
  await restartApp(device);

  expect(await screen.findByText('Offline — 1 change waiting')).toBeOnTheScreen();
});
