import { useLayout } from '../../hooks/useLayout';
import { IconBadge } from './IconBadge';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';

/** Read-only rows. Each fact is `{icon, title, subtitle}`. */
export function FactList({ facts, ...groupProps }) {
  const { hasLargeText } = useLayout();

  return (
    <ListGroup {...groupProps}>
      {facts.map(({ icon, title, subtitle }) => (
        <ListRow
          key={title}
          title={title}
          subtitle={subtitle}
          leading={!hasLargeText && <IconBadge name={icon} />}
        />
      ))}
    </ListGroup>
  );
}
