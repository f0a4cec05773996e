import { render, screen, userEvent } from '@testing-library/react-native';

import { App } from '../../src/App';
import { TEST_PIN } from './createTestFamily';
import { PHONE_WINDOW, setWindow } from './window';

/**
 * Renders the whole app and resolves once it shows its first screen.
 *
 * @param {object} device From `createTestFamily`, its `joinDevice`, or `startTestDevice`.
 * @param {{width?: number, height?: number, fontScale?: number}} [window] A phone by default.
 */
export async function renderApp(device, window = PHONE_WINDOW) {
  // Sync and countdowns update the app on real timers, outside any `act`, as they do on a phone.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  setWindow(window);
  render(<App services={device.services} />);
  await screen.findAllByText(/\S/);
}

/** Presses the element with this role and accessible name, once it appears. */
export async function pressByRole(role, name) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

/** @param {string | RegExp} name */
export const pressButton = name => pressByRole('button', name);

/** A tab's accessible name can end with its badge count. */
export const openTab = tabName => pressByRole('tab', new RegExp(`^${tabName}`));

/** Presses the digits of `pin` on the PIN keypad. */
export async function enterPin(pin = TEST_PIN) {
  for (const digit of pin) {
    await pressButton(digit);
  }
}

/** Replaces the text of the field with this label. */
export async function fillField(label, text) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}
