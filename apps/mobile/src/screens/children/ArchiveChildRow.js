import { useState } from 'react';

import { ConfirmSheet } from '../../components/common/ConfirmSheet';
import { IconBadge } from '../../components/common/IconBadge';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { useAppStore } from '../../hooks/useAppStore';
import { selectActiveDevices } from '../../store/selectors/family';
import { getChildName } from '../../utils/children';

function describeConsequence(assignedDevices, childName) {
  const labels = assignedDevices.map(device => `“${device.label}”`).join(' and ');
  return `${labels} will show the other jars in the family instead of ${childName}'s, and can log cards for them.`;
}

/** Asks for confirmation when a device is assigned to `child`, because it then shows the siblings. */
export function ArchiveChildRow({ child, onArchive }) {
  const isParentMode = useAppStore(state => state.isParentMode);
  const devices = useAppStore(selectActiveDevices);
  // 'idle', 'confirming' or 'confirmed'.
  const [status, setStatus] = useState('idle');
  const assignedDevices = devices.filter(device => device.childId === child.id);
  const hasAssignedDevice = assignedDevices.length > 0;
  const childName = getChildName(child);

  function requestArchiving() {
    if (hasAssignedDevice) {
      setStatus('confirming');
    } else {
      onArchive();
    }
  }

  // Archiving unmounts this component, so it waits until the sheet has closed.
  function handleSheetHidden() {
    if (status === 'confirmed') onArchive();
  }

  return (
    <>
      <ListGroup footnote="Their points and history are kept, and you can restore them at any time.">
        <ListRow
          title={`Archive ${childName}`}
          subtitle="Hides their jar on every device"
          leading={<IconBadge name="archive" />}
          trailing={false}
          onPress={requestArchiving}
        />
      </ListGroup>
      <ConfirmSheet
        isVisible={status === 'confirming' && isParentMode && hasAssignedDevice}
        icon="archive"
        title={`Archive ${childName}?`}
        message={describeConsequence(assignedDevices, childName)}
        confirmLabel="Archive"
        onConfirm={() => setStatus('confirmed')}
        onClose={() => setStatus('idle')}
        onHidden={handleSheetHidden}
      />
    </>
  );
}
