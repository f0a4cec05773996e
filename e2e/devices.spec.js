import { openTab } from './support/actions.js';
import { readStoredKeys } from './support/deviceStorage.js';
import { expect, test } from './support/fixtures.js';
import { getCardTile, getLogRows } from './support/home.js';
import { getButton } from './support/locators.js';
import { goBack, openSetting } from './support/settings.js';

let family;

test.beforeEach(async ({ seedFamily }) => {
  family = await seedFamily({
    name: 'The Parkers',
    children: [
      { name: 'Maya', balance: 145 },
      { name: 'Leo', balance: 30 },
    ],
    cards: [{ title: 'Shouting', points: -5 }],
  });
});

test.describe('editing another device', () => {
  let phone;
  let tablet;

  test.beforeEach(async ({ openDevice }) => {
    tablet = await openDevice({ family, name: 'Kitchen tablet' });
    phone = await openDevice({ family, isCreator: true, isParentMode: true });
    await openSetting(phone, 'Devices');
    await getButton(phone, /^Kitchen tablet/).click();
  });

  test("assigning it to a child opens that child's jar there", async () => {
    await phone.getByRole('radio', { name: 'Leo' }).click();
    await getButton(phone, 'Save device').click();

    await expect(tablet.getByLabel("Leo's jar: 30 points")).toBeVisible();
  });

  test('"Fees need the PIN" makes a fee ask for the PIN there', async () => {
    await phone.getByRole('switch', { name: 'Fees need the PIN' }).click();
    await getButton(phone, 'Save device').click();
    // Changes arrive in order, so the tablet has the setting once it shows this later entry.
    await expect(getButton(phone, 'Add a device')).toBeVisible();
    await goBack(phone);
    await openTab(phone, 'Home');
    await getCardTile(phone, 'Shouting').click();
    await expect(getLogRows(tablet)).toHaveCount(1);

    await getCardTile(tablet, 'Shouting').click();

    await expect(tablet.getByText('to log a fee')).toBeVisible();
  });
});

test('leaving clears this device and keeps the family', async ({ openDevice }) => {
  const page = await openDevice({ family, isParentMode: true });

  await openSetting(page, 'Leave family');
  await expect(page.getByText('Leave “The Parkers”?')).toBeVisible();
  await getButton(page, 'Leave family').click();

  await expect(getButton(page, 'Create family')).toBeVisible();
  expect(await readStoredKeys(page)).toEqual([]);
  const { devices } = await family.fetchState();
  expect(devices.filter(device => !device.removed)).toMatchObject([{ label: "Mum's phone" }]);
});

test('leaving on the last device deletes the family', async ({ openDevice }) => {
  const page = await openDevice({ family, isCreator: true, isParentMode: true });

  await openSetting(page, 'Leave family');
  await page.getByLabel('Type the family name to confirm').fill('the parkers');
  await getButton(page, 'Delete family for good').click();

  await expect(getButton(page, 'Create family')).toBeVisible();
  await expect(family.fetchState()).rejects.toMatchObject({ code: 'invalid_credentials' });
});
