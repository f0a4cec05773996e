import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import { INVITE_LIFETIME_MS } from '../../../src/config/limits';
import { fillField, pressButton } from '../../support/actions';
import { createTestClock } from '../../support/createTestClock';
import { createInvitedDevice } from '../../support/membership';
import { findButton, findHeading } from '../../support/queries';
import { renderApp } from '../../support/renderApp';

jest.mock('expo-clipboard');

const CONFIRMATION = 'Join “The Parkers”?';

let clock;
let parentDevice;
let newDevice;
let invite;

beforeEach(async () => {
  jest.useFakeTimers();
  clock = createTestClock();
  ({ parentDevice, newDevice, invite } = await createInvitedDevice({ clock }));
  await renderApp(newDevice);
});

async function emitScan(text) {
  const { ScannerView } = newDevice.platformAdapters.qrScanner;
  await waitFor(() => expect(ScannerView).toHaveBeenCalled());
  const [{ onScan }] = ScannerView.mock.lastCall;
  await act(async () => onScan(text));
}

async function scanText(text) {
  await pressButton('Join family');
  await emitScan(text);
}

async function pasteText(text) {
  await pressButton('Join family');
  await fillField('Invite link', text);
  await pressButton('Continue');
}

describe.each([
  ['scanned', scanText],
  ['pasted', pasteText],
])('%s text', (_, submitText) => {
  test('joins the family once its name is confirmed', async () => {
    await submitText(`Join us: ${invite.url}?utm_source=chat. `);
    await findHeading(CONFIRMATION);

    await pressButton('Join this family');

    expect(await findHeading('The Parkers')).toBeOnTheScreen();
  });

  test.each([
    [`https://other.example/join/${'a'.repeat(32)}`, /for another server/],
    ['WIFI:T:WPA;S:Home;P:secret;;', /a Wi-Fi code/],
    ['https://example.com/menu', /isn't a Kudojar invite/],
  ])('refuses %s without a request', async (text, expectedMessage) => {
    await submitText(text);

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
    expect(newDevice.network.getRequests()).toEqual([]);
  });
});

test('"Paste link" reads a bare code from the clipboard', async () => {
  Clipboard.getStringAsync.mockResolvedValue(invite.code);
  await pressButton('Join family');

  await pressButton('Paste link');

  expect(await findHeading(CONFIRMATION)).toBeOnTheScreen();
});

test("a scan's error replaces the error of text that was pasted before it", async () => {
  await pasteText('https://example.com/menu');
  await screen.findByRole('alert');

  await emitScan('WIFI:T:WPA;S:Home;P:secret;;');

  expect(screen.getByRole('alert')).toHaveTextContent(/a Wi-Fi code/);
});

test('"Not my family" returns to the scanner without joining', async () => {
  await scanText(invite.url);

  await pressButton('Not my family');

  expect(await findHeading('Scan the invite')).toBeOnTheScreen();
  expect(newDevice.network.getRequests('POST')).toEqual([]);
});

test('a double press joins once', async () => {
  await scanText(invite.url);
  const button = await findButton('Join this family');

  fireEvent.press(button);
  fireEvent.press(button);

  await findHeading('The Parkers');
  expect(newDevice.network.getRequests('POST /invites')).toHaveLength(1);
});

test('explains an unknown invite', async () => {
  await pasteText('a'.repeat(32));

  expect(await screen.findByText(/couldn't find that invite/)).toBeOnTheScreen();
});

test('explains an expired invite', async () => {
  clock.advanceBy(INVITE_LIFETIME_MS);

  await pasteText(invite.url);

  expect(await screen.findByText(/This invite has expired/)).toBeOnTheScreen();
});

test('explains an invite that is voided before the confirmation', async () => {
  await pasteText(invite.url);
  await findHeading(CONFIRMATION);
  await parentDevice.services.invites.createInvite();

  await pressButton('Join this family');

  expect(await screen.findByText(/This invite no longer works/)).toBeOnTheScreen();
});

test('names the limit when the family has too many devices', async () => {
  const error = { status: 422, code: 'limit_exceeded', limit: 'devices', maximum: 50 };
  newDevice.network.failNextRequest('POST /invites', error);
  await pasteText(invite.url);

  await pressButton('Join this family');

  expect(await screen.findByRole('alert')).toHaveTextContent(/up to 50 devices/);
});

test('keeps the invite for a retry when there is no connection', async () => {
  newDevice.setOffline(true);
  await pasteText(invite.url);
  await findHeading('Needs connection');

  newDevice.setOffline(false);
  await pressButton('Try again');

  expect(await findHeading(CONFIRMATION)).toBeOnTheScreen();
});
