import { IconBadge } from '../../../components/common/IconBadge';
import { ListCell } from '../../../components/common/ListCell';
import { ListRow } from '../../../components/common/ListRow';

export function EmptyLog() {
  return (
    <ListCell isFirst isLast>
      <ListRow
        leading={<IconBadge name="sparkles" size={42} />}
        title="Nothing in the log"
        subtitle="Tap a card and it shows up here."
      />
    </ListCell>
  );
}
