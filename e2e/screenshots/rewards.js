import { enterPin, openTab, pressButton } from '../support/actions.js';
import { captureScreen } from '../support/captureScreen.js';
import { expect, test } from '../support/fixtures.js';
import { goOffline } from '../support/network.js';

const CELEBRATION_DURATION_MS = 3000;
const CONFETTI_DURATION_MS = 900;

const rewards = [
  { title: 'Tablet time', cost: 30, icon: '📱' },
  { title: 'Ice cream', cost: 60, icon: '🍦' },
  { title: 'Movie night', cost: 120, icon: '🎬' },
  { title: 'Zoo trip', cost: 200, icon: '🦁' },
  { title: 'New scooter', cost: 900, icon: '🛴' },
];

/** Timers with the delay `ignoredDelayMs` never fire. */
function ignoreTimers(page, ignoredDelayMs) {
  return page.evaluate(ignoredMs => {
    const startTimer = window.setTimeout;
    window.setTimeout = (callback, delayMs, ...args) =>
      delayMs === ignoredMs ? 0 : startTimer(callback, delayMs, ...args);
  }, ignoredDelayMs);
}

test('empty', async ({ seedFamily, openDevice }) => {
  const page = await openDevice({ family: await seedFamily() });
  await openTab(page, 'Rewards');
  await captureScreen(page, 'empty');
});

test('list and goal', async ({ seedFamily, openDevice }) => {
  const family = await seedFamily({ balance: 145, rewards });
  const page = await openDevice({ family });
  await openTab(page, 'Rewards');
  await captureScreen(page, 'list');

  await pressButton(page, 'Zoo trip, 200');
  await captureScreen(page, 'goal-sheet');

  await pressButton(page, 'Save for this');
  await family.logEntries([{ title: 'Helped Gran', points: 60 }]);
  await expect(page.getByText('Ready once today is settled')).toBeVisible();
  await captureScreen(page, 'goal');

  await family.settleLog();
  await expect(page.getByText('Goal reached')).toBeVisible();
  await captureScreen(page, 'goal-reached');
});

test('redemption', async ({ seedFamily, openDevice }) => {
  const entries = [{ title: 'Shouting', points: -5 }];
  const page = await openDevice({ family: await seedFamily({ balance: 145, rewards, entries }) });
  await openTab(page, 'Rewards');
  await pressButton(page, 'Ice cream, 60');
  await captureScreen(page, 'redeem');

  await goOffline(page);
  await expect(page.getByText('Needs connection')).toBeVisible();
  await captureScreen(page, 'redeem-offline');
});

test('balance spent on another device', async ({ seedFamily, openDevice }) => {
  const family = await seedFamily({ balance: 40, rewards });
  const page = await openDevice({ family });
  await openTab(page, 'Rewards');
  await pressButton(page, 'Tablet time, 30');
  await family.redeemReward({ reward: 'Tablet time' });
  await expect(page.getByRole('alert')).toHaveText('Needs 20 more points');
  await captureScreen(page, 'redeem-balance-spent');
});

for (const { stateName, name, title, reducedMotion } of [
  { stateName: 'celebration', name: 'Maya', title: 'Ice cream' },
  {
    stateName: 'celebration-reduced-motion',
    name: 'W'.repeat(20),
    title: 'A weekend at the seaside hotel',
    reducedMotion: 'reduce',
  },
]) {
  test(stateName, async ({ seedFamily, openDevice }) => {
    const family = await seedFamily({
      children: [{ name, balance: 60 }],
      rewards: [{ title, cost: 60, icon: '🍦' }],
    });
    const page = await openDevice({ family, reducedMotion });
    await ignoreTimers(page, CELEBRATION_DURATION_MS);
    await openTab(page, 'Rewards');
    await pressButton(page, `${title}, 60`);
    await enterPin(page);
    await page.getByRole('button', { name: 'You earned it' }).waitFor();
    await page.waitForTimeout(CONFETTI_DURATION_MS);
    await captureScreen(page, stateName);
  });
}

test('requests', async ({ seedFamily, openDevice }) => {
  const children = [{ name: 'Maya', balance: 145 }, { name: 'Leo', balance: 130 }, { name: 'Ava' }];
  const family = await seedFamily({ children, rewards });
  const page = await openDevice({ family });
  await openTab(page, 'Rewards');
  for (const name of ['Tablet time, 30', 'Ice cream, 60']) {
    await pressButton(page, name);
    await pressButton(page, 'Ask a parent');
  }
  await family.requestReward({ child: 'Leo', reward: 'Movie night' });
  await expect(page.getByText('Asked for Ice cream')).toBeHidden();
  await page.getByRole('radio', { name: 'Maya' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'requests');

  await family.redeemReward({ child: 'Maya', reward: 'Ice cream' });
  await pressButton(page, 'Decline Tablet time');
  await enterPin(page);
  await expect(page.getByText('Not this time')).toBeVisible();
  await captureScreen(page, 'answers');
});

test('longest text', async ({ seedFamily, openDevice }) => {
  const title = 'W'.repeat(30);
  const family = await seedFamily({
    children: [
      { name: 'W'.repeat(20), balance: 12_345, goal: 'M'.repeat(30) },
      { name: 'Leo', balance: -25 },
    ],
    rewards: [
      { title, cost: 12_000, icon: 'icon:bicycle' },
      { title: 'M'.repeat(30), cost: 99_999 },
      { title: 'A weekend at the seaside hotel', cost: 99_999 },
    ],
  });
  const page = await openDevice({ family });
  await openTab(page, 'Rewards');
  await captureScreen(page, 'longest-text');

  await pressButton(page, `${title}, 12,000`);
  await captureScreen(page, 'longest-text-redeem');

  await pressButton(page, 'Cancel');
  await page.getByRole('radio', { name: 'Leo' }).click();
  await captureScreen(page, 'negative-balance');
});
