import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressByRole } from '../../support/actions';
import {
  getAnimatedValues,
  queryAllDecorations,
  recordAnimation,
  recordFrames,
} from '../../support/animations';
import { settleLog } from '../../support/createTestFamily';
import { createHomeFamily, queryCardTile, renderHome, tapCard } from '../../support/home';
import { renderApp } from '../../support/renderApp';
import { seedEntries } from '../../support/seedEntries';
import { WEDNESDAY_EVENING } from '../../support/time';

const TOUCH_EVENT = { persist() {}, nativeEvent: {}, currentTarget: { measure() {} } };

beforeEach(() => jest.useFakeTimers({ now: WEDNESDAY_EVENING }));

describe('a card', () => {
  beforeEach(() => renderHome());

  test('shrinks while it is pressed', async () => {
    const tile = queryCardTile('Tidy room');

    fireEvent(tile, 'responderGrant', TOUCH_EVENT);

    expect(await recordAnimation(tile, 'scale')).toContain(0.93);
  });

  test('returns to its size after a tap', async () => {
    await tapCard('Tidy room');

    const scales = await recordAnimation(queryCardTile('Tidy room'), 'scale');

    expect(scales.at(-1)).toBe(1);
  });
});

describe("a tapped card's points", () => {
  beforeEach(() => renderHome());

  async function recordPointsAnimation(title, propertyName) {
    fireEvent.press(queryCardTile(title));
    return recordAnimation(queryAllDecorations('floating-points')[0], propertyName);
  }

  test.each(['Tidy room', 'Shouting'])('appear over %s and fade out', async title => {
    const opacities = await recordPointsAnimation(title, 'opacity');

    expect(opacities).toContain(1);
    expect(opacities.at(-1)).toBe(0);
  });

  test('float up for a deposit', async () => {
    const offsets = await recordPointsAnimation('Tidy room', 'translateY');

    expect(offsets.at(-1)).toBeLessThan(offsets[0]);
  });

  test.each([
    ['translateY', 0],
    ['scale', 1],
  ])('keep their %s at %d for a fee', async (propertyName, expectedValue) => {
    const values = await recordPointsAnimation('Shouting', propertyName);

    expect(new Set(values)).toEqual(new Set([expectedValue]));
  });
});

describe('a log row', () => {
  test('slides down into position when its entry is new', async () => {
    await renderHome();

    fireEvent.press(queryCardTile('Tidy room'));

    const offsets = await recordAnimation(screen.getByTestId('slide-in'), 'translateY');
    expect(offsets[0]).toBeLessThan(0);
    expect(offsets.at(-1)).toBe(0);
  });

  test('starts in position when its entry is older', async () => {
    const family = await createHomeFamily();
    await seedEntries(family, [{ time: '2027-01-10T09:00:00Z' }]);

    await renderApp(family.device);

    expect(getAnimatedValues(screen.getByTestId('slide-in')).translateY).toBe(0);
  });
});

describe('a settlement', () => {
  async function settleCard(title) {
    const { device } = await renderHome({ balance: 145 });
    await tapCard(title);
    await act(() => settleLog(device));
  }

  test('counts the balance up to its new value', async () => {
    await settleCard('Tidy room');

    const balance = screen.getByLabelText('Balance: 155 points');
    const values = await recordFrames(() => Number(balance.props.children));

    expect([values[0], values.at(-1)]).toEqual([145, 155]);
    expect(new Set(values).size).toBeGreaterThan(2);
  });

  test('drops coins into the jar', async () => {
    await settleCard('Tidy room');

    const offsets = await recordAnimation(queryAllDecorations('falling-coin')[0], 'translateY');

    expect(offsets.at(-1)).toBeGreaterThan(offsets[0]);
  });

  test('drops no coins when its net is negative', async () => {
    await settleCard('Shouting');

    expect(queryAllDecorations('falling-coin')).toHaveLength(0);
  });
});

test('switching to a child with a higher balance drops no coins', async () => {
  await renderHome({ children: [{ name: 'Mia' }, { name: 'Leo', balance: 80 }] });

  await pressByRole('radio', 'Leo');

  expect(queryAllDecorations('falling-coin')).toHaveLength(0);
});
