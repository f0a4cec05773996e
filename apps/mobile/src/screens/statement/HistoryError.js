import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { useAnnouncement } from '../../hooks/useAnnouncement';

const TITLE = "Couldn't open this month";

/** Shown when a history file cannot be read. The next sync downloads a damaged file again. */
export function HistoryError({ isOnSurface, onRetry }) {
  useAnnouncement(TITLE);

  return (
    <EmptyState
      isOnSurface={isOnSurface}
      icon="alert-circle"
      title={TITLE}
      message="Your points are safe. Check the connection."
    >
      <Button label="Try again" onPress={onRetry} />
    </EmptyState>
  );
}
