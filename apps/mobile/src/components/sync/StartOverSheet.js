import { useAppStore } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { useSubmission } from '../../hooks/useSubmission';
import { selectWaitingChangeCount } from '../../store/selectors/sync';
import { formatCount } from '../../utils/points';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { InlineMessage } from '../common/InlineMessage';

/** Confirms a wipe of this device that the server is not told about. */
export function StartOverSheet({ isVisible, onClose }) {
  const { session } = useServices();
  const wipe = useSubmission({ mutationFn: () => session.startOver() });

  return (
    <ConfirmSheet
      isVisible={isVisible}
      isDestructive
      icon="refresh"
      title="Start over on this device?"
      message="Your family's data is erased from it. To get back in, you'll need an invite or a recovery code."
      confirmLabel="Erase and start over"
      error={wipe.error}
      onConfirm={wipe.submit}
      onClose={onClose}
    >
      <UnsentChangesWarning />
    </ConfirmSheet>
  );
}

function UnsentChangesWarning() {
  const changeCount = useAppStore(selectWaitingChangeCount);
  if (changeCount === 0) return null;

  const message = `${formatCount(changeCount, 'unsent change')} will be lost.`;
  return <InlineMessage variant="error" message={message} />;
}
