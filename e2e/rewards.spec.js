import { enterPin, openTab, pressButton } from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import { goOffline, goOnline } from './support/network.js';

const FAMILY = {
  balance: 40,
  cards: [{ title: 'Tidy room', points: 10 }],
  rewards: [
    { title: 'Tablet time', cost: 30 },
    { title: 'Ice cream', cost: 60 },
    { title: 'Zoo trip', cost: 200 },
  ],
};

async function askForTabletTime(page) {
  await openTab(page, 'Rewards');
  await pressButton(page, 'Tablet time, 30 points');
  await pressButton(page, 'Ask a parent');
}

async function answerRequest(page, action) {
  await openTab(page, 'Rewards, 1 waiting');
  await pressButton(page, `${action} Tablet time`);
  await enterPin(page);
}

async function fetchRequestStatuses(family) {
  const { rewardRequests } = await family.fetchState();
  return rewardRequests.map(request => request.status);
}

test("points Home's jar at a goal chosen without the PIN", async ({ seedFamily, openDevice }) => {
  const page = await openDevice({ family: await seedFamily(FAMILY) });
  await openTab(page, 'Rewards');

  await pressButton(page, 'Zoo trip, 200 points');
  await pressButton(page, 'Save for this');

  await expect(page.getByRole('button', { name: 'Goal: Zoo trip' })).toBeVisible();
  await openTab(page, 'Home');
  await expect(page.getByText('160 more for Zoo trip')).toBeVisible();
});

test('shows the child an approval from another device', async ({ seedFamily, openDevice }) => {
  const family = await seedFamily(FAMILY);
  const childPage = await openDevice({ family });
  const parentPage = await openDevice({ family, name: "Dad's phone" });
  await askForTabletTime(childPage);

  await answerRequest(parentPage, 'Approve');

  await expect(childPage.getByText("It's a yes!")).toBeVisible();
  await expect(childPage.getByRole('group', { name: '10 points saved' })).toBeVisible();
});

for (const [action, expectedStatus] of [
  ['Approve', 'approved'],
  ['Decline', 'declined'],
]) {
  test(`keeps the device locked after a request is ${expectedStatus} on it`, async ({
    seedFamily,
    openDevice,
  }) => {
    const family = await seedFamily(FAMILY);
    const page = await openDevice({ family });
    await askForTabletTime(page);

    await answerRequest(page, action);

    await expect.poll(() => fetchRequestStatuses(family)).toEqual([expectedStatus]);
    await openTab(page, 'Home');
    await expect(page.getByRole('button', { name: 'Unlock parent mode' })).toBeVisible();
  });
}

test('sends a request made offline after reconnecting', async ({ seedFamily, openDevice }) => {
  const family = await seedFamily(FAMILY);
  const page = await openDevice({ family });
  await goOffline(page);
  await askForTabletTime(page);
  await expect(page.getByRole('heading', { name: 'Waiting for a parent' })).toBeVisible();

  await goOnline(page);

  await expect.poll(() => fetchRequestStatuses(family)).toEqual(['pending']);
});

test('cancels a request without the PIN', async ({ seedFamily, openDevice }) => {
  const family = await seedFamily(FAMILY);
  const page = await openDevice({ family });
  await askForTabletTime(page);

  await pressButton(page, 'Cancel request for Tablet time');

  await expect.poll(() => fetchRequestStatuses(family)).toEqual(['cancelled']);
});
