import { IconBadge } from '../../components/common/IconBadge';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { formatCount } from '../../utils/points';
import { getChildName } from '../../utils/text';

export function ArchiveChildRow({ child, onPress }) {
  return (
    <ListGroup
      footnote={`Their ${formatCount(child.balance, 'point')} and history are kept, and you can restore them at any time.`}
    >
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
