import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { enterPin, fillField, pressButton } from '../support/actions';
import { renderHome } from '../support/home';
import { advanceTime, skipTime, WEDNESDAY_EVENING } from '../support/time';

function isDisplayed({ props, parent }) {
  return StyleSheet.flatten(props.style)?.display !== 'none' && (!parent || isDisplayed(parent));
}

beforeEach(() => jest.useFakeTimers({ now: WEDNESDAY_EVENING }));

test('a tap on the countdown ends parent mode', async () => {
  await renderHome();

  await pressButton('Lock parent mode');

  expect(screen.getByRole('button', { name: 'Unlock parent mode' })).toBeVisible();
});

describe('when parent mode expires in an open editor', () => {
  beforeEach(async () => {
    await renderHome();
    await pressButton('Add points');
    await fillField('Reason', 'Helped Gran');
    await skipTime(5 * 60_000);
  });

  test('the PIN prompt covers the editor', () => {
    expect(screen.getByRole('heading', { name: 'Enter parent PIN' })).toBeVisible();
    expect(screen.queryByLabelText('Reason')).toBeNull();
  });

  test('the PIN brings the draft back', async () => {
    await enterPin();

    expect(await screen.findByLabelText('Reason')).toHaveDisplayValue('Helped Gran');
  });

  test('going back from the locked editor asks before it discards the draft', async () => {
    await pressButton('Cancel');
    await advanceTime(1000);

    await pressButton('Back');

    // A modal is a window of its own, which inherits `display` but not `aria-hidden`.
    const title = await screen.findByText('Discard your changes?', { includeHiddenElements: true });
    expect(isDisplayed(title)).toBe(true);
  });

  test('cancelling the prompt leaves the editor locked', async () => {
    await pressButton('Cancel');
    await advanceTime(1000);

    expect(screen.getByRole('heading', { name: 'Parents only' })).toBeVisible();
    expect(screen.queryByLabelText('Reason')).toBeNull();
  });
});
