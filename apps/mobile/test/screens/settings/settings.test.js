import { screen } from '@testing-library/react-native';

import { enterPin, openTab, pressButton, pressRow } from '../../support/actions';
import { createTestFamily } from '../../support/createTestFamily';
import { findButton, findHeading, waitForSheetToClose } from '../../support/queries';
import { renderApp } from '../../support/renderApp';

jest.mock('expo-constants', () => ({ expoConfig: { version: '2.3.4' } }));

async function renderLockedSettings() {
  const { joinDevice } = await createTestFamily({ cards: [{ title: 'Tidy room' }] });
  await renderApp(await joinDevice());
  await openTab('Settings');
}

test('shows the menu once the PIN is entered', async () => {
  await renderLockedSettings();

  await enterPin();
  await waitForSheetToClose('Enter parent PIN');

  expect(await findButton('Cards, 1')).toBeOnTheScreen();
});

test('shows the version in About without the PIN', async () => {
  await renderLockedSettings();
  await pressButton('Cancel');
  await waitForSheetToClose('Enter parent PIN');

  await pressRow('About');

  expect(await screen.findByText('Version 2.3.4')).toBeOnTheScreen();
});

test('does not ask for the PIN after the parent locks Settings', async () => {
  const { device } = await createTestFamily();
  await renderApp(device);
  await openTab('Settings');

  await pressButton('Lock parent mode');

  await findHeading('Parents only');
  expect(screen.queryByText('Enter parent PIN')).not.toBeOnTheScreen();
});
