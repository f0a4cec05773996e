import { Button } from '../../../components/common/Button';
import { ErrorMessage } from '../../../components/common/ErrorMessage';
import { InlineMessage } from '../../../components/common/InlineMessage';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useAppStore } from '../../../hooks/useAppStore';
import { formatCount, formatSignedPoints } from '../../../utils/points';

const NEW_ENTRIES_MESSAGE = 'The log has just changed.';

/** `settlement` is the result of `useSettlement`. */
export function ReviewActions({ settlement, onClose }) {
  const { newEntryCount, isPending, showNewEntries } = settlement;

  return (
    <>
      {newEntryCount > 0 ? (
        <ShowEntriesAction entryCount={newEntryCount} onPress={showNewEntries} />
      ) : (
        <SettleAction settlement={settlement} />
      )}
      <Button label="Not now" variant="text" disabled={isPending} onPress={onClose} />
    </>
  );
}

function ShowEntriesAction({ entryCount, onPress }) {
  useAnnouncement(NEW_ENTRIES_MESSAGE);

  return (
    <>
      <InlineMessage message={NEW_ENTRIES_MESSAGE} />
      <Button
        label={`Show ${formatCount(entryCount, 'new entry', 'new entries')}`}
        variant="secondary"
        onPress={onPress}
      />
    </>
  );
}

function SettleAction({ settlement }) {
  const isOffline = useAppStore(state => state.isOffline);
  const { summary, isPending, error, confirmSettlement } = settlement;

  return (
    <>
      <ErrorMessage error={isOffline ? { code: 'offline' } : error} />
      <Button
        label={`Settle ${formatSignedPoints(summary.net)}`}
        isLoading={isPending}
        onPress={confirmSettlement}
      />
    </>
  );
}
