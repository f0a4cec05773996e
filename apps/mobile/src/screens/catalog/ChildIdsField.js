import xor from 'lodash/xor';
import { useController } from 'react-hook-form';

import { Chip } from '../../components/common/Chip';
import { ChipGroup } from '../../components/common/ChipGroup';
import { useAppStore } from '../../hooks/useAppStore';
import { selectAllChildren } from '../../store/selectors/children';
import { getChildName } from '../../utils/children';

/** The field `childIds`, where empty means everyone. Renders nothing for an only child. */
export function ChildIdsField({ control }) {
  const {
    field: { value, onChange },
    formState: { defaultValues },
  } = useController({ control, name: 'childIds' });
  // An archived child stays listed on an item that names them, so that it can be reassigned.
  const children = useAppStore(selectAllChildren).filter(
    child => !child.archived || defaultValues.childIds.includes(child.id)
  );
  if (children.length < 2) return null;

  return (
    <ChipGroup role="group" label="Who is it for?">
      <Chip
        role="checkbox"
        label="Everyone"
        isSelected={value.length === 0}
        onPress={() => onChange([])}
      />
      {children.map(child => (
        <Chip
          key={child.id}
          role="checkbox"
          label={getChildName(child)}
          icon={child.archived ? 'archive' : undefined}
          isSelected={value.includes(child.id)}
          onPress={() => onChange(xor(value, [child.id]))}
        />
      ))}
    </ChipGroup>
  );
}
