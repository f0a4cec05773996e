import { IconBadge } from '../../../components/common/IconBadge';
import { ListCell } from '../../../components/common/ListCell';
import { ListRow } from '../../../components/common/ListRow';
import { useAppStore } from '../../../hooks/useAppStore';
import { useToday } from '../../../hooks/useClock';
import { useLayout } from '../../../hooks/useLayout';
import { selectChildCards } from '../../../store/selectors/catalog';
import { isCardScheduled } from '../../../utils/cardLimits';

export function EmptyLog() {
  const { hasLargeText } = useLayout();
  const today = useToday();
  const hasCardsToday = useAppStore(selectChildCards).some(card => isCardScheduled(card, today));

  return (
    <ListCell isFirst isLast>
      <ListRow
        leading={!hasLargeText && <IconBadge name="sparkles" size={42} />}
        title="Nothing in the log"
        subtitle={hasCardsToday ? 'Tap a card and it shows up here.' : 'New points show up here.'}
      />
    </ListCell>
  );
}
