import { act, screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import { INVITE_LIFETIME_MS } from '../../../src/config/limits';
import { openTab, pressButton, pressRow } from '../../support/actions';
import { createTestClock } from '../../support/createTestClock';
import { createTestFamily, TEST_PIN } from '../../support/createTestFamily';
import { setOffline } from '../../support/deviceEvents';
import { findHeading } from '../../support/queries';
import { renderApp } from '../../support/renderApp';

jest.mock('expo-clipboard');

const TWO_MINUTES_MS = 120_000;

let clock;
let device;
let joinDevice;
let invite;

const findQrCode = () => screen.findByRole('img', { name: 'Invite QR code' });

// The screen opens on an invite that has two minutes left.
beforeEach(async () => {
  jest.useFakeTimers();
  clock = createTestClock();
  ({ device, joinDevice } = await createTestFamily({ clock }));
  invite = await device.services.invites.createInvite();
  clock.advanceBy(INVITE_LIFETIME_MS - TWO_MINUTES_MS);
  await device.services.parentMode.unlock(TEST_PIN);
  await renderApp(device);
  await openTab('Settings');
  await pressRow('Invite');
  await findQrCode();
});

test('shows the time left on the current invite', () => {
  expect(screen.getByText('Expires in 2 min')).toBeOnTheScreen();
});

test('shows the link', () => {
  expect(screen.getByText(invite.url)).toBeOnTheScreen();
});

test('shares the link', async () => {
  await pressButton('Share link');

  expect(device.platformAdapters.sharing.shareText).toHaveBeenCalledWith(
    `Join our family on Kudojar: ${invite.url}`
  );
});

test('copies the link', async () => {
  await pressButton('Copy link');

  await screen.findByText('Link copied');
  expect(Clipboard.setStringAsync).toHaveBeenCalledWith(invite.url);
});

test('shows a new invite after its confirmation', async () => {
  await pressButton('Make a new invite');
  await pressButton('Replace invite');

  expect(await screen.findByText('Expires in 24 h')).toBeOnTheScreen();
});

test('hides the QR code once the invite expires', async () => {
  clock.advanceBy(TWO_MINUTES_MS);

  await findHeading('This invite has expired');
  expect(screen.queryByLabelText('Invite QR code')).not.toBeOnTheScreen();
});

test('names a device that joins while the invite is shown', async () => {
  await act(() => joinDevice({ label: 'Kitchen tablet' }));

  expect(await screen.findByText('Kitchen tablet has joined your family.')).toBeOnTheScreen();
});

test('shows "Needs connection" until the device is online again', async () => {
  await setOffline(device, true);
  await findHeading('Needs connection');

  await setOffline(device, false);

  expect(await findQrCode()).toBeOnTheScreen();
});
