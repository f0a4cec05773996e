import { pressButton } from '../support/actions.js';
import { captureFixture, longPressCard, openEntry } from '../support/evidence.js';
import { expect, test } from '../support/fixtures.js';
import { getLogRows } from '../support/home.js';

test('attaches a photo that shows as a thumbnail and opens in full', async ({
  seedFamily,
  openDevice,
}) => {
  const family = await seedFamily({ cards: [{ title: 'Tidy room', points: 10 }] });
  const page = await openDevice({ family });

  await longPressCard(page, 'Tidy room');
  await captureFixture(page, 'photo');
  await pressButton(page, 'Use photo');

  const thumbnail = getLogRows(page, 'Tidy room').getByLabel('Photo thumbnail');
  await expect(thumbnail.locator('img').last()).toHaveJSProperty('naturalWidth', 320);
  await openEntry(page, 'Tidy room');
  await pressButton(page, 'Open the full photo');
  await expect(page.getByAltText('Full photo of Tidy room')).toHaveJSProperty('naturalWidth', 1600);
});
