import { expect, test } from '../support/fixtures.js';
import { getButton } from '../support/locators.js';
import { fillNewPin } from '../support/membership.js';

test('creating a family shows a balance of 0 and no cards', async ({ openDevice }) => {
  const page = await openDevice();

  await getButton(page, 'Create family').click();
  await page.getByLabel('Family name').fill('Home');
  await fillNewPin(page, '1234', 'Parent PIN');
  await getButton(page, 'Create family').click();

  await expect(page.getByRole('heading', { name: 'Home' })).toBeVisible();
  await expect(page.getByLabel('Balance: 0 points')).toBeVisible();
  await expect(page.getByText('No cards yet — add some in Settings.')).toBeVisible();
});
