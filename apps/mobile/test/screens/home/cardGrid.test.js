import { screen, within } from '@testing-library/react-native';

import { REPEAT_TAP_WINDOW_MS } from '../../../src/config/gestures';
import { UNDO_WINDOW_MS } from '../../../src/config/limits';
import { pressButton } from '../../support/actions';
import { settleLog } from '../../support/createTestFamily';
import {
  createHomeFamily,
  getLogRowNames,
  queryCardTile,
  renderHome,
  SHOUTING,
  tapCard,
  TIDY_ROOM,
} from '../../support/home';
import { findHeading } from '../../support/queries';
import { renderApp } from '../../support/renderApp';
import { advanceTime, skipTime, WEDNESDAY_EVENING } from '../../support/time';

const DAY_MS = 24 * 60 * 60_000;
const THURSDAY = 4;

beforeEach(() => jest.useFakeTimers({ now: WEDNESDAY_EVENING }));

describe('without cards', () => {
  test('Home says where to add some', async () => {
    await renderHome({ cards: [] });

    expect(screen.getByText('No cards yet — add some in Settings.')).toBeVisible();
  });

  test.each([
    ['Choose starter cards', /^Starter/],
    ['Make my own card', 'New card'],
  ])('"%s" opens its screen', async (buttonName, expectedTitle) => {
    await renderHome({ cards: [] });

    await pressButton(buttonName);

    expect(await findHeading(expectedTitle)).toBeVisible();
  });
});

describe("today's count", () => {
  test.each([
    [TIDY_ROOM, 'Tidy room, +10, 1 today'],
    [{ ...TIDY_ROOM, dailyLimit: 2 }, 'Tidy room, +10, 1 of 2 today'],
    [{ ...TIDY_ROOM, dailyLimit: 1 }, 'Tidy room, +10, done for today'],
    [{ ...SHOUTING, dailyLimit: 1 }, "Shouting, −5, at today's limit"],
  ])('after one tap on %j reads "%s"', async (card, expectedName) => {
    await renderHome({ cards: [card] });

    await tapCard(card.title);

    expect(queryCardTile(card.title)).toHaveAccessibleName(expectedName);
  });
});

describe('a card at its daily limit', () => {
  beforeEach(async () => {
    await renderHome({ cards: [{ ...TIDY_ROOM, dailyLimit: 1 }] });
    await tapCard('Tidy room');
    await advanceTime(REPEAT_TAP_WINDOW_MS);
  });

  test('keeps Undo on offer after a further tap', async () => {
    await tapCard('Tidy room');

    expect(screen.getByRole('button', { name: 'Undo' })).toBeVisible();
  });

  test('logs no further tap', async () => {
    await tapCard('Tidy room');

    expect(getLogRowNames()).toHaveLength(1);
  });

  test('explains why a later tap is not logged', async () => {
    await advanceTime(UNDO_WINDOW_MS);

    await tapCard('Tidy room');

    expect(screen.getByText('Tidy room is done for today')).toBeVisible();
  });

  test('is available again after Undo', async () => {
    await pressButton('Undo');

    expect(queryCardTile('Tidy room')).toHaveAccessibleName('Tidy room, +10');
  });

  test('is available again the next day', async () => {
    await skipTime(DAY_MS);

    expect(queryCardTile('Tidy room')).toHaveAccessibleName('Tidy room, +10');
  });
});

test('a reversed entry does not count toward the daily limit', async () => {
  const { device, logCard } = await createHomeFamily({ cards: [{ ...TIDY_ROOM, dailyLimit: 1 }] });
  const entryId = await logCard();
  await settleLog(device);
  await device.services.ledger.correctEntry({ entryId, reason: 'Not tidy yet' });

  await renderApp(device);

  expect(queryCardTile('Tidy room')).toHaveAccessibleName('Tidy room, +10');
});

describe('a card for another weekday', () => {
  const thursdayCard = { title: 'Piano practice', weekdays: [THURSDAY] };

  test('is replaced by a note', async () => {
    await renderHome({ cards: [TIDY_ROOM, thursdayCard] });

    expect(queryCardTile('Piano practice')).toBeNull();
    expect(screen.getByText('1 more card on other days')).toBeVisible();
  });

  test('appears when its day begins', async () => {
    await renderHome({ cards: [thursdayCard] });

    await skipTime(DAY_MS);

    expect(queryCardTile('Piano practice')).toBeVisible();
  });

  test('leaves a day off when it is the only card', async () => {
    await renderHome({ cards: [thursdayCard] });

    expect(screen.getByText('A day off')).toBeVisible();
  });
});

test('the points beside the longest title are not truncated at 320 dp with large text', async () => {
  const title = 'W'.repeat(30);

  await renderHome({ cards: [{ title, points: 999 }] }, { width: 320, height: 568, fontScale: 2 });

  expect(within(queryCardTile(title)).getByText('+999')).not.toHaveProp('numberOfLines');
});
