import { captureScreen } from '../support/captureScreen.js';
import { test } from '../support/fixtures.js';
import { getRow } from '../support/locators.js';
import { goBack, openSetting } from '../support/settings.js';

const LONGEST_TITLE = 'W'.repeat(30);

const FAMILY = {
  children: [{ name: 'Mia' }, { name: 'Leo' }, { name: 'Ava' }],
  cards: [
    { title: 'Wake up on time', points: 15, icon: '⏰', dailyLimit: 1, weekdays: [1, 2, 3, 4, 5] },
    { title: 'Tidy room', points: 10, icon: '🧸' },
    { title: 'Piano practice', points: 10, icon: 'icon:musical-notes', childNames: ['Mia'] },
    { title: LONGEST_TITLE, points: 999, icon: '📚' },
    { title: 'Shouting', points: -5, icon: '📢' },
    { title: 'Late to bed', points: -5, icon: '🌙' },
  ],
  rewards: [
    { title: 'Tablet time', cost: 30, icon: '📱' },
    { title: 'Zoo trip', cost: 200, icon: '🦁' },
    { title: LONGEST_TITLE, cost: 99_999, icon: '🎡' },
  ],
};

test('new card', async ({ seedFamily, openDevice }) => {
  const page = await openDevice({ family: await seedFamily(), isParentMode: true });

  await openSetting(page, 'Cards');
  await captureScreen(page, 'cards-empty');
  await page.getByRole('button', { name: 'Add card' }).click();
  await page.getByRole('textbox', { name: 'Points' }).fill('1.5');
  await page.getByRole('button', { name: 'Save card' }).click();
  await captureScreen(page, 'card-invalid');
  await page.getByLabel('Title').fill('Wake up on time');
  await page.getByRole('radio', { name: '15' }).click();
  await captureScreen(page, 'card-new');
  await page.getByRole('button', { name: 'More icons' }).click();
  await page.getByRole('radio', { name: 'grinning face', exact: true }).waitFor();
  await captureScreen(page, 'emoji-library');
  await page.getByRole('searchbox').fill('book');
  await captureScreen(page, 'emoji-search');
  await page.getByRole('searchbox').fill('xyzzy');
  await captureScreen(page, 'emoji-not-found');
  await page.getByRole('button', { name: 'Clear search' }).click();
  await page.getByLabel('Choose an icon').getByRole('radio', { name: 'Icons' }).click();
  await captureScreen(page, 'icon-library');
});

test('card list', async ({ seedFamily, openDevice }) => {
  const page = await openDevice({ family: await seedFamily(FAMILY), isParentMode: true });
  const deleteButton = page.getByRole('button', { name: 'Delete card' });

  await openSetting(page, 'Cards');
  await page.getByRole('button', { name: 'Reorder' }).click();
  await page.getByRole('radio', { name: 'Tidy room' }).click();
  await captureScreen(page, 'cards-reorder');
  await goBack(page);
  await getRow(page, 'Wake up on time').click();
  await captureScreen(page, 'card-options', {
    prepareState: () => deleteButton.scrollIntoViewIfNeeded(),
  });
  await deleteButton.click();
  await captureScreen(page, 'card-delete');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: 'Archive card' }).click();
  await captureScreen(page, 'cards');
});

test('rewards', async ({ seedFamily, openDevice }) => {
  const page = await openDevice({ family: await seedFamily(FAMILY), isParentMode: true });

  await openSetting(page, 'Rewards');
  await captureScreen(page, 'rewards');
  await getRow(page, 'Zoo trip').click();
  await captureScreen(page, 'reward-editor');
  await page.getByLabel('Title').fill('Aquarium trip');
  await goBack(page);
  await captureScreen(page, 'discard-changes');
});
