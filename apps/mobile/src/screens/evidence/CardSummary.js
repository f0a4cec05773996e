import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { ItemIcon } from '../../components/ItemIcon';
import { PointsText } from '../../components/PointsText';
import { useAppStore } from '../../hooks/useAppStore';
import { useLayout } from '../../hooks/useLayout';
import { selectHasSiblings } from '../../store/selectors/children';
import { getChildName } from '../../utils/children';
import { getSignedPoints } from '../../utils/points';

export function CardSummary({ card, childId }) {
  const { hasLargeText } = useLayout();
  const child = useAppStore(state => selectHasSiblings(state) && state.data.children[childId]);

  return (
    <ListGroup>
      <ListRow
        title={card.title}
        subtitle={child && `For ${getChildName(child)}`}
        leading={!hasLargeText && <ItemIcon icon={card.icon} kind={card.kind} />}
        trailing={<PointsText points={getSignedPoints(card)} kind={card.kind} />}
      />
    </ListGroup>
  );
}
