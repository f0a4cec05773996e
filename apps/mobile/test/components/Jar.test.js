import { render, screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { Jar } from '../../src/components/Jar';
import { advanceTime } from '../support/time';

function countCoins() {
  const coins = screen.getAllByTestId('jar-coin', { includeHiddenElements: true });
  const opacities = coins.map(coin => getAnimatedStyle(coin).opacity);
  return {
    solid: opacities.filter(opacity => opacity === 1).length,
    translucent: opacities.filter(opacity => opacity > 0 && opacity < 1).length,
  };
}

beforeEach(() => jest.useFakeTimers());

test.each([
  [-0.2, 0],
  [0, 0],
  [0.01, 1],
  [0.99, 9],
  [1.5, 10],
])('a fill ratio of %d shows %i solid coins', (fillRatio, solid) => {
  render(<Jar width={80} fillRatio={fillRatio} />);

  expect(countCoins()).toEqual({ solid, translucent: 0 });
});

test.each([
  [0.3, 0],
  [0.51, 1],
  [0.8, 3],
])(
  'a half-full jar that settles to %d shows %i translucent coins',
  (pendingFillRatio, translucent) => {
    render(<Jar width={80} fillRatio={0.5} pendingFillRatio={pendingFillRatio} />);

    expect(countCoins()).toEqual({ solid: 5, translucent });
  }
);

test('coins above initialFillRatio drop in after the jar mounts', async () => {
  render(<Jar width={80} initialFillRatio={0.2} fillRatio={0.5} />);
  expect(countCoins().solid).toBe(2);

  await advanceTime(1000);

  expect(countCoins().solid).toBe(5);
});
