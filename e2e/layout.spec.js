import { expect, test } from './support/fixtures.js';
import { setFontScale } from './support/fontScale.js';
import { getCardTile, getLogRows, measureOffset } from './support/home.js';
import { VIEWPORTS } from './support/viewports.js';

const LONGEST_TITLE = 'W'.repeat(30);

/** Scrolls again if the list moves `container` while it measures its rows. */
function expectPointsInView(container) {
  return expect(async () => {
    await container.scrollIntoViewIfNeeded();
    await expect(container.getByText('+999')).toBeInViewport({ ratio: 1, timeout: 2000 });
  }).toPass();
}

function expectUntruncatedText(locator) {
  const isOverflowing = element =>
    element.scrollWidth > element.clientWidth || element.scrollHeight > element.clientHeight;
  return expect.poll(() => locator.evaluate(isOverflowing)).toBe(false);
}

for (const viewportName of ['phone', 'small']) {
  test(`a 20-character family name fits beside the countdown at the ${viewportName} size`, async ({
    seedFamily,
    openDevice,
  }) => {
    const name = 'The Henderson family';
    const family = await seedFamily({ name });

    const page = await openDevice({
      family,
      isParentMode: true,
      viewport: VIEWPORTS[viewportName],
    });

    await expectUntruncatedText(page.getByRole('heading', { name }));
  });
}

test('the longest family name leaves the parent chip in view', async ({
  seedFamily,
  openDevice,
}) => {
  const page = await openDevice({ family: await seedFamily({ name: 'W'.repeat(40) }) });

  await expect(page.getByRole('button', { name: 'Unlock parent mode' })).toBeInViewport({
    ratio: 1,
  });
});

test('a 10-character name fits in the switcher of five children', async ({
  seedFamily,
  openDevice,
}) => {
  const children = ['Mia', 'Maximilian', 'Ava', 'Emma', 'Leo'].map(name => ({ name }));

  const page = await openDevice({ family: await seedFamily({ children }) });

  await expectUntruncatedText(page.getByText('Maximilian'));
});

test('a 20-character name leaves the last sibling in view at 320 dp', async ({
  seedFamily,
  openDevice,
}) => {
  const children = [{ name: 'W'.repeat(20) }, { name: 'Leo' }, { name: 'Ava' }];
  const family = await seedFamily({ children });

  const page = await openDevice({ family, viewport: VIEWPORTS.small });

  await expect(page.getByRole('radio', { name: 'Ava' })).toBeInViewport({ ratio: 1 });
});

for (const [fontScale, expectedFontSize] of [
  [1, '14px'],
  [2, '28px'],
]) {
  test(`the longest title leaves its points in view at 320 dp and ${fontScale * 100}% text`, async ({
    seedFamily,
    openDevice,
  }) => {
    const family = await seedFamily({
      cards: [{ title: LONGEST_TITLE, points: 999 }],
      entries: [{ card: LONGEST_TITLE }],
    });
    const page = await openDevice({ family, viewport: VIEWPORTS.small });
    const tile = getCardTile(page, LONGEST_TITLE);

    await setFontScale(page, fontScale);
    await expect(tile.getByText(LONGEST_TITLE)).toHaveCSS('font-size', expectedFontSize);

    await expectPointsInView(tile);
    await expectPointsInView(getLogRows(page, LONGEST_TITLE));
  });
}

test('the balance moves into the header when its panel scrolls away', async ({
  seedFamily,
  openDevice,
}) => {
  const cards = Array.from({ length: 30 }, (_, index) => ({ title: `Habit ${index}`, points: 5 }));
  const page = await openDevice({ family: await seedFamily({ balance: 145, cards }) });
  await expect(getCardTile(page, 'Habit 14')).toBeVisible();

  await getCardTile(page, 'Habit 0').hover();
  await page.mouse.wheel(0, 400);

  await expect(page.getByRole('button', { name: 'Show the jar' })).toHaveText('145');
});

for (const viewportName of ['tablet', 'landscape']) {
  test(`the log is beside the cards at the ${viewportName} size`, async ({
    seedFamily,
    openDevice,
  }) => {
    const viewport = VIEWPORTS[viewportName];
    const family = await seedFamily({
      cards: [{ title: 'Tidy room', points: 10 }],
      entries: [{ card: 'Tidy room' }],
    });

    const page = await openDevice({ family, viewport });

    const [tile, row] = [getCardTile(page, 'Tidy room'), getLogRows(page, 'Tidy room')];
    await expect.poll(() => measureOffset(tile, row, 'x')).toBeGreaterThan(viewport.width / 2);
  });
}
