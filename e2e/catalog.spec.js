import { openTab, pressButton } from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import { getCardTile } from './support/home.js';
import { getRow } from './support/locators.js';
import { goBack, openSetting } from './support/settings.js';

const CARDS = ['Brush teeth', 'Tidy room', 'Be kind'].map(title => ({ title, points: 5 }));

function createCards(cardCount) {
  return Array.from({ length: cardCount }, (_, index) => ({ title: `Habit ${index}`, points: 5 }));
}

async function fetchCardTitles(family) {
  const { cards } = await family.fetchState();
  return cards
    .filter(card => !card.archived && !card.deleted)
    .sort((first, second) => first.sortOrder - second.sortOrder)
    .map(card => card.title);
}

// The sortable grid ignores touches until it has measured its rows and positioned them absolutely.
async function waitForSortableLayout(page) {
  await page
    .getByRole('radiogroup')
    .locator('[style*="position: absolute"] [role=radio]')
    .first()
    .waitFor();
}

test.describe('card list', () => {
  let family;
  let page;

  test.beforeEach(async ({ seedFamily, openDevice }) => {
    family = await seedFamily({ cards: CARDS });
    page = await openDevice({ family, isParentMode: true });
    await openSetting(page, 'Cards');
  });

  test('moves a card that is dragged by its handle', async () => {
    await pressButton(page, 'Reorder');
    await waitForSortableLayout(page);
    const [firstHandle, , lastHandle] = family.cards.map(({ id }) =>
      page.getByTestId(`drag-handle-${id}`)
    );
    await firstHandle.hover();
    const target = await lastHandle.boundingBox();

    await page.mouse.down();
    await page.mouse.move(target.x + target.width / 2, target.y + target.height, { steps: 5 });
    await expect.poll(async () => (await lastHandle.boundingBox()).y).toBeLessThan(target.y);
    await page.mouse.up();

    await expect
      .poll(() => fetchCardTitles(family))
      .toEqual(['Tidy room', 'Be kind', 'Brush teeth']);
  });

  test('moves a card without dragging', async () => {
    await pressButton(page, 'Reorder');

    await page.getByRole('radio', { name: 'Be kind' }).click();
    await pressButton(page, 'Move to top');

    await expect
      .poll(() => fetchCardTitles(family))
      .toEqual(['Be kind', 'Brush teeth', 'Tidy room']);
  });

  test('hides an archived card from Home', async () => {
    await getRow(page, 'Tidy room').click();

    await pressButton(page, 'Archive card');
    await page.getByRole('heading', { name: 'Archived' }).waitFor();
    await goBack(page);
    await openTab(page, 'Home');

    await expect(getCardTile(page, 'Be kind')).toBeVisible();
    await expect(getCardTile(page, 'Tidy room')).toBeHidden();
  });

  test('deletes an unused card', async () => {
    await getRow(page, 'Tidy room').click();

    await pressButton(page, 'Delete card');
    await page.getByRole('button', { name: 'Delete', exact: true }).click();

    await expect.poll(() => fetchCardTitles(family)).toEqual(['Brush teeth', 'Be kind']);
  });
});

test.describe('with 200 cards', () => {
  const cards = createCards(200);

  test('finds a card by its title', async ({ seedFamily, openDevice }) => {
    const page = await openDevice({ family: await seedFamily({ cards }), isParentMode: true });
    await openSetting(page, 'Cards');

    await page.getByRole('searchbox').fill('habit 187');

    await expect(page.getByRole('button', { name: /^Habit/ })).toHaveText([/Habit 187/]);
  });

  test('moves a card to the top', async ({ seedFamily, openDevice }) => {
    const family = await seedFamily({ cards });
    const page = await openDevice({ family, isParentMode: true });
    await openSetting(page, 'Cards');
    await pressButton(page, 'Reorder');

    await page.getByRole('radio', { name: 'Habit 5', exact: true }).click();
    await pressButton(page, 'Move to top');

    await expect.poll(async () => (await fetchCardTitles(family))[0]).toBe('Habit 5');
  });
});

for (const cardCount of [30, 200]) {
  test(`scrolls to a card that moves to the end of ${cardCount}`, async ({
    seedFamily,
    openDevice,
  }) => {
    const family = await seedFamily({ cards: createCards(cardCount) });
    const page = await openDevice({ family, isParentMode: true });
    await openSetting(page, 'Cards');
    await pressButton(page, 'Reorder');
    const getCardRow = index => page.getByRole('radio', { name: `Habit ${index}`, exact: true });

    await getCardRow(0).click();
    await pressButton(page, 'Move to end');

    await expect(getCardRow(cardCount - 1)).toBeInViewport();
    await expect(getCardRow(0)).toBeInViewport();
  });
}

test('saves a reward with an emoji from the library', async ({ seedFamily, openDevice }) => {
  const family = await seedFamily();
  const page = await openDevice({ family, isParentMode: true });
  await openSetting(page, 'Rewards');

  await pressButton(page, 'Add reward');
  await page.getByLabel('Title').fill('Zoo trip');
  await page.getByRole('textbox', { name: 'Cost' }).fill('1,200');
  await pressButton(page, 'Search icons');
  await page.getByRole('searchbox').fill('gira');
  await page.getByRole('radio', { name: 'giraffe' }).click();
  await pressButton(page, 'Save reward');

  await expect
    .poll(async () => (await family.fetchState()).rewards)
    .toMatchObject([{ title: 'Zoo trip', cost: 1200, icon: '🦒' }]);
});
