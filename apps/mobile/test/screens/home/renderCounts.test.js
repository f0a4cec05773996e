import { CardTile } from '../../../src/components/CardTile';
import { EntryRow } from '../../../src/components/EntryRow';
import { createHomeFamily, logCards, SHOUTING, tapCard, TIDY_ROOM } from '../../support/home';
import { renderApp } from '../../support/renderApp';
import { advanceTime, WEDNESDAY_EVENING } from '../../support/time';
import { PHONE_WINDOW, TABLET_WINDOW } from '../../support/window';

// These spies record each render and run the real component.
jest.mock('../../../src/components/CardTile', () => ({
  CardTile: jest.fn(jest.requireActual('../../../src/components/CardTile').CardTile),
}));
jest.mock('../../../src/components/EntryRow', () => ({
  EntryRow: jest.fn(jest.requireActual('../../../src/components/EntryRow').EntryRow),
}));

function getRenderedTitles(component, getTitle) {
  return [...new Set(component.mock.calls.map(([props]) => getTitle(props)))];
}

describe.each([
  ['phone', PHONE_WINDOW],
  ['tablet', TABLET_WINDOW],
])("on a %s, a tap and the server's confirmation", (_, window) => {
  beforeEach(async () => {
    jest.useFakeTimers({ now: WEDNESDAY_EVENING });
    const { device, child, cards } = await createHomeFamily({
      cards: [TIDY_ROOM, { title: 'Be kind' }, SHOUTING],
    });
    await logCards(device, cards.slice(1), child);
    await renderApp(device, window);
    await advanceTime(1000);
    CardTile.mockClear();
    EntryRow.mockClear();

    await tapCard('Tidy room');
    await advanceTime(1000);
    await device.waitForState(state => state.pendingOps.length === 0);
  });

  test('render no other tile', () => {
    expect(getRenderedTitles(CardTile, props => props.card.title)).toEqual(['Tidy room']);
  });

  test('render no existing log row', () => {
    expect(getRenderedTitles(EntryRow, props => props.entry.titleSnapshot)).toEqual(['Tidy room']);
  });
});
