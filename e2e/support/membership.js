import { getButton } from './locators.js';

/** Types `pin` into the field `label` and into its confirmation. */
export async function fillNewPin(page, pin, label = 'New PIN') {
  await page.getByLabel(label, { exact: true }).fill(pin);
  await page.getByLabel('Repeat PIN').fill(pin);
}

/** Fills the form of Forgot PIN or Recover family. */
export async function fillRecoveryForm(page, { recoveryCode, pin }) {
  await page.getByRole('textbox', { name: 'Recovery code' }).fill(recoveryCode);
  await fillNewPin(page, pin);
}

/** Submits `text` in the link field of the Join screen. */
export async function submitInviteText(page, text) {
  await page.getByLabel('Invite link').fill(text);
  await getButton(page, 'Continue').click();
}

/** Resolves with a new recovery code for `family`, a result of `seedFamily`. */
export async function createRecoveryCode(family) {
  const response = await family.sendRequest('POST', '/recovery-code', { pinHash: family.pinHash });
  return response.recoveryCode;
}

/** Removes the device labelled `label`, acting as the device that seeded `family`. */
export async function removeDevice(family, label) {
  const { devices } = await family.fetchState();
  const { id } = devices.find(device => device.label === label);
  await family.sendRequest('DELETE', `/devices/${id}`);
}
