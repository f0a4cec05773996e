import { screen } from '@testing-library/react-native';

import { pressByRole, pressGuardedButton } from '../../support/actions';
import {
  createHomeFamily,
  getLogRowNames,
  logCards,
  queryCardTile,
  renderHome,
  SIBLINGS,
  tapCard,
  TIDY_ROOM,
} from '../../support/home';
import { renderApp } from '../../support/renderApp';
import { WEDNESDAY_EVENING } from '../../support/time';

function getShortcutNames() {
  const shortcuts = screen.queryAllByRole('button', { name: /^Also for/ });
  return shortcuts.map(shortcut => shortcut.props.accessibilityLabel);
}

beforeEach(() => jest.useFakeTimers({ now: WEDNESDAY_EVENING }));

test('a family with one child has no child switcher', async () => {
  await renderHome();

  expect(screen.queryByRole('radio')).toBeNull();
});

test("the switcher shows the chosen child's balance", async () => {
  await renderHome({ children: [{ name: 'Mia' }, { name: 'Leo', balance: 80 }] });

  await pressByRole('radio', 'Leo');

  expect(screen.getByLabelText("Leo's jar: 80 points")).toHaveTextContent('80');
});

test('the toast names the chosen child', async () => {
  await renderHome({ children: SIBLINGS });
  await pressByRole('radio', 'Leo');

  await tapCard('Tidy room');

  expect(screen.getByText('Tidy room +10 for Leo')).toBeVisible();
});

describe('after "Also for Leo"', () => {
  beforeEach(async () => {
    await renderHome({ children: SIBLINGS });
    await tapCard('Tidy room');
    await pressGuardedButton('Also for Leo');
  });

  test("the log shows both children's entries", () => {
    expect(getLogRowNames()).toEqual([
      expect.stringContaining('Leo'),
      expect.stringContaining('Mia'),
    ]);
  });

  test('the toast offers only the remaining child', () => {
    expect(getShortcutNames()).toEqual(['Also for Ava']);
  });
});

test('the toast does not offer a sibling who has reached the daily limit', async () => {
  const { device, cards, children } = await createHomeFamily({
    children: SIBLINGS,
    cards: [{ ...TIDY_ROOM, dailyLimit: 1 }],
  });
  await logCards(device, cards, children[1]);
  await renderApp(device);

  await tapCard('Tidy room');

  expect(getShortcutNames()).toEqual(['Also for Ava']);
});

describe('a card for Mia and Leo only', () => {
  beforeEach(async () => {
    const { device, cards, children } = await createHomeFamily({ children: SIBLINGS });
    await device.services.catalog.saveCard({
      ...cards[0],
      childIds: [children[0].id, children[1].id],
    });
    await renderApp(device);
  });

  test("is not among Ava's cards", async () => {
    await pressByRole('radio', 'Ava');

    expect(queryCardTile('Tidy room')).toBeNull();
  });

  test('is not offered for Ava in the toast', async () => {
    await tapCard('Tidy room');

    expect(getShortcutNames()).toEqual(['Also for Leo']);
  });
});

describe('a device assigned to one child', () => {
  beforeEach(async () => {
    const { device, children } = await createHomeFamily({ children: SIBLINGS });
    const configuration = { childId: children[1].id, feesNeedPin: false };
    await device.services.devices.configureDevice(device.getState().deviceId, configuration);
    await renderApp(device);
  });

  test('logs for that child', async () => {
    await tapCard('Tidy room');

    expect(getLogRowNames()).toEqual([expect.stringContaining('Leo')]);
  });

  test('offers no sibling in the toast', async () => {
    await tapCard('Tidy room');

    expect(getShortcutNames()).toEqual([]);
  });

  test('has no child switcher', () => {
    expect(screen.queryByRole('radio')).toBeNull();
  });
});
