import { act, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../support/actions';
import { getLogRowNames, renderHome, tapCard } from '../../support/home';
import { findHeading, waitForSheetToClose } from '../../support/queries';

const TITLE = "This device can't sync";
const RESPONSE = { status: 401, data: { code: 'invalid_credentials', message: 'Unknown device' } };

let device;

beforeEach(async () => {
  jest.useFakeTimers();
  ({ device } = await renderHome());
  device.network.intercept('', () => RESPONSE);
  await tapCard('Tidy room');
  await findHeading(TITLE);
});

test("keeps the family's data and the waiting change", async () => {
  await pressButton('Not now');

  await waitFor(() => expect(getLogRowNames()).toHaveLength(1));
});

test('Try again says so when the server still refuses', async () => {
  await pressButton('Try again');

  expect(await screen.findByText("The server doesn't recognise this device.")).toBeOnTheScreen();
});

test('Try again sends the waiting change once the server accepts the device', async () => {
  device.network.removeInterceptors();

  await pressButton('Try again');

  await waitForSheetToClose(TITLE);
  expect(Object.values(device.server.getFamilyData().entries)).toHaveLength(1);
});

test('Start over first warns about the waiting change', async () => {
  await pressButton('Start over');

  expect(await screen.findByText('1 unsent change will be lost.')).toBeOnTheScreen();
});

test('a confirmed Start over wipes the device', async () => {
  await pressButton('Start over');
  await pressButton('Erase and start over');

  await findHeading('Kudojar');
  expect([...device.storage.files.keys(), ...device.storage.secureValues.keys()]).toEqual([]);
});

describe('after the message is dismissed', () => {
  const BANNER_TEXT = 'Not syncing — tap to fix';

  beforeEach(async () => {
    await pressButton('Not now');
    await waitForSheetToClose(TITLE);
  });

  test('the banner reopens it', async () => {
    await pressButton(BANNER_TEXT);

    expect(await findHeading(TITLE)).toBeOnTheScreen();
  });

  test('the reopened sheet closes normally when the banner is removed', async () => {
    await pressButton(BANNER_TEXT);
    await findHeading(TITLE);
    device.network.removeInterceptors();

    await act(() => device.services.sync.refresh());

    expect(screen.queryByText(BANNER_TEXT)).not.toBeOnTheScreen();
    expect(screen.getByText(TITLE)).toBeOnTheScreen();
    await waitForSheetToClose(TITLE);
  });
});
