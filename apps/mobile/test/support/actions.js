import { screen, userEvent } from '@testing-library/react-native';

import { REPEAT_TAP_WINDOW_MS } from '../../src/config/gestures';
import { TEST_PIN } from './createTestFamily';
import { advanceTime } from './time';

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

/** A list row's label is its title, then its details after a comma. */
export const pressRow = (title, role = 'button') => pressByRole(role, new RegExp(`^${title}(,|$)`));

/** Presses a button of the toast or the settlement sheet, which ignore taps as they appear. */
export async function pressGuardedButton(name) {
  await screen.findByRole('button', { name });
  await advanceTime(REPEAT_TAP_WINDOW_MS);
  await pressButton(name);
}

/** Types `pin` into the field `label` and into its confirmation. */
export async function fillNewPin(pin, label = 'New PIN') {
  await fillField(label, pin);
  await fillField('Repeat PIN', pin);
}
