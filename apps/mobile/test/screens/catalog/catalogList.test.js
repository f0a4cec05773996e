import { act, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { MAX_REWARD_COUNT } from '../../../src/config/limits';
import { selectActiveCards, selectActiveRewards } from '../../../src/store/selectors/catalog';
import { fillField, pressButton, pressByRole, pressRow } from '../../support/actions';
import { findHeading, queryButton, waitForSheetToClose } from '../../support/queries';
import { renderSetting } from '../../support/settings';

const ITEMS = [{ title: 'First' }, { title: 'Second' }, { title: 'Old', archived: true }];

/** @returns {() => void} Lets the paused writes, and all later ones, finish. */
function pauseFileWrites({ platformAdapters: { files } }) {
  const { writeText } = files;
  let resumeWrites;
  const resumed = new Promise(resolve => {
    resumeWrites = resolve;
  });
  files.writeText = (...args) => resumed.then(() => writeText(...args));
  return resumeWrites;
}

describe.each([
  { title: 'Cards', noun: 'card', selectActiveItems: selectActiveCards },
  { title: 'Rewards', noun: 'reward', selectActiveItems: selectActiveRewards },
])('$title', ({ title, noun, selectActiveItems }) => {
  const renderList = () => renderSetting(title, { [`${noun}s`]: ITEMS });
  const getActiveTitles = device => selectActiveItems(device.getState()).map(item => item.title);

  test(`renames a ${noun}`, async () => {
    const { device } = await renderList();

    await pressRow('First');
    await fillField('Title', ' Renamed ');
    await pressButton(`Save ${noun}`);

    await findHeading(title);
    expect(getActiveTitles(device)).toEqual(['Renamed', 'Second']);
  });

  test(`archives a ${noun}`, async () => {
    const { device } = await renderList();

    await pressRow('First');
    await pressButton(`Archive ${noun}`);

    await screen.findByText('First archived');
    expect(getActiveTitles(device)).toEqual(['Second']);
  });

  test(`restores an archived ${noun}`, async () => {
    const { device } = await renderList();

    await pressButton('Restore Old');

    expect(getActiveTitles(device)).toEqual(['First', 'Second', 'Old']);
  });

  test(`deletes an unused ${noun} after a confirmation`, async () => {
    const { device } = await renderList();

    await pressRow('First');
    await pressButton(`Delete ${noun}`);
    await pressButton('Delete');

    await screen.findByText('First deleted');
    expect(getActiveTitles(device)).toEqual(['Second']);
  });

  test(`moves a ${noun} down without dragging`, async () => {
    const { device } = await renderList();

    await pressButton('Reorder');
    await pressByRole('radio', 'First');
    await pressButton('Move down');

    expect(getActiveTitles(device)).toEqual(['Second', 'First']);
  });
});

test('keeps a card archived when its row is pressed again before the write ends', async () => {
  const { device } = await renderSetting('Cards', { cards: ITEMS });
  await pressRow('First');
  const resumeWrites = pauseFileWrites(device);

  await pressButton('Archive card');
  await pressButton('Restore card');
  resumeWrites();

  await findHeading('Cards');
  expect(selectActiveCards(device.getState())).toMatchObject([{ title: 'Second' }]);
});

test('does not report a restore before it is saved', async () => {
  const { device } = await renderSetting('Cards', { cards: ITEMS });
  const resumeWrites = pauseFileWrites(device);

  await pressButton('Restore Old');
  const toastBeforeWrite = screen.queryByText('Old restored');
  resumeWrites();

  await screen.findByText('Old restored');
  expect(toastBeforeWrite).toBeNull();
});

test('reports a restore that cannot be saved on the device', async () => {
  const { device } = await renderSetting('Cards', { cards: ITEMS });
  device.storage.setDiskFull(true);

  await pressButton('Restore Old');

  expect(await screen.findByText(/Couldn't save on this device/)).toBeOnTheScreen();
});

test('shows search results from their first row', async () => {
  const cards = Array.from({ length: 20 }, (_, index) => ({ title: `Habit ${index}` }));
  await renderSetting('Cards', { cards });
  ScrollView.prototype.scrollTo.mockClear();

  await fillField('Search cards', 'habit 1');

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith(expect.objectContaining({ y: 0 }));
});

test('goes back from reordering to the list', async () => {
  await renderSetting('Cards', { cards: ITEMS });
  await pressButton('Reorder');

  await pressButton('Back');

  expect(await findHeading('Cards')).toBeOnTheScreen();
});

test('leaves the lock screen in one press when parent mode ends while reordering', async () => {
  const { device } = await renderSetting('Cards', { cards: ITEMS });
  await pressButton('Reorder');
  await act(() => device.services.parentMode.lock());
  await pressButton('Cancel');
  await waitForSheetToClose('Enter parent PIN');

  await pressButton('Back');

  expect(await findHeading('Settings')).toBeOnTheScreen();
});

test('does not offer to delete a card that has been logged', async () => {
  const { logCard } = await renderSetting('Cards', { cards: ITEMS });
  await act(() => logCard());

  await pressRow('First');

  await findHeading('Edit card');
  expect(queryButton('Delete card')).not.toBeOnTheScreen();
});

test('names the limit in place of the add button once it is reached', async () => {
  const rewards = Array.from({ length: MAX_REWARD_COUNT }, (_, index) => ({ title: `${index}` }));

  await renderSetting('Rewards', { rewards });

  expect(await screen.findByText(/up to 500 rewards/)).toBeOnTheScreen();
  expect(screen.queryByText('Add reward')).not.toBeOnTheScreen();
});
