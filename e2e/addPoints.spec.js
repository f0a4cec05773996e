import { enterPin, pressButton } from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import { confirmSettlement, getBalance, getLogRows, openSettlementSheet } from './support/home.js';

const FAMILY = { cards: [{ title: 'Tidy room', points: 10 }] };

test('one-off points are added with the PIN and settle like a card', async ({
  seedFamily,
  openDevice,
}) => {
  const page = await openDevice({ family: await seedFamily(FAMILY) });

  await pressButton(page, 'Add points');
  await enterPin(page);
  await expect(page.getByText('Enter parent PIN')).toBeHidden();
  await page.getByRole('textbox', { name: 'Reason' }).fill('Helped Gran');
  await page.getByRole('textbox', { name: 'Points' }).fill('25');
  await pressButton(page, "Add to Today's Log");

  await expect(getLogRows(page, 'Helped Gran')).toContainText('+25');
  await openSettlementSheet(page);
  await confirmSettlement(page);
  await expect(getBalance(page)).toHaveText('25');
});

test('a forgotten card shows under its own day on another device', async ({
  seedFamily,
  openDevice,
}) => {
  const family = await seedFamily(FAMILY);
  const otherPage = await openDevice({ family, name: "Dad's phone" });
  const page = await openDevice({ family, isParentMode: true });

  await pressButton(page, 'Add points');
  await page.getByRole('radio', { name: 'Forgotten card' }).click();
  await page.getByRole('radio', { name: 'Tidy room' }).click();
  await pressButton(page, 'Add “Tidy room”');

  await expect(otherPage.getByRole('heading', { name: 'Yesterday' })).toBeVisible();
  await expect(getLogRows(otherPage, 'Tidy room')).toContainText('+10');
});
