import { act } from '@testing-library/react-native';

import { UNDO_WINDOW_MS } from '../../../src/config/limits';
import { pressButton } from '../../support/actions';
import { getLogIds } from '../../support/createTestFamily';
import { createHomeFamily, logCards } from '../../support/home';
import { findButton, queryButton } from '../../support/queries';
import { renderApp } from '../../support/renderApp';
import { advanceTime, WEDNESDAY_EVENING } from '../../support/time';

let family;
let tablet;

const logOnOtherDevice = card => act(() => logCards(family.device, [card], family.child));

beforeEach(async () => {
  jest.useFakeTimers({ now: WEDNESDAY_EVENING });
  family = await createHomeFamily();
  tablet = await family.joinDevice();
  await renderApp(tablet);
  await logOnOtherDevice(family.cards[0]);
  await findButton('Undo Tidy room');
});

test("a locked device undoes another device's entry", async () => {
  await pressButton('Undo Tidy room');
  await act(() => tablet.syncNow());
  await family.device.syncNow();

  expect(getLogIds(family.device)).toEqual([]);
});

test('the button disappears when the undo window ends', async () => {
  await advanceTime(UNDO_WINDOW_MS);

  expect(queryButton('Undo Tidy room')).not.toBeOnTheScreen();
});

test('a double tap undoes one entry', async () => {
  await logOnOtherDevice(family.cards[1]);

  await pressButton('Undo Shouting');
  await pressButton('Undo Tidy room');

  expect(getLogIds(tablet)).toHaveLength(1);
});
