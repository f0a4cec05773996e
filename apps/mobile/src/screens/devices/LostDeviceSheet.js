import { useState } from 'react';
import { View } from 'react-native';

import { radii } from '../../../styles';
import { Button } from '../../components/common/Button';
import { Icon } from '../../components/common/Icon';
import { InlineMessage } from '../../components/common/InlineMessage';
import { ListCell } from '../../components/common/ListCell';
import { Sheet } from '../../components/common/Sheet';
import { SheetHeading } from '../../components/common/SheetHeading';
import { Jar } from '../../components/Jar';
import { useAppStore } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { createStylesHook } from '../../hooks/useTheme';
import { selectActiveDevices } from '../../store/selectors/family';
import { DeviceRow } from './DeviceRow';
import { RemoveDeviceSheet } from './RemoveDeviceSheet';

const TITLE = 'Your family is back';

/** After a recovery onto this device, offers to remove the one that was lost. Mount it once. */
export function LostDeviceSheet() {
  const { preferences } = useServices();
  const isVisible = useAppStore(state => Boolean(state.preferences.isLostDevicePromptPending));
  const [selectedDevice, setSelectedDevice] = useState(null);
  const [isConfirming, setIsConfirming] = useState(false);

  function dismissPrompt() {
    preferences.update({ isLostDevicePromptPending: false });
  }

  function confirmRemoval(device) {
    setSelectedDevice(device);
    setIsConfirming(true);
  }

  return (
    <>
      <Sheet
        label={TITLE}
        isVisible={isVisible}
        onClose={dismissPrompt}
        footer={<Button label="Keep all devices" variant="text" onPress={dismissPrompt} />}
      >
        <SheetHeading
          illustration={<Jar width={56} fillRatio={1} />}
          title={TITLE}
          message="Lost a device? Remove it, so that whoever finds it can't follow your family."
        />
        <OtherDeviceList onSelect={confirmRemoval} />
        <InlineMessage
          icon="key"
          message="Your recovery code is used up. Create a new one in Settings."
        />
      </Sheet>
      {selectedDevice && (
        <RemoveDeviceSheet
          device={selectedDevice}
          isVisible={isConfirming}
          onRemoved={dismissPrompt}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

function OtherDeviceList({ onSelect }) {
  const styles = useStyles();
  const currentDeviceId = useAppStore(state => state.deviceId);
  const devices = useAppStore(selectActiveDevices).filter(({ id }) => id !== currentDeviceId);

  return (
    <View style={styles.list}>
      {devices.map((device, index) => (
        <ListCell key={device.id} isFirst={index === 0} isLast={index === devices.length - 1}>
          <DeviceRow
            device={device}
            actionLabel={`Remove ${device.label}`}
            trailing={<Icon name="trash-outline" color="fee" />}
            onPress={() => onSelect(device)}
          />
        </ListCell>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  list: { borderWidth: 1, borderColor: colors.divider, borderRadius: radii.card },
}));
