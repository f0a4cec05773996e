import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { ConfirmSheet } from './ConfirmSheet';

/** Asks before the back button, the back gesture or hardware back discards a draft. */
export function DiscardChangesGuard({ hasChanges, ...sheetProps }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  function discardChanges() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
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
      {...sheetProps}
    />
  );
}
