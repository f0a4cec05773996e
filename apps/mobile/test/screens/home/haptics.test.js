import { screen, userEvent } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';

import { pressByRole, pressGuardedButton } from '../../support/actions';
import {
  openSettlementSheet,
  queryCardTile,
  renderHome,
  SIBLINGS,
  tapCard,
  TIDY_ROOM,
} from '../../support/home';
import { advanceTime, WEDNESDAY_EVENING } from '../../support/time';

jest.mock('expo-haptics');

const { Light, Medium } = Haptics.ImpactFeedbackStyle;

beforeEach(() => {
  jest.useFakeTimers({ now: WEDNESDAY_EVENING });
  jest.clearAllMocks();
});

test.each(['Tidy room', 'Shouting'])('a tap on %s gives one light impact', async title => {
  await renderHome();

  await tapCard(title);

  expect(Haptics.impactAsync.mock.calls).toEqual([[Light]]);
});

test('a tap beyond the daily limit gives no further impact', async () => {
  await renderHome({ cards: [{ ...TIDY_ROOM, dailyLimit: 1 }] });
  await tapCard('Tidy room');
  await advanceTime(1000);

  await tapCard('Tidy room');

  expect(Haptics.impactAsync).toHaveBeenCalledTimes(1);
});

test('a long-press gives a medium impact', async () => {
  await renderHome();

  await userEvent.longPress(queryCardTile('Tidy room'));

  expect(Haptics.impactAsync.mock.calls).toEqual([[Medium]]);
});

test('choosing a child gives selection feedback', async () => {
  await renderHome({ children: SIBLINGS });

  await pressByRole('radio', 'Leo');

  expect(Haptics.selectionAsync).toHaveBeenCalledTimes(1);
});

test('a settlement gives success feedback', async () => {
  await renderHome();
  await tapCard('Tidy room');
  await openSettlementSheet();

  await pressGuardedButton('Settle +10');
  await screen.findByText('All settled');

  expect(Haptics.notificationAsync).toHaveBeenCalledWith(Haptics.NotificationFeedbackType.Success);
});
