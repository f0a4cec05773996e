import { enterPin, openTab, pressButton } from '../support/actions.js';
import { expect, test } from '../support/fixtures.js';

const rewards = [{ title: 'Tablet time', cost: 30, icon: '📱' }];

test('writes no entry for a reward that the balance does not cover', async ({
  seedFamily,
  openDevice,
}) => {
  const family = await seedFamily({ balance: 10, rewards });
  const page = await openDevice({ family });
  await openTab(page, 'Rewards');
  const reward = page.getByRole('button', { name: 'Tablet time, 30 points' });

  await reward.click();
  await pressButton(page, 'Not now');

  await expect(reward).toContainText('Needs 20 more points');
  await expect(reward).not.toContainText('Redeem');
  await expect(reward.locator('> *', { hasText: '📱' })).not.toHaveCSS('opacity', '1');
  const { entries } = await family.fetchState();
  expect(entries.map(entry => entry.points)).toEqual([10]);
});

test('redeems a reward with the PIN and shows it in the statement', async ({
  seedFamily,
  openDevice,
}) => {
  const page = await openDevice({ family: await seedFamily({ balance: 40, rewards }) });
  await openTab(page, 'Rewards');

  await pressButton(page, 'Tablet time, 30 points');
  await enterPin(page);

  await expect(page.getByRole('group', { name: '10 points saved' })).toBeVisible();
  await openTab(page, 'Statement');
  await expect(page.getByRole('button', { name: /^Tablet time, −30, .*Redeemed/ })).toBeVisible();
});
