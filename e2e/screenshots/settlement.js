import { captureScreen } from '../support/captureScreen.js';
import { expect, test as baseTest } from '../support/fixtures.js';
import { LONG_TEXT_FAMILY, ONE_CHILD_FAMILY, THREE_CHILD_FAMILY } from '../support/homeFamilies.js';
import { goOffline, goOnline } from '../support/network.js';

const test = baseTest.extend({
  openReview: ({ seedFamily, openDevice }, use) =>
    use(async familyOptions => {
      const family = await seedFamily(familyOptions);
      const page = await openDevice({ family, isParentMode: true, reducedMotion: 'reduce' });
      await page.getByRole('button', { name: 'to settle' }).click();
      return { family, page };
    }),
});

async function pressSettle(page, expectedText) {
  await page.getByRole('button', { name: /^Settle / }).click();
  await expect(page.getByText(expectedText)).toBeVisible();
}

test('one child', async ({ openReview }) => {
  const { page } = await openReview(ONE_CHILD_FAMILY);
  await captureScreen(page, 'review');

  await goOffline(page);
  await pressSettle(page, 'Needs connection');
  await captureScreen(page, 'offline');

  await goOnline(page);
  await pressSettle(page, 'All settled');
  await captureScreen(page, 'success');
});

test('three children', async ({ openReview }) => {
  const { page } = await openReview(THREE_CHILD_FAMILY);
  await captureScreen(page, 'siblings');

  await page.getByRole('button', { name: /^Be kind ×3/ }).click();
  await captureScreen(page, 'siblings-expanded');

  await pressSettle(page, 'All settled');
  await captureScreen(page, 'siblings-success');
});

test('changes on another device', async ({ openReview }) => {
  const { family, page } = await openReview(ONE_CHILD_FAMILY);
  await expect(page.getByText("Settle today's log?")).toBeVisible();
  await family.logEntries([{ card: 'Tidy room' }]);
  await expect(page.getByText('The log has just changed')).toBeVisible();
  await captureScreen(page, 'log-changed');

  await family.settleLog();
  await expect(page.getByText('Already settled')).toBeVisible();
  await captureScreen(page, 'already-settled');
});

test('negative net', async ({ openReview }) => {
  const entries = [{ card: 'Shouting' }, { card: 'Too much screen' }];
  const { page } = await openReview({ ...ONE_CHILD_FAMILY, balance: 5, entries });
  await captureScreen(page, 'negative');

  await pressSettle(page, 'All settled');
  await captureScreen(page, 'negative-success');
});

test('longest text', async ({ openReview }) => {
  const { page } = await openReview(LONG_TEXT_FAMILY);
  await captureScreen(page, 'longest-text');

  await pressSettle(page, 'All settled');
  await captureScreen(page, 'longest-text-success');
});
