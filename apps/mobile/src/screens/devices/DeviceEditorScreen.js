import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';

import { FormTextField } from '../../components/common/FormTextField';
import { ScreenIntro } from '../../components/common/ScreenIntro';
import { DeviceIcon } from '../../components/DeviceIcon';
import { EditorScreen } from '../../components/EditorScreen';
import { MAX_DEVICE_LABEL_LENGTH } from '../../config/limits';
import { useAppStore } from '../../hooks/useAppStore';
import { useEditorWrite } from '../../hooks/useEditorWrite';
import { useServices } from '../../hooks/useServices';
import { selectHasSiblings } from '../../store/selectors/children';
import { normalizeText } from '../../utils/text';
import { createTextRules } from '../../utils/validation';
import { AssignedChildField } from './AssignedChildField';
import { FeesNeedPinField } from './FeesNeedPinField';
import { RemoveDeviceRow } from './RemoveDeviceRow';
import { RemoveDeviceSheet } from './RemoveDeviceSheet';
import { useDeviceStatus } from './useDeviceStatus';

const LABEL_RULES = createTextRules({
  maxLength: MAX_DEVICE_LABEL_LENGTH,
  requiredMessage: 'Enter a name for this device.',
});

/** Closes by itself once the device is removed, from here or from another device. */
export function DeviceEditorScreen({ navigation, route }) {
  const device = useDevice(route.params.deviceId);
  const isFocused = useIsFocused();
  const [isConfirming, setIsConfirming] = useState(false);
  const [isSheetHidden, setIsSheetHidden] = useState(true);

  // `goBack` closes whichever screen is on top, and would unmount a sheet that is still closing.
  useEffect(() => {
    if (device.removed && isFocused && isSheetHidden) navigation.goBack();
  }, [device.removed, isFocused, isSheetHidden, navigation]);

  function confirmRemoval() {
    setIsConfirming(true);
    setIsSheetHidden(false);
  }

  return (
    <>
      <DeviceForm device={device} onRemove={confirmRemoval} />
      <RemoveDeviceSheet
        device={device}
        isVisible={isConfirming && !device.removed}
        onClose={() => setIsConfirming(false)}
        onHidden={() => setIsSheetHidden(true)}
      />
    </>
  );
}

// Restoring a server backup drops the row of a device that joined after the backup.
function useDevice(deviceId) {
  const device = useAppStore(state => state.data.devices[deviceId]);
  const [initialDevice] = useState(device);
  return device ?? { ...initialDevice, removed: true };
}

function DeviceForm({ device, onRemove }) {
  const { devices } = useServices();
  const hasSiblings = useAppStore(selectHasSiblings);
  const status = useDeviceStatus(device);
  const { writeAndClose, ...writeState } = useEditorWrite();
  const { control, formState, handleSubmit } = useForm({
    defaultValues: {
      label: device.label,
      childId: device.childId,
      feesNeedPin: device.feesNeedPin,
    },
  });
  const { dirtyFields, isDirty } = formState;

  // An op with nothing edited is not sent, so that it cannot undo another parent's change.
  async function saveDevice({ label, ...settings }) {
    if (dirtyFields.label) await devices.renameDevice(device.id, normalizeText(label));
    if (dirtyFields.childId || dirtyFields.feesNeedPin) {
      await devices.configureDevice(device.id, settings);
    }
  }

  return (
    <EditorScreen
      title="Edit device"
      saveLabel="Save device"
      isDirty={isDirty && !device.removed}
      onSave={handleSubmit(values => writeAndClose(() => saveDevice(values)))}
      {...writeState}
    >
      <ScreenIntro
        illustration={<DeviceIcon device={device} size={64} tint="surface" />}
        title={device.label}
        message={status}
      />
      <FormTextField
        control={control}
        name="label"
        rules={LABEL_RULES}
        label="Device name"
        characterLimit={MAX_DEVICE_LABEL_LENGTH}
        returnKeyType="done"
      />
      {hasSiblings && <AssignedChildField control={control} />}
      <FeesNeedPinField control={control} />
      <RemoveDeviceRow device={device} onRemove={onRemove} />
    </EditorScreen>
  );
}
