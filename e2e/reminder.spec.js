import { getStorageKey } from '../apps/mobile/dev/adapters/secureStorage.js';
import { pressButton } from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import { openSetting } from './support/settings.js';

const DEVICE_NAME = "Dad's phone";

function readScheduledReminder(page) {
  const storageKey = getStorageKey(DEVICE_NAME, 'reminder');
  return page.evaluate(key => JSON.parse(localStorage.getItem(key)), storageKey);
}

test('schedules the evening reminder at the chosen time', async ({ seedFamily, openDevice }) => {
  const page = await openDevice({
    family: await seedFamily(),
    name: DEVICE_NAME,
    isParentMode: true,
  });
  await openSetting(page, 'Reminder');

  await page.getByRole('switch', { name: 'Evening reminder' }).click();
  await page.getByRole('radio', { name: '8:00 PM' }).click();
  await page.getByRole('radio', { name: '8:00 PM', checked: true }).waitFor();
  await pressButton(page, '15 minutes earlier');

  await expect.poll(() => readScheduledReminder(page)).toMatchObject({ hour: 19, minute: 45 });
});
