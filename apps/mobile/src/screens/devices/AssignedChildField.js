import { useController } from 'react-hook-form';

import { ChildAvatar } from '../../components/ChildAvatar';
import { IconBadge } from '../../components/common/IconBadge';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { SelectionMark } from '../../components/common/SelectionMark';
import { useAppStore } from '../../hooks/useAppStore';
import { selectActiveChildren } from '../../store/selectors/children';
import { getChildName } from '../../utils/children';

/** Edits `childId`. A device assigned to an archived child behaves as a shared one. */
export function AssignedChildField({ control }) {
  const children = useAppStore(selectActiveChildren);
  const {
    field: { value, onChange },
  } = useController({ control, name: 'childId' });
  const selectedId = children.some(child => child.id === value) ? value : null;

  const options = [
    { id: null, title: 'Everyone', leading: <IconBadge name="people" size={40} /> },
    ...children.map(child => ({
      id: child.id,
      title: getChildName(child),
      leading: <ChildAvatar child={child} />,
    })),
  ];

  return (
    <ListGroup title="Who uses it?" footnote="A child's own device always opens on their jar.">
      {options.map(({ id, title, leading }) => (
        <ListRow
          key={id ?? 'everyone'}
          role="radio"
          aria-label={title}
          aria-checked={id === selectedId}
          title={title}
          leading={leading}
          trailing={<SelectionMark isSelected={id === selectedId} />}
          onPress={() => onChange(id)}
        />
      ))}
    </ListGroup>
  );
}
