import { pressButton } from '../support/actions.js';
import { captureScreen } from '../support/captureScreen.js';
import { test } from '../support/fixtures.js';
import { getRow } from '../support/locators.js';
import { goBack, openSetting } from '../support/settings.js';

const LONGEST_TITLE = 'W'.repeat(30);
const MAX_REWARD_COUNT = 500;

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
  entries: [{ card: 'Piano practice' }],
};

/** The options of `captureScreen` that keep the button `name` in view. */
const scrollToButton = (page, name) => ({
  prepareState: () => page.getByRole('button', { name }).scrollIntoViewIfNeeded(),
});

test('new card', async ({ seedFamily, openDevice }) => {
  const page = await openDevice({ family: await seedFamily(), isParentMode: true });

  await openSetting(page, 'Cards');
  await captureScreen(page, 'cards-empty');
  await pressButton(page, 'Add card');
  await page.getByRole('textbox', { name: 'Points' }).fill('1.5');
  await pressButton(page, 'Save card');
  await captureScreen(page, 'card-invalid');
  await page.getByLabel('Title').fill('Wake up on time');
  await page.getByRole('radio', { name: '15' }).click();
  await page.getByRole('radio', { name: 'alarm clock' }).click();
  await captureScreen(page, 'card-new');
});

test('icon library', async ({ seedFamily, openDevice }) => {
  const page = await openDevice({ family: await seedFamily(), isParentMode: true });

  await pressButton(page, 'Make my own card');
  await pressButton(page, 'More icons');
  await page.getByRole('radio', { name: 'grinning face', exact: true }).waitFor();
  await captureScreen(page, 'emoji-library');
  await page.getByRole('searchbox').fill('book');
  await captureScreen(page, 'emoji-search');
  await page.getByRole('searchbox').fill('xyzzy');
  await captureScreen(page, 'emoji-not-found');
  await pressButton(page, 'Clear search');
  await page.getByLabel('Choose an icon').getByRole('radio', { name: 'Icons' }).click();
  await captureScreen(page, 'icon-library');
});

test('editor failures', async ({ seedFamily, openDevice }) => {
  const family = await seedFamily({ cards: [{ title: LONGEST_TITLE, points: -999 }] });
  const page = await openDevice({ family, isParentMode: true });

  await openSetting(page, 'Cards');
  await getRow(page, LONGEST_TITLE).click();
  await family.sendOps([{ type: 'card.delete', payload: { id: family.cards[0].id } }]);
  await page.getByText('was deleted on another device').waitFor();
  await captureScreen(page, 'card-deleted-elsewhere');

  await page.evaluate(() => {
    // The preview keeps the device's files in IndexedDB.
    IDBObjectStore.prototype.put = () => {
      throw new Error('No space left on device.');
    };
  });
  await pressButton(page, 'Save card');
  await captureScreen(page, 'card-save-failed');
});

test('emoji failure', async ({ seedFamily, openDevice }) => {
  const page = await openDevice({ family: await seedFamily(), isParentMode: true });
  await page.route(/emojiLibrary/, route => route.abort());

  await pressButton(page, 'Make my own card');
  await pressButton(page, 'More icons');
  await page.getByText("Couldn't load the emoji").waitFor();
  await captureScreen(page, 'emoji-failed');
});

test('card options', async ({ seedFamily, openDevice }) => {
  const page = await openDevice({ family: await seedFamily(FAMILY), isParentMode: true });

  await openSetting(page, 'Cards');
  await getRow(page, 'Wake up on time').click();
  await captureScreen(page, 'card-options', scrollToButton(page, 'Delete card'));
  await pressButton(page, 'Delete card');
  await captureScreen(page, 'card-delete');
});

test('card list', async ({ seedFamily, openDevice }) => {
  const page = await openDevice({ family: await seedFamily(FAMILY), isParentMode: true });

  await openSetting(page, 'Cards');
  await captureScreen(page, 'cards');
  await pressButton(page, 'Reorder');
  await page.getByRole('radio', { name: 'Tidy room' }).click();
  await captureScreen(page, 'cards-reorder');
});

test('archived card', async ({ seedFamily, openDevice }) => {
  const family = await seedFamily({ ...FAMILY, cards: FAMILY.cards.slice(0, 3) });
  const page = await openDevice({ family, isParentMode: true });

  await openSetting(page, 'Cards');
  await getRow(page, 'Piano practice').click();
  await pressButton(page, 'Archive card');
  await page.getByText('Piano practice archived').waitFor();
  await page.getByText('Piano practice archived').waitFor({ state: 'hidden' });
  await captureScreen(page, 'cards-archived', scrollToButton(page, 'Restore Piano practice'));
  await getRow(page, 'Piano practice').click();
  await captureScreen(page, 'card-archived', scrollToButton(page, 'Restore card'));
});

test('no rewards', async ({ seedFamily, openDevice }) => {
  const page = await openDevice({ family: await seedFamily(), isParentMode: true });

  await openSetting(page, 'Rewards');
  await captureScreen(page, 'rewards-empty');
});

test('reward editor', async ({ seedFamily, openDevice }) => {
  const page = await openDevice({ family: await seedFamily(FAMILY), isParentMode: true });

  await openSetting(page, 'Rewards');
  await captureScreen(page, 'rewards');
  await getRow(page, 'Zoo trip').click();
  await captureScreen(page, 'reward-editor');
  await page.getByRole('textbox', { name: 'Cost' }).fill('99999');
  await page.getByLabel('Title').fill(LONGEST_TITLE);
  await captureScreen(page, 'reward-longest');
  await goBack(page);
  await captureScreen(page, 'discard-changes');
});

test('reward limit', async ({ seedFamily, openDevice }) => {
  const rewards = Array.from({ length: MAX_REWARD_COUNT }, (_, index) => ({
    title: `Treat ${index + 1}`,
    cost: 10 * (index + 1),
  }));
  const page = await openDevice({ family: await seedFamily({ rewards }), isParentMode: true });

  await openSetting(page, 'Starter cards');
  await captureScreen(page, 'starter-limit');
  await goBack(page);
  await getRow(page, 'Rewards').click();
  await captureScreen(page, 'rewards-limit');
  await page.getByRole('searchbox').fill('xyzzy');
  await captureScreen(page, 'rewards-not-found');
  await pressButton(page, 'Reorder');
  await captureScreen(page, 'rewards-reorder-long');
});
