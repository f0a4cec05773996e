import { ListGroup } from '../../components/common/ListGroup';
import { LoadingState } from '../../components/common/LoadingState';
import { Panel } from '../../components/common/Panel';
import { EmptyListRow } from './EmptyListRow';
import { HistoryError } from './HistoryError';

/** Replaces a day's entries when it has none, or while its month is loading or unreadable. */
export function EmptyDay({ isLoaded, isError, onRetry }) {
  if (isLoaded) {
    return (
      <ListGroup>
        <EmptyListRow icon="calendar-clear" title="Nothing settled on this day." />
      </ListGroup>
    );
  }

  return (
    <Panel>
      {isError ? (
        <HistoryError isOnSurface onRetry={onRetry} />
      ) : (
        <LoadingState message="Opening the month…" />
      )}
    </Panel>
  );
}
