import { Chip } from '../../components/common/Chip';
import { ChipGroup } from '../../components/common/ChipGroup';
import { useAppStore } from '../../hooks/useAppStore';
import { selectActiveChildren, selectCanAddChild } from '../../store/selectors/children';
import { getChildName } from '../../utils/children';

/** A `childId` of null stands for a new child. */
export function RecipientPicker({ childId, onChange }) {
  const children = useAppStore(selectActiveChildren);
  const canAddChild = useAppStore(selectCanAddChild);

  return (
    <ChipGroup label="Which child?">
      {children.map(child => (
        <Chip
          key={child.id}
          role="radio"
          label={getChildName(child)}
          isSelected={child.id === childId}
          onPress={() => onChange(child.id)}
        />
      ))}
      {canAddChild && (
        <Chip
          role="radio"
          icon="add"
          label="Another child"
          isSelected={childId === null}
          onPress={() => onChange(null)}
        />
      )}
    </ChipGroup>
  );
}
