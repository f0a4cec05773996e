import { restartApp } from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import {
  getCardTile,
  getLogRows,
  installPausableClock,
  tapCardThenToastButton,
} from './support/home.js';
import { VIEWPORTS } from './support/viewports.js';

const CARDS = [
  { title: 'Tidy room', points: 10 },
  { title: 'Shouting', points: -5 },
];

async function fetchEntryStatuses(family) {
  const { entries } = await family.fetchState();
  return entries.map(entry => entry.status);
}

async function swipeLeft(page, row, distance) {
  const { x, y, width, height } = await row.boundingBox();
  const start = { x: x + width - 20, y: y + height / 2 };
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(start.x - distance, start.y, { steps: 10 });
  await page.mouse.up();
}

async function getTop(locator) {
  return (await locator.boundingBox()).y;
}

test('a tap is still in the log after a restart', async ({ seedFamily, openDevice }) => {
  const page = await openDevice({ family: await seedFamily({ cards: CARDS }) });
  await getCardTile(page, 'Tidy room').click();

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

  await swipeLeft(page, getLogRows(page, 'Shouting'), 200);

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
  expect(await getTop(newerRow)).toBeLessThan(await getTop(olderRow));
});

test('the balance moves into the header when its panel scrolls away', async ({
  seedFamily,
  openDevice,
}) => {
  const cards = Array.from({ length: 30 }, (_, index) => ({ title: `Habit ${index}`, points: 5 }));
  const page = await openDevice({ family: await seedFamily({ balance: 145, cards }) });

  await getCardTile(page, 'Habit 0').hover();
  await page.mouse.wheel(0, 400);

  await expect(page.getByRole('button', { name: 'Show the jar' })).toHaveText('145');
});

test('the points stay visible beside the longest title at 320 dp', async ({
  seedFamily,
  openDevice,
}) => {
  const title = 'W'.repeat(30);
  const family = await seedFamily({ cards: [{ title, points: 999 }], entries: [{ card: title }] });
  const page = await openDevice({ family, viewport: VIEWPORTS.small });

  for (const container of [getCardTile(page, title), getLogRows(page, title)]) {
    await container.scrollIntoViewIfNeeded();
    await expect(container.getByText('+999')).toBeInViewport({ ratio: 1 });
  }
});

for (const viewportName of ['tablet', 'landscape']) {
  test(`the log is beside the cards at the ${viewportName} size`, async ({
    seedFamily,
    openDevice,
  }) => {
    const family = await seedFamily({ cards: CARDS, entries: [{ card: 'Tidy room' }] });
    const page = await openDevice({ family, viewport: VIEWPORTS[viewportName] });

    const tileBox = await getCardTile(page, 'Tidy room').boundingBox();
    const rowBox = await getLogRows(page, 'Tidy room').boundingBox();

    expect(rowBox.x).toBeGreaterThan(tileBox.x + tileBox.width);
  });
}
