import { enterPin } from '../support/actions.js';
import { captureScreen } from '../support/captureScreen.js';
import { expect, test } from '../support/fixtures.js';
import { getCardTile, getLogRows } from '../support/home.js';
import { LONG_TEXT_FAMILY, ONE_CHILD_FAMILY, THREE_CHILD_FAMILY } from '../support/homeFamilies.js';
import { goOffline } from '../support/network.js';

async function scrollList(page, distance) {
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, distance);
}

test('new family', async ({ seedFamily, openDevice }) => {
  const page = await openDevice({ family: await seedFamily(), isParentMode: true });

  await captureScreen(page, 'no-cards');
});

test('one child', async ({ seedFamily, openDevice }) => {
  const page = await openDevice({ family: await seedFamily(ONE_CHILD_FAMILY) });
  const dismissButton = page.getByRole('button', { name: 'Dismiss tip' });
  await captureScreen(page, 'evidence-hint', {
    async prepareState() {
      await getCardTile(page, 'Shouting').scrollIntoViewIfNeeded();
      await dismissButton.scrollIntoViewIfNeeded();
    },
  });

  await dismissButton.click();
  await scrollList(page, -2000);
  await captureScreen(page, 'with-log');
});

test('PIN prompt', async ({ seedFamily, openDevice }) => {
  const page = await openDevice({ family: await seedFamily(ONE_CHILD_FAMILY) });
  await page.getByRole('button', { name: 'Balance Settlement' }).click();
  await enterPin(page, '99');
  await captureScreen(page, 'pin-prompt');

  await enterPin(page, '99');
  await expect(page.getByText('Wrong PIN')).toBeVisible();
  await captureScreen(page, 'pin-incorrect');

  for (const expectedText of [/3 tries/, /2 tries/, /1 try/, /Try again in/]) {
    await enterPin(page, '9999');
    await expect(page.getByText(expectedText)).toBeVisible();
  }
  await captureScreen(page, 'pin-locked');
});

test('three children', async ({ seedFamily, openDevice }) => {
  const page = await openDevice({ family: await seedFamily(THREE_CHILD_FAMILY) });
  await page.getByRole('button', { name: 'Dismiss tip' }).click();
  const scrollToTop = () => page.getByRole('radio', { name: 'Mia' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'siblings', { prepareState: scrollToTop });

  await captureScreen(page, 'scrolled', { prepareState: () => scrollList(page, 2000) });

  await goOffline(page);
  await captureScreen(page, 'offline-tap', {
    async prepareState() {
      await scrollToTop();
      await getCardTile(page, 'Tidy room').click();
    },
  });
});

test('entry from another device', async ({ seedFamily, openDevice }) => {
  const family = await seedFamily(ONE_CHILD_FAMILY);
  const otherDevice = await family.joinDevice('Kitchen tablet');
  const page = await openDevice({ family });
  await page.getByRole('button', { name: 'Dismiss tip' }).click();
  // The undo window stays open while the page's time is fixed.
  await page.clock.setFixedTime(await page.evaluate(() => Date.now()));
  await page.waitForResponse(/changes/);
  await family.logEntries([{ card: 'Read for 20 minutes' }], otherDevice);

  await captureScreen(page, 'log-row-undo', {
    async prepareState() {
      await scrollList(page, 2000);
      await page.getByRole('button', { name: /^Undo/ }).scrollIntoViewIfNeeded();
    },
  });
});

test('six children', async ({ seedFamily, openDevice }) => {
  const names = ['Charlotte', 'Maximilian', 'Ava', 'Muhammad', 'Emma', 'Leo'];
  const family = await seedFamily({ ...ONE_CHILD_FAMILY, children: names.map(name => ({ name })) });

  await captureScreen(await openDevice({ family }), 'six-children');
});

test('negative balance', async ({ seedFamily, openDevice }) => {
  const family = await seedFamily({ ...ONE_CHILD_FAMILY, balance: -15, entries: [] });

  await captureScreen(await openDevice({ family }), 'negative-balance');
});

test('no cards today', async ({ seedFamily, openDevice }) => {
  const otherWeekday = ((new Date().getDay() + 2) % 7) + 1;
  const cards = [{ title: 'Piano practice', points: 15, icon: '🎹', weekdays: [otherWeekday] }];
  const family = await seedFamily({ balance: 40, cards });

  await captureScreen(await openDevice({ family }), 'no-cards-today');
});

test('longest text', async ({ seedFamily, openDevice }) => {
  const page = await openDevice({ family: await seedFamily(LONG_TEXT_FAMILY), isParentMode: true });
  await captureScreen(page, 'longest-text');

  await captureScreen(page, 'longest-text-log', {
    prepareState: () => getLogRows(page).last().scrollIntoViewIfNeeded(),
  });
});

test('add points', async ({ seedFamily, openDevice }) => {
  const family = await seedFamily(THREE_CHILD_FAMILY);
  const page = await openDevice({ family, isParentMode: true });
  await page.getByRole('button', { name: 'Add points' }).click();
  await captureScreen(page, 'add-points');

  await page.getByRole('button', { name: "Add to Today's Log" }).click();
  await captureScreen(page, 'add-points-invalid', {
    prepareState: () => page.getByRole('alert').scrollIntoViewIfNeeded(),
  });

  await page.getByRole('radio', { name: 'Forgotten card' }).click();
  await captureScreen(page, 'add-points-forgotten-card');
});
