import { IconBadge } from '../../components/common/IconBadge';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { getChildName } from '../../utils/children';

export function ArchiveChildRow({ child, onPress }) {
  return (
    <ListGroup footnote="Their points and history are kept, and you can restore them at any time.">
      <ListRow
        title={`Archive ${getChildName(child)}`}
        subtitle="Hides their jar on every device"
        leading={<IconBadge name="archive" />}
        trailing={false}
        onPress={() => onPress()}
      />
    </ListGroup>
  );
}
