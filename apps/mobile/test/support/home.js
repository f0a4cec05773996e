import { screen, userEvent } from '@testing-library/react-native';

import { pressButton } from './actions';
import { createTestFamily } from './createTestFamily';
import { renderApp } from './renderApp';

export const TIDY_ROOM = { title: 'Tidy room', points: 10 };
export const SHOUTING = { title: 'Shouting', kind: 'fee', points: 5 };
export const SIBLINGS = [{ name: 'Mia' }, { name: 'Leo' }, { name: 'Ava' }];

/** Logs each of `cards` through `device`'s services, and sends them. */
export async function logCards(device, cards, child) {
  for (const card of cards) {
    await device.services.entries.logCard({ card, childId: child.id });
  }
  await device.syncNow();
}

/** Creates a family, with TIDY_ROOM and SHOUTING unless `options.cards` is given. */
export function createHomeFamily(options) {
  return createTestFamily({ cards: [TIDY_ROOM, SHOUTING], ...options });
}

/** Shows Home on the first device of a new family, in parent mode. */
export async function renderHome(options, window) {
  const family = await createHomeFamily(options);
  await renderApp(family.device, window);
  return family;
}

export function queryCardTile(title) {
  return screen.queryByRole('button', { name: new RegExp(`^${title}, [+−]\\d+(, .*today.*)?$`) });
}

export const tapCard = title => userEvent.press(queryCardTile(title));

/** The accessible names of the rows in Today's Log, sorted. */
export function getLogRowNames() {
  const rows = screen.queryAllByRole('button', { name: /, [+−]\d+, .*\d:\d\d/ });
  return rows.map(row => row.props.accessibilityLabel).sort();
}

/** The device must be in parent mode. */
export async function openSettlementSheet() {
  await pressButton('Balance Settlement');
  await screen.findByText("Settle today's log?");
}
