import { openTab } from '../support/actions.js';
import { readStoredKeys } from '../support/deviceStorage.js';
import { expect, test } from '../support/fixtures.js';
import { getCardTile, getLogRows } from '../support/home.js';
import { getButton } from '../support/locators.js';
import { goOffline, goOnline } from '../support/network.js';
import { openSetting } from '../support/settings.js';

const CARDS = [
  { title: 'Wake up on time', points: 15, icon: '⏰' },
  { title: 'Shouting', points: -5, icon: '📢' },
];

let family;
let deviceA;

test.beforeEach(async ({ seedFamily, openDevice }) => {
  family = await seedFamily({ cards: CARDS, balance: 40 });
  deviceA = await openDevice({ family, isCreator: true, isParentMode: true });
});

test('a device that scans the invite shares the cards and the log', async ({ openDevice }) => {
  const deviceB = await openDevice();
  await openSetting(deviceA, 'Invite');
  const buffer = await deviceA.getByRole('img', { name: 'Invite QR code' }).screenshot();

  await getButton(deviceB, 'Join family').click();
  await deviceB
    .getByLabel('QR code picture')
    .setInputFiles({ name: 'invite.png', mimeType: 'image/png', buffer });
  await expect(deviceB.getByText('Join “Home”?')).toBeVisible();
  await getButton(deviceB, 'Join this family').click();
  await getButton(deviceA, 'Back').click();
  await openTab(deviceA, 'Home');
  await getCardTile(deviceB, 'Wake up on time').click();

  await expect(getCardTile(deviceB, 'Shouting')).toBeVisible();
  await expect(getLogRows(deviceA, 'Wake up on time')).toHaveCount(1);
});

test('an offline tap waits, then reaches the other device', async ({ openDevice }) => {
  const deviceB = await openDevice({ family });
  await goOffline(deviceB);

  await getCardTile(deviceB, 'Wake up on time').click();
  await expect(getLogRows(deviceB, 'Wake up on time')).toHaveCount(1);
  await expect(deviceB.getByText('Offline — 1 change waiting')).toBeVisible();
  await expect(getLogRows(deviceA, 'Wake up on time')).toHaveCount(0);
  await goOnline(deviceB);

  await expect(getLogRows(deviceA, 'Wake up on time')).toHaveCount(1);
  await expect(deviceB.getByText('Offline')).toBeHidden();
});

test('a removed device returns to Welcome with no family data', async ({ openDevice }) => {
  const deviceB = await openDevice({ family, name: 'Kitchen tablet' });
  expect(await readStoredKeys(deviceB)).not.toEqual([]);

  await openSetting(deviceA, 'Devices');
  await getButton(deviceA, /^Kitchen tablet/).click();
  await getButton(deviceA, 'Remove device').click();
  await getButton(deviceA, 'Remove').click();

  await expect(deviceA.getByText('1 device in your family')).toBeVisible();
  await expect(deviceB.getByText('This device was removed from the family.')).toBeVisible();
  await expect(getButton(deviceB, 'Join family')).toBeVisible();
  expect(await readStoredKeys(deviceB)).toEqual([]);
});
