import { openTab } from '../support/actions.js';
import { captureScreen } from '../support/captureScreen.js';
import { test } from '../support/fixtures.js';
import { getRow } from '../support/locators.js';
import { goBack, openSetting } from '../support/settings.js';

test('settings', async ({ seedFamily, openDevice }) => {
  const family = await seedFamily({ cards: [{ title: 'Tidy room', points: 10 }] });
  const page = await openDevice({ family, isParentMode: true });

  await openTab(page, 'Settings');
  await captureScreen(page, 'menu');
  await page.getByRole('button', { name: 'Lock parent mode' }).click();
  await captureScreen(page, 'locked');
  await getRow(page, 'About').click();
  await captureScreen(page, 'about');
});

test('reminder', async ({ seedFamily, openDevice }) => {
  const page = await openDevice({ family: await seedFamily(), isParentMode: true });

  await openSetting(page, 'Reminder');
  await page.getByRole('switch').click();
  await captureScreen(page, 'reminder');
});

test('reminder denied', async ({ seedFamily, openDevice }) => {
  const family = await seedFamily();
  const page = await openDevice({
    family,
    isParentMode: true,
    deniedPermissions: ['notifications'],
  });

  await openSetting(page, 'Reminder');
  await page.getByRole('switch').click();
  await captureScreen(page, 'reminder-denied');
});

test('children', async ({ seedFamily, openDevice }) => {
  const page = await openDevice({ family: await seedFamily({ balance: 145 }), isParentMode: true });

  await openSetting(page, 'Children');
  await captureScreen(page, 'only-child');
  await page.getByRole('button', { name: 'Add child' }).click();
  await page.getByLabel("New child's name").fill('Leo');
  await captureScreen(page, 'second-child');
  await page.getByLabel("First child's name").fill('Mia');
  await page.getByRole('button', { name: 'Save child' }).click();
  await getRow(page, 'Leo').click();
  await captureScreen(page, 'child-editor');
  await page.getByRole('button', { name: 'Archive Leo' }).click();
  await captureScreen(page, 'archived-child');
});

test('starter cards', async ({ seedFamily, openDevice }) => {
  const page = await openDevice({ family: await seedFamily(), isParentMode: true });

  await openSetting(page, 'Starter cards');
  await getRow(page, 'Make the bed', 'checkbox').click();
  await captureScreen(page, 'starter');
  await page.getByLabel('Their name').fill('Mia');
  await page.getByRole('button', { name: /^Add \d+ cards/ }).click();
  await captureScreen(page, 'starter-added');
  await page.getByRole('button', { name: 'Add another child' }).click();
  await page.getByRole('radio', { name: 'Ages 3–5' }).click();
  await captureScreen(page, 'starter-second-child');
  await goBack(page);
  await getRow(page, 'Starter cards').click();
  await captureScreen(page, 'starter-already-added');
});
