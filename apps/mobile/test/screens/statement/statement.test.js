import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { openTab, pressButton, pressByRole } from '../../support/actions';
import { createTestClock } from '../../support/createTestClock';
import { createTestFamily } from '../../support/createTestFamily';
import { findButton } from '../../support/queries';
import { renderApp } from '../../support/renderApp';
import { seedEntries, seedSettlement } from '../../support/seedEntries';
import { PHONE_WINDOW, TABLET_WINDOW } from '../../support/window';

jest.useFakeTimers();

let family;
let feeId;

async function openStatement(window) {
  await renderApp(family.device, window);
  await openTab('Statement');
}

beforeEach(async () => {
  family = await createTestFamily({
    clock: createTestClock('2027-01-13T12:00:00'),
    children: [{ name: 'Maya' }, { name: 'Leo' }],
  });
  [feeId] = await seedSettlement(family, [
    { time: '2027-01-08T16:00Z', title: 'Shouting', points: -5 },
    { time: '2027-01-08T07:00Z', title: 'Wake up on time', points: 15 },
    { time: '2027-01-04T18:00Z', title: 'Tidy room', points: 10 },
    { time: '2026-12-24T18:00Z', title: 'Wrap presents', points: 20 },
    { time: '2027-01-06T18:00Z', title: 'Feed the dog', points: 3, child: family.children[1] },
  ]);
});

test("totals the selected child's month", async () => {
  await openStatement();

  for (const name of ['Deposits, +25', 'Fees, −5', 'Redeemed, 0', 'Net, +20']) {
    expect(await screen.findByRole('group', { name })).toBeOnTheScreen();
  }
});

test('opens on the latest settled day, labelled with its net and kinds', async () => {
  await openStatement();

  const name = 'Friday, 8 January, net +10, deposits, fees';
  expect(await screen.findByRole('radio', { name })).toBeChecked();
});

test.each([
  ['phone', PHONE_WINDOW],
  ['tablet', TABLET_WINDOW],
])("lists only the chosen day's entries on a %s", async (deviceType, window) => {
  await openStatement(window);

  await pressByRole('radio', /^Monday, 4 January, net/);

  expect(await findButton(/^Tidy room, \+10/)).toBeOnTheScreen();
  expect(screen.queryByText('Shouting')).not.toBeOnTheScreen();
});

test('opens the previous month', async () => {
  await openStatement();

  await pressButton('Previous month');

  expect(await findButton(/^Wrap presents, \+20/)).toBeOnTheScreen();
});

test('announces the month that a step opens', async () => {
  await openStatement();
  AccessibilityInfo.announceForAccessibility.mockClear();

  await pressButton('Previous month');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('December 2026');
});

test('opens a month from the month picker', async () => {
  await openStatement();
  await pressButton('January 2027');

  await pressByRole('radio', 'December 2026');

  expect(await findButton(/^Wrap presents, \+20/)).toBeOnTheScreen();
});

test.each(['November 2026', 'February 2027'])(
  'disables %s, which is outside the history, in the month picker',
  async name => {
    await openStatement();

    await pressButton('January 2027');

    expect(await screen.findByRole('radio', { name })).toBeDisabled();
  }
);

test('offers no month after the current one', async () => {
  await openStatement();

  expect(await findButton('Next month')).toBeDisabled();
});

test("switches to a sibling's entries", async () => {
  await openStatement();

  await pressByRole('radio', 'Leo');

  expect(await findButton(/^Feed the dog, \+3/)).toBeOnTheScreen();
});

test('marks a day that waits for settlement, without a net', async () => {
  await seedEntries(family, [{ time: '2027-01-11T08:00Z' }]);

  await openStatement();

  const name = 'Monday, 11 January, not settled yet';
  expect(await screen.findByRole('radio', { name })).toBeOnTheScreen();
});

test("opens an entry's detail, with its settlement id", async () => {
  const { entries } = await family.device.services.history.readMonth('2027-01');
  await openStatement();

  await pressButton(/^Shouting/);

  expect(await screen.findByText(entries[feeId].settlementId)).toBeOnTheScreen();
});

describe('a month whose file fails to read', () => {
  beforeEach(async () => {
    await openStatement();
    await findButton(/^Shouting/);
    jest
      .spyOn(family.device.platformAdapters.files, 'readText')
      .mockRejectedValueOnce(new Error('I/O error'));
    AccessibilityInfo.announceForAccessibility.mockClear();
    await pressButton('Previous month');
    await findButton('Try again');
  });

  test('shows the error instead of the calendar', () => {
    expect(screen.getByText("Couldn't open this month")).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: /24 December/ })).not.toBeOnTheScreen();
  });

  test('announces the error', () => {
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      "Couldn't open this month"
    );
  });

  test('opens on a second try', async () => {
    await pressButton('Try again');

    expect(await findButton(/^Wrap presents/)).toBeOnTheScreen();
  });

  test('leaves the other months available', async () => {
    await pressButton('Next month');

    expect(await findButton(/^Shouting/)).toBeOnTheScreen();
  });
});

describe('after a correction', () => {
  beforeEach(async () => {
    await family.device.services.ledger.correctEntry({ entryId: feeId, reason: 'It was Leo' });
    await openStatement();
  });

  test('lists the correction with its reason', async () => {
    expect(await findButton(/^Shouting, \+5, .*Correction · “It was Leo”$/)).toBeOnTheScreen();
  });

  test('marks the original as reversed', async () => {
    await pressByRole('radio', /^Friday, 8 January, net/);

    expect(await findButton(/^Shouting, −5, .*Reversed$/)).toBeOnTheScreen();
  });
});
