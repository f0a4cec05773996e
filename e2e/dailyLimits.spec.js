import { expect, test } from './support/fixtures.js';
import {
  getBalance,
  getCardTile,
  getLogRows,
  installPausableClock,
  openSettlementSheet,
  pauseClock,
} from './support/home.js';
import { goOffline, goOnline } from './support/network.js';

const FAMILY = { cards: [{ title: 'Make the bed', points: 5, dailyLimit: 1 }] };

test('a limit reached on another device still holds after a settlement', async ({
  seedFamily,
  openDevice,
}) => {
  const family = await seedFamily(FAMILY);
  const page = await openDevice({ family, beforeLoad: installPausableClock });
  await family.logEntries([{ card: 'Make the bed' }]);
  await family.settleLog();
  await expect(getBalance(page)).toHaveText('5');
  await pauseClock(page);

  await getCardTile(page, 'Make the bed').click();

  await expect(page.getByText('Make the bed is done for today')).toBeVisible();
  await expect(getLogRows(page)).toHaveCount(0);
});

test('an offline tap beyond the limit is kept and flagged for the parent', async ({
  seedFamily,
  openDevice,
}) => {
  const family = await seedFamily(FAMILY);
  const page = await openDevice({ family, isParentMode: true });
  await goOffline(page);
  await family.logEntries([{ card: 'Make the bed' }]);
  await getCardTile(page, 'Make the bed').click();

  await goOnline(page);
  await expect(getLogRows(page)).toHaveCount(2);
  const sheet = await openSettlementSheet(page);

  await expect(sheet.getByRole('button', { name: 'Make the bed ×2' })).toContainText(
    '1 over daily limit'
  );
});
