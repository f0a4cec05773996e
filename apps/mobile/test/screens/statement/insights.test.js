import { fireEvent, screen } from '@testing-library/react-native';
import { BarChart } from 'react-native-chart-kit/v2';

import { openTab, pressButton, pressByRole } from '../../support/actions';
import { createTestClock } from '../../support/createTestClock';
import { createTestFamily } from '../../support/createTestFamily';
import { renderApp } from '../../support/renderApp';
import { seedSettlement } from '../../support/seedEntries';

jest.useFakeTimers();

beforeEach(async () => {
  const family = await createTestFamily({
    clock: createTestClock('2027-01-13T12:00:00'),
    children: [{ name: 'Maya' }, { name: 'Leo' }],
    cards: [{ title: 'Tidy room', points: 10 }],
  });
  const days = ['2026-12-02', '2027-01-11', '2027-01-12'];
  await seedSettlement(
    family,
    days.map(day => ({ time: `${day}T08:00Z`, card: family.cards[0] }))
  );
  await renderApp(family.device);
  await openTab('Statement');
  await pressButton('Insights');
});

test("charts each week's points", async () => {
  const frame = await screen.findByRole('img', { name: /^Week of .*: \+20$/ });

  fireEvent(frame, 'layout', { nativeEvent: { layout: { width: 350 } } });

  const { data } = screen.UNSAFE_getByType(BarChart).props;
  expect(data.map(week => week.net)).toEqual([0, 0, 0, 0, 0, 20]);
});

test('compares a deposit with the month before', async () => {
  const name = 'Tidy room, 2 times, 1 more than in December';

  expect(await screen.findByRole('group', { name })).toBeOnTheScreen();
});

test('leaves out the comparison in the first month with history', async () => {
  await screen.findByText('Points by week');

  await pressButton('Previous month');

  expect(await screen.findByRole('group', { name: 'Tidy room, 1 time' })).toBeOnTheScreen();
});

test('shows a streak', async () => {
  expect(await screen.findByText('2 days in a row')).toBeOnTheScreen();
});

test('shows the empty state for a sibling without points', async () => {
  await screen.findByText('Points by week');

  await pressByRole('radio', 'Leo');

  expect(await screen.findByText('Nothing to show yet')).toBeOnTheScreen();
});
