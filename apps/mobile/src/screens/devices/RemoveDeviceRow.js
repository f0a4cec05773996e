import { useNavigation } from '@react-navigation/native';

import { IconBadge } from '../../components/common/IconBadge';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { useAppStore } from '../../hooks/useAppStore';

/** A device does not remove itself: its row leads to Leave family instead. */
export function RemoveDeviceRow({ device, onRemove }) {
  const navigation = useNavigation();
  const isCurrentDevice = useAppStore(state => state.deviceId === device.id);

  const { icon, ...rowProps } = isCurrentDevice
    ? { icon: 'log-out', title: 'Leave family', onPress: () => navigation.navigate('LeaveFamily') }
    : { icon: 'trash', title: 'Remove device', onPress: onRemove };

  return (
    <ListGroup>
      <ListRow
        leading={<IconBadge name={icon} size={40} color="fee" tint="feeTint" />}
        {...rowProps}
      />
    </ListGroup>
  );
}
