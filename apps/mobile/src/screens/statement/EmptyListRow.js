import { IconBadge } from '../../components/common/IconBadge';
import { ListRow } from '../../components/common/ListRow';
import { useLayout } from '../../hooks/useLayout';

/** The only row of a `ListGroup` that has nothing to list. */
export function EmptyListRow({ icon, title, subtitle }) {
  const { hasLargeText } = useLayout();

  return (
    <ListRow
      leading={!hasLargeText && <IconBadge name={icon} size={42} />}
      title={title}
      subtitle={subtitle}
    />
  );
}
