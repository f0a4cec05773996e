import { act, screen } from '@testing-library/react-native';

import { selectActiveDevices } from '../../../src/store/selectors/family';
import { fillField, pressButton } from '../../support/actions';
import { setOffline } from '../../support/deviceEvents';
import { logWithFailedUpload } from '../../support/evidence';
import { findHeading } from '../../support/queries';
import { renderSetting } from '../../support/settings';

let family;

beforeEach(async () => {
  jest.useFakeTimers();
  const cards = [{ title: 'Tidy room' }];
  family = await renderSetting('Leave family', { name: 'The O’Briens', cards });
});

describe('with another device in the family', () => {
  let tablet;

  beforeEach(async () => {
    tablet = await act(() => family.joinDevice());
  });

  test('leaving returns to Welcome without a removal notice', async () => {
    await pressButton('Leave family');

    await findHeading('Kudojar');
    expect(screen.queryByText(/was removed/)).not.toBeOnTheScreen();
  });

  test('leaving keeps the family on the other device', async () => {
    await pressButton('Leave family');
    await findHeading('Kudojar');
    await tablet.syncNow();

    expect(selectActiveDevices(tablet.getState())).toMatchObject([{ label: 'Test tablet' }]);
  });

  test('warns about an unsent change', async () => {
    await setOffline(family.device, true);

    await act(() => family.logCard());

    expect(await screen.findByText(/1 change hasn't been sent yet/)).toBeOnTheScreen();
  });

  test('warns about a photo that has not uploaded', async () => {
    await act(() => logWithFailedUpload(family));

    expect(await screen.findByText(/1 photo or video hasn't uploaded yet/)).toBeOnTheScreen();
  });

  test('stays in the family when there is no connection', async () => {
    await setOffline(family.device, true);

    await pressButton('Leave family');

    expect(await screen.findByRole('alert')).toHaveTextContent('Needs connection');
    expect(family.device.getState().status).toBe('ready');
  });
});

describe('on the last device', () => {
  async function confirmDeletion(typedName) {
    await fillField('Type the family name to confirm', typedName);
    await pressButton('Delete family for good');
  }

  test('deletes the family once its name is typed', async () => {
    await confirmDeletion(" the o'briens ");

    await findHeading('Kudojar');
    expect(family.server.getFamilyData()).toBeUndefined();
  });

  test('deletes nothing when another name is typed', async () => {
    await confirmDeletion('The Parkers');

    expect(await screen.findByRole('alert')).toHaveTextContent('Type “The O’Briens” to confirm.');
    expect(family.server.getFamilyData()).toBeDefined();
  });
});
