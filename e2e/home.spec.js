import { restartApp } from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import {
  getCardTile,
  getLogRows,
  installPausableClock,
  measureOffset,
  tapCardThenToastButton,
} from './support/home.js';
import { goOffline } from './support/network.js';

const CARDS = [
  { title: 'Tidy room', points: 10 },
  { title: 'Shouting', points: -5 },
];
const SWIPE_STEP = 20;

async function fetchEntryStatuses(family) {
  const { entries } = await family.fetchState();
  return entries.map(entry => entry.status);
}

/** Releases only once `row` has moved by `distance`: the gesture can activate late. */
async function swipeLeft(page, row, distance) {
  await row.hover();
  const { x, y, width, height } = await row.boundingBox();
  const pointer = { x: x + width - SWIPE_STEP, y: y + height / 2 };
  await page.mouse.move(pointer.x, pointer.y);
  await page.mouse.down();

  async function dragOneStep() {
    pointer.x = Math.max(0, pointer.x - SWIPE_STEP);
    await page.mouse.move(pointer.x, pointer.y);
    return x - (await row.boundingBox()).x;
  }
  await expect.poll(dragOneStep, { intervals: [50] }).toBeGreaterThan(distance);
  await page.mouse.up();
}

test('a tap is still in the log after an offline restart', async ({ seedFamily, openDevice }) => {
  const family = await seedFamily({ cards: CARDS });
  const page = await openDevice({ family });
  await getCardTile(page, 'Tidy room').click();
  // An op is on disk before it is sent.
  await expect.poll(() => fetchEntryStatuses(family)).toEqual(['today']);
  await goOffline(page);

  await restartApp(page);

  await expect(getLogRows(page, 'Tidy room')).toBeVisible();
});

test('Undo deletes the entry on the server', async ({ seedFamily, openDevice }) => {
  const family = await seedFamily({ cards: CARDS });
  const page = await openDevice({ family, beforeLoad: installPausableClock });

  await tapCardThenToastButton(page, 'Tidy room', 'Undo');

  await expect.poll(() => fetchEntryStatuses(family)).toEqual(['deleted']);
});

test('a swipe in parent mode deletes an entry', async ({ seedFamily, openDevice }) => {
  const family = await seedFamily({ cards: CARDS, entries: [{ card: 'Shouting' }] });
  const page = await openDevice({ family, isParentMode: true });

  await swipeLeft(page, getLogRows(page, 'Shouting'), 120);

  await expect(page.getByText('Nothing in the log')).toBeVisible();
  await expect.poll(() => fetchEntryStatuses(family)).toEqual(['deleted']);
});

test('taps on both sides of the clocks going back keep their order', async ({
  seedFamily,
  openDevice,
}) => {
  const page = await openDevice({
    family: await seedFamily({ cards: CARDS }),
    timezoneId: 'America/New_York',
    locale: 'en-US',
    beforeLoad: newPage => newPage.clock.setFixedTime('2025-11-02T01:45:00-04:00'),
  });
  await getCardTile(page, 'Tidy room').click();

  await page.clock.setFixedTime('2025-11-02T01:15:00-05:00');
  await getCardTile(page, 'Shouting').click();

  const [newerRow, olderRow] = [getLogRows(page, 'Shouting'), getLogRows(page, 'Tidy room')];
  await expect(newerRow).toContainText('1:15 AM');
  await expect(olderRow).toContainText('1:45 AM');
  await expect.poll(() => measureOffset(newerRow, olderRow, 'y')).toBeGreaterThan(0);
});
