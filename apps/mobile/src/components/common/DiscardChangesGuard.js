import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { ConfirmSheet } from './ConfirmSheet';

/** Asks before the back button, the back gesture or hardware back discards a draft. */
export function DiscardChangesGuard({ hasChanges, ...sheetProps }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  const [confirmedAction, setConfirmedAction] = useState(null);

  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  function discardChanges() {
    if (blockedAction) setConfirmedAction(blockedAction);
    setBlockedAction(null);
  }

  // Leaving unmounts the sheet, so it waits until the sheet has closed.
  function leaveIfConfirmed() {
    setConfirmedAction(null);
    if (confirmedAction) navigation.dispatch(confirmedAction);
  }

  return (
    <ConfirmSheet
      isVisible={blockedAction !== null}
      isDestructive
      icon="trash"
      title="Discard your changes?"
      message="What you entered here won't be saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={discardChanges}
      onClose={() => setBlockedAction(null)}
      onHidden={leaveIfConfirmed}
      {...sheetProps}
    />
  );
}
