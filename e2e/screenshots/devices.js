import { openTab } from '../support/actions.js';
import { captureScreen } from '../support/captureScreen.js';
import { test } from '../support/fixtures.js';
import { getCardTile } from '../support/home.js';
import { getButton } from '../support/locators.js';
import { goOffline, goOnline } from '../support/network.js';
import { openSetting } from '../support/settings.js';

let family;
let page;

test.beforeEach(async ({ seedFamily, openDevice }) => {
  family = await seedFamily({
    name: 'The Parkers',
    children: [{ name: 'Maya', balance: 145 }, { name: 'Leo' }],
    cards: [
      { title: 'Tidy room', points: 10, icon: '🧸' },
      { title: 'Be kind', points: 5, icon: '💛' },
    ],
  });
  page = await openDevice({ family, isCreator: true, isParentMode: true });
});

test('Invite', async () => {
  await openSetting(page, 'Invite');
  await getButton(page, 'Share link').waitFor();
  await captureScreen(page, 'invite');

  await family.joinDevice('Kitchen tablet');
  await page.getByText('has joined').waitFor();
  await captureScreen(page, 'invite-joined');

  await getButton(page, 'Make a new invite').click();
  await captureScreen(page, 'invite-replace');

  await getButton(page, 'Cancel').click();
  await goOffline(page);
  await page.getByText('Needs connection').waitFor();
  await captureScreen(page, 'invite-offline');
});

test('Expired invite', async () => {
  const invite = await family.createInvite();
  await page.route('**/invites/current', route =>
    route.fulfill({ json: { ...invite, expiresAt: new Date(Date.now() + 5000).toISOString() } })
  );

  await openSetting(page, 'Invite');
  await page.getByText('This invite has expired').waitFor();
  await captureScreen(page, 'invite-expired');
});

test('Devices', async () => {
  const tablet = await family.joinDevice("Leo's tablet");
  await family.joinDevice('W'.repeat(40));
  const { deviceId } = tablet.credentials;
  const payload = { id: deviceId, childId: family.children[1].id, feesNeedPin: true };
  await family.sendOps([{ type: 'device.configure', payload }]);

  await openSetting(page, 'Devices');
  await page.getByText('For Leo').waitFor();
  await captureScreen(page, 'list');

  await getButton(page, /^Leo's tablet/).click();
  await captureScreen(page, 'editor');

  await getButton(page, 'Remove device').click();
  await captureScreen(page, 'remove');
});

test('Leave family', async () => {
  await openSetting(page, 'Leave family');
  await captureScreen(page, 'leave-last-device');

  await getButton(page, 'Delete family for good').click();
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'leave-last-device-invalid', {
    prepareState: () => page.getByRole('alert').scrollIntoViewIfNeeded(),
  });

  await family.joinDevice('Kitchen tablet');
  await getButton(page, 'Stay').click();
  await openTab(page, 'Home');
  await goOffline(page);
  await getCardTile(page, 'Tidy room').click();
  await getButton(page, 'Undo').waitFor({ state: 'hidden' });
  await captureScreen(page, 'offline-banner');

  await openSetting(page, 'Leave family');
  await captureScreen(page, 'leave-unsent-change');
});

test('A refused change', async () => {
  await goOffline(page);
  await family.sendOps([{ type: 'card.delete', payload: { id: family.cards[0].id } }]);
  await openSetting(page, 'Cards');
  await getButton(page, /^Tidy room/).click();
  await getButton(page, /^Archive card/).click();
  await goOnline(page);

  await getButton(page, 'Got it').waitFor();
  await captureScreen(page, 'refused-change');
});

test('A full disk', async () => {
  await page.evaluate(() => {
    // The preview keeps the device's files in IndexedDB.
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The disk is full.', 'QuotaExceededError');
    };
  });
  await family.logEntries([{ card: 'Tidy room' }]);
  await family.settleLog();

  await page.getByText('free up some space').waitFor();
  await captureScreen(page, 'full-disk-banner');
});

test('Invalid credentials', async () => {
  await family.sendRequest('POST', '/family/delete', { familyName: family.name });
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'invalid-credentials');

  await getButton(page, 'Start over').click();
  await getButton(page, 'Erase and start over').waitFor();
  await captureScreen(page, 'start-over');

  await getButton(page, 'Cancel').click();
  await getButton(page, 'Not now').click();
  await captureScreen(page, 'invalid-credentials-banner');
});
