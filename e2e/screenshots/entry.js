import { openTab, pressButton } from '../support/actions.js';
import { captureScreen } from '../support/captureScreen.js';
import { openEntry } from '../support/evidence.js';
import { expect, test } from '../support/fixtures.js';
import { goOffline, goOnline } from '../support/network.js';

const CHILDREN = [{ name: 'Maya', balance: 240 }, { name: 'Leo' }, { name: 'Ivy' }];
const SHEET_ACTIONS = {
  note: 'Edit the note',
  move: 'Move to another child',
  delete: 'Delete entry',
};

test('unsettled entry', async ({ seedFamily, openDevice }) => {
  const family = await seedFamily({ children: CHILDREN });
  const [entry] = await family.logEntries([
    {
      title: 'Helped Gran',
      icon: '🛒',
      points: 20,
      note: 'Carried the shopping without being asked',
    },
  ]);
  const page = await openDevice({ family, isParentMode: true });
  await openEntry(page, 'Helped Gran');
  await captureScreen(page, 'unsettled');

  for (const [stateName, name] of Object.entries(SHEET_ACTIONS)) {
    await pressButton(page, name);
    await captureScreen(page, `sheet-${stateName}`);
    await pressButton(page, 'Cancel');
  }

  await family.sendOps([{ type: 'entry.delete', payload: { id: entry.id } }]);
  await expect(page.getByText('This entry is gone')).toBeVisible();
  await captureScreen(page, 'deleted');
});

test('note on an entry that gets settled', async ({ seedFamily, openDevice }) => {
  const family = await seedFamily({ entries: [{ title: 'Helped Gran', icon: '🛒', points: 20 }] });
  const page = await openDevice({ family, isParentMode: true });
  await openEntry(page, 'Helped Gran');
  await pressButton(page, 'Add a note');
  await page.getByRole('textbox', { name: 'Note' }).fill('Carried the shopping');
  await family.settleLog();
  await page.getByText('It was already settled.').waitFor();
  await captureScreen(page, 'sheet-note-settled');
});

test('refund', async ({ seedFamily, openDevice }) => {
  const rewards = [{ title: 'Zoo trip', cost: 200, icon: '🦁' }];
  const family = await seedFamily({ children: CHILDREN, rewards });
  await family.redeemReward({ reward: 'Zoo trip' });
  const page = await openDevice({ family, isParentMode: true });
  const refundButton = page.getByRole('button', { name: 'Refund', exact: true });
  await openTab(page, 'Statement');
  await openEntry(page, 'Zoo trip');
  await captureScreen(page, 'settled');

  await pressButton(page, 'Refund this reward');
  await refundButton.click();
  await captureScreen(page, 'refund-without-reason');
  await goOffline(page);
  await page.getByRole('textbox', { name: 'Reason' }).fill('The zoo was closed');
  await refundButton.click();
  await captureScreen(page, 'refund-offline');
  await goOnline(page);
  await refundButton.click();
  await expect(refundButton).toBeHidden();
  await captureScreen(page, 'refunded');
  await pressButton(page, 'The zoo was closed');
  await captureScreen(page, 'correction');
});

test('longest text', async ({ seedFamily, openDevice }) => {
  const title = 'W'.repeat(30);
  const family = await seedFamily({
    children: [{ name: 'W'.repeat(20) }],
    entries: [{ title, points: -999, note: 'W'.repeat(140) }],
  });
  const page = await openDevice({ family });
  await openEntry(page, title);
  await captureScreen(page, 'longest-text');
});
