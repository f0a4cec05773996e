import { Button } from '../../../components/common/Button';
import { ErrorMessage } from '../../../components/common/ErrorMessage';
import { useAppStore } from '../../../hooks/useAppStore';
import { formatCount, formatSignedPoints } from '../../../utils/points';

/** `settlement` is the result of `useSettlement`. */
export function ReviewActions({ settlement, onClose }) {
  const isOffline = useAppStore(state => state.isOffline);
  const { summary, newEntryCount, isPending, error } = settlement;

  return (
    <>
      {newEntryCount > 0 ? (
        <>
          <ErrorMessage error={{ code: 'log_changed' }} />
          <Button
            key="show"
            label={`Show ${formatCount(newEntryCount, 'new entry', 'new entries')}`}
            variant="secondary"
            onPress={settlement.showNewEntries}
          />
        </>
      ) : (
        <>
          <ErrorMessage error={isOffline ? { code: 'offline' } : error} />
          <Button
            key="settle"
            label={`Settle ${formatSignedPoints(summary.net)}`}
            isLoading={isPending}
            onPress={settlement.confirmSettlement}
          />
        </>
      )}
      <Button label="Not now" variant="text" disabled={isPending} onPress={onClose} />
    </>
  );
}
