import { pressButton } from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import { getCardTile } from './support/home.js';
import { getRow } from './support/locators.js';
import { openSetting } from './support/settings.js';

const SIBLINGS = [{ name: 'Mia' }, { name: 'Leo', balance: 25 }];

async function fetchChildren(family) {
  const { children } = await family.fetchState();
  return children.sort((first, second) => first.sortOrder - second.sortOrder);
}

test('keeps the balance with the first child when a second is added', async ({
  seedFamily,
  openDevice,
}) => {
  const family = await seedFamily({ balance: 40 });
  const page = await openDevice({ family, isParentMode: true });
  await openSetting(page, 'Children');

  await pressButton(page, 'Add child');
  await page.getByLabel("New child's name").fill('Leo');
  await page.getByLabel("First child's name").fill('Mia');
  await page.getByRole('radio', { name: 'mint' }).click();
  await page.getByRole('radio', { name: 'frog' }).click();
  await pressButton(page, 'Save child');

  await expect
    .poll(() => fetchChildren(family))
    .toMatchObject([
      { name: 'Mia', balance: 40 },
      { name: 'Leo', balance: 0, icon: '🐸', color: 'mint' },
    ]);
});

test("keeps an archived child's balance", async ({ seedFamily, openDevice }) => {
  const family = await seedFamily({ children: SIBLINGS });
  const page = await openDevice({ family, isParentMode: true });
  await openSetting(page, 'Children');

  await getRow(page, 'Leo').click();
  await pressButton(page, 'Archive Leo');

  await expect
    .poll(() => fetchChildren(family))
    .toMatchObject([{ archived: false }, { archived: true, balance: 25 }]);
});

test("removes a card that is given to one child from a sibling's Home", async ({
  seedFamily,
  openDevice,
}) => {
  const family = await seedFamily({ children: SIBLINGS, cards: [{ title: 'Piano', points: 10 }] });
  const parentPage = await openDevice({ family, name: "Dad's phone", isParentMode: true });
  const miaPage = await openDevice({ family });
  await getCardTile(miaPage, 'Piano').waitFor();

  await openSetting(parentPage, 'Cards');
  await getRow(parentPage, 'Piano').click();
  await parentPage.getByRole('checkbox', { name: 'Leo' }).click();
  await pressButton(parentPage, 'Save card');

  await expect(getCardTile(miaPage, 'Piano')).toBeHidden();
});
