import { act, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { pressButton, pressGuardedButton } from '../../support/actions';
import { settleLog, TEST_PIN } from '../../support/createTestFamily';
import {
  createHomeFamily,
  logCards,
  openSettlementSheet,
  renderHome,
  tapCard,
} from '../../support/home';
import { renderApp } from '../../support/renderApp';
import { WEDNESDAY_EVENING } from '../../support/time';

function expectAnnouncement(message) {
  return waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(message)
  );
}

beforeEach(() => {
  jest.useFakeTimers({ now: WEDNESDAY_EVENING });
  jest.clearAllMocks();
});

test('a tap announces the card and its points', async () => {
  await renderHome();

  await tapCard('Tidy room');

  await expectAnnouncement('Tidy room +10');
});

describe('the settlement sheet announces', () => {
  let family;
  let otherDevice;

  beforeEach(async () => {
    family = await createHomeFamily();
    await logCards(family.device, family.cards, family.child);
    otherDevice = await family.joinDevice();
    await renderApp(family.device);
    await openSettlementSheet();
  });

  test('a removed entry', async () => {
    await pressButton('Remove Shouting');

    await expectAnnouncement('Shouting removed');
  });

  test('a successful settlement', async () => {
    await pressGuardedButton('Settle +5');

    await expectAnnouncement('All settled');
  });

  test('a failed settlement', async () => {
    family.device.network.setOffline(true);

    await pressGuardedButton('Settle +5');

    await expectAnnouncement('Needs connection');
  });

  test("another device's entry", async () => {
    await act(() => logCards(otherDevice, family.cards, family.child));

    await expectAnnouncement('The log has just changed.');
  });

  test("another device's settlement", async () => {
    await otherDevice.services.parentMode.unlock(TEST_PIN);

    await act(() => settleLog(otherDevice));

    await expectAnnouncement('Already settled');
  });
});
