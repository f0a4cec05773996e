import { act, fireEvent, screen } from '@testing-library/react-native';

import { enterPin, pressGuardedButton } from '../../support/actions';
import { settleLog, TEST_PIN } from '../../support/createTestFamily';
import { createHomeFamily, logCards, openSettlementSheet, tapCard } from '../../support/home';
import { findButton, findHeading, queryButton } from '../../support/queries';
import { renderApp } from '../../support/renderApp';
import { advanceTime, skipTime, WEDNESDAY_EVENING } from '../../support/time';

const SETTLEMENT_ROUTE = 'POST /settlements';
const RECOVERY_SUGGESTION = 'Make a recovery code';

let device;
let otherDevice;
let logFeeOnOtherDevice;

beforeEach(async () => {
  jest.useFakeTimers({ now: WEDNESDAY_EVENING });
  const family = await createHomeFamily();
  const [depositCard, feeCard] = family.cards;
  device = family.device;
  otherDevice = await family.joinDevice();
  await otherDevice.services.parentMode.unlock(TEST_PIN);
  logFeeOnOtherDevice = () => logCards(otherDevice, [feeCard], family.child);
  await logCards(device, [depositCard], family.child);
  await renderApp(device);
  await openSettlementSheet();
});

/** Runs `action` after Settle is pressed and before its request reaches the server. */
function runBeforeRequest(action) {
  device.network.interceptOnce(SETTLEMENT_ROUTE, async forwardRequest => {
    await action();
    return forwardRequest();
  });
}

test('"Not now" closes the sheet without a request', async () => {
  await pressGuardedButton('Not now');
  await advanceTime(1000);

  expect(screen.queryByText("Settle today's log?")).toBeNull();
  expect(device.network.getRequests(SETTLEMENT_ROUTE)).toEqual([]);
});

test('three presses of Settle send one request', async () => {
  await advanceTime(1000);
  const button = screen.getByRole('button', { name: 'Settle +10' });

  fireEvent.press(button);
  fireEvent.press(button);
  fireEvent.press(button);

  await screen.findByText('All settled');
  expect(device.network.getRequests(SETTLEMENT_ROUTE)).toHaveLength(1);
});

test('a lost reply still ends in success', async () => {
  device.network.dropNextReply(SETTLEMENT_ROUTE);

  await pressGuardedButton('Settle +10');

  expect(await screen.findByText('All settled')).toBeVisible();
});

test('Settle shows "Needs connection" while offline', async () => {
  device.network.setOffline(true);

  await pressGuardedButton('Settle +10');

  expect(await screen.findByRole('alert', { name: 'Needs connection' })).toBeVisible();
});

test('Settle asks for the PIN again after the sheet was open for six minutes', async () => {
  await skipTime(6 * 60_000);

  await pressGuardedButton('Settle +10');
  await enterPin();

  expect(await screen.findByText('All settled')).toBeVisible();
});

describe('when another device logs a card', () => {
  test('during the review, Settle is withheld', async () => {
    await act(logFeeOnOtherDevice);

    expect(await screen.findByText('The log has just changed.')).toBeVisible();
    expect(queryButton(/^Settle /)).toBeNull();
  });

  test('during the review, showing the entry offers the new net', async () => {
    await act(logFeeOnOtherDevice);

    await pressGuardedButton('Show 1 new entry');

    expect(screen.getByRole('button', { name: 'Settle +5' })).toBeVisible();
  });

  test('as Settle is pressed, the sheet asks again with the new net', async () => {
    runBeforeRequest(logFeeOnOtherDevice);

    await pressGuardedButton('Settle +10');

    expect(await findButton('Settle +5')).toBeVisible();
    expect(screen.getByRole('alert', { name: /log has just changed/ })).toBeVisible();
  });
});

describe('when another device settles', () => {
  test('during the review, the sheet shows "Already settled"', async () => {
    await act(() => settleLog(otherDevice));

    expect(await findHeading('Already settled')).toBeVisible();
  });

  test('as Settle is pressed, the sheet shows "Already settled"', async () => {
    runBeforeRequest(() => settleLog(otherDevice));

    await pressGuardedButton('Settle +10');

    expect(await findHeading('Already settled')).toBeVisible();
  });
});

describe('after a settlement', () => {
  beforeEach(async () => {
    await pressGuardedButton('Settle +10');
    await screen.findByText('All settled');
  });

  test('the sheet shows the new balance', () => {
    expect(screen.getByLabelText('New balance: 10 points')).toBeVisible();
  });

  test('"Lock now" ends parent mode', async () => {
    await pressGuardedButton('Lock now');

    expect(await findButton('Unlock parent mode')).toBeVisible();
  });

  test('the recovery code suggestion opens its screen', async () => {
    await pressGuardedButton(new RegExp(RECOVERY_SUGGESTION));

    expect(await findHeading('Recovery code')).toBeVisible();
  });

  test('the next one that week suggests no recovery code', async () => {
    await pressGuardedButton('Done');
    await advanceTime(1000);
    await tapCard('Tidy room');
    await openSettlementSheet();

    await pressGuardedButton('Settle +10');

    await screen.findByText('All settled');
    expect(screen.queryByText(RECOVERY_SUGGESTION)).toBeNull();
  });
});
