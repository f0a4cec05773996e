import { screen, waitFor } from '@testing-library/react-native';

import { pressButton, pressByRole } from '../../support/actions';
import { PERMISSION_DENIED } from '../../support/permissions';
import { findHeading } from '../../support/queries';
import { renderSetting } from '../../support/settings';

const SWITCH_NAME = 'Evening reminder';

async function renderReminder() {
  const { device } = await renderSetting('Reminder');
  await findHeading('Reminder');
  return device.platformAdapters;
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

test('stays off when permission is denied', async () => {
  const { reminders } = await renderReminder();
  reminders.requestPermission.mockResolvedValue(PERMISSION_DENIED);

  await pressByRole('switch', SWITCH_NAME);

  await screen.findByText(/Notifications are off for Kudojar/);
  expect(screen.getByRole('switch')).not.toBeChecked();
});

test("links to the device's settings when permission is denied", async () => {
  const { reminders, device } = await renderReminder();
  reminders.requestPermission.mockResolvedValue(PERMISSION_DENIED);
  await pressByRole('switch', SWITCH_NAME);

  await pressButton('Open device settings');

  expect(device.openSystemSettings).toHaveBeenCalled();
});

test('stays off when the notification cannot be scheduled', async () => {
  const { reminders } = await renderReminder();
  reminders.scheduleDaily.mockRejectedValue(new Error('scheduleNotificationAsync failed'));

  await pressByRole('switch', SWITCH_NAME);

  await screen.findByText('Something went wrong. Please try again.');
  expect(screen.getByRole('switch')).not.toBeChecked();
});

describe('after the permission is revoked in the system settings', () => {
  let adapters;

  function resumeWithPermission(hasPermission) {
    adapters.reminders.hasPermission.mockResolvedValue(hasPermission);
    adapters.lifecycle.setForeground(true);
  }

  beforeEach(async () => {
    adapters = await renderReminder();
    await pressByRole('switch', SWITCH_NAME);
    await findHeading('Every day at');
    resumeWithPermission(false);
    await screen.findByText(/Notifications are off for Kudojar/);
  });

  test('the switch is off', () => {
    expect(screen.getByRole('switch')).not.toBeChecked();
  });

  test('Settings lists the reminder as off', async () => {
    await pressButton('Back');

    expect(await screen.findByLabelText('Reminder, Off')).toBeOnTheScreen();
  });

  test('granting it again restores the reminder', async () => {
    resumeWithPermission(true);

    expect(await screen.findByRole('switch', { checked: true })).toBeOnTheScreen();
  });
});
