import { act, screen, waitFor } from '@testing-library/react-native';

import { selectUnsettledEntries } from '../../../src/store/selectors/entries';
import { pressButton, pressGuardedButton } from '../../support/actions';
import { settleLog } from '../../support/createTestFamily';
import { restartApp, setOffline } from '../../support/deviceEvents';
import { createHomeFamily, getLogRowNames, tapCard } from '../../support/home';
import { findHeading } from '../../support/queries';
import { renderApp } from '../../support/renderApp';
import { advanceTime } from '../../support/time';

let phone;
let tablet;

beforeEach(async () => {
  jest.useFakeTimers();
  const family = await createHomeFamily();
  phone = family.device;
  tablet = await family.joinDevice();
  await renderApp(tablet);
});

const getServerEntries = () => Object.values(tablet.server.getFamilyData().entries);
const waitForEmptyQueue = () => waitFor(() => expect(tablet.getState().pendingOps).toEqual([]));

test.each([
  [[], 'Offline — you can keep logging'],
  [['Tidy room'], 'Offline — 1 change waiting'],
  [['Tidy room', 'Shouting'], 'Offline — 2 changes waiting'],
])('after offline taps on %j the banner reads "%s"', async (titles, expectedMessage) => {
  await setOffline(tablet, true);

  for (const title of titles) {
    await tapCard(title);
  }

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('the banner says so when a full disk keeps a settlement from arriving', async () => {
  await tapCard('Tidy room');
  await waitForEmptyQueue();
  await act(() => phone.syncNow());
  tablet.storage.setDiskFull(true);

  await act(() => settleLog(phone));

  expect(await screen.findByText('Not syncing — free up some space')).toBeOnTheScreen();
});

test('the banner goes once the device is online again', async () => {
  await setOffline(tablet, true);

  await setOffline(tablet, false);

  expect(screen.queryByText(/^Offline/)).not.toBeOnTheScreen();
});

test('a cold start with no network shows the log and the waiting change', async () => {
  await setOffline(tablet, true);
  await tapCard('Tidy room');

  await restartApp(tablet);

  expect(await screen.findByText('Offline — 1 change waiting')).toBeOnTheScreen();
  expect(getLogRowNames()).toEqual([expect.stringMatching(/^Tidy room/)]);
});

test('a tap whose reply is lost shows once, with no failure', async () => {
  tablet.network.dropNextReply('POST /ops');

  await tapCard('Tidy room');
  await advanceTime(1000);

  expect(getLogRowNames()).toHaveLength(1);
  expect(screen.queryByText(/^Offline|didn't go through/)).not.toBeOnTheScreen();
});

test('an entry logged and undone offline never reappears on reconnect', async () => {
  await setOffline(tablet, true);
  await tapCard('Tidy room');
  await pressGuardedButton('Undo');
  const entryCounts = new Set();
  tablet.services.store.subscribe(state => entryCounts.add(selectUnsettledEntries(state).length));

  await setOffline(tablet, false);
  await waitForEmptyQueue();

  expect([...entryCounts]).toEqual([0]);
  expect(getLogRowNames()).toEqual([]);
});

test.each([200, 403])('a captive portal that answers %i shows as offline', async status => {
  tablet.network.intercept('', () => ({ status, data: '<h1>Hotel Wi-Fi</h1>' }));

  await tapCard('Tidy room');
  await advanceTime(10_000);

  expect(screen.getByText('Offline — 1 change waiting')).toBeOnTheScreen();
});

test('a tap on a full disk is reported', async () => {
  await setOffline(tablet, true);
  await tapCard('Tidy room');
  tablet.storage.setDiskFull(true);

  await tapCard('Shouting');

  expect(await screen.findByText(/Free up some space/)).toBeOnTheScreen();
});

test('a tap on a full disk leaves the earlier queue intact', async () => {
  await setOffline(tablet, true);
  await tapCard('Tidy room');
  tablet.storage.setDiskFull(true);

  await tapCard('Shouting');
  await screen.findByText(/Free up some space/);
  await restartApp(tablet);

  expect(getLogRowNames()).toEqual([expect.stringMatching(/^Tidy room/)]);
});

describe('an offline Undo of an entry that was settled meanwhile', () => {
  beforeEach(async () => {
    await tapCard('Tidy room');
    await act(() => tablet.syncNow().then(phone.syncNow));
    await setOffline(tablet, true);
    await settleLog(phone);
    await pressGuardedButton('Undo');
    await advanceTime(1000);
    await tapCard('Shouting');
    await setOffline(tablet, false);
    await findHeading("1 change didn't go through");
  });

  test('is refused with its reason', () => {
    expect(screen.getByText('Undo “Tidy room”')).toBeOnTheScreen();
    expect(screen.getByText('It was already settled.')).toBeOnTheScreen();
  });

  test('does not block a later change', () => {
    expect(getServerEntries()).toMatchObject([
      { titleSnapshot: 'Tidy room', status: 'settled' },
      { titleSnapshot: 'Shouting', status: 'today' },
    ]);
  });

  test('is still reported after a restart', async () => {
    await restartApp(tablet);

    expect(await screen.findByText('Undo “Tidy room”')).toBeOnTheScreen();
  });

  test('is not reported again once dismissed', async () => {
    await pressButton('Got it');

    await restartApp(tablet);

    expect(screen.queryByText('Undo “Tidy room”')).not.toBeOnTheScreen();
  });
});
