import { fireEvent, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { getEntryDay } from '../../../src/utils/dates';
import { pressButton } from '../../support/actions';
import {
  createHomeFamily,
  getLogRowNames,
  logCards,
  renderHome,
  tapCard,
} from '../../support/home';
import { renderApp } from '../../support/renderApp';
import { seedEntries } from '../../support/seedEntries';
import { skipTime, WEDNESDAY_EVENING } from '../../support/time';

const ROW_NAME = /^Tidy room, \+10, \d+:41/;

function invokeDeleteAction() {
  const row = screen.getByRole('button', { name: ROW_NAME });
  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
}

beforeEach(() => jest.useFakeTimers({ now: WEDNESDAY_EVENING }));

test('an empty log says how to fill it', async () => {
  await renderHome();

  expect(screen.getByText('Tap a card and it shows up here.')).toBeVisible();
});

test('an empty log does not ask for a tap when no card is set for today', async () => {
  await renderHome({ cards: [{ title: 'Piano practice', weekdays: [1] }] });

  expect(screen.getByText('New points show up here.')).toBeVisible();
});

test("a row opens its entry's detail", async () => {
  await renderHome({ label: 'Kitchen tablet' });
  await tapCard('Tidy room');

  await pressButton(ROW_NAME);

  expect(await screen.findByText(/Kitchen tablet/)).toBeVisible();
});

test("a row gives its entry's note to a screen reader", async () => {
  const { device, logCard } = await createHomeFamily();
  await device.services.entries.annotateEntry(await logCard(), 'Without being asked');

  await renderApp(device);

  expect(screen.getByRole('button', { name: ROW_NAME })).toHaveAccessibilityValue({
    text: 'Without being asked',
  });
});

test('an entry from another time zone keeps the date and time where it was logged', async () => {
  const family = await createHomeFamily();
  await seedEntries(family, [{ time: '2027-01-10T23:56:00-05:00' }]);

  await renderApp(family.device);

  expect(screen.getByRole('heading', { name: 'Sunday, 10 January' })).toBeVisible();
  expect(getLogRowNames()).toEqual([expect.stringMatching(/11:56\sPM|23:56/)]);
});

describe('when Home stays open over midnight on 31 January', () => {
  let device;

  beforeEach(async () => {
    jest.setSystemTime(new Date(2027, 0, 31, 23, 58));
    ({ device } = await renderHome());
    await tapCard('Tidy room');
    await skipTime(3 * 60_000);
  });

  test('the older entry stays, under its date', () => {
    expect(screen.getByRole('heading', { name: 'Yesterday' })).toBeVisible();
    expect(getLogRowNames()).toHaveLength(1);
  });

  test('a new tap falls on 1 February', async () => {
    await tapCard('Tidy room');

    const days = Object.values(device.getState().data.entries).map(getEntryDay);
    expect(days.sort()).toEqual(['2027-01-31', '2027-02-01']);
  });
});

describe('deleting', () => {
  test("a row's screen reader action deletes it in parent mode", async () => {
    await renderHome();
    await tapCard('Tidy room');

    invokeDeleteAction();

    expect(await screen.findByText('Tidy room deleted')).toBeVisible();
    expect(getLogRowNames()).toEqual([]);
  });

  test('is not offered on a locked device', async () => {
    const { device, child, cards, joinDevice } = await createHomeFamily();
    await logCards(device, [cards[0]], child);
    await renderApp(await joinDevice());

    invokeDeleteAction();

    expect(getLogRowNames()).toHaveLength(1);
  });
});

describe('deleting an entry with evidence', () => {
  beforeEach(async () => {
    const { device, logCard } = await createHomeFamily();
    await logCard(device, { mediaId: randomUUID() });
    await renderApp(device);
    invokeDeleteAction();
  });

  test('removes it after a confirmation', async () => {
    await pressButton('Delete');

    expect(getLogRowNames()).toEqual([]);
  });

  test('keeps it after Cancel', async () => {
    await pressButton('Cancel');

    expect(getLogRowNames()).toHaveLength(1);
  });

  test('ignores Delete while the cancelled sheet closes', async () => {
    fireEvent.press(await screen.findByRole('button', { name: 'Cancel' }));

    fireEvent.press(screen.getByRole('button', { name: 'Delete' }));

    expect(getLogRowNames()).toHaveLength(1);
  });
});
