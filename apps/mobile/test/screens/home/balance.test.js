import { screen } from '@testing-library/react-native';

import { pressButton } from '../../support/actions';
import { renderHome, tapCard } from '../../support/home';
import { WEDNESDAY_EVENING } from '../../support/time';

const REWARDS = [{ title: 'Zoo trip', cost: 200 }];

beforeEach(() => jest.useFakeTimers({ now: WEDNESDAY_EVENING }));

test("the title is the family's name", async () => {
  await renderHome({ name: 'The Parkers' });

  expect(screen.getByRole('heading', { name: 'The Parkers' })).toBeVisible();
});

test('the panel shows the progress toward the savings target', async () => {
  await renderHome({ balance: 150, rewards: REWARDS });

  expect(screen.getByRole('progressbar', { name: 'Saved for Zoo trip' })).toHaveAccessibilityValue({
    now: 75,
  });
  expect(screen.getByText('50 more for Zoo trip')).toBeVisible();
});

test('a negative balance comes with encouragement', async () => {
  await renderHome({ balance: -15, rewards: REWARDS });

  expect(screen.getByLabelText('Balance: −15 points')).toBeVisible();
  expect(screen.getByText('Good habits will fill it up again')).toBeVisible();
});

test('the chip with the unsettled net opens the settlement sheet', async () => {
  await renderHome();
  await tapCard('Tidy room');
  await tapCard('Shouting');

  await pressButton('+5 to settle');

  expect(await screen.findByText("Settle today's log?")).toBeVisible();
});
