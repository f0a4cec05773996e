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

test("a row opens its entry's detail", async () => {
  await renderHome({ label: 'Kitchen tablet' });
  await tapCard('Tidy room');

  await pressButton(ROW_NAME);

  expect(await screen.findByText(/Kitchen tablet/)).toBeVisible();
});

test('an entry from another time zone keeps the date and time where it was logged', async () => {
  const family = await createHomeFamily();
  await seedEntries(family, [{ time: '2027-01-10T23:56:00-05:00' }]);

  await renderApp(family.device);

  expect(screen.getByRole('heading', { name: 'Sunday, 10 January' })).toBeVisible();
  expect(getLogRowNames()).toEqual([expect.stringMatching(/11:56 PM|23:56/)]);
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

  test.each([
    ['Delete', 0],
    ['Cancel', 1],
  ])('an entry with evidence asks first, and %s leaves %i', async (buttonName, expectedCount) => {
    const { device, child, cards } = await createHomeFamily();
    await device.services.entries.logCard({
      card: cards[0],
      childId: child.id,
      mediaId: randomUUID(),
    });
    await renderApp(device);

    invokeDeleteAction();
    await pressButton(buttonName);

    expect(getLogRowNames()).toHaveLength(expectedCount);
  });
});
