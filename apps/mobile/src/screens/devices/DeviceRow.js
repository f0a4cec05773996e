import { ListRow } from '../../components/common/ListRow';
import { DeviceIcon } from '../../components/DeviceIcon';
import { useAppStore } from '../../hooks/useAppStore';
import { useLayout } from '../../hooks/useLayout';
import { selectActiveChildren } from '../../store/selectors/children';
import { getChildName } from '../../utils/children';
import { useDeviceStatus } from './useDeviceStatus';

/** `actionLabel` replaces the device's name for screen readers; its status and settings follow. */
export function DeviceRow({ device, actionLabel = device.label, ...props }) {
  const { hasLargeText } = useLayout();
  const status = useDeviceStatus(device);
  const child = useAppStore(selectActiveChildren).find(({ id }) => id === device.childId);
  const settings = [
    child && `For ${getChildName(child)}`,
    device.feesNeedPin && 'Fees need the PIN',
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <ListRow
      aria-label={[actionLabel, status, settings].filter(Boolean).join(', ')}
      title={device.label}
      subtitle={settings ? `${status}\n${settings}` : status}
      leading={!hasLargeText && <DeviceIcon device={device} />}
      {...props}
    />
  );
}
