import { useAppStore } from '../../hooks/useAppStore';
import { useClockValue } from '../../hooks/useClock';
import { formatDeviceStatus } from '../../utils/devices';

/**
 * @param {{id: string, lastSeenAt: string}} device
 * @returns {string} The result of `formatDeviceStatus`, kept current.
 */
export function useDeviceStatus(device) {
  const currentDeviceId = useAppStore(state => state.deviceId);
  return useClockValue(now => formatDeviceStatus(device, currentDeviceId, now));
}
