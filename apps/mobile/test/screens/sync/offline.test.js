import { screen, waitFor } from '@testing-library/react-native';

import { selectUnsettledEntries } from '../../../src/store/selectors/entries';
import { pressGuardedButton } from '../../support/actions';
import { restartApp, setOffline } from '../../support/deviceEvents';
import { createHomeFamily, getLogRowNames, tapCard } from '../../support/home';
import { renderApp } from '../../support/renderApp';
import { advanceTime } from '../../support/time';

let tablet;

beforeEach(async () => {
  jest.useFakeTimers();
  const family = await createHomeFamily();
  tablet = await family.joinDevice();
  await renderApp(tablet);
});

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
