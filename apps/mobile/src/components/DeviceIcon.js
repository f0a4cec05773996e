import { IconBadge } from './common/IconBadge';

// A device has no stored type. Default labels name it, and most custom ones do.
const TABLET_LABEL_PATTERN = /tablet|ipad/i;

export function DeviceIcon({ device, ...props }) {
  const name = TABLET_LABEL_PATTERN.test(device.label) ? 'tablet-landscape' : 'phone-portrait';
  return <IconBadge name={name} size={42} {...props} />;
}
