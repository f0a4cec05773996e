import { enterPin, openTab, restartApp } from '../support/actions.js';
import { expect, test } from '../support/fixtures.js';
import { getRow } from '../support/locators.js';

const WRONG_PIN = '9999';
const COUNTDOWN_PATTERN = /Too many wrong tries\. Try again in (1:00|0:\d\d)/;

async function enterFourWrongPins(page) {
  for (const attemptsLeft of ['4 tries', '3 tries', '2 tries', '1 try']) {
    await enterPin(page, WRONG_PIN);
    await page.getByText(`Wrong PIN. ${attemptsLeft} left.`).waitFor();
  }
}

test('asks for the PIN when a locked device opens Settings', async ({ seedFamily, openDevice }) => {
  const page = await openDevice({ family: await seedFamily() });

  await openTab(page, 'Settings');

  await expect(page.getByRole('heading', { name: 'Enter parent PIN' })).toBeVisible();
  await expect(getRow(page, 'Cards')).toBeHidden();
});

test('locks the PIN prompt for 60 s after five wrong tries', async ({ seedFamily, openDevice }) => {
  const page = await openDevice({ family: await seedFamily() });
  await openTab(page, 'Settings');
  await enterFourWrongPins(page);
  const lockoutResponse = page.waitForResponse(response => response.status() === 429);

  await enterPin(page, WRONG_PIN);

  expect(await (await lockoutResponse).json()).toMatchObject({ retryAfterSeconds: 60 });
  await expect(page.getByText(COUNTDOWN_PATTERN)).toBeVisible();
  await expect(page.getByRole('button', { name: '1', exact: true })).toBeDisabled();
});

test('counts wrong tries across a restart', async ({ seedFamily, openDevice }) => {
  const page = await openDevice({ family: await seedFamily() });
  await openTab(page, 'Settings');
  await enterFourWrongPins(page);

  await restartApp(page);
  await openTab(page, 'Settings');
  await enterPin(page, WRONG_PIN);

  await expect(page.getByText(COUNTDOWN_PATTERN)).toBeVisible();
});
