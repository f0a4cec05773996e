import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { enterPin, pressButton, pressGuardedButton } from '../../support/actions';
import { restartApp } from '../../support/deviceEvents';
import {
  createHomeFamily,
  getLogRowNames,
  queryCardTile,
  renderHome,
  tapCard,
} from '../../support/home';
import { findButton } from '../../support/queries';
import { renderApp } from '../../support/renderApp';
import { advanceTime, WEDNESDAY_EVENING } from '../../support/time';

beforeEach(() => jest.useFakeTimers({ now: WEDNESDAY_EVENING }));

describe('a tap', () => {
  test("adds the card to Today's Log with its time", async () => {
    await renderHome();

    await tapCard('Tidy room');

    expect(getLogRowNames()).toEqual([expect.stringMatching(/^Tidy room, \+10, (7|19):41/)]);
  });

  test.each([
    [100, 1],
    [300, 2],
  ])('repeated after %i ms leaves %i in the log', async (intervalMs, expectedCount) => {
    await renderHome();

    fireEvent.press(queryCardTile('Tidy room'));
    await advanceTime(intervalMs);
    fireEvent.press(queryCardTile('Tidy room'));
    await advanceTime(0);

    expect(getLogRowNames()).toHaveLength(expectedCount);
  });

  test('repeated after 100 ms counts once when a slow render delays its handler', async () => {
    await renderHome();
    fireEvent.press(queryCardTile('Tidy room'), { nativeEvent: { timestamp: 0 } });
    await advanceTime(1000);

    fireEvent.press(queryCardTile('Tidy room'), { nativeEvent: { timestamp: 100 } });

    expect(getLogRowNames()).toHaveLength(1);
  });

  test('counts at once after a tap on another card', async () => {
    await renderHome();

    fireEvent.press(queryCardTile('Tidy room'));
    fireEvent.press(queryCardTile('Shouting'));
    await advanceTime(0);

    expect(getLogRowNames()).toHaveLength(2);
  });

  test('is withdrawn with an explanation when the disk is full', async () => {
    const { device } = await renderHome();
    device.storage.setDiskFull(true);

    await tapCard('Tidy room');

    expect(await screen.findByText(/Free up some space/)).toBeVisible();
    expect(getLogRowNames()).toEqual([]);
  });
});

describe('Undo', () => {
  test('removes only the latest of several quick taps', async () => {
    await renderHome();
    await tapCard('Tidy room');
    await tapCard('Shouting');

    await pressGuardedButton('Undo');

    expect(getLogRowNames()).toEqual([expect.stringMatching(/^Tidy room/)]);
  });

  test('ignores the second half of a double tap', async () => {
    await renderHome();
    await tapCard('Tidy room');

    await pressButton('Undo');

    expect(getLogRowNames()).toHaveLength(1);
  });

  test.each([
    [4999, 1],
    [5000, 0],
  ])('after %i ms is offered %i times', async (elapsedMs, expectedCount) => {
    await renderHome();
    fireEvent.press(queryCardTile('Tidy room'));

    await advanceTime(elapsedMs);

    expect(screen.queryAllByRole('button', { name: 'Undo' })).toHaveLength(expectedCount);
  });
});

describe('on a locked device where fees need the PIN', () => {
  beforeEach(async () => {
    const { device } = await createHomeFamily();
    const { devices, parentMode } = device.services;
    await devices.configureDevice(device.getState().deviceId, { childId: null, feesNeedPin: true });
    await parentMode.lock();
    await renderApp(device);
  });

  test('a deposit needs no PIN', async () => {
    await tapCard('Tidy room');

    expect(getLogRowNames()).toHaveLength(1);
  });

  test('cancelling the PIN prompt logs no fee', async () => {
    await tapCard('Shouting');

    await pressButton('Cancel');

    expect(getLogRowNames()).toEqual([]);
  });

  test('the PIN logs the fee', async () => {
    await tapCard('Shouting');

    await enterPin();

    expect(await screen.findByText('Shouting −5')).toBeVisible();
  });

  test('the device is locked again after the fee', async () => {
    await tapCard('Shouting');

    await enterPin();
    await screen.findByText('Shouting −5');

    expect(await findButton('Unlock parent mode')).toBeVisible();
  });
});

describe('evidence', () => {
  const HINT = 'Hold a card to add a photo or video';

  test('a long-press opens the capture screen without logging', async () => {
    const { device } = await renderHome();

    await userEvent.longPress(queryCardTile('Tidy room'));

    expect(await findButton(/^Skip/)).toBeVisible();
    expect(device.getState().data.entries).toEqual({});
  });

  test("a tile's screen reader action opens the capture screen", async () => {
    await renderHome();
    const nativeEvent = { actionName: 'captureEvidence' };

    fireEvent(queryCardTile('Tidy room'), 'accessibilityAction', { nativeEvent });

    expect(await findButton(/^Skip/)).toBeVisible();
  });

  test('a new device shows the long-press hint', async () => {
    await renderHome();

    expect(screen.getByText(HINT)).toBeVisible();
  });

  test('a dismissed hint does not return after a restart', async () => {
    const { device } = await renderHome();
    await pressButton('Dismiss tip');

    await restartApp(device);

    expect(screen.queryByText(HINT)).toBeNull();
  });
});
