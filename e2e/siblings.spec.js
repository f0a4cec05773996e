import { enterPin, unlockParentMode } from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import {
  confirmSettlement,
  getBalance,
  getCardTile,
  getLogRows,
  installPausableClock,
  openSettlementSheet,
  tapCardThenToastButton,
} from './support/home.js';

const FAMILY = {
  children: [
    { name: 'Mia', balance: 100 },
    { name: 'Leo', balance: 20 },
  ],
  cards: [
    { title: 'Tidy room', points: 10 },
    { title: 'Shouting', points: -5 },
  ],
};

test("one settlement adds each child's entries to their own balance", async ({
  seedFamily,
  openDevice,
}) => {
  const page = await openDevice({
    family: await seedFamily(FAMILY),
    beforeLoad: installPausableClock,
  });
  await tapCardThenToastButton(page, 'Tidy room', 'Also for Leo');
  await page.getByRole('radio', { name: 'Leo' }).click();
  await getCardTile(page, 'Shouting').click();

  await unlockParentMode(page);
  const sheet = await openSettlementSheet(page);
  await expect(sheet.getByRole('heading', { name: 'Mia, +10' })).toContainText('100 → 110');
  await expect(sheet.getByRole('heading', { name: 'Leo, +5' })).toContainText('20 → 25');
  await confirmSettlement(page);

  await expect(getBalance(page)).toHaveText('25');
  await page.getByRole('radio', { name: 'Mia' }).click();
  await expect(getBalance(page)).toHaveText('110');
});

test('a fee that needs the PIN reaches other devices', async ({ seedFamily, openDevice }) => {
  const family = await seedFamily(FAMILY);
  const otherPage = await openDevice({ family, name: "Dad's phone" });
  const payload = { id: family.credentials.deviceId, childId: null, feesNeedPin: true };
  await family.sendOps([{ type: 'device.configure', payload }]);
  const page = await openDevice({ family, isCreator: true });

  await getCardTile(page, 'Shouting').click();
  await enterPin(page);

  await expect(getLogRows(otherPage, 'Shouting')).toContainText('Mia');
});
