import { openLink, restartApp } from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import { getButton } from './support/locators.js';
import { submitInviteText } from './support/membership.js';
import { goOnline } from './support/network.js';
import { openSetting } from './support/settings.js';

const CHANGES_PATTERN = '**/v1/changes*';

let family;
let invite;

test.beforeEach(async ({ seedFamily }) => {
  family = await seedFamily({ name: 'The Parkers', balance: 40 });
  invite = await family.createInvite();
});

test('joins from the shared message, pasted whole', async ({ openDevice }) => {
  const parentPage = await openDevice({ family, isCreator: true, isParentMode: true });
  await openSetting(parentPage, 'Invite');
  await getButton(parentPage, 'Share link').click();
  const readClipboard = () => parentPage.evaluate(() => navigator.clipboard.readText());
  await expect.poll(readClipboard).toContain(invite.url);
  const message = await readClipboard();
  const page = await openDevice({ name: 'Kitchen tablet' });

  await getButton(page, 'Join family').click();
  await submitInviteText(page, ` ${message}?utm_source=chat. `);
  await getButton(page, 'Join this family').click();

  await expect(page.getByLabel('Balance: 40 points')).toBeVisible();
  await expect(parentPage.getByText('Kitchen tablet has joined your family.')).toBeVisible();
});

test('joins from the link that launched the app', async ({ openDevice }) => {
  const page = await openDevice({ link: `kudojar://join/${invite.code}` });

  await getButton(page, 'Join this family').click();

  await expect(page.getByLabel('Balance: 40 points')).toBeVisible();
});

test('joins from a link opened while the app is running', async ({ openDevice }) => {
  const page = await openDevice();

  await openLink(page, `kudojar://join/${invite.code}`);
  await getButton(page, 'Join this family').click();

  await expect(page.getByLabel('Balance: 40 points')).toBeVisible();
});

test('finishes an interrupted download after a restart', async ({ openDevice }) => {
  const page = await openDevice({ link: invite.url });
  await page.route(CHANGES_PATTERN, route => route.abort());
  await getButton(page, 'Join this family').click();
  await expect(page.getByText('Download paused')).toBeVisible();
  await restartApp(page);
  await expect(page.getByText('Download paused')).toBeVisible();

  await page.unroute(CHANGES_PATTERN);
  await goOnline(page);

  await expect(page.getByLabel('Balance: 40 points')).toBeVisible();
});

test('refuses the old invite after a new one is made', async ({ openDevice }) => {
  const parentPage = await openDevice({ family, isCreator: true, isParentMode: true });
  await openSetting(parentPage, 'Invite');
  await getButton(parentPage, 'Make a new invite').click();
  await getButton(parentPage, 'Replace invite').click();
  await expect(parentPage.getByText(invite.url)).toBeHidden();

  const page = await openDevice({ link: invite.url });

  await expect(page.getByText('This invite no longer works.')).toBeVisible();
});
