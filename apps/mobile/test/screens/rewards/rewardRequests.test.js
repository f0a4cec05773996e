import { act, screen } from '@testing-library/react-native';

import { selectPendingRequests } from '../../../src/store/selectors/rewardRequests';
import { enterPin, openTab, pressButton } from '../../support/actions';
import { createTestFamily, TEST_PIN } from '../../support/createTestFamily';
import { setOffline } from '../../support/deviceEvents';
import { findButton, queryButton } from '../../support/queries';
import { renderApp } from '../../support/renderApp';

jest.useFakeTimers();

let parentDevice;
let tablet;
let childId;
let rewards;
let requestId;
let joinDevice;

async function openRewards(device) {
  await device.syncNow();
  await renderApp(device);
  await openTab('Rewards');
}

const redeemAsParent = reward =>
  parentDevice.services.ledger.redeem({ childId, reward, pin: TEST_PIN });

beforeEach(async () => {
  const family = await createTestFamily({
    children: [{ name: 'Maya', balance: 70 }],
    rewards: [
      { title: 'Tablet time', cost: 30 },
      { title: 'Ice cream', cost: 60 },
    ],
  });
  parentDevice = family.device;
  childId = family.child.id;
  rewards = family.rewards;
  joinDevice = family.joinDevice;
  tablet = await joinDevice();
  requestId = await tablet.services.rewardRequests.createRequest({
    childId,
    rewardId: rewards[0].id,
  });
  await tablet.syncNow();
});

test('badges the Rewards tab on another device', async () => {
  await openRewards(parentDevice);

  expect(await screen.findByRole('tab', { name: 'Rewards, 1 waiting' })).toBeOnTheScreen();
});

test('offers no Cancel on a device that did not ask', async () => {
  await openRewards(parentDevice);

  await screen.findByText('Maya · 30 points');
  expect(queryButton(/^Cancel request/)).not.toBeOnTheScreen();
});

test('does not offer to ask twice for one reward', async () => {
  await openRewards(tablet);

  await pressButton('Tablet time, 30 points, Redeem');

  await screen.findByText('Enter parent PIN to redeem');
  expect(queryButton('Ask a parent')).not.toBeOnTheScreen();
});

test('locks the device again after a decline that needed the PIN', async () => {
  await openRewards(tablet);

  await pressButton('Decline Tablet time');
  await enterPin();

  await screen.findByText('Not this time, Maya. You keep your points.');
  expect(tablet.getState().isParentMode).toBe(false);
});

test('stays in parent mode after a decline on an unlocked device', async () => {
  await openRewards(parentDevice);

  await pressButton('Decline Tablet time');

  await screen.findByRole('tab', { name: 'Rewards' });
  expect(parentDevice.getState().isParentMode).toBe(true);
});

test('clears the badge once the child has read the answer', async () => {
  await parentDevice.services.rewardRequests.declineRequest(requestId);
  await parentDevice.syncNow();
  await openRewards(tablet);

  await pressButton('Got it');

  expect(await screen.findByRole('tab', { name: /^Rewards/ })).toHaveAccessibleName('Rewards');
});

test('shows the answer on a shared device that did not ask', async () => {
  await redeemAsParent(rewards[0]);

  await openRewards(await joinDevice());

  expect(await screen.findByText("It's a yes, Maya!")).toBeOnTheScreen();
});

test('does not repeat a decline to the parent who gave it', async () => {
  await openRewards(parentDevice);

  await pressButton('Decline Tablet time');

  await screen.findByRole('tab', { name: 'Rewards' });
  expect(screen.queryByText(/Not this time/)).not.toBeOnTheScreen();
});

test('declines one of two requests on a double tap', async () => {
  await tablet.services.rewardRequests.createRequest({ childId, rewardId: rewards[1].id });
  await tablet.syncNow();
  await openRewards(parentDevice);

  await pressButton('Decline Tablet time');
  await pressButton('Decline Ice cream');

  expect(selectPendingRequests(parentDevice.getState())).toHaveLength(1);
});

test('disables Approve once the balance no longer covers the reward', async () => {
  await redeemAsParent(rewards[1]);

  await openRewards(parentDevice);

  expect(await findButton('Approve Tablet time')).toBeDisabled();
});

test('redeems once when another parent approves while the prompt is open', async () => {
  await openRewards(tablet);
  await pressButton('Tablet time, 30 points, Redeem');
  await act(() => redeemAsParent(rewards[0]));

  await enterPin();

  expect(await screen.findByText(/already answered/)).toBeOnTheScreen();
  expect(tablet.getState().data.children[childId].balance).toBe(40);
});

test('approving while offline shows "Needs connection" instead of the keypad', async () => {
  await openRewards(parentDevice);
  await setOffline(parentDevice, true);

  await pressButton('Approve Tablet time');

  expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
  expect(queryButton('1')).not.toBeOnTheScreen();
});
