import { Button } from '../../components/common/Button';
import { ErrorMessage } from '../../components/common/ErrorMessage';

/** Says why no PIN can redeem the reward now. `onAskParent` is omitted when asking cannot help. */
export function BlockedActions({ error, onAskParent, onClose }) {
  return (
    <>
      <ErrorMessage error={error} />
      {onAskParent && <Button label="Ask a parent" icon="hand-right" onPress={onAskParent} />}
      <Button label="Not now" variant={onAskParent ? 'text' : 'secondary'} onPress={onClose} />
    </>
  );
}
