import { enterPin, openTab, pressButton } from './support/actions.js';
import { openEntry } from './support/evidence.js';
import { expect, test } from './support/fixtures.js';
import { getCardTile } from './support/home.js';

const TITLE = 'Tidy room';
const CARDS = [{ title: TITLE, points: 10 }];

const fetchEntries = async family => (await family.fetchState()).entries;
const fetchBalance = async family => (await family.fetchState()).family.balance;

test('adds a note that another device can read', async ({ seedFamily, openDevice }) => {
  const family = await seedFamily({ cards: CARDS, entries: [{ card: TITLE }] });
  const tablet = await openDevice({ family });
  const phone = await openDevice({ family, name: "Dad's phone" });
  await openEntry(tablet, TITLE);
  await openEntry(phone, TITLE);

  await pressButton(phone, 'Add a note');
  await enterPin(phone);
  await phone.getByRole('textbox', { name: 'Note' }).fill('Without being asked');
  await pressButton(phone, 'Save note');

  await expect(tablet.getByText('Without being asked', { exact: true })).toBeVisible();
});

test('moves an entry to another child', async ({ seedFamily, openDevice }) => {
  const family = await seedFamily({
    children: [{ name: 'Maya' }, { name: 'Leo' }],
    cards: CARDS,
    entries: [{ card: TITLE, child: 'Maya' }],
  });
  const page = await openDevice({ family, isParentMode: true });
  await openEntry(page, TITLE);

  await pressButton(page, 'Move to another child');
  await pressButton(page, 'Leo');

  await expect(page.getByText('For Leo', { exact: true })).toBeVisible();
  await expect.poll(() => fetchEntries(family)).toMatchObject([{ childId: family.children[1].id }]);
});

test('deletes an unsettled entry and returns to Home', async ({ seedFamily, openDevice }) => {
  const family = await seedFamily({ cards: CARDS, entries: [{ card: TITLE }] });
  const page = await openDevice({ family, isParentMode: true });
  await openEntry(page, TITLE);

  await pressButton(page, 'Delete entry');
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(getCardTile(page, TITLE)).toBeVisible();
  await expect.poll(() => fetchEntries(family)).toMatchObject([{ status: 'deleted' }]);
});

test('reverses a settled entry with a reason', async ({ seedFamily, openDevice }) => {
  const family = await seedFamily({ cards: CARDS, settledEntries: [{ card: TITLE }] });
  const page = await openDevice({ family, isParentMode: true });
  await openTab(page, 'Statement');
  await openEntry(page, TITLE);

  await pressButton(page, 'Reverse this entry');
  await page.getByRole('textbox', { name: 'Reason' }).fill('Logged twice');
  await page.getByRole('button', { name: 'Reverse', exact: true }).click();

  await expect(page.getByRole('button', { name: 'Logged twice, −10' })).toBeVisible();
  expect(await fetchBalance(family)).toBe(0);
});

test('refunds a redemption', async ({ seedFamily, openDevice }) => {
  const family = await seedFamily({ balance: 40, rewards: [{ title: 'Zoo trip', cost: 30 }] });
  await family.redeemReward({ reward: 'Zoo trip' });
  const page = await openDevice({ family, isParentMode: true });
  await openTab(page, 'Statement');
  await openEntry(page, 'Zoo trip');

  await pressButton(page, 'Refund this reward');
  await page.getByRole('textbox', { name: 'Reason' }).fill('It was closed');
  await page.getByRole('button', { name: 'Refund', exact: true }).click();

  await expect(page.getByRole('button', { name: 'It was closed, +30' })).toBeVisible();
  expect(await fetchBalance(family)).toBe(40);
});
