import { act, screen, waitFor } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { enterPin, fillField, openTab, pressButton } from '../../support/actions';
import { settleLog } from '../../support/createTestFamily';
import { createFamilyWithCard } from '../../support/evidence';
import { findButton, queryButton } from '../../support/queries';
import { renderApp } from '../../support/renderApp';
import { advanceTime } from '../../support/time';

const ENTRY_ROW_NAME = /^Tidy room, \+10, .*\d:\d\d/;

jest.useFakeTimers();

async function openUnsettledEntry(options) {
  const family = await createFamilyWithCard(options);
  const entryId = await family.logCard();
  await family.device.syncNow();
  await renderApp(family.device);
  await pressButton(ENTRY_ROW_NAME);
  await screen.findByText('Not settled yet');
  return { ...family, entryId, getEntry: () => family.device.getState().data.entries[entryId] };
}

async function openSettledEntry() {
  const family = await createFamilyWithCard();
  await family.logCard();
  const { settlement } = await settleLog(family.device);
  await renderApp(family.device);
  await openTab('Statement');
  await pressButton(ENTRY_ROW_NAME);
  await screen.findByText('Settlement 1');
  return { ...family, settlement };
}

async function reverseEntry(reason) {
  await pressButton('Reverse this entry');
  await fillField('Reason', reason);
  await pressButton('Reverse');
}

describe('an unsettled entry', () => {
  test('names the device that logged it', async () => {
    await openUnsettledEntry();

    expect(screen.getByText('Logged on Test phone')).toBeOnTheScreen();
  });

  test('asks for the PIN before a change', async () => {
    const { device } = await openUnsettledEntry();
    await act(() => device.services.parentMode.lock());

    await pressButton('Delete entry');

    expect(await screen.findByText('Enter parent PIN')).toBeOnTheScreen();
  });

  test('saves a pasted note as one clean line', async () => {
    const { getEntry } = await openUnsettledEntry();

    await pressButton('Add a note');
    await fillField('Note', '  Without\nbeing  asked ');
    await pressButton('Save note');

    await screen.findByText('Edit the note');
    expect(getEntry().note).toBe('Without being asked');
  });

  test('focuses the note once its sheet has opened', async () => {
    await openUnsettledEntry();
    TextInput.prototype.focus.mockClear();

    await pressButton('Add a note');

    await waitFor(() => expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1));
  });

  test('refuses a note that is too long', async () => {
    await openUnsettledEntry();

    await pressButton('Add a note');
    await fillField('Note', 'a'.repeat(141));
    await pressButton('Save note');

    expect(await screen.findByText('Use at most 140 characters.')).toBeOnTheScreen();
  });

  test('keeps the typed note when parent mode ends before it is saved', async () => {
    const { device } = await openUnsettledEntry();
    await pressButton('Add a note');
    await fillField('Note', 'Well done');
    await act(() => device.services.parentMode.lock());

    await pressButton('Save note');
    await enterPin();

    expect(await screen.findByText('Well done')).toBeOnTheScreen();
  });

  test('moves to the chosen sibling', async () => {
    await openUnsettledEntry({ children: [{ name: 'Maya' }, { name: 'Leo' }] });

    await pressButton('Move to another child');
    await pressButton('Leo');

    expect(await screen.findByText('For Leo')).toBeOnTheScreen();
  });

  test('offers no move in a family with one child', async () => {
    await openUnsettledEntry();

    expect(queryButton('Move to another child')).toBeNull();
  });

  test('is deleted after a confirmation', async () => {
    await openUnsettledEntry();

    await pressButton('Delete entry');
    await pressButton('Delete');

    await screen.findByText("Today's Log");
    expect(queryButton(ENTRY_ROW_NAME)).toBeNull();
  });

  test('is kept when the deletion is cancelled', async () => {
    const { getEntry } = await openUnsettledEntry();

    await pressButton('Delete entry');
    await pressButton('Cancel');

    await advanceTime(1000);
    expect(getEntry().status).toBe('today');
  });

  test('withdraws the deletion question when it is settled meanwhile', async () => {
    const { device } = await openUnsettledEntry();
    await pressButton('Delete entry');
    const question = await screen.findByText('Delete “Tidy room”?');

    await act(() => settleLog(device));

    await waitFor(() => expect(question).not.toBeOnTheScreen());
  });

  test('says so when it is undone while open', async () => {
    const { device, entryId } = await openUnsettledEntry();

    await act(() => device.services.entries.undoEntry(entryId));

    expect(await screen.findByText('This entry is gone')).toBeOnTheScreen();
  });
});

describe('a note whose entry is settled while it is typed', () => {
  beforeEach(async () => {
    const { device } = await openUnsettledEntry();
    await pressButton('Add a note');
    await fillField('Note', 'Well done');
    await act(() => settleLog(device));
    await advanceTime(1000);
  });

  test('keeps its text', () => {
    expect(screen.getByDisplayValue('Well done')).toBeOnTheScreen();
  });

  test('cannot be saved', () => {
    expect(queryButton('Save note')).toBeDisabled();
  });

  test('gets an explanation', () => {
    expect(screen.getByRole('alert')).toHaveTextContent('It was already settled.');
  });
});

describe('a settled entry', () => {
  test('shows its settlement id', async () => {
    const { settlement } = await openSettledEntry();

    expect(screen.getByText(settlement.id)).toBeOnTheScreen();
  });

  test('is read-only', async () => {
    await openSettledEntry();

    expect(queryButton(/Delete|note|Move/)).toBeNull();
  });

  test('needs a reason to be reversed', async () => {
    await openSettledEntry();

    await reverseEntry(' ');

    expect(await screen.findByText('Give a short reason.')).toBeOnTheScreen();
  });

  test('needs a connection to be reversed', async () => {
    const { device } = await openSettledEntry();
    device.setOffline(true);

    await reverseEntry('Logged twice');

    expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
  });

  test('can be reversed only once', async () => {
    await openSettledEntry();

    await reverseEntry('Logged twice');

    await findButton('Logged twice, −10, Today');
    expect(queryButton('Reverse this entry')).toBeNull();
  });

  test('links to its correction', async () => {
    await openSettledEntry();
    await reverseEntry('Logged twice');

    await pressButton('Logged twice, −10, Today');

    expect(await screen.findByText('Original entry')).toBeOnTheScreen();
  });

  test('is linked from its correction', async () => {
    await openSettledEntry();
    await reverseEntry('Logged twice');
    await pressButton('Logged twice, −10, Today');

    await pressButton('Tidy room, +10, Today');

    expect(await screen.findByText('Settlement 1')).toBeOnTheScreen();
  });
});
