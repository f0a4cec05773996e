import { ListGroup } from '../../components/common/ListGroup';
import { LoadingState } from '../../components/common/LoadingState';
import { Panel } from '../../components/common/Panel';
import { EmptyListRow } from './EmptyListRow';

/** Replaces a day's entries when it has none, or while its month is loading. */
export function EmptyDay({ isLoaded }) {
  if (isLoaded) {
    return (
      <ListGroup>
        <EmptyListRow icon="calendar-clear" title="Nothing settled on this day." />
      </ListGroup>
    );
  }

  return (
    <Panel>
      <LoadingState message="Opening the month…" />
    </Panel>
  );
}
