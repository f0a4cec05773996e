import { act, screen } from '@testing-library/react-native';

import { MAX_REWARD_COUNT } from '../../../src/config/limits';
import { selectActiveCards, selectActiveRewards } from '../../../src/store/selectors/catalog';
import { fillField, pressButton, pressByRole, pressRow } from '../../support/actions';
import { findHeading, queryButton } from '../../support/queries';
import { renderSetting } from '../../support/settings';

const ITEMS = [{ title: 'First' }, { title: 'Second' }, { title: 'Old', archived: true }];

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
