import { expect, test } from './support/fixtures.js';
import { getCardTile, getLogRows } from './support/home.js';

async function addStarterPack(page, { ageRange, childName }) {
  await page.getByRole('radio', { name: `Ages ${ageRange}` }).click();
  await page.getByLabel('Their name').fill(childName);
  await page.getByRole('button', { name: /^Add \d+ cards/ }).click();
}

test("logs a first card in five taps from a new family's Home", async ({
  seedFamily,
  openDevice,
}) => {
  const page = await openDevice({ family: await seedFamily(), isParentMode: true });

  await page.getByRole('button', { name: 'Choose starter cards' }).click();
  await page.getByRole('radio', { name: 'Ages 3–5' }).click();
  await page.getByRole('button', { name: 'Add 8 cards and 5 rewards' }).click();
  await page.getByRole('button', { name: 'Start logging' }).click();
  await getCardTile(page, 'Get dressed').click();

  await expect(getLogRows(page, 'Get dressed')).toHaveCount(1);
});

test('gives each child the cards of their own age group', async ({ seedFamily, openDevice }) => {
  const family = await seedFamily();
  const page = await openDevice({ family, isParentMode: true });

  await page.getByRole('button', { name: 'Choose starter cards' }).click();
  await addStarterPack(page, { ageRange: '3–5', childName: 'Ava' });
  await page.getByRole('button', { name: 'Add another child' }).click();
  await addStarterPack(page, { ageRange: '13+', childName: 'Leo' });

  await expect(async () => {
    const { cards, children } = await family.fetchState();
    const [ava, leo] = ['Ava', 'Leo'].map(name => children.find(child => child.name === name));
    expect(cards.find(card => card.title === 'Get dressed').childIds).toEqual([ava.id]);
    expect(cards.find(card => card.title === 'Cook a meal').childIds).toEqual([leo.id]);
  }).toPass();
});
