import { openLink } from '../support/actions.js';
import { captureScreen } from '../support/captureScreen.js';
import { test } from '../support/fixtures.js';
import { getButton } from '../support/locators.js';
import { fillNewPin, removeDevice, submitInviteText } from '../support/membership.js';
import { goOffline } from '../support/network.js';

test('Welcome and Create family', async ({ openDevice }) => {
  const page = await openDevice();
  await captureScreen(page, 'welcome');

  await getButton(page, 'Create family').click();
  await captureScreen(page, 'create');

  await page.getByLabel('Parent PIN').fill('1234');
  await page.getByLabel('Repeat PIN').fill('1243');
  await getButton(page, 'Create family').click();
  await captureScreen(page, 'create-invalid');

  await page.getByLabel('Family name').fill('The Parkers');
  await fillNewPin(page, '1234', 'Parent PIN');
  await goOffline(page);
  await getButton(page, 'Create family').click();
  await page.getByText('Needs connection').waitFor();
  await captureScreen(page, 'create-offline');
});

test('Join', async ({ openDevice, seedFamily }) => {
  const family = await seedFamily({ name: 'W'.repeat(40) });
  const revokedInvite = await family.createInvite();
  const invite = await family.createInvite();
  const page = await openDevice();

  await getButton(page, 'Join family').click();
  await captureScreen(page, 'join-scan');

  await openLink(page, invite.url.slice(0, -4));
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'join-incomplete-link');

  await submitInviteText(page, 'WIFI:T:WPA;S:Home;P:secret;;');
  await captureScreen(page, 'join-not-an-invite', {
    prepareState: () => page.getByRole('alert').scrollIntoViewIfNeeded(),
  });

  await openLink(page, invite.url);
  await getButton(page, 'Join this family').waitFor();
  await captureScreen(page, 'join-longest-name');

  await openLink(page, revokedInvite.url);
  await getButton(page, 'Use another invite').waitFor();
  await captureScreen(page, 'join-revoked');

  await goOffline(page);
  await openLink(page, invite.url);
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'join-offline');
});

test('Join without the camera', async ({ openDevice }) => {
  const page = await openDevice({ deniedPermissions: ['camera'] });

  await getButton(page, 'Join family').click();
  await captureScreen(page, 'join-camera-denied');
});

test('Download', async ({ openDevice, seedFamily }) => {
  const family = await seedFamily({ name: 'The Parkers' });
  const page = await openDevice({ link: (await family.createInvite()).url });
  await getButton(page, 'Join this family').waitFor();
  await captureScreen(page, 'join-confirm');

  // Every page reports that another follows, so the download never ends.
  await page.route('**/v1/changes*', async route => {
    const response = await route.fetch();
    const json = { ...(await response.json()), hasMore: true, progress: 0.6 };
    await route.fulfill({ response, json });
  });
  await getButton(page, 'Join this family').click();
  await page.getByText('60%').waitFor();
  await captureScreen(page, 'download');

  await goOffline(page);
  await page.getByText('Download paused').waitFor();
  await captureScreen(page, 'download-offline');
});

test('A device that is in a family, then removed', async ({ openDevice, seedFamily }) => {
  const family = await seedFamily({ name: 'The Parkers' });
  const { url } = await family.createInvite();
  const page = await openDevice({ family, name: 'Kitchen tablet', link: url });
  await getButton(page, 'Stay in this family').waitFor();
  await captureScreen(page, 'join-already-in-family');

  await getButton(page, 'Leave family').click();
  await getButton(page, 'Cancel').click();
  await page.getByText('Enter parent PIN').waitFor({ state: 'hidden' });
  await captureScreen(page, 'locked-screen');

  await removeDevice(family, 'Kitchen tablet');
  await getButton(page, 'Create family').waitFor();
  await captureScreen(page, 'welcome-removed');
});
