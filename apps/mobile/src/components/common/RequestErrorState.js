import { useAnnouncement } from '../../hooks/useAnnouncement';
import { getErrorMessage } from '../../utils/errorMessages';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

/** Fills a screen whose request failed. Offline, "Needs connection" replaces `title`. */
export function RequestErrorState({ error, title, offlineMessage, onRetry }) {
  const errorMessage = getErrorMessage(error);
  const content =
    error.code === 'offline'
      ? { icon: 'cloud-offline', title: errorMessage, message: offlineMessage }
      : { icon: 'alert-circle', title, message: errorMessage };
  useAnnouncement(errorMessage);

  return (
    <EmptyState {...content}>
      <Button label="Try again" onPress={onRetry} />
    </EmptyState>
  );
}
