import { expect, test } from './support/fixtures.js';
import { setFontScale } from './support/fontScale.js';
import { getCardTile } from './support/home.js';
import { VIEWPORTS } from './support/viewports.js';

test('a 20-character name leaves the last sibling in view at 320 dp', async ({
  seedFamily,
  openDevice,
}) => {
  const children = [{ name: 'W'.repeat(20) }, { name: 'Leo' }, { name: 'Ava' }];
  const family = await seedFamily({ children });

  const page = await openDevice({ family, viewport: VIEWPORTS.small });

  await expect(page.getByRole('radio', { name: 'Ava' })).toBeInViewport({ ratio: 1 });
});

test("the longest card's points stay in view at 320 dp and 200% text", async ({
  seedFamily,
  openDevice,
}) => {
  const title = 'W'.repeat(30);
  const family = await seedFamily({ cards: [{ title, points: 999 }] });
  const page = await openDevice({ family, viewport: VIEWPORTS.small });
  const tile = getCardTile(page, title);

  await setFontScale(page, 2);

  await expect(tile.getByText(title)).toHaveCSS('font-size', '28px');
  await expect(tile.getByText('+999')).toBeInViewport({ ratio: 1 });
});
