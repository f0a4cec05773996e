import { getErrorMessage } from '../../utils/errorMessages';
import { InlineMessage } from './InlineMessage';

/** Shows a failed request or write in the user's words, or nothing without an `error`. */
export function ErrorMessage({ error }) {
  if (!error) return null;

  const icon = error.code === 'offline' ? 'cloud-offline' : undefined;
  return <InlineMessage variant="error" icon={icon} message={getErrorMessage(error)} />;
}
