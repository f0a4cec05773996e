import { act, screen } from '@testing-library/react-native';

import { selectCurrentDevice } from '../../../src/store/selectors/family';
import { fillField, openTab, pressButton, pressByRole, pressRow } from '../../support/actions';
import { createTestFamily } from '../../support/createTestFamily';
import { openLink, setOffline } from '../../support/deviceEvents';
import { findButton, findHeading } from '../../support/queries';
import { renderApp } from '../../support/renderApp';
import { advanceTime } from '../../support/time';

let phone;
let tablet;
let children;

beforeEach(async () => {
  jest.useFakeTimers();
  const family = await createTestFamily({ children: [{ name: 'Mia' }, { name: 'Leo' }] });
  ({ device: phone, children } = family);
  tablet = await family.joinDevice({ label: 'Kitchen tablet' });
});

function removeTablet() {
  return act(() => phone.services.devices.removeDevice(tablet.getState().deviceId));
}

async function renderDeviceList() {
  await renderApp(phone);
  await openTab('Settings');
  await pressRow('Devices');
}

test.each(['Test phone, This device', 'Kitchen tablet, Last seen just now'])(
  'lists "%s"',
  async name => {
    await renderDeviceList();

    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  }
);

test('offers Leave family in place of removing this device', async () => {
  await renderDeviceList();

  await pressRow('Test phone');

  expect(await findButton('Leave family')).toBeOnTheScreen();
  expect(screen.queryByText('Remove device')).not.toBeOnTheScreen();
});

test('Welcome tells a removed device why it is back there', async () => {
  await renderApp(tablet);

  await removeTablet();

  expect(await screen.findByText('This device was removed from the family.')).toBeOnTheScreen();
});

describe("another device's editor", () => {
  beforeEach(async () => {
    await renderDeviceList();
    await pressRow('Kitchen tablet');
  });

  async function saveAndSync() {
    await pressButton('Save device');
    await findHeading('Devices');
    await act(() => phone.syncNow().then(tablet.syncNow));
  }

  test('renames it', async () => {
    await fillField('Device name', '  Hall  tablet ');
    await saveAndSync();

    expect(selectCurrentDevice(tablet.getState()).label).toBe('Hall tablet');
  });

  test('refuses an empty name', async () => {
    await fillField('Device name', ' ');
    await pressButton('Save device');

    expect(await screen.findByRole('alert')).toHaveTextContent('Enter a name for this device.');
  });

  test('assigns it to one child', async () => {
    await pressByRole('radio', 'Leo');
    await saveAndSync();

    expect(selectCurrentDevice(tablet.getState()).childId).toBe(children[1].id);
  });

  test('makes its fees need the PIN', async () => {
    await pressByRole('switch', 'Fees need the PIN');
    await saveAndSync();

    expect(selectCurrentDevice(tablet.getState()).feesNeedPin).toBe(true);
  });

  test('queues a rename while offline', async () => {
    await setOffline(phone, true);

    await fillField('Device name', 'Hall tablet');
    await pressButton('Save device');

    expect(await screen.findByText('Offline — 1 change waiting')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Hall tablet/ })).toBeOnTheScreen();
  });

  test('removes it and returns to the list, even with unsaved edits', async () => {
    await fillField('Device name', 'Hall tablet');

    await pressButton('Remove device');
    await pressButton('Remove');

    expect(await findHeading('1 device in your family')).toBeOnTheScreen();
  });

  test('stays open after a removal until its confirmation sheet has closed', async () => {
    await pressButton('Remove device');
    await advanceTime(1000);

    await removeTablet();

    expect(screen.getByLabelText('Device name', { includeHiddenElements: true })).toBeOnTheScreen();
    expect(await findHeading('1 device in your family')).toBeOnTheScreen();
  });

  test('does not close a screen above it after a removal', async () => {
    await openLink(phone, `kudojar://join/${'a'.repeat(32)}`);

    await removeTablet();

    expect(await findButton('Stay in this family')).toBeOnTheScreen();
  });

  test('needs a connection to remove it', async () => {
    await setOffline(phone, true);

    await pressButton('Remove device');
    await pressButton('Remove');

    expect(await screen.findByRole('alert')).toHaveTextContent('Needs connection');
  });
});
