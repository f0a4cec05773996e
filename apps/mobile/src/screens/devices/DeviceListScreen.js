import { Button } from '../../components/common/Button';
import { ListGroup } from '../../components/common/ListGroup';
import { Screen } from '../../components/common/Screen';
import { SyncBanner } from '../../components/sync/SyncBanner';
import { useAppStore } from '../../hooks/useAppStore';
import { selectActiveDevices } from '../../store/selectors/family';
import { formatCount } from '../../utils/points';
import { DeviceRow } from './DeviceRow';

export function DeviceListScreen({ navigation }) {
  const devices = useAppStore(selectActiveDevices);

  const footer = (
    <Button label="Add a device" icon="add" onPress={() => navigation.navigate('Invite')} />
  );

  return (
    <Screen title="Devices" footer={footer}>
      <SyncBanner />
      <ListGroup
        title={`${formatCount(devices.length, 'device')} in your family`}
        footnote="Every device shows the same cards and points. Settings stay behind the PIN on all of them."
      >
        {devices.map(device => (
          <DeviceRow
            key={device.id}
            device={device}
            onPress={() => navigation.navigate('DeviceEditor', { deviceId: device.id })}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
