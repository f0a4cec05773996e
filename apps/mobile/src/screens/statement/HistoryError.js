import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';

/** Shown when a history file cannot be read. The next sync downloads a damaged file again. */
export function HistoryError({ isOnSurface, onRetry }) {
  return (
    <EmptyState
      isOnSurface={isOnSurface}
      icon="alert-circle"
      title="Couldn't open this month"
      message="Your points are safe. Check the connection and try again."
    >
      <Button label="Try again" onPress={onRetry} />
    </EmptyState>
  );
}
