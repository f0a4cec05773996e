import { screen, waitFor } from '@testing-library/react-native';

import { pressButton, pressByRole } from '../../support/actions';
import { PERMISSION_DENIED } from '../../support/permissions';
import { findHeading } from '../../support/queries';
import { renderSetting } from '../../support/settings';

const SWITCH_NAME = 'Evening reminder';
const DENIED_MESSAGE = /Notifications are off for Kudojar/;

async function renderReminder() {
  const { device } = await renderSetting('Reminder');
  await findHeading('Reminder');
  return device.platformAdapters;
}

function resumeWithPermission({ reminders, lifecycle }, hasPermission) {
  reminders.hasPermission.mockResolvedValue(hasPermission);
  lifecycle.setForeground(true);
}

test('does not request permission until the reminder is switched on', async () => {
  const { reminders } = await renderReminder();

  expect(reminders.requestPermission).not.toHaveBeenCalled();
});

test('schedules 19:00 when the reminder is switched on', async () => {
  const { reminders } = await renderReminder();

  await pressByRole('switch', SWITCH_NAME);

  await findHeading('Every day at');
  expect(reminders.scheduleDaily).toHaveBeenCalledWith(
    expect.objectContaining({ hour: 19, minute: 0 })
  );
});

test('shows the chosen time in Settings', async () => {
  await renderReminder();
  await pressByRole('switch', SWITCH_NAME);

  await pressButton('15 minutes later');
  await pressButton('Back');

  expect(await screen.findByLabelText(/^Reminder, (7:15 PM|19:15)$/)).toBeOnTheScreen();
});

test('cancels the notification when the reminder is switched off', async () => {
  const { reminders } = await renderReminder();
  await pressByRole('switch', SWITCH_NAME);
  await findHeading('Every day at');
  reminders.cancel.mockClear();

  await pressByRole('switch', SWITCH_NAME);

  await waitFor(() => expect(reminders.cancel).toHaveBeenCalled());
});

test('stays off when the notification cannot be scheduled', async () => {
  const { reminders } = await renderReminder();
  reminders.scheduleDaily.mockRejectedValue(new Error('scheduleNotificationAsync failed'));

  await pressByRole('switch', SWITCH_NAME);

  await screen.findByText('Something went wrong. Please try again.');
  expect(screen.getByRole('switch')).not.toBeChecked();
});

describe('after the permission request is denied', () => {
  let adapters;

  beforeEach(async () => {
    adapters = await renderReminder();
    adapters.reminders.hasPermission.mockResolvedValue(false);
    adapters.reminders.requestPermission.mockResolvedValue(PERMISSION_DENIED);
    await pressByRole('switch', SWITCH_NAME);
    await screen.findByText(DENIED_MESSAGE);
  });

  test('the switch is off', () => {
    expect(screen.getByRole('switch')).not.toBeChecked();
  });

  test('a button opens the system settings', async () => {
    await pressButton('Open device settings');

    expect(adapters.device.openSystemSettings).toHaveBeenCalled();
  });

  test('granting it in the system settings removes the message', async () => {
    resumeWithPermission(adapters, true);

    await waitFor(() => expect(screen.queryByText(DENIED_MESSAGE)).not.toBeOnTheScreen());
  });
});

describe('after the permission is revoked in the system settings', () => {
  let adapters;

  beforeEach(async () => {
    adapters = await renderReminder();
    await pressByRole('switch', SWITCH_NAME);
    await findHeading('Every day at');
    resumeWithPermission(adapters, false);
    await screen.findByText(DENIED_MESSAGE);
  });

  test('the switch is off', () => {
    expect(screen.getByRole('switch')).not.toBeChecked();
  });

  test('Settings lists the reminder as off', async () => {
    await pressButton('Back');

    expect(await screen.findByLabelText('Reminder, Off')).toBeOnTheScreen();
  });

  test('granting it again restores the reminder', async () => {
    resumeWithPermission(adapters, true);

    expect(await screen.findByRole('switch', { checked: true })).toBeOnTheScreen();
  });
});
