import { act, screen, waitFor } from '@testing-library/react-native';

import { openTab, pressButton, pressByRole } from '../../support/actions';
import { createTestFamily } from '../../support/createTestFamily';
import { findButton, findHeading } from '../../support/queries';
import { renderApp } from '../../support/renderApp';

jest.useFakeTimers();

const rewards = [
  { title: 'Tablet time', cost: 30 },
  { title: 'Zoo trip', cost: 50 },
];

async function openRewards(options) {
  const family = await createTestFamily({ balance: 40, rewards, ...options });
  await renderApp(family.device);
  await openTab('Rewards');
  return family;
}

test('leads from the empty state to the reward editor', async () => {
  await openRewards({ rewards: [] });
  await screen.findByText('No rewards yet.');

  await pressButton('Add a reward');

  expect(await findHeading('New reward')).toBeOnTheScreen();
});

test('shows the points that an unaffordable reward still needs', async () => {
  await openRewards();

  expect(await findButton('Zoo trip, 50 points, Needs 10 more points')).toBeOnTheScreen();
});

test('says when unsettled points would cover a reward', async () => {
  const { device, child, cards } = await openRewards({ cards: [{ points: 10 }] });

  await act(() => device.services.entries.logCard({ card: cards[0], childId: child.id }));

  expect(await findButton(/^Zoo trip.*Ready once today is settled$/)).toBeOnTheScreen();
});

test("follows the chosen sibling's balance", async () => {
  await openRewards({ children: [{ name: 'Maya' }, { name: 'Leo', balance: 5 }] });

  await pressByRole('radio', 'Leo');

  expect(await findButton('Tablet time, 30 points, Needs 25 more points')).toBeOnTheScreen();
});

test('makes an unaffordable reward the goal', async () => {
  await openRewards();

  await pressButton(/^Zoo trip/);
  await pressButton('Save for this');

  expect(await findButton(/^Goal: Zoo trip/)).toBeOnTheScreen();
});

test('clears the goal', async () => {
  const { device, child, rewards: savedRewards } = await openRewards();
  await act(() => device.services.children.setGoal(child.id, savedRewards[1].id));

  await pressButton(/^Goal: Zoo trip/);
  await pressButton('Stop saving for this');

  await waitFor(() => expect(screen.queryByText('Saving for')).not.toBeOnTheScreen());
});
