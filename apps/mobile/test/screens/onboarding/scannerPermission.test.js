import { act, screen } from '@testing-library/react-native';

import { pressButton } from '../../support/actions';
import { startTestDevice } from '../../support/createTestDevice';
import { findHeading } from '../../support/queries';
import { renderApp } from '../../support/renderApp';

let qrScanner;
let lifecycle;

/** Only the first permission request is denied. */
async function renderJoinWithDenial({ canAskAgain }) {
  jest.useFakeTimers();
  const device = await startTestDevice();
  ({ qrScanner, lifecycle } = device.platformAdapters);
  qrScanner.requestPermission.mockResolvedValueOnce({ granted: false, canAskAgain });
  await renderApp(device);
  await pressButton('Join family');
  await findHeading('Camera access is off');
}

const resumeApp = () => act(async () => lifecycle.setForeground(true));

test('after a denial that is not permanent, "Allow camera" starts the scanner', async () => {
  await renderJoinWithDenial({ canAskAgain: true });

  await pressButton('Allow camera');

  expect(await findHeading('Scan the invite')).toBeOnTheScreen();
});

describe('after a permanent denial', () => {
  beforeEach(() => renderJoinWithDenial({ canAskAgain: false }));

  test('offers the link field in place of the scanner', () => {
    expect(screen.getByLabelText('Invite link')).toBeOnTheScreen();
    expect(qrScanner.ScannerView).not.toHaveBeenCalled();
  });

  test('starts the scanner after access is granted in the system settings', async () => {
    await pressButton('Open device settings');

    await resumeApp();

    expect(await findHeading('Scan the invite')).toBeOnTheScreen();
  });

  test('does not ask again on any other resume', async () => {
    await resumeApp();

    expect(qrScanner.requestPermission).toHaveBeenCalledTimes(1);
  });
});
