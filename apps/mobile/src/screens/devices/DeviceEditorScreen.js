import { useEffect } from 'react';
import { useForm } from 'react-hook-form';

import { FormTextField } from '../../components/common/FormTextField';
import { ScreenIntro } from '../../components/common/ScreenIntro';
import { EditorScreen } from '../../components/EditorScreen';
import { MAX_DEVICE_LABEL_LENGTH } from '../../config/limits';
import { useAppStore } from '../../hooks/useAppStore';
import { useEditorWrite } from '../../hooks/useEditorWrite';
import { useServices } from '../../hooks/useServices';
import { selectHasSiblings } from '../../store/selectors/children';
import { normalizeText } from '../../utils/text';
import { createTextRules } from '../../utils/validation';
import { DeviceIcon } from './DeviceIcon';
import { AssignedChildField, FeesNeedPinField } from './DeviceSettingsFields';
import { RemoveDeviceRow } from './RemoveDeviceRow';
import { useDeviceStatus } from './useDeviceStatus';

const LABEL_RULES = createTextRules({
  maxLength: MAX_DEVICE_LABEL_LENGTH,
  requiredMessage: 'Enter a name for this device.',
});

/** Closes by itself once the device is removed, from here or from another device. */
export function DeviceEditorScreen({ navigation, route }) {
  const device = useAppStore(state => state.data.devices[route.params.deviceId]);
  // Restoring a server backup drops the row of a device that joined after the backup.
  const isRemoved = device?.removed ?? true;

  useEffect(() => {
    if (isRemoved) navigation.goBack();
  }, [isRemoved, navigation]);

  return device ? <DeviceForm device={device} /> : null;
}

function DeviceForm({ device }) {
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
      <RemoveDeviceRow device={device} />
    </EditorScreen>
  );
}
