import { screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import { enterPin, pressButton, pressRow } from '../../support/actions';
import { findButton, findHeading } from '../../support/queries';
import { renderSetting } from '../../support/settings';

jest.mock('expo-clipboard');

let device;

beforeEach(async () => {
  jest.useFakeTimers();
  ({ device } = await renderSetting('Recovery code'));
  await pressButton('Create recovery code');
});

const getShownGroups = () =>
  screen.queryAllByText(/^[0-9A-Z]{4}$/).map(text => text.props.children);

test('needs the right PIN even in parent mode', async () => {
  await enterPin('0000');

  await screen.findByText('Wrong PIN. 4 tries left.');
  expect(device.server.getFamilyData().family.hasRecoveryCode).toBe(false);
});

describe('a new code', () => {
  beforeEach(async () => {
    await enterPin();
    await findButton('Copy code');
  });

  test('is shown as six groups of four', () => {
    expect(getShownGroups()).toHaveLength(6);
  });

  test('is copied as it is shown', async () => {
    await pressButton('Copy code');

    await screen.findByText('Code copied');
    expect(Clipboard.setStringAsync).toHaveBeenCalledWith(getShownGroups().join('-'));
  });

  test('is not written to the device', () => {
    const { files, secureValues } = device.storage;

    expect([...files.values(), ...secureValues.values()].join()).not.toContain(
      getShownGroups().join('')
    );
  });

  test('is not dismissed without a question', async () => {
    await pressButton('Back');

    expect(await findHeading('Have you written it down?')).toBeOnTheScreen();
  });

  test('is shown only once', async () => {
    await pressButton('Done');
    await pressButton("Yes, it's written down");

    await pressRow('Recovery code');

    await findHeading('Your family has a code');
    expect(getShownGroups()).toEqual([]);
  });
});
