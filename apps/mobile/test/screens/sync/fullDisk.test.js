import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { settleLog } from '../../support/createTestFamily';
import { restartApp, setOffline } from '../../support/deviceEvents';
import { createHomeFamily, getLogRowNames, tapCard } from '../../support/home';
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

describe('a tap that cannot be saved', () => {
  beforeEach(async () => {
    await setOffline(tablet, true);
    await tapCard('Tidy room');
    tablet.storage.setDiskFull(true);
    await tapCard('Shouting');
  });

  test('is reported', async () => {
    expect(await screen.findByText(/Free up some space/)).toBeOnTheScreen();
  });

  test('leaves the earlier queue intact', async () => {
    await screen.findByText(/Free up some space/);

    await restartApp(tablet);

    expect(getLogRowNames()).toEqual([expect.stringMatching(/^Tidy room/)]);
  });
});

describe("another device's settlement that cannot be saved", () => {
  const BANNER_TEXT = 'Not syncing — free up some space';

  beforeEach(async () => {
    await tapCard('Tidy room');
    await act(() => tablet.syncNow().then(phone.syncNow));
    tablet.storage.setDiskFull(true);
    await act(() => settleLog(phone));
    await advanceTime(1000);
  });

  test('shows a banner', () => {
    expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen();
  });

  test('is announced to a screen reader', () => {
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(BANNER_TEXT);
  });
});
