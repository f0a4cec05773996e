import { screen } from '@testing-library/react-native';

import { pressButton } from '../../support/actions';
import { restartApp } from '../../support/deviceEvents';
import { createInvitedDevice } from '../../support/membership';
import { findHeading } from '../../support/queries';
import { renderApp } from '../../support/renderApp';

let device;

// The connection drops after the first page, which holds 40% of the family's data.
beforeEach(async () => {
  jest.useFakeTimers();
  const { newDevice, invite } = await createInvitedDevice({ balance: 40 });
  device = newDevice;
  device.network.interceptOnce('GET /changes', async forwardRequest => {
    const { status, data } = await forwardRequest();
    device.network.intercept('', () => Promise.reject(new Error('Network Error')));
    return { status, data: { ...data, hasMore: true, progress: 0.4 } };
  });
  await device.services.session.joinFamily({ code: invite.code });
  await device.waitForState(state => state.isOffline);
  await renderApp(device);
});

test('shows how much has arrived', () => {
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 40 });
});

test('says that it needs a connection', () => {
  expect(screen.getByRole('alert')).toHaveTextContent('Needs connection');
});

test('continues by itself once the connection is back', async () => {
  device.network.removeInterceptors();

  expect(await findHeading('The Parkers')).toBeOnTheScreen();
});

test('finishes after the app is killed and opened again', async () => {
  device.network.removeInterceptors();

  await restartApp(device);

  expect(await findHeading('The Parkers')).toBeOnTheScreen();
});

test('says when the device has no space for the data', async () => {
  device.storage.setDiskFull(true);

  device.network.removeInterceptors();

  expect(await screen.findByText(/Free up some space/)).toBeOnTheScreen();
});

test('returns to Welcome after a confirmed start over', async () => {
  await pressButton('Start over');
  await pressButton('Erase and start over');

  expect(await findHeading('Kudojar')).toBeOnTheScreen();
});
