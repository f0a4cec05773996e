import { screen } from '@testing-library/react-native';

import { enterPin, fillField, fillNewPin, pressButton, pressRow } from '../../support/actions';
import { TEST_PIN } from '../../support/createTestFamily';
import { restartApp } from '../../support/deviceEvents';
import { createInvitedDevice } from '../../support/membership';
import { findButton, findHeading } from '../../support/queries';
import { renderApp } from '../../support/renderApp';

const NEW_PIN = '8642';

let lostPhone;
let newDevice;

beforeEach(async () => {
  jest.useFakeTimers();
  ({ parentDevice: lostPhone, newDevice } = await createInvitedDevice({ balance: 40 }));
  const recoveryCode = await lostPhone.services.recovery.createRecoveryCode(TEST_PIN);
  await renderApp(newDevice);
  await pressButton('Join family');
  await pressButton('Use a recovery code');
  await fillField('Recovery code', recoveryCode);
  await fillNewPin(NEW_PIN);
  await pressButton('Recover family');
  await findHeading('Your family is back');
});

function getRemovedLabels() {
  const devices = Object.values(newDevice.server.getFamilyData().devices);
  return devices.filter(device => device.removed).map(device => device.label);
}

test("shows the family's balance on the new device", async () => {
  await pressButton('Keep all devices');

  expect(await screen.findByLabelText('Balance: 40 points')).toBeOnTheScreen();
});

test('tells a screen reader when each device was last seen', async () => {
  expect(await findButton('Remove Test phone, Last seen just now')).toBeOnTheScreen();
});

test('removes the lost device after a confirmation', async () => {
  await pressRow('Remove Test phone');
  await pressButton('Remove');

  await screen.findByText('Test phone removed');
  expect(getRemovedLabels()).toEqual(['Test phone']);
});

test('still offers the removal after a restart, behind the new PIN', async () => {
  await restartApp(newDevice);

  await pressRow('Remove Test phone');
  await pressButton('Remove');
  await enterPin(NEW_PIN);

  await screen.findByText('Test phone removed');
  expect(getRemovedLabels()).toEqual(['Test phone']);
});

test('does not repeat an offer that was declined', async () => {
  await pressButton('Keep all devices');

  await restartApp(newDevice);

  expect(screen.queryByText('Your family is back')).not.toBeOnTheScreen();
});
