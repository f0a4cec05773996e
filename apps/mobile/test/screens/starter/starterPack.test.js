import { screen } from '@testing-library/react-native';

import { MAX_REWARD_COUNT } from '../../../src/config/limits';
import { selectAllCards } from '../../../src/store/selectors/catalog';
import { selectAllChildren } from '../../../src/store/selectors/children';
import { fillField, pressButton, pressByRole, pressRow } from '../../support/actions';
import { findHeading } from '../../support/queries';
import { renderSetting } from '../../support/settings';

const ADD_BUTTON_NAME = /^Add \d+ cards/;

const renderStarterPack = familyOptions => renderSetting('Starter cards', familyOptions);

function getCards(device, titlePattern) {
  return selectAllCards(device.getState()).filter(card => titlePattern.test(card.title));
}

async function addPack() {
  await pressButton(ADD_BUTTON_NAME);
  await findHeading(/jar is ready/);
}

test('leaves out a card that is unticked', async () => {
  const { device } = await renderStarterPack();

  await pressRow('Shouting', 'checkbox');
  await addPack();

  expect(getCards(device, /Shouting|Late to bed/)).toMatchObject([{ title: 'Late to bed' }]);
});

test('names the first child', async () => {
  const { device } = await renderStarterPack();

  await fillField('Their name (optional)', 'Mia');
  await addPack();

  expect(selectAllChildren(device.getState())).toMatchObject([{ name: 'Mia' }]);
});

test("keeps the family's own card with the same title", async () => {
  const { device } = await renderStarterPack({ cards: [{ title: 'tidy room', points: 3 }] });

  await addPack();

  expect(getCards(device, /tidy room/i)).toMatchObject([{ points: 3 }]);
});

test("shares a sibling's starter card instead of adding it twice", async () => {
  const { device, children } = await renderStarterPack({
    children: [{ name: 'Mia' }, { name: 'Leo' }],
  });
  await addPack();

  await pressButton('Add another child');
  await pressByRole('radio', 'Leo');
  await addPack();

  expect(getCards(device, /Tidy room/)).toMatchObject([
    { childIds: children.map(child => child.id) },
  ]);
});

test('offers to add another device afterwards', async () => {
  await renderStarterPack();
  await addPack();

  await pressButton('Add another device');

  expect(await findHeading('Invite')).toBeOnTheScreen();
});

test('adds no card when the pack cannot be saved on the device', async () => {
  const { device } = await renderStarterPack();
  device.storage.setDiskFull(true);

  await pressButton(ADD_BUTTON_NAME);

  expect(await screen.findByRole('alert')).toHaveTextContent(/Couldn't save on this device/);
  expect(selectAllCards(device.getState())).toEqual([]);
});

test('names the limit that the pack would exceed', async () => {
  const rewards = Array.from({ length: MAX_REWARD_COUNT - 1 }, () => ({ title: 'Treat' }));

  await renderStarterPack({ rewards });

  expect(await screen.findByRole('alert')).toHaveTextContent(/up to 500 rewards/);
  expect(screen.getByLabelText(ADD_BUTTON_NAME)).toBeDisabled();
});
