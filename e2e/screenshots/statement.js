import { DEMO_CARDS, DEMO_CHILDREN, DEMO_REWARDS } from '../../apps/mobile/dev/demo/demoCatalog.js';
import { buildDemoHistory } from '../../apps/mobile/dev/demo/demoHistory.js';
import { openTab, pressButton } from '../support/actions.js';
import { captureScreen } from '../support/captureScreen.js';
import { expect, test } from '../support/fixtures.js';
import { goOffline } from '../support/network.js';

const scrollTo = locator => () => locator.evaluate(element => element.scrollIntoView());

test('empty', async ({ seedFamily, openDevice }) => {
  const page = await openDevice({ family: await seedFamily() });
  await openTab(page, 'Statement');
  await captureScreen(page, 'empty');
});

test('history and insights', async ({ seedFamily, openDevice }) => {
  const family = await seedFamily({
    children: DEMO_CHILDREN,
    cards: DEMO_CARDS.map(({ frequency, ...card }) => card),
    rewards: DEMO_REWARDS,
    settledEntries: buildDemoHistory().flatMap(day => day.entries),
  });
  const [fee] = await family.logEntries([{ card: 'Shouting' }, { card: 'Tidy room' }]);
  await family.settleLog();
  await family.correctEntry({ entryId: fee.id, reason: 'She was only calling the dog.' });
  await family.redeemReward({ reward: 'Movie night' });
  await family.logEntries([{ card: 'Brush teeth' }]);
  const page = await openDevice({ family });
  await openTab(page, 'Statement');
  await captureScreen(page, 'current-month');

  await pressButton(page, 'Previous month');
  await captureScreen(page, 'past-month');

  await pressButton(page, 'Next month');
  await captureScreen(page, 'day', { prepareState: scrollTo(page.getByText('still to settle')) });

  await pressButton(page, 'Insights');
  await expect(page.getByText('Points by week')).toBeVisible();
  await captureScreen(page, 'insights');
  await captureScreen(page, 'insights-frequency', {
    prepareState: scrollTo(page.getByText('Most frequent deposits')),
  });

  await pressButton(page, /^\w+ \d{4}$/);
  await captureScreen(page, 'month-picker');
});

test('longest text', async ({ seedFamily, openDevice }) => {
  const entry = { title: 'W'.repeat(30), points: 999, note: 'A very long note. '.repeat(7).trim() };
  const family = await seedFamily({
    children: [{ name: 'Maya', balance: 12_000 }, { name: 'Leo' }],
    rewards: [{ title: 'New bicycle', cost: 10_000 }],
    settledEntries: [entry, { title: 'Shouting', points: -999 }],
  });
  await family.redeemReward({ reward: 'New bicycle' });
  const page = await openDevice({ family });
  await openTab(page, 'Statement');
  await captureScreen(page, 'longest-text');

  await page.getByRole('radio', { name: 'Leo' }).click();
  await captureScreen(page, 'empty-month');

  await pressButton(page, 'Insights');
  await captureScreen(page, 'insights-empty');

  await page.getByRole('radio', { name: 'Maya' }).click();
  await expect(page.getByText('Points by week')).toBeVisible();
  await captureScreen(page, 'insights-longest-text');
});

test('negative balance and export', async ({ seedFamily, openDevice }) => {
  const page = await openDevice({ family: await seedFamily({ balance: -25 }) });
  await openTab(page, 'Statement');
  // The export stays in progress for as long as SheetJS has not loaded.
  await page.route(/xlsx/, () => {});
  await pressButton(page, 'Export');
  await captureScreen(page, 'exporting');

  await pressButton(page, 'Insights');
  await captureScreen(page, 'insights-negative');
});

test('unreadable month', async ({ seedFamily, openDevice }) => {
  const page = await openDevice({ family: await seedFamily({ balance: 40 }) });
  await goOffline(page);
  await page.evaluate(() => {
    // The preview keeps the device's files in IndexedDB.
    IDBObjectStore.prototype.get = () => {
      throw new Error('The file cannot be read.');
    };
  });
  await openTab(page, 'Statement');
  await expect(page.getByText("Couldn't open this month")).toBeVisible();
  await captureScreen(page, 'error');
});
