import { useMutation } from '@tanstack/react-query';

import { useServices } from '../../hooks/useServices';
import { useSavedReminder } from './useSavedReminder';

// It shows on the lock screen, so it holds nothing that the family has entered.
export const REMINDER_CONTENT = {
  title: 'Time to fill the jar',
  body: "Look over today's log together and settle the points.",
};

/**
 * @returns {object} The `reminder` with any pending change applied, `setEnabled`, `setTime`,
 *   `canSetTime`, `isPermissionDenied` and `error`. Only `setEnabled(true)` requests permission.
 */
export function useReminder() {
  const { preferences, platformAdapters } = useServices();
  const { reminders } = platformAdapters;
  const {
    reminder: savedReminder,
    hasPermission,
    isBlocked,
    refreshPermission,
  } = useSavedReminder();

  async function applyChange({ reminder, needsPermission }) {
    if (needsPermission && !(await reminders.requestPermission()).granted) {
      await refreshPermission();
      return { isPermissionDenied: true };
    }
    if (reminder.isEnabled) {
      await reminders.scheduleDaily({ ...reminder.time, ...REMINDER_CONTENT });
    } else {
      await reminders.cancel();
    }
    await refreshPermission();
    await preferences.update({ reminder });
    return { isPermissionDenied: false };
  }

  // Mutations of one scope run in order, so the last of several quick changes is the one scheduled.
  const change = useMutation({ mutationFn: applyChange, scope: { id: 'reminder' } });
  const reminder = change.isPending ? change.variables.reminder : savedReminder;
  const isRequestDenied = Boolean(change.data?.isPermissionDenied) && !hasPermission;

  return {
    reminder,
    canSetTime: reminder.isEnabled && savedReminder.isEnabled,
    isPermissionDenied: !reminder.isEnabled && (isBlocked || isRequestDenied),
    error: change.error,
    setEnabled: isEnabled =>
      change.mutate({ reminder: { ...reminder, isEnabled }, needsPermission: isEnabled }),
    setTime: time => change.mutate({ reminder: { ...reminder, time }, needsPermission: false }),
  };
}
