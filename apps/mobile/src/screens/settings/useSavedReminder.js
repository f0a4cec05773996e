import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAppStore } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { selectReminder } from '../../store/selectors/reminder';

/**
 * The permission can be revoked in the system settings, so it is read again on every resume.
 *
 * @returns {{reminder: object, hasPermission: boolean, isBlocked: boolean,
 *   refreshPermission: () => Promise<unknown>}} A blocked reminder stays scheduled, but reads as
 *   disabled until the permission returns.
 */
export function useSavedReminder() {
  const { reminders, lifecycle } = useServices().platformAdapters;
  const { isEnabled, time } = useAppStore(selectReminder);
  const { data: hasPermission = true, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => reminders.hasPermission(),
  });

  useEffect(
    () => lifecycle.subscribe(isForeground => isForeground && refetch()),
    [lifecycle, refetch]
  );

  return {
    reminder: { isEnabled: isEnabled && hasPermission, time },
    hasPermission,
    isBlocked: isEnabled && !hasPermission,
    refreshPermission: refetch,
  };
}
