import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { selectAllCards } from '../../../src/store/selectors/catalog';
import { enterPin, fillField, pressButton, pressByRole, pressRow } from '../../support/actions';
import { findHeading, queryButton, waitForSheetToClose } from '../../support/queries';
import { renderSetting } from '../../support/settings';
import { PHONE_WINDOW, setWindow, TABLET_WINDOW } from '../../support/window';

const TITLE = 'Tidy room';

async function renderDraft() {
  const { device } = await renderSetting('Cards');
  await pressButton('Add card');
  await fillField('Title', TITLE);
  return device;
}

async function saveCard(device) {
  await pressButton('Save card');
  await findHeading('Cards');
  return selectAllCards(device.getState());
}

test.each([' 15', '015', '+15'])('saves points typed as "%s" as 15', async text => {
  const device = await renderDraft();

  await fillField('Points', text);

  expect(await saveCard(device)).toMatchObject([{ title: TITLE, points: 15 }]);
});

test.each(['1.5', '1,5', '0', '1000'])('names the allowed range for %s points', async text => {
  await renderDraft();

  await fillField('Points', text);
  await pressButton('Save card');

  expect(await screen.findByRole('alert')).toHaveTextContent('Enter a whole number from 1 to 999.');
});

test.each(['-5', '−5'])('saves a fee typed as "%s" with 5 points', async text => {
  const device = await renderDraft();

  await pressByRole('radio', 'Fee');
  await fillField('Points', text);

  expect(await saveCard(device)).toMatchObject([{ kind: 'fee', points: 5 }]);
});

describe('a deposit with a minus', () => {
  beforeEach(async () => {
    await renderDraft();
    await fillField('Points', '-5');
    await pressButton('Save card');
  });

  test('is refused with the cause', async () => {
    expect(await screen.findByRole('alert')).toHaveTextContent(
      'A deposit adds points. Remove the minus, or choose Fee.'
    );
  });

  test('loses its error when it becomes a fee', async () => {
    await screen.findByRole('alert');

    await pressByRole('radio', 'Fee');

    await waitFor(() => expect(screen.queryByRole('alert')).not.toBeOnTheScreen());
  });
});

test('previews a fee with its sign while it is edited', async () => {
  await renderDraft();

  await pressByRole('radio', 'Fee');
  await pressButton('Increase points');

  expect(screen.getByText('−11', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('announces the points that the stepper sets', async () => {
  await renderDraft();

  await pressButton('Decrease points');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('9');
});

test('saves a daily limit', async () => {
  const device = await renderDraft();

  await pressByRole('switch', 'Daily limit');
  await pressByRole('radio', '2');

  expect(await saveCard(device)).toMatchObject([{ dailyLimit: 2 }]);
});

test('ignores an invalid daily limit that is switched off again', async () => {
  const device = await renderDraft();
  await pressByRole('switch', 'Daily limit');
  await fillField('Times a day', '0');

  await pressByRole('switch', 'Daily limit');

  expect(await saveCard(device)).toMatchObject([{ dailyLimit: null }]);
});

test('saves the chosen weekdays', async () => {
  const device = await renderDraft();

  await pressByRole('switch', 'Only some days');
  await pressByRole('checkbox', 'Friday');

  expect(await saveCard(device)).toMatchObject([{ weekdays: [1, 2, 3, 4] }]);
});

test('keeps the last weekday selected', async () => {
  await renderSetting('Cards', { cards: [{ title: TITLE, weekdays: [5] }] });
  await pressRow(TITLE);

  await pressByRole('checkbox', 'Friday');

  expect(screen.getByRole('checkbox', { name: 'Friday' })).toBeChecked();
});

test('gives a new card an icon that suits a deposit or a fee', async () => {
  const device = await renderDraft();

  expect(await saveCard(device)).toMatchObject([{ icon: '📌' }]);
});

test('saves a built-in icon', async () => {
  const device = await renderDraft();

  await pressByRole('radio', 'Icons');
  await pressByRole('radio', 'paw');

  expect(await saveCard(device)).toMatchObject([{ icon: 'icon:paw' }]);
});

test('saves an emoji that a search found', async () => {
  const device = await renderDraft();

  await pressButton('Search icons');
  await fillField('Search', 'giraffe');
  await pressByRole('radio', 'giraffe');
  await waitForSheetToClose('Choose an icon');

  expect(await saveCard(device)).toMatchObject([{ icon: '🦒' }]);
});

test('gives the point presets a width that fits beside the stepper', async () => {
  await renderDraft();

  const presetGroup = screen.getByLabelText('Suggested amounts');

  expect(StyleSheet.flatten(presetGroup.props.style).flexBasis).toBeLessThan(
    PHONE_WINDOW.width / 2
  );
});

test('offers no choice of children to a family with one child', async () => {
  await renderDraft();

  expect(screen.queryByText('Who is it for?')).not.toBeOnTheScreen();
});

test('asks before going back discards a draft', async () => {
  await renderDraft();

  await pressButton('Back');

  expect(await findHeading('Discard your changes?')).toBeOnTheScreen();
});

test('keeps the draft when it cannot be saved on the device', async () => {
  const device = await renderDraft();
  device.storage.setDiskFull(true);

  await pressButton('Save card');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Couldn't save on this device/);
  expect(screen.getByLabelText('Title')).toHaveDisplayValue(TITLE);
});

test('keeps the draft while parent mode is locked', async () => {
  const device = await renderDraft();

  await act(() => device.services.parentMode.lock());
  await enterPin();
  await waitForSheetToClose('Enter parent PIN');

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue(TITLE);
});

test('keeps the fields mounted when a tablet turns to landscape', async () => {
  await renderDraft();
  const titleField = screen.getByLabelText('Title');

  await act(async () => setWindow(TABLET_WINDOW));

  await findHeading('Preview');
  expect(titleField).toBeOnTheScreen();
});

test('hides the delete confirmation while parent mode is locked', async () => {
  const { device } = await renderSetting('Cards', { cards: [{ title: TITLE }] });
  await pressRow(TITLE);
  await pressButton('Delete card');
  await findHeading(`Delete “${TITLE}”?`);

  await act(() => device.services.parentMode.lock());
  await findHeading('Enter parent PIN');
  await pressButton('Cancel');
  await waitForSheetToClose('Enter parent PIN');

  await findHeading('Parents only');
  expect(queryButton('Delete')).not.toBeOnTheScreen();
});

describe('when the card is deleted while it is being edited', () => {
  let device;

  beforeEach(async () => {
    const family = await renderSetting('Cards', { cards: [{ title: TITLE }] });
    device = family.device;
    await pressRow(TITLE);
    await act(() => device.services.catalog.deleteCard(family.cards[0].id));
  });

  test('the editor says so', () => {
    expect(screen.getByText(/was deleted on another device/)).toBeOnTheScreen();
  });

  test('saving adds it again', async () => {
    expect(await saveCard(device)).toMatchObject([{ title: TITLE }]);
  });
});

test('keeps points that changed elsewhere while the title was being edited', async () => {
  const { device, cards } = await renderSetting('Cards', { cards: [{ title: TITLE, points: 10 }] });
  await pressRow(TITLE);
  await fillField('Title', 'Tidy bedroom');

  await act(() => device.services.catalog.saveCard({ id: cards[0].id, points: 20 }));

  expect(await saveCard(device)).toMatchObject([{ title: 'Tidy bedroom', points: 20 }]);
});
