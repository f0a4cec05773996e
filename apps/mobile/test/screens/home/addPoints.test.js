import { screen } from '@testing-library/react-native';

import { selectUnsettledEntries } from '../../../src/store/selectors/entries';
import { getEntryDay } from '../../../src/utils/dates';
import { fillField, pressButton, pressByRole } from '../../support/actions';
import { renderHome, SIBLINGS } from '../../support/home';
import { findButton } from '../../support/queries';
import { WEDNESDAY_EVENING } from '../../support/time';

const SAVE_LABEL = "Add to Today's Log";

let family;

/** Saves the form and resolves with the entry that it added. */
async function saveEntry(saveLabel = SAVE_LABEL) {
  await pressButton(saveLabel);
  await findButton('Undo');
  return selectUnsettledEntries(family.device.getState())[0];
}

function getEnclosingScrollViews({ parent }) {
  if (!parent) return [];
  const outerScrollViews = getEnclosingScrollViews(parent);
  return parent.type === 'RCTScrollView' ? [parent, ...outerScrollViews] : outerScrollViews;
}

beforeEach(async () => {
  jest.useFakeTimers({ now: WEDNESDAY_EVENING });
  family = await renderHome({ children: SIBLINGS });
  await pressButton('Add points');
});

test('adds a one-off deposit from input with extra spaces, a sign and a leading zero', async () => {
  await fillField('Reason', '  Helped   Gran ');
  await fillField('Points', ' +015');

  expect(await saveEntry()).toMatchObject({
    titleSnapshot: 'Helped Gran',
    points: 15,
    sourceId: null,
  });
});

test('adds a one-off fee for the chosen child', async () => {
  await pressByRole('radio', 'Fee');
  await pressByRole('radio', 'Leo');
  await fillField('Reason', 'Drew on the wall');

  expect(await saveEntry()).toMatchObject({ points: -10, childId: family.children[1].id });
});

test('adds a one-off fee that is typed with a minus', async () => {
  await pressByRole('radio', 'Fee');
  await fillField('Reason', 'Drew on the wall');
  await fillField('Points', '−5');

  expect(await saveEntry()).toMatchObject({ points: -5 });
});

test('a tap reaches the child switcher while the keyboard is open', async () => {
  const option = await screen.findByRole('radio', { name: 'Leo' });

  const tapModes = getEnclosingScrollViews(option).map(
    scrollView => scrollView.props.keyboardShouldPersistTaps
  );

  // With the default mode, a scroll view consumes the tap to dismiss the keyboard.
  expect(tapModes).toEqual(['handled']);
});

test('choosing another child keeps the typed reason', async () => {
  await fillField('Reason', 'Helped Gran');

  await pressByRole('radio', 'Leo');

  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Helped Gran');
});

test('adds a forgotten card on the chosen day', async () => {
  await pressByRole('radio', 'Forgotten card');
  await pressByRole('radio', 'Mon 11');
  await pressByRole('radio', /^Shouting/);

  const entry = await saveEntry('Add “Shouting”');

  expect(entry).toMatchObject({ sourceId: family.cards[1].id, points: -5 });
  expect(getEntryDay(entry)).toBe('2027-01-11');
});

test.each([
  ['Reason', ' ', 'Enter a reason.'],
  ['Reason', 'W'.repeat(31), 'Use at most 30 characters.'],
  ['Points', '1.5', 'Enter a whole number from 1 to 999.'],
])('refuses %s "%s" and keeps the text', async (label, text, expectedMessage) => {
  await fillField(label, text);

  await pressButton(SAVE_LABEL);

  expect(await screen.findByRole('alert', { name: expectedMessage })).toBeVisible();
  expect(screen.getByLabelText(label)).toHaveProp('value', text);
});

test('keeps the draft when the disk is full', async () => {
  await fillField('Reason', 'Helped Gran');
  family.device.storage.setDiskFull(true);

  await pressButton(SAVE_LABEL);

  expect(await screen.findByRole('alert', { name: /Free up some space/ })).toBeVisible();
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Helped Gran');
});

test('asks before Back discards a typed reason', async () => {
  await fillField('Reason', 'Helped Gran');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeVisible();
});
