import { enterPin, openTab } from '../support/actions.js';
import { expect, test } from '../support/fixtures.js';
import { confirmSettlement, getBalance, getCardTile, getLogRows } from '../support/home.js';

const CARDS = [
  { title: 'Wake up on time', points: 15, icon: '⏰' },
  { title: 'Shouting', points: -5, icon: '📢' },
];

test("tapping a card adds it to Today's Log and leaves the balance at 0", async ({
  seedFamily,
  openDevice,
}) => {
  const page = await openDevice({ family: await seedFamily({ cards: CARDS }) });

  await getCardTile(page, 'Wake up on time').click();

  await expect(getLogRows(page)).toHaveAccessibleName(/^Wake up on time, \+15,/);
  await expect(getBalance(page)).toHaveText('0');
});

test("settling moves the log's net into the balance and the Statement", async ({
  seedFamily,
  openDevice,
}) => {
  const page = await openDevice({ family: await seedFamily({ cards: CARDS }) });
  await getCardTile(page, 'Wake up on time').click();
  await getCardTile(page, 'Shouting').click();

  await page.getByRole('button', { name: 'Balance Settlement' }).click();
  await enterPin(page);
  await confirmSettlement(page);

  await expect(getBalance(page)).toHaveText('10');
  await expect(getLogRows(page)).toHaveCount(0);
  await openTab(page, 'Statement');
  await expect(page.getByRole('radio', { name: /^Today, / })).toContainText('+10');
});
