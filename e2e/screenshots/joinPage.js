import { captureScreen } from '../support/captureScreen.js';
import { test } from '../support/fixtures.js';

test("the server's invite page", async ({ seedFamily, page }) => {
  const family = await seedFamily({ name: 'The Parkers' });
  const { url } = await family.createInvite();
  await page.goto(url);
  await captureScreen(page, 'invite');

  await family.createInvite();
  await page.reload();
  await captureScreen(page, 'revoked');
});
