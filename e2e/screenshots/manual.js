import { openTab, pressButton, unlockParentMode } from '../support/actions.js';
import {
  captureIdleScreen,
  PHONE_FRAME,
  saveFramedScreens,
  setSafeAreaInsets,
  TABLET_FRAME,
} from '../support/deviceFrames.js';
import { logWithEvidence } from '../support/evidence.js';
import { test } from '../support/fixtures.js';
import { openSettlementSheet } from '../support/home.js';
import { getButton } from '../support/locators.js';
import {
  DEVICE_TIME,
  PHONE_FAMILY,
  REDEMPTION_TIME,
  TABLET_FAMILY,
} from '../support/manualFamilies.js';
import { goBack, openSetting } from '../support/settings.js';

test.use({ deviceScaleFactor: 2 });

/** The options of `openDevice` for a device that fits `frame`, with its clock at `DEVICE_TIME`. */
function getDeviceOptions(frame, installRoutes) {
  return {
    viewport: frame.viewport,
    async beforeLoad(page) {
      await setSafeAreaInsets(page, frame.insets);
      await page.clock.setSystemTime(DEVICE_TIME);
      await installRoutes?.(page);
    },
  };
}

// The server sets `receivedAt`, and a redemption's `loggedAt`, by its own clock.
async function backdateServerTimestamps(page) {
  await page.route(/\/v1\/changes/, async route => {
    const response = await route.fetch();
    const changes = await response.json();
    for (const entry of changes.entries) {
      if (entry.kind === 'redemption') entry.loggedAt = REDEMPTION_TIME.toISOString();
      entry.receivedAt = entry.loggedAt;
    }
    await route.fulfill({ response, json: changes });
  });
}

async function logTidyRoomWithPhoto(page) {
  await pressButton(page, 'Dismiss tip');
  await logWithEvidence(page, 'Tidy room');
  await getButton(page, /^Undo/).waitFor({ state: 'hidden' });
}

test('overview', async ({ seedFamily, openDevice, page }) => {
  const family = await seedFamily(PHONE_FAMILY);
  await family.redeemReward({ reward: 'Movie night' });
  const phone = await openDevice({
    ...getDeviceOptions(PHONE_FRAME, backdateServerTimestamps),
    family,
    name: 'Dad',
  });

  await logTidyRoomWithPhoto(phone);
  const home = await captureIdleScreen(phone);

  await openTab(phone, 'Rewards');
  await phone.getByText('Ready to redeem').waitFor();
  const rewards = await captureIdleScreen(phone);

  await phone.emulateMedia({ colorScheme: 'dark' });
  await openTab(phone, 'Statement');
  await phone.getByText('Not settled yet').waitFor();
  const statement = await captureIdleScreen(phone);

  await phone.emulateMedia({ colorScheme: 'light' });
  await openTab(phone, 'Home');
  await unlockParentMode(phone);
  await openSettlementSheet(phone);
  const settlement = await captureIdleScreen(phone);
  // A long poll is still open in the route handler.
  await phone.unrouteAll({ behavior: 'ignoreErrors' });

  await saveFramedScreens(page, 'overview', PHONE_FRAME, [home, settlement, rewards, statement]);
});

test('setup', async ({ seedFamily, openDevice, page }) => {
  const newPhone = await openDevice(getDeviceOptions(PHONE_FRAME));
  await getButton(newPhone, 'Create family').waitFor();
  const welcome = await captureIdleScreen(newPhone);

  const family = await seedFamily();
  const phone = await openDevice({ ...getDeviceOptions(PHONE_FRAME), family, isParentMode: true });
  const { code, expiresAt } = await family.createInvite();
  await phone.route('**/invites/current', route =>
    route.fulfill({ json: { code, expiresAt, url: `https://kudojar.example/join/${code}` } })
  );
  await openSetting(phone, 'Invite');
  await getButton(phone, 'Share link').waitFor();
  const invite = await captureIdleScreen(phone);

  await goBack(phone);
  await openSetting(phone, 'Starter cards');
  await phone.getByRole('radio', { name: 'Ages 6–8' }).click();
  const starterCards = await captureIdleScreen(phone);

  await goBack(phone);
  await openSetting(phone, 'Cards');
  await pressButton(phone, 'Add card');
  await phone.getByLabel('Title').fill('Wake up on time');
  await phone.getByRole('radio', { name: '15' }).click();
  await phone.getByRole('radio', { name: 'alarm clock' }).click();
  const cardEditor = await captureIdleScreen(phone);

  await saveFramedScreens(page, 'setup', PHONE_FRAME, [welcome, starterCards, cardEditor, invite]);
});

test('tablet', async ({ seedFamily, openDevice, page }) => {
  const family = await seedFamily(TABLET_FAMILY);
  const tablet = await openDevice({ ...getDeviceOptions(TABLET_FRAME), family });

  await logTidyRoomWithPhoto(tablet);
  const home = await captureIdleScreen(tablet);

  await saveFramedScreens(page, 'tablet', TABLET_FRAME, [home]);
});
