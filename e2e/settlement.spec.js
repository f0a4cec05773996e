import { expect, test } from './support/fixtures.js';
import { confirmSettlement, getBalance, openSettlementSheet } from './support/home.js';

const CARDS = [{ title: 'Be kind', points: 10 }];

/** Holds the page's settlement requests until `barrier` resolves. */
function holdSettlementRequests(page, barrier) {
  return page.route('**/v1/settlements', async route => {
    await barrier;
    await route.continue();
  });
}

test('three presses of Settle on each of two devices make one settlement', async ({
  seedFamily,
  openDevice,
}) => {
  const family = await seedFamily({ cards: CARDS, entries: [{ card: 'Be kind' }] });
  const pages = [
    await openDevice({ family, isParentMode: true }),
    await openDevice({ family, isParentMode: true, name: "Dad's phone" }),
  ];
  const sheets = await Promise.all(pages.map(openSettlementSheet));
  const buttons = sheets.map(sheet => sheet.getByRole('button', { name: 'Settle +10' }));
  // Both buttons are ready first, so that one request cannot time out while it waits for the other.
  await Promise.all(buttons.map(button => button.click({ trial: true })));
  const bothRequests = Promise.all(pages.map(page => page.waitForRequest('**/v1/settlements')));
  await Promise.all(pages.map(page => holdSettlementRequests(page, bothRequests)));

  await Promise.all(buttons.map(button => button.click({ clickCount: 3 })));

  const outcomes = await Promise.all(
    sheets.map(sheet => sheet.getByRole('heading', { name: /settled$/ }).textContent())
  );
  expect(outcomes.sort()).toEqual(['All settled', 'Already settled']);
  expect((await family.fetchState()).settlements).toHaveLength(1);
});

test('an entry removed in the sheet is left out of the settlement', async ({
  seedFamily,
  openDevice,
}) => {
  const family = await seedFamily({ cards: CARDS, entries: Array(3).fill({ card: 'Be kind' }) });
  const page = await openDevice({ family, isParentMode: true });
  const sheet = await openSettlementSheet(page);

  await sheet.getByRole('button', { name: 'Remove one Be kind' }).click();
  await expect(sheet.getByText('Be kind ×2')).toBeVisible();
  await confirmSettlement(page);

  await expect(getBalance(page)).toHaveText('20');
});

test('thousands of entries can be expanded and settled', async ({ seedFamily, openDevice }) => {
  const family = await seedFamily({ cards: CARDS, entries: Array(3000).fill({ card: 'Be kind' }) });
  const page = await openDevice({ family, isParentMode: true });
  const sheet = await openSettlementSheet(page);

  await sheet.getByRole('button', { name: 'Be kind ×3,000' }).click();
  const removeButtons = sheet.getByRole('button', { name: 'Remove Be kind' });
  await expect(removeButtons.first()).toBeVisible();
  expect(await removeButtons.count()).toBeLessThan(50);
  await confirmSettlement(page);

  await expect(getBalance(page)).toHaveText('30,000');
});
