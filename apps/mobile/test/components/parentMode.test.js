import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { enterPin, fillField, pressButton } from '../support/actions';
import { restartApp } from '../support/deviceEvents';
import { createHomeFamily, renderHome } from '../support/home';
import { findButton } from '../support/queries';
import { renderApp } from '../support/renderApp';
import { advanceTime, skipTime, WEDNESDAY_EVENING } from '../support/time';

const PROMPT_TITLE = 'Enter parent PIN';

async function enterWrongPins(tryCount) {
  for (let index = 0; index < tryCount; index += 1) {
    await enterPin('0000');
    await screen.findByLabelText('0 of 4 digits entered');
  }
}

function isDisplayed({ props, parent }) {
  return StyleSheet.flatten(props.style)?.display !== 'none' && (!parent || isDisplayed(parent));
}

beforeEach(() => jest.useFakeTimers({ now: WEDNESDAY_EVENING }));

describe('the PIN prompt', () => {
  let device;

  beforeEach(async () => {
    const family = await createHomeFamily({ cards: [] });
    device = await family.joinDevice();
    await renderApp(device);
    await pressButton('Unlock parent mode');
  });

  test('starts parent mode and its countdown on the correct PIN', async () => {
    await enterPin();

    const chip = await findButton('Lock parent mode');
    expect(chip).toHaveTextContent(/Parent · (5:00|4:59)/);
  });

  test('shows the tries left after a wrong PIN', async () => {
    await enterWrongPins(1);

    expect(await screen.findByRole('alert', { name: 'Wrong PIN. 4 tries left.' })).toBeVisible();
  });

  test('deletes a mistyped digit', async () => {
    await enterPin('19');

    await pressButton('Delete digit');
    await enterPin('234');

    expect(await findButton('Lock parent mode')).toBeVisible();
  });

  test('locks with a countdown on the fifth wrong try, even across a restart', async () => {
    await enterWrongPins(4);
    await restartApp(device);
    await pressButton('Unlock parent mode');

    await enterWrongPins(1);

    expect(await screen.findByText(/Try again in (1:00|0:59)/)).toBeVisible();
    expect(screen.getByRole('button', { name: '1' })).toBeDisabled();
  });

  test('accepts the PIN again after the 60 s lockout', async () => {
    await enterWrongPins(5);
    await skipTime(60_000);

    await enterPin();

    expect(await findButton('Lock parent mode')).toBeVisible();
  });

  test('needs a connection on a device that has never been unlocked', async () => {
    device.network.setOffline(true);

    await enterPin();

    expect(await screen.findByRole('alert', { name: 'Needs connection' })).toBeVisible();
  });
});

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
    expect(screen.getByRole('heading', { name: PROMPT_TITLE })).toBeVisible();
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
