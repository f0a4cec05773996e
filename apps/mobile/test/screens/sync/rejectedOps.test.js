import { act, screen } from '@testing-library/react-native';

import { pressButton, pressGuardedButton } from '../../support/actions';
import { settleLog } from '../../support/createTestFamily';
import { restartApp, setOffline } from '../../support/deviceEvents';
import { createHomeFamily, tapCard } from '../../support/home';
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
    expect(Object.values(tablet.server.getFamilyData().entries)).toMatchObject([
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
