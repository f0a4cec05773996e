import { restartApp, unlockParentMode } from './support/actions.js';
import { readSavedOps } from './support/deviceStorage.js';
import { expect, test } from './support/fixtures.js';
import { getCardTile } from './support/home.js';
import { getButton } from './support/locators.js';
import { goOffline, goOnline } from './support/network.js';
import { openSetting } from './support/settings.js';

const CARDS = [
  { title: 'Tidy room', points: 10 },
  { title: 'Be kind', points: 5 },
  { title: 'Brush teeth', points: 2 },
];

let family;
let page;

test.beforeEach(async ({ seedFamily, openDevice }) => {
  family = await seedFamily({ cards: CARDS, balance: 40 });
  page = await openDevice({ family });
});

async function fetchUnsettledEntries() {
  const { entries } = await family.fetchState();
  return entries.filter(entry => entry.status === 'today');
}

test('a cold start with no network shows the saved family', async () => {
  await goOffline(page);

  await restartApp(page);

  await expect(page.getByLabel('Balance: 40 points')).toBeVisible();
  await expect(getCardTile(page, 'Tidy room')).toBeVisible();
  await expect(page.getByText('Offline — you can keep logging')).toBeVisible();
});

test('offline taps outlast a restart and a settlement, with their own times', async () => {
  await goOffline(page);
  for (const { title } of CARDS) {
    await getCardTile(page, title).click();
  }
  await expect.poll(() => readSavedOps(page)).toHaveLength(CARDS.length);
  await restartApp(page);
  await expect(page.getByText('Offline — 3 changes waiting')).toBeVisible();
  await family.logEntries([{ card: 'Be kind' }]);
  const { settlement } = await family.settleLog();

  await goOnline(page);

  await expect.poll(fetchUnsettledEntries).toHaveLength(CARDS.length);
  const entries = await fetchUnsettledEntries();
  expect(entries.map(entry => entry.titleSnapshot)).toEqual(CARDS.map(card => card.title));
  expect(entries.filter(entry => entry.loggedAt < settlement.settledAt)).toHaveLength(3);
});

test('a parent unlocks and edits a card offline, and the edit syncs later', async () => {
  await unlockParentMode(page);
  await goOffline(page);
  await restartApp(page);

  await unlockParentMode(page);
  await openSetting(page, 'Cards');
  await getButton(page, /^Tidy room/).click();
  await page.getByLabel('Title').fill('Tidy the playroom');
  await getButton(page, 'Save card').click();
  await expect(getButton(page, 'Add card')).toBeVisible();
  await goOnline(page);

  await expect
    .poll(async () => (await family.fetchState()).cards.map(card => card.title))
    .toContain('Tidy the playroom');
});

test('an offline edit of a card that was deleted meanwhile is explained', async () => {
  await unlockParentMode(page);
  await goOffline(page);
  await family.sendOps([{ type: 'card.delete', payload: { id: family.cards[0].id } }]);
  await openSetting(page, 'Cards');
  await getButton(page, /^Tidy room/).click();
  await getButton(page, /^Archive card/).click();

  await goOnline(page);

  await expect(page.getByText("1 change didn't go through")).toBeVisible();
  await expect(page.getByText('Save “Tidy room”')).toBeVisible();
  await expect(page.getByText('The card was deleted on another device.')).toBeVisible();
});

for (const status of [200, 403]) {
  test(`a captive portal that answers ${status} loses nothing`, async ({ apiUrl }) => {
    await page.route(`${apiUrl}/**`, route =>
      route.fulfill({ status, contentType: 'text/html', body: '<h1>Hotel Wi-Fi</h1>' })
    );

    await getCardTile(page, 'Tidy room').click();
    await expect(page.getByText('Offline — 1 change waiting')).toBeVisible();
    await page.unrouteAll({ behavior: 'wait' });
    await goOnline(page);

    await expect.poll(fetchUnsettledEntries).toHaveLength(1);
  });
}
