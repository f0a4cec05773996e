import { enterPin, unlockParentMode } from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getRow } from './support/locators.js';
import { createRecoveryCode, fillNewPin, fillRecoveryForm } from './support/membership.js';
import { openSetting } from './support/settings.js';

const NEW_PIN = '8642';

let family;
let phone;

test.beforeEach(async ({ seedFamily, openDevice }) => {
  family = await seedFamily({ balance: 40 });
  phone = await openDevice({ family, isCreator: true, isParentMode: true });
});

test('a changed PIN replaces the old one on another device', async ({ openDevice }) => {
  const tablet = await openDevice({ family, isParentMode: true });

  await openSetting(phone, 'Change PIN');
  await phone.getByLabel('Current PIN').fill(family.pin);
  await fillNewPin(phone, NEW_PIN);
  await getButton(phone, 'Save new PIN').click();

  await getButton(tablet, 'Unlock parent mode').click();
  await enterPin(tablet, family.pin);
  await expect(tablet.getByText('Wrong PIN. 4 tries left.')).toBeVisible();
  await enterPin(tablet, NEW_PIN);
  await expect(getButton(tablet, 'Lock parent mode')).toBeVisible();
});

test('the recovery code on screen resets a forgotten PIN', async ({ openDevice }) => {
  await openSetting(phone, 'Recovery code');
  await getButton(phone, 'Create recovery code').click();
  await enterPin(phone);
  const codeText = await phone.getByRole('list', { name: 'Recovery code' }).innerText();
  const recoveryCode = codeText.match(/\w{4}/g).join(' ').toLowerCase();
  const tablet = await openDevice({ family });

  await getButton(tablet, 'Unlock parent mode').click();
  await getButton(tablet, 'Forgot PIN?').click();
  await expect(tablet.getByText('Enter parent PIN')).toBeHidden();
  await fillRecoveryForm(tablet, { recoveryCode, pin: NEW_PIN });
  await getButton(tablet, 'Save new PIN').click();
  await getButton(tablet, 'Not now').click();
  await getButton(tablet, 'Lock parent mode').click();
  await unlockParentMode(tablet, NEW_PIN);

  await expect(getButton(tablet, 'Lock parent mode')).toBeVisible();
});

test('a recovery code moves the family from a lost phone to a new one', async ({ openDevice }) => {
  const recoveryCode = await createRecoveryCode(family);
  const newPhone = await openDevice({ name: 'New phone' });

  await getButton(newPhone, 'Join family').click();
  await getButton(newPhone, 'Use a recovery code').click();
  await fillRecoveryForm(newPhone, { recoveryCode, pin: NEW_PIN });
  await getButton(newPhone, 'Recover family').click();
  await getRow(newPhone, "Remove Mum's phone").click();
  await getButton(newPhone, 'Remove').click();

  await expect(newPhone.getByLabel('Balance: 40 points')).toBeVisible();
  await expect(phone.getByText('This device was removed from the family.')).toBeVisible();
});
