import { screen, userEvent } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { pressButton } from '../../support/actions';
import {
  createHomeFamily,
  logCards,
  openSettlementSheet,
  renderHome,
  SIBLINGS,
  TIDY_ROOM,
} from '../../support/home';
import { findButton, findHeading } from '../../support/queries';
import { renderApp } from '../../support/renderApp';
import { seedEntries, seedSettlement } from '../../support/seedEntries';
import { advanceTime, WEDNESDAY_EVENING } from '../../support/time';

async function renderReview(device) {
  await renderApp(device);
  await openSettlementSheet();
}

beforeEach(() => jest.useFakeTimers({ now: WEDNESDAY_EVENING }));

test('an empty log gets "Nothing to settle" instead of the sheet', async () => {
  await renderHome();

  await pressButton('Balance Settlement');

  expect(screen.getByText('Nothing to settle')).toBeVisible();
});

test('shows the balance before and after', async () => {
  const { device, child, cards } = await createHomeFamily({ balance: 145 });
  await logCards(device, cards, child);

  await renderReview(device);

  expect(screen.getByText('Balance 145 → 150')).toBeVisible();
});

test('names the device that logged an entry', async () => {
  const { device, child, cards, joinDevice } = await createHomeFamily();
  await logCards(await joinDevice({ label: 'Kitchen tablet' }), [cards[0]], child);
  await device.syncNow();

  await renderReview(device);

  expect(screen.getByText(/:41.* · Kitchen tablet$/)).toBeVisible();
});

test("shows each child's net and balance", async () => {
  const { device, children, cards } = await createHomeFamily({
    children: [{ name: 'Mia', balance: 100 }, { name: 'Leo' }],
  });
  await logCards(device, [cards[0]], children[0]);
  await logCards(device, [cards[1]], children[1]);

  await renderReview(device);

  expect(screen.getByRole('heading', { name: 'Mia, +10, Balance 100 → 110' })).toBeVisible();
  expect(screen.getByRole('heading', { name: 'Leo, −5, Balance 0 → −5' })).toBeVisible();
});

test('counts the entries when only one of several children has any', async () => {
  const { device, child, cards } = await createHomeFamily({ children: SIBLINGS });
  await logCards(device, cards, child);

  await renderReview(device);

  expect(screen.getByText('2 entries')).toBeVisible();
});

describe('three taps of one card', () => {
  beforeEach(async () => {
    const { device, child, cards } = await createHomeFamily();
    await logCards(device, Array(3).fill(cards[0]), child);
    await renderReview(device);
  });

  test('collapse into one row with their total', () => {
    expect(screen.getByRole('button', { name: /^Tidy room ×3, \+30/ })).toBeCollapsed();
  });

  test('can be reduced by one from that row', async () => {
    await pressButton('Remove one Tidy room');

    expect(await findButton('Settle +20')).toBeVisible();
  });

  test('lose only one to a double tap on Remove', async () => {
    await pressButton('Remove one Tidy room');
    await pressButton('Remove one Tidy room');

    await advanceTime(1000);
    expect(screen.getByText('Tidy room ×2')).toBeVisible();
  });

  test('expand so that any of them can be removed', async () => {
    await pressButton(/^Tidy room ×3/);

    await userEvent.press(screen.getAllByRole('button', { name: 'Remove Tidy room' })[2]);

    expect(await screen.findByText('Tidy room ×2')).toBeVisible();
  });
});

test('removing the only entry ends with "Nothing to settle"', async () => {
  const { device, child, cards } = await createHomeFamily();
  await logCards(device, [cards[0]], child);
  await renderReview(device);

  await pressButton('Remove Tidy room');

  expect(await findHeading('Nothing to settle')).toBeVisible();
});

test('an entry with evidence is removed after a confirmation', async () => {
  const { device, child, cards, logCard } = await createHomeFamily();
  await logCard(device, { mediaId: randomUUID() });
  await logCards(device, [cards[1]], child);
  await renderReview(device);

  await pressButton('Remove Tidy room');
  await pressButton('Delete');

  expect(await findButton('Settle −5')).toBeVisible();
});

test('marks an entry that arrived late', async () => {
  const family = await createHomeFamily();
  await seedEntries(family, [{ time: '2027-01-10T09:00:00Z' }]);

  await renderReview(family.device);

  expect(screen.getByText('Arrived late')).toBeVisible();
});

test("marks a parent's forgotten card as added afterwards instead of late", async () => {
  const { device, child, cards } = await createHomeFamily();
  const entry = { ...cards[0], sourceId: cards[0].id, childId: child.id, day: '2027-01-11' };
  await device.services.entries.addEntry(entry);
  await device.syncNow();

  await renderReview(device);

  expect(screen.getByText('Added afterwards')).toBeVisible();
  expect(screen.queryByText('Arrived late')).toBeNull();
});

test('flags a late tap beyond the limit of a day that was settled long ago', async () => {
  const family = await createHomeFamily({ cards: [{ ...TIDY_ROOM, dailyLimit: 1 }] });
  const [card] = family.cards;
  await seedSettlement(family, [{ card, time: '2026-12-28T09:00:00Z' }]);
  await seedEntries(family, [{ card, time: '2026-12-28T08:00:00Z' }]);

  await renderReview(family.device);

  expect(await screen.findByText('Over daily limit')).toBeVisible();
});
