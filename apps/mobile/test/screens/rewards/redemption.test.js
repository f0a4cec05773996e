import { act, screen, waitFor } from '@testing-library/react-native';

import { selectPendingRequests } from '../../../src/store/selectors/rewardRequests';
import { enterPin, openTab, pressButton } from '../../support/actions';
import { createTestFamily, TEST_PIN } from '../../support/createTestFamily';
import { setOffline } from '../../support/deviceEvents';
import { queryButton } from '../../support/queries';
import { renderApp } from '../../support/renderApp';

jest.useFakeTimers();

let parentDevice;
let tablet;
let childId;
let reward;
let feeCard;

const getBalance = () => tablet.getState().data.children[childId].balance;

async function changeReward(fields) {
  await act(async () => {
    await parentDevice.services.catalog.saveReward({ ...reward, ...fields });
    await parentDevice.syncNow();
    await tablet.syncNow();
  });
}

beforeEach(async () => {
  const family = await createTestFamily({
    balance: 40,
    cards: [{ kind: 'fee', points: 5 }],
    rewards: [{ title: 'Tablet time', cost: 30 }],
  });
  parentDevice = family.device;
  childId = family.child.id;
  [reward] = family.rewards;
  [feeCard] = family.cards;
  tablet = await family.joinDevice();
  await renderApp(tablet);
  await openTab('Rewards');
  await pressButton('Tablet time, 30 points, Redeem');
  await screen.findByText('Enter parent PIN to redeem');
});

test('shows the cost and the balance afterwards', () => {
  const name = 'Redeem Tablet time for 30 points. Balance afterwards: 10';

  expect(screen.getByRole('group', { name })).toBeOnTheScreen();
});

test('shows fees that are not settled yet', async () => {
  await act(() => tablet.services.entries.logCard({ card: feeCard, childId }));

  expect(await screen.findByText('−5 in fees still to settle')).toBeOnTheScreen();
});

test('takes the cost from the balance after the right PIN', async () => {
  await enterPin();

  await waitFor(() => expect(getBalance()).toBe(10));
});

test('celebrates after the right PIN', async () => {
  await enterPin();

  expect(await screen.findByText('You earned it!')).toBeOnTheScreen();
});

test('refuses a wrong PIN', async () => {
  await enterPin('9999');

  expect(await screen.findByText('Wrong PIN. 4 tries left.')).toBeOnTheScreen();
  expect(getBalance()).toBe(40);
});

test('shows "Needs connection" instead of the keypad while offline', async () => {
  await setOffline(tablet, true);

  expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
  expect(queryButton('1')).not.toBeOnTheScreen();
});

test('asks a parent while offline', async () => {
  await setOffline(tablet, true);

  await pressButton('Ask a parent');

  expect(selectPendingRequests(tablet.getState())).toMatchObject([{ rewardId: reward.id }]);
});

test('confirms a redemption whose reply was lost, after reconnecting', async () => {
  tablet.network.interceptOnce('POST /redemptions', forwardRequest => {
    tablet.setOffline(true);
    return forwardRequest().then(() => Promise.reject(new Error('Network Error')));
  });
  await enterPin();
  await screen.findByText('Needs connection');
  await setOffline(tablet, false);
  await waitFor(() => expect(getBalance()).toBe(10));

  await enterPin();

  expect(await screen.findByText('You earned it!')).toBeOnTheScreen();
});

describe('when another device has spent the balance', () => {
  beforeEach(async () => {
    await act(() => parentDevice.services.ledger.redeem({ childId, reward, pin: TEST_PIN }));
  });

  test('shows the missing points instead of the keypad', async () => {
    expect(await screen.findByRole('alert', { name: 'Needs 20 more points' })).toBeOnTheScreen();
    expect(queryButton('1')).not.toBeOnTheScreen();
  });

  test('shows only the current balance', async () => {
    expect(await screen.findByText('Balance 10')).toBeOnTheScreen();
  });
});

test('refuses a cost that changed while the prompt was open', async () => {
  await changeReward({ cost: 35 });

  await enterPin();

  expect(await screen.findByText(/This reward has just changed/)).toBeOnTheScreen();
});

test('shows the new cost after refusing the old one', async () => {
  await changeReward({ cost: 35 });

  await enterPin();
  await screen.findByText(/This reward has just changed/);

  expect(screen.getByText('Balance 40 → 5')).toBeOnTheScreen();
});

test('does not suggest a retry for a reward that was archived while the prompt was open', async () => {
  await changeReward({ archived: true });

  await enterPin();

  expect(await screen.findByText('That reward is no longer there.')).toBeOnTheScreen();
});
