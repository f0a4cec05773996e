import { act, render, screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { App } from '../../../src/App';
import { pressButton } from '../../support/actions';
import { createTestDevice } from '../../support/createTestDevice';
import { openLink } from '../../support/deviceEvents';
import { createInvitedDevice } from '../../support/membership';
import { findHeading } from '../../support/queries';
import { renderApp } from '../../support/renderApp';

let parentDevice;
let newDevice;
let link;

function setKeyboardVisible(isVisible) {
  useKeyboardState.mockImplementation(selector => selector({ isVisible }));
}

beforeEach(async () => {
  jest.useFakeTimers();
  setKeyboardVisible(false);
  const { invite, ...devices } = await createInvitedDevice();
  ({ parentDevice, newDevice } = devices);
  link = `kudojar://join/${invite.code}`;
});

async function launchFromLink(device) {
  device.platformAdapters.links.getInitialUrl.mockResolvedValue(link);
  await renderApp(device);
}

test('a link that launches the app asks to join', async () => {
  await launchFromLink(newDevice);

  expect(await findHeading('Join “The Parkers”?')).toBeOnTheScreen();
});

test('a link opened during the splash screen is kept until the app is ready', async () => {
  const device = createTestDevice({ server: parentDevice.server });
  render(<App services={device.services} />);

  await openLink(device, link);
  await act(() => device.services.session.start());

  expect(await findHeading('Join “The Parkers”?')).toBeOnTheScreen();
});

test('the same link works again after Join was closed', async () => {
  await launchFromLink(newDevice);
  await findHeading('Join “The Parkers”?');
  await pressButton('Back');

  await openLink(newDevice, link);

  expect(await findHeading('Join “The Parkers”?')).toBeOnTheScreen();
});

test('a truncated link says that part of it is missing', async () => {
  await renderApp(newDevice);

  await openLink(newDevice, link.slice(0, -4));

  expect(await screen.findByRole('alert')).toHaveTextContent(/Part of that link is missing/);
});

test("a link's error takes no room above the keyboard", async () => {
  setKeyboardVisible(true);
  await renderApp(newDevice);

  await openLink(newDevice, link.slice(0, -4));

  await findHeading('Scan the invite');
  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

test('a device that is in a family is told so', async () => {
  await renderApp(parentDevice);

  await openLink(parentDevice, link);

  expect(await findHeading("You're already in “The Parkers”")).toBeOnTheScreen();
});

test('a relaunch with the link that the device joined by opens Home', async () => {
  await launchFromLink(newDevice);
  await pressButton('Join this family');
  await findHeading('The Parkers');
  screen.unmount();
  await newDevice.restart();

  await launchFromLink(newDevice);

  expect(await findHeading('The Parkers')).toBeOnTheScreen();
  expect(screen.queryByText(/already in/)).not.toBeOnTheScreen();
});
