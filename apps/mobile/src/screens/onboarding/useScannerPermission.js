import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { useServices } from '../../hooks/useServices';

/**
 * Asks for the camera on mount, and again on return from the system settings.
 *
 * @returns {{isPending: boolean, isGranted: boolean, canAskAgain: boolean,
 *   requestAgain: () => Promise<unknown>, openSettings: () => Promise<void>}}
 */
export function useScannerPermission() {
  const { qrScanner, lifecycle, device } = useServices().platformAdapters;
  const { data, isPending, refetch } = useQuery({
    queryKey: ['scannerPermission'],
    queryFn: () => qrScanner.requestPermission(),
  });
  // A permission request itself pauses an Android app, so asking on every resume would loop.
  const hasOpenedSettings = useRef(false);

  useEffect(
    () =>
      lifecycle.subscribe(isForeground => {
        if (isForeground && hasOpenedSettings.current) {
          hasOpenedSettings.current = false;
          refetch();
        }
      }),
    [lifecycle, refetch]
  );

  function openSettings() {
    hasOpenedSettings.current = true;
    return device.openSystemSettings();
  }

  return {
    isPending,
    isGranted: data?.granted ?? false,
    canAskAgain: data?.canAskAgain ?? true,
    requestAgain: refetch,
    openSettings,
  };
}
