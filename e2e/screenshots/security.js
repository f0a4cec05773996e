import { enterPin } from '../support/actions.js';
import { captureScreen } from '../support/captureScreen.js';
import { test } from '../support/fixtures.js';
import { getButton } from '../support/locators.js';
import { createRecoveryCode, fillNewPin, fillRecoveryForm } from '../support/membership.js';
import { openSetting } from '../support/settings.js';

let family;

test.beforeEach(async ({ seedFamily }) => {
  family = await seedFamily({ name: 'The Parkers', balance: 145 });
});

async function submitWrongPin(page, expectedText) {
  await page.getByLabel('Current PIN').fill('0000');
  await getButton(page, 'Save new PIN').click();
  await page.getByText(expectedText).waitFor();
}

test('Change PIN', async ({ openDevice }) => {
  const page = await openDevice({ family, isParentMode: true });
  await openSetting(page, 'Change PIN');
  await captureScreen(page, 'change-pin');

  await fillNewPin(page, '8642');
  await submitWrongPin(page, '4 tries left');
  await captureScreen(page, 'change-pin-incorrect');

  for (const expectedText of ['3 tries left', '2 tries left', '1 try left', 'Try again in']) {
    await submitWrongPin(page, expectedText);
  }
  await captureScreen(page, 'change-pin-locked');
});

test('Recovery code', async ({ openDevice }) => {
  const page = await openDevice({ family, isParentMode: true });
  await openSetting(page, 'Recovery code');
  await captureScreen(page, 'recovery-intro');

  await getButton(page, 'Create recovery code').click();
  await enterPin(page);
  await getButton(page, 'Copy code').waitFor();
  await captureScreen(page, 'recovery-code');

  await getButton(page, 'Done').click();
  await captureScreen(page, 'recovery-code-confirm');

  await getButton(page, "Yes, it's written down").click();
  await openSetting(page, 'Recovery code');
  await getButton(page, 'Replace recovery code').waitFor();
  await captureScreen(page, 'recovery-replace');
});

test('Forgot PIN', async ({ openDevice }) => {
  const page = await openDevice({ family });
  await getButton(page, 'Unlock parent mode').click();
  await getButton(page, 'Forgot PIN?').click();
  await captureScreen(page, 'forgot-pin-no-code');

  await fillRecoveryForm(page, { recoveryCode: await createRecoveryCode(family), pin: '8642' });
  await captureScreen(page, 'forgot-pin');

  await getButton(page, 'Save new PIN').click();
  await getButton(page, 'Create a new code').waitFor();
  await captureScreen(page, 'forgot-pin-success');
});

test('Recover family', async ({ openDevice }) => {
  const page = await openDevice({ name: 'New phone' });
  await getButton(page, 'Join family').click();
  await getButton(page, 'Use a recovery code').click();
  await captureScreen(page, 'recover-family');

  await fillRecoveryForm(page, { recoveryCode: '7K2M 9QXD 4TRB 8HWN 3FZC 6VGA', pin: '8642' });
  await getButton(page, 'Recover family').click();
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'recover-family-invalid', {
    prepareState: () => page.getByRole('alert').scrollIntoViewIfNeeded(),
  });

  await fillRecoveryForm(page, { recoveryCode: await createRecoveryCode(family), pin: '8642' });
  await getButton(page, 'Recover family').click();
  await getButton(page, 'Keep all devices').waitFor();
  await captureScreen(page, 'lost-device');
});
