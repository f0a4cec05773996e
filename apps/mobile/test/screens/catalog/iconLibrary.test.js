import { screen, within } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { BUILT_IN_ICONS } from '../../../src/config/builtInIcons';
import { fillField, pressButton, pressByRole } from '../../support/actions';
import { findHeading } from '../../support/queries';
import { renderSetting } from '../../support/settings';
import { LANDSCAPE_PHONE_WINDOW } from '../../support/window';

const SHEET_TITLE = 'Choose an icon';

async function renderLibrary({ iconSetName = 'Emoji', window, isKeyboardVisible = false } = {}) {
  useKeyboardState.mockImplementation(selector => selector({ isVisible: isKeyboardVisible }));
  await renderSetting('Cards', {}, window);
  await pressButton('Add card');
  await pressByRole('radio', iconSetName);
  await pressButton('More icons');
  await screen.findByRole('searchbox');
}

test('shows the emoji of the chosen category', async () => {
  await renderLibrary();

  await pressByRole('radio', 'Animals & nature');

  expect(await screen.findByRole('radio', { name: 'monkey face' })).toBeOnTheScreen();
});

test('shows every category of built-in icons at once', async () => {
  await renderLibrary({ iconSetName: 'Icons' });

  const headings = within(screen.getByLabelText(SHEET_TITLE)).getAllByRole('heading');

  expect(headings.map(heading => heading.props.children)).toEqual([
    SHEET_TITLE,
    ...Object.keys(BUILT_IN_ICONS),
  ]);
});

test('says when a search matches nothing', async () => {
  await renderLibrary();

  await fillField('Search', 'xyzzy');

  expect(await findHeading('Nothing found')).toBeOnTheScreen();
});

test("gives the title's height to the results above a landscape phone's keyboard", async () => {
  await renderLibrary({ window: LANDSCAPE_PHONE_WINDOW, isKeyboardVisible: true });

  expect(screen.queryByRole('heading', { name: SHEET_TITLE })).not.toBeOnTheScreen();
});
