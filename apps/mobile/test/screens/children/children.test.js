import { act, screen } from '@testing-library/react-native';

import { MAX_CHILD_COUNT } from '../../../src/config/limits';
import { selectActiveChildren } from '../../../src/store/selectors/children';
import { fillField, pressButton, pressRow } from '../../support/actions';
import { findHeading } from '../../support/queries';
import { renderSetting } from '../../support/settings';

const getActiveNames = device => selectActiveChildren(device.getState()).map(child => child.name);

test('names the first child', async () => {
  const { device } = await renderSetting('Children');

  await pressRow('My child');
  await fillField('Name', ' Mia ');
  await pressButton('Save child');

  await findHeading('Children');
  expect(getActiveNames(device)).toEqual(['Mia']);
});

test("asks for the first child's name before adding a second", async () => {
  await renderSetting('Children');

  await pressButton('Add child');
  await fillField("New child's name", 'Leo');
  await pressButton('Save child');

  expect(await screen.findByRole('alert')).toHaveTextContent("Enter your first child's name too.");
});

test("rejects a sibling's name", async () => {
  await renderSetting('Children', { children: [{ name: 'Mia' }] });

  await pressButton('Add child');
  await fillField('Name', 'mia');
  await pressButton('Save child');

  expect(await screen.findByRole('alert')).toHaveTextContent('Another child has this name.');
});

test('does not offer to archive the last active child', async () => {
  await renderSetting('Children', { children: [{ name: 'Mia' }] });

  await pressRow('Mia');

  await findHeading('Edit child');
  expect(screen.queryByText('Archive Mia')).not.toBeOnTheScreen();
});

test('keeps a colour that changed elsewhere while the name was being edited', async () => {
  const { device, child } = await renderSetting('Children', { children: [{ name: 'Mia' }] });
  await pressRow('Mia');
  await fillField('Name', 'Amelia');
  await act(() => device.services.children.saveChild({ id: child.id, color: 'mint' }));

  await pressButton('Save child');

  await findHeading('Children');
  expect(selectActiveChildren(device.getState())).toMatchObject([
    { name: 'Amelia', color: 'mint' },
  ]);
});

describe('archiving a child who has a device', () => {
  let family;

  beforeEach(async () => {
    family = await renderSetting('Children', { children: [{ name: 'Mia' }, { name: 'Leo' }] });
    const { services, getState } = family.device;
    const settings = { childId: family.children[1].id, feesNeedPin: false };
    await act(() => services.devices.configureDevice(getState().deviceId, settings));
    await pressRow('Leo');
    await pressButton(/^Archive Leo/);
  });

  test('names what the device will show', async () => {
    const expectedMessage = /“Test phone” will show the other jars in the family instead of Leo's/;

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test('archives after the confirmation', async () => {
    await pressButton('Archive');

    await findHeading('Children');
    expect(getActiveNames(family.device)).toEqual(['Mia']);
  });
});

test('restores an archived child', async () => {
  const children = [{ name: 'Mia' }, { name: 'Leo', archived: true }];
  const { device } = await renderSetting('Children', { children });

  await pressButton('Restore Leo');

  expect(getActiveNames(device)).toEqual(['Mia', 'Leo']);
});

test('names the limit in place of the add button once it is reached', async () => {
  const children = Array.from({ length: MAX_CHILD_COUNT }, (_, index) => ({
    name: `Child ${index}`,
  }));

  await renderSetting('Children', { children });

  expect(await screen.findByText(/up to 12 children/)).toBeOnTheScreen();
  expect(screen.queryByText('Add child')).not.toBeOnTheScreen();
});
