import { openTab, pressButton, restartApp } from '../support/actions.js';
import { captureScreen } from '../support/captureScreen.js';
import { logWithEvidence, openEntry } from '../support/evidence.js';
import { test } from '../support/fixtures.js';
import { getLogRows } from '../support/home.js';
import { ONE_CHILD_FAMILY } from '../support/homeFamilies.js';
import { goBack, openSetting } from '../support/settings.js';

/** A `beforeLoad` option. Matching API requests are never sent, so they cannot time out either. */
const stallRequests = urlPattern => page =>
  page.addInitScript(patternSource => {
    const { open } = XMLHttpRequest.prototype;
    XMLHttpRequest.prototype.open = function openOrStall(method, url) {
      open.call(this, method, url);
      if (url.match(patternSource)) this.send = () => {};
    };
  }, urlPattern.source);

test('invite check', async ({ seedFamily, openDevice }) => {
  const { url } = await (await seedFamily()).createInvite();
  const page = await openDevice({
    link: url,
    beforeLoad: stallRequests(/invites/),
  });
  await page.getByText('Checking the invite').waitFor();
  await captureScreen(page, 'join');
});

test('requests in parent mode', async ({ seedFamily, openDevice }) => {
  const page = await openDevice({
    family: await seedFamily({ ...ONE_CHILD_FAMILY, name: 'The Henderson family' }),
    isParentMode: true,
    beforeLoad: stallRequests(/invites|settlements/),
  });

  await openSetting(page, 'Invite');
  await captureScreen(page, 'invite');

  await goBack(page);
  await openTab(page, 'Home');
  await pressButton(page, 'to settle');
  await pressButton(page, /^Settle /);
  await captureScreen(page, 'settlement');
});

test('emoji library', async ({ seedFamily, openDevice }) => {
  const page = await openDevice({ family: await seedFamily(), isParentMode: true });
  await page.route(/emojiLibrary/, () => {});
  await pressButton(page, 'Make my own card');
  await pressButton(page, 'More icons');
  await captureScreen(page, 'emoji-library');
});

test('history', async ({ seedFamily, openDevice }) => {
  const page = await openDevice({ family: await seedFamily({ balance: 40 }) });
  await page.evaluate(() => {
    // The preview keeps the device's files in IndexedDB. This request never completes.
    IDBObjectStore.prototype.get = () => ({});
  });
  await openTab(page, 'Statement');
  await captureScreen(page, 'statement');

  await pressButton(page, 'Insights');
  await captureScreen(page, 'insights');

  await page.addInitScript(() => {
    IDBObjectStore.prototype.get = () => {
      throw new Error('The file cannot be read.');
    };
  });
  await restartApp(page);
  await page.getByText('Kudojar needs a restart').waitFor();
  await captureScreen(page, 'start-failed');
});

test('upload progress', async ({ seedFamily, openDevice }) => {
  const page = await openDevice({ family: await seedFamily({ ...ONE_CHILD_FAMILY, entries: [] }) });
  await page.evaluate(() => {
    const { open } = XMLHttpRequest.prototype;
    XMLHttpRequest.prototype.open = function openOrSendPart(method, url) {
      open.call(this, method, url);
      if (!url.endsWith('/content')) return;
      this.send = file =>
        this.upload.dispatchEvent(new ProgressEvent('progress', { loaded: file.size * 0.6 }));
    };
  });
  await logWithEvidence(page, 'Tidy room');
  await captureScreen(page, 'upload-in-log', {
    prepareState: () => getLogRows(page).scrollIntoViewIfNeeded(),
  });

  await openEntry(page, 'Tidy room');
  await captureScreen(page, 'upload');
});
