import { pressButton } from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import { getCardTile, getLogRows } from './support/home.js';

async function addStarterPack(page, { ageRange, childName }) {
  await page.getByRole('radio', { name: `Ages ${ageRange}` }).click();
  await page.getByLabel('Their name').fill(childName);
  await pressButton(page, /^Add \d+ cards/);
}

test("logs a first card in five taps from a new family's Home", async ({
  seedFamily,
  openDevice,
}) => {
  const page = await openDevice({ family: await seedFamily(), isParentMode: true });

  await pressButton(page, 'Choose starter cards');
  await page.getByRole('radio', { name: 'Ages 3–5' }).click();
  await pressButton(page, 'Add 8 cards and 5 rewards');
  await pressButton(page, 'Start logging');
  await getCardTile(page, 'Get dressed').click();

  await expect(getLogRows(page, 'Get dressed')).toHaveCount(1);
});

test('gives each child the cards of their own age group', async ({ seedFamily, openDevice }) => {
  const family = await seedFamily();
  const page = await openDevice({ family, isParentMode: true });

  await pressButton(page, 'Choose starter cards');
  await addStarterPack(page, { ageRange: '3–5', childName: 'Ava' });
  await pressButton(page, 'Add another child');
  await addStarterPack(page, { ageRange: '13+', childName: 'Leo' });

  await expect(async () => {
    const { cards, children } = await family.fetchState();
    const [ava, leo] = ['Ava', 'Leo'].map(name => children.find(child => child.name === name));
    expect(cards.find(card => card.title === 'Get dressed').childIds).toEqual([ava.id]);
    expect(cards.find(card => card.title === 'Cook a meal').childIds).toEqual([leo.id]);
  }).toPass();
});
