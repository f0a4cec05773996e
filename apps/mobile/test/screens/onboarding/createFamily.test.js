import { screen } from '@testing-library/react-native';

import { fillField, pressButton } from '../../support/actions';
import { startTestDevice } from '../../support/createTestDevice';
import { findButton, findHeading } from '../../support/queries';
import { renderApp } from '../../support/renderApp';

let device;

beforeEach(async () => {
  jest.useFakeTimers();
  device = await startTestDevice();
  await renderApp(device);
  await pressButton('Create family');
});

async function submitForm({ name = 'Home', pin = '1234', pinConfirmation = pin } = {}) {
  await fillField('Family name', name);
  await fillField('Parent PIN', pin);
  await fillField('Repeat PIN', pinConfirmation);
  await pressButton('Create family');
}

test('opens Home in parent mode', async () => {
  await submitForm();

  expect(await findButton('Lock parent mode')).toBeOnTheScreen();
});

test('saves the name without stray whitespace', async () => {
  await submitForm({ name: '  The   Parkers\n' });

  await findHeading('The Parkers');
  expect(device.server.getFamilyData().family.name).toBe('The Parkers');
});

test.each([
  [{ name: '   ' }, 'Enter a name for your family.'],
  [{ name: 'W'.repeat(41) }, 'Use at most 40 characters.'],
  [{ pin: '1234', pinConfirmation: '12' }, 'Enter 4 digits.'],
  [{ pin: '1234', pinConfirmation: '1243' }, "The two PINs don't match."],
])('refuses %j without a request', async (values, expectedMessage) => {
  await submitForm(values);

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
  expect(device.network.getRequests()).toEqual([]);
});

test('keeps what was typed when there is no connection', async () => {
  device.setOffline(true);

  await submitForm({ name: 'The Parkers' });

  expect(await screen.findByRole('alert')).toHaveTextContent('Needs connection');
  expect(screen.getByLabelText('Family name')).toHaveDisplayValue('The Parkers');
});
