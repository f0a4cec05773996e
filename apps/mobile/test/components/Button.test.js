import { render, screen } from '@testing-library/react-native';

import { Button } from '../../src/components/common/Button';
import { pressButton } from '../support/actions';
import { LANDSCAPE_PHONE_WINDOW, PHONE_WINDOW, setWindow } from '../support/window';

beforeEach(() => jest.useFakeTimers());

describe('while the promise of onPress is pending', () => {
  let onPress;

  beforeEach(async () => {
    onPress = jest.fn(() => new Promise(() => {}));
    render(<Button label="Save" onPress={onPress} />);
    await pressButton('Save');
  });

  test('the button is busy', () => {
    expect(screen.getByRole('button')).toBeBusy();
  });

  test('a second press is ignored', async () => {
    await pressButton('Save');

    expect(onPress).toHaveBeenCalledTimes(1);
  });
});

test('accepts another press once the promise of onPress has resolved', async () => {
  const onPress = jest.fn().mockResolvedValue();
  render(<Button label="Save" onPress={onPress} />);
  await pressButton('Save');

  await pressButton('Save');

  expect(onPress).toHaveBeenCalledTimes(2);
});

test.each([
  ['a 390 dp phone', 1.75, PHONE_WINDOW],
  ['a 320 dp phone', 1.5, { width: 320, height: 568 }],
  ['a landscape phone', 1.5, LANDSCAPE_PHONE_WINDOW],
])('on %s the label grows up to %d times with the system text size', (_, expectedScale, window) => {
  setWindow(window);

  render(<Button label="Save" />);

  expect(screen.getByText('Save')).toHaveProp('maxFontSizeMultiplier', expectedScale);
});
