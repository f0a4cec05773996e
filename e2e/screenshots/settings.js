import { openTab, pressButton } from '../support/actions.js';
import { captureScreen } from '../support/captureScreen.js';
import { test } from '../support/fixtures.js';
import { getRow } from '../support/locators.js';
import { goBack, openSetting } from '../support/settings.js';

const LONGEST_NAME = 'W'.repeat(20);
const MAX_CHILD_COUNT = 12;

test('settings', async ({ seedFamily, openDevice }) => {
  const family = await seedFamily({
    name: 'The Parkers',
    children: [{ name: 'Mia' }, { name: 'Leo' }],
    cards: [{ title: 'Tidy room', points: 10 }],
  });
  const page = await openDevice({ family, isParentMode: true });

  await openTab(page, 'Settings');
  await captureScreen(page, 'menu');
  await captureScreen(page, 'menu-end', {
    prepareState: () => getRow(page, 'Leave family').scrollIntoViewIfNeeded(),
  });
  await pressButton(page, 'Lock parent mode');
  await captureScreen(page, 'locked');
  await getRow(page, 'About').click();
  await captureScreen(page, 'about');
  await captureScreen(page, 'about-end', {
    prepareState: () => page.getByText('Icons from Ionicons').scrollIntoViewIfNeeded(),
  });
});

test('reminder', async ({ seedFamily, openDevice }) => {
  const page = await openDevice({ family: await seedFamily(), isParentMode: true });

  await openSetting(page, 'Reminder');
  await captureScreen(page, 'reminder-off');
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
  await pressButton(page, 'Add child');
  await page.getByLabel("New child's name").fill('Leo');
  await captureScreen(page, 'second-child');
  await page.getByLabel("First child's name").fill('Mia');
  await pressButton(page, 'Save child');
  await getRow(page, 'Leo').click();
  await captureScreen(page, 'child-editor');
  await pressButton(page, 'Archive Leo');
  await captureScreen(page, 'archived-child');
});

test('child with a device', async ({ seedFamily, openDevice }) => {
  const family = await seedFamily({ children: [{ name: 'Mia' }, { name: 'Leo' }] });
  const { deviceId } = family.credentials;
  const payload = { id: deviceId, childId: family.children[1].id, feesNeedPin: false };
  await family.sendOps([{ type: 'device.configure', payload }]);
  const page = await openDevice({ family, isParentMode: true });

  await openSetting(page, 'Children');
  await getRow(page, 'Leo').click();
  await pressButton(page, 'Archive Leo');
  await captureScreen(page, 'archive-child-with-device');
});

test('child limit', async ({ seedFamily, openDevice }) => {
  const siblings = Array.from({ length: MAX_CHILD_COUNT - 1 }, (_, index) => ({
    name: `Child ${index + 2}`,
  }));
  const family = await seedFamily({
    children: [{ name: LONGEST_NAME, balance: -35 }, ...siblings],
  });
  const page = await openDevice({ family, isParentMode: true });

  await openSetting(page, 'Children');
  await captureScreen(page, 'children-limit');
  await getRow(page, LONGEST_NAME).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Child 2');
  await pressButton(page, 'Save child');
  await captureScreen(page, 'child-invalid');
});

test('starter cards', async ({ seedFamily, openDevice }) => {
  const page = await openDevice({ family: await seedFamily(), isParentMode: true });

  await openSetting(page, 'Starter cards');
  await getRow(page, 'Make the bed', 'checkbox').click();
  await captureScreen(page, 'starter');
  await page.getByLabel('Their name').fill('Mia');
  await pressButton(page, /^Add \d+ cards/);
  await captureScreen(page, 'starter-added');
  await pressButton(page, 'Add another child');
  await page.getByRole('radio', { name: 'Ages 3–5' }).click();
  await captureScreen(page, 'starter-second-child');
  await goBack(page);
  await getRow(page, 'Starter cards').click();
  await captureScreen(page, 'starter-already-added');
  await pressButton(page, 'Add 1 card');
  await page.getByText("Mia's jar is ready").waitFor();
  await goBack(page);
  await getRow(page, 'Starter cards').click();
  await captureScreen(page, 'starter-all-added');
});
