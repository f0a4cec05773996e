import { openTab, pressButton } from '../support/actions.js';
import { expect, test } from '../support/fixtures.js';
import { getCardTile } from '../support/home.js';
import { goBack, openSetting } from '../support/settings.js';

test('shows a card added in Settings on Home with its points', async ({
  seedFamily,
  openDevice,
}) => {
  const page = await openDevice({ family: await seedFamily(), isParentMode: true });
  await openSetting(page, 'Cards');

  await pressButton(page, 'Add card');
  await page.getByRole('radio', { name: 'Deposit' }).click();
  await page.getByLabel('Title').fill('Wake up on time');
  await page.getByRole('textbox', { name: 'Points' }).fill('15');
  await page.getByRole('radio', { name: 'alarm clock' }).click();
  await pressButton(page, 'Save card');
  await page.getByRole('heading', { name: 'Cards', exact: true }).waitFor();
  await goBack(page);
  await openTab(page, 'Home');

  await expect(getCardTile(page, 'Wake up on time')).toContainText('⏰+15');
});
